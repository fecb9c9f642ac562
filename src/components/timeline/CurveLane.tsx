import { memo, type ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import type { CurveTimeline } from '../../domain/timeline/timeline';
import { CurveFill } from '../../ui/graphics/CurveFill';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import type { Series } from './chartModel';
import { Lane } from './Lane';
import { createBandPath, createCurvePath, getStrokeWidth } from './paths';
import { usePlot } from './PlotContext';
import { StartDots } from './StartDots';

const PEAK_Y = 3;
const BASELINE_INSET = 6;

interface CurveLaneProps {
  series: readonly Series<CurveTimeline>[];
  height: number;
  label?: string;
}

/** Draws `series` on one baseline. A substance is one path, so repeats do not darken the fill. */
export const CurveLane = memo(function CurveLane({
  series,
  height,
  label,
}: CurveLaneProps): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  const getSubstanceColor = useSubstanceColors();
  const baselineY = height - BASELINE_INSET;
  const levels = { baselineY, peakY: PEAK_Y };
  const shapes = series.map(({ substanceKey, timelines }) => ({
    substanceKey,
    color: getSubstanceColor(substanceKey),
    curvePath: timelines.map((timeline) => createCurvePath(timeline, scale, levels)).join(''),
    bandPath: timelines.map((timeline) => createBandPath(timeline, scale, levels)).join(''),
  }));
  const strokeWidth = getStrokeWidth(
    series.flatMap(({ timelines }) => timelines),
    scale,
    width,
  );
  return (
    <Lane height={height} label={label}>
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.separator} />
      {shapes.map(({ substanceKey, ...shape }) => (
        <CurveFill key={substanceKey} {...shape} />
      ))}
      {shapes.map(({ substanceKey, color, curvePath }) => (
        <Path
          key={substanceKey}
          d={curvePath}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {series.map(({ substanceKey, timelines }) => (
        <StartDots
          key={substanceKey}
          substanceKey={substanceKey}
          timesMs={timelines.map(({ startMs }) => startMs)}
          y={baselineY}
        />
      ))}
    </Lane>
  );
});
