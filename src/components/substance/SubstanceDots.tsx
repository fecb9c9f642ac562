import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { Icon } from '../../ui/graphics/Icon';
import { SubstanceDot } from './SubstanceDot';

const MAX_DOT_COUNT = 3;

/** Marks the substances of one day. The parent arranges the dots in a row or a column. */
export function SubstanceDots({
  substanceKeys,
}: {
  substanceKeys: readonly SubstanceKey[];
}): ReactNode {
  return (
    <>
      {substanceKeys.slice(0, MAX_DOT_COUNT).map((substanceKey) => (
        <SubstanceDot key={substanceKey} substanceKey={substanceKey} size={6} />
      ))}
      {substanceKeys.length > MAX_DOT_COUNT && <Icon icon={Plus} color="text" size={9} />}
    </>
  );
}
