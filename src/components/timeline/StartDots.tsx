import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import type { Series } from './chartModel';
import { usePlot } from './PlotContext';
import { listMarkerPositions } from './timeScale';

/** Marks the time of each ingestion of `series`. */
export function StartDots({ series, y }: { series: Series; y: number }): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  const color = useSubstanceColors()(series.substanceKey);
  const startTimesMs = series.timelines.map(({ startMs }) => startMs);
  const positions = listMarkerPositions(startTimesMs, scale, width);
  const renderCircles = (radius: number, fill: string): ReactNode =>
    positions.map((x) => <Circle key={x} cx={x} cy={y} r={radius} fill={fill} />);
  // All outlines are drawn first, so none covers a neighboring dot.
  return (
    <>
      {renderCircles(5.75, colors.surface)}
      {renderCircles(4.25, color)}
    </>
  );
}
