import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { createDotsPath } from './paths';
import { usePlot } from './PlotContext';
import { listMarkerPositions } from './timeScale';

interface StartDotsProps {
  substanceKey: SubstanceKey;
  timesMs: readonly number[];
  y: number;
}

/** Marks the time of each ingestion of one substance. */
export function StartDots({ substanceKey, timesMs, y }: StartDotsProps): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  const color = useSubstanceColors()(substanceKey);
  const positions = listMarkerPositions(timesMs, scale, width);
  // All outlines are drawn first, so none covers a neighboring dot.
  return (
    <>
      <Path d={createDotsPath(positions, y, 5.75)} fill={colors.surface} />
      <Path d={createDotsPath(positions, y, 4.25)} fill={color} />
    </>
  );
}
