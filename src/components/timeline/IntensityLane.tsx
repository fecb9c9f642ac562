import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Circle, Polyline, Rect } from 'react-native-svg';
import { MAX_INTENSITY } from '../../locale/intensityLabels';
import { useTheme } from '../../ui/theme/ThemeContext';
import type { IntensityPoint } from './chartModel';
import { Lane } from './Lane';
import { usePlot } from './PlotContext';

const HEIGHT = 48;
const VERTICAL_MARGIN = 2;
const intensityScale = scaleLinear([0, MAX_INTENSITY], [HEIGHT - 8, 8]);

export function IntensityLane({ points }: { points: readonly IntensityPoint[] }): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  const positions = points.map(({ timeMs, intensity }) => ({
    x: scale(timeMs),
    y: intensityScale(intensity),
  }));
  return (
    <Lane height={HEIGHT} label={`Felt intensity, 0–${MAX_INTENSITY}`}>
      <Rect
        y={VERTICAL_MARGIN}
        width={width}
        height={HEIGHT - 2 * VERTICAL_MARGIN}
        rx={8}
        fill={colors.accent}
        fillOpacity={0.08}
      />
      <Polyline
        points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {positions.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.accent} />
      ))}
    </Lane>
  );
}
