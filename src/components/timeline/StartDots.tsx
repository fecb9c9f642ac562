import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import type { Series } from '../../domain/timeline/chartModel';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useSubstanceColors } from '../useSubstanceColors';
import { usePlot } from './PlotContext';
import { listMarkerPositions } from './timeScale';

/** Marks the time of each ingestion of `series`. */
export function StartDots({ series, y }: { series: Series; y: number }): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  const color = useSubstanceColors()(series.substanceKey);
  const startTimesMs = series.timelines.map(({ startMs }) => startMs);
  return listMarkerPositions(startTimesMs, scale, width).map((x) => (
    <Circle key={x} cx={x} cy={y} r={5} fill={color} stroke={colors.surface} strokeWidth={1.5} />
  ));
}
