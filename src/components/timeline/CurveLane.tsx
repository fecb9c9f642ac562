import { useId, type ReactNode } from 'react';
import { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Series } from '../../domain/timeline/chartModel';
import type { CurveTimeline } from '../../domain/timeline/timeline';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useSubstanceColors } from '../useSubstanceColors';
import { Lane } from './Lane';
import { createBandPath, createCurvePath } from './paths';
import { usePlot } from './PlotContext';
import { StartDots } from './StartDots';

const PEAK_Y = 3;
const BASELINE_INSET = 6;

interface CurveFillProps {
  color: string;
  curvePath: string;
  bandPath: string;
}

function CurveFill({ color, curvePath, bandPath }: CurveFillProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.22} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={curvePath} fill={`url(#${gradientId})`} />
      <Path d={bandPath} fill={color} fillOpacity={0.14} />
    </>
  );
}

interface CurveLaneProps {
  series: readonly Series<CurveTimeline>[];
  height: number;
  label?: string;
}

/** Draws `series` on one baseline. A substance is one path, so its repeats do not darken the fill. */
export function CurveLane({ series, height, label }: CurveLaneProps): ReactNode {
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
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {series.map((item) => (
        <StartDots key={item.substanceKey} series={item} y={baselineY} />
      ))}
    </Lane>
  );
}
