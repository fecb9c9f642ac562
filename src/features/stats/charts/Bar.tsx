import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import type { Coverage } from '../../../domain/statistics/buckets';
import { useTheme } from '../../../ui/theme/ThemeContext';
import type { BarLayout } from './timeChartLayout';

const MAX_CORNER_RADIUS = 4;
const ZERO_HEIGHT = 2;
const INCOMPLETE_OPACITY = 0.25;

interface BarProps {
  layout: BarLayout;
  coverage: Coverage;
  baselineY: number;
}

/** For the inside of an `Svg`. An incomplete bar is dashed, and 0 differs from unknown by a stub. */
export function Bar({ layout: { x, width, segments }, coverage, baselineY }: BarProps): ReactNode {
  const { colors } = useTheme();
  const getRadius = (height: number): number => Math.min(MAX_CORNER_RADIUS, width / 3, height / 3);
  const [bottomSegment] = segments;
  const topSegment = segments.at(-1);
  if (bottomSegment === undefined || topSegment === undefined) {
    return (
      coverage !== 'unknown' && (
        <Rect
          x={x}
          y={baselineY - ZERO_HEIGHT - 1}
          width={width}
          height={ZERO_HEIGHT}
          rx={1}
          fill={colors.controlBorder}
          fillOpacity={0.45}
        />
      )
    );
  }
  const isComplete = coverage === 'complete';
  const totalHeight = bottomSegment.y + bottomSegment.height - topSegment.y;
  return (
    <>
      {segments.map(({ color, y, height }, index) => (
        <Rect
          key={index}
          x={x}
          y={y}
          width={width}
          height={height}
          rx={getRadius(height)}
          fill={color}
          fillOpacity={isComplete ? 1 : INCOMPLETE_OPACITY}
        />
      ))}
      {!isComplete && (
        <Rect
          x={x + 0.5}
          y={topSegment.y + 0.5}
          width={Math.max(0, width - 1)}
          height={totalHeight - 1}
          rx={getRadius(totalHeight)}
          fill="none"
          stroke={segments.length === 1 ? topSegment.color : colors.controlBorder}
          strokeDasharray="2.5 2"
        />
      )}
    </>
  );
}
