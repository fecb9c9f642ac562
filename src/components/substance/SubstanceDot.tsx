import type { ReactNode } from 'react';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { Dot } from '../../ui/graphics/Dot';
import { useSubstanceColors } from './useSubstanceColors';

export function SubstanceDot({
  substanceKey,
  size = 10,
}: {
  substanceKey: SubstanceKey;
  size?: number;
}): ReactNode {
  const getSubstanceColor = useSubstanceColors();
  return <Dot color={getSubstanceColor(substanceKey)} size={size} />;
}
