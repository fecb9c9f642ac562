import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';
import type { Coverage } from '../../../domain/statistics/buckets';
import { useTheme } from '../../../ui/theme/ThemeContext';
import type { BarLayout } from './timeChartLayout';

const MAX_CORNER_RADIUS = 4;
const MAX_RING_RADIUS = 3.5;
const MIN_DASHED_HEIGHT = 6;
const ZERO_HEIGHT = 2;
const INCOMPLETE_OPACITY = 0.25;

interface BarProps {
  layout: BarLayout;
  coverage: Coverage;
  baselineY: number;
}

/** A ring for use without an amount, a stub for 0, and nothing for unknown days. */
function EmptyBar({
  layout: { x, width, unmeasuredColor },
  coverage,
  baselineY,
}: BarProps): ReactNode {
  const { colors } = useTheme();
  if (unmeasuredColor !== undefined) {
    const radius = Math.min(MAX_RING_RADIUS, width / 2);
    return (
      <Circle
        cx={x + width / 2}
        cy={baselineY - radius - 2}
        r={radius}
        fill="none"
        stroke={unmeasuredColor}
        strokeWidth={1.5}
      />
    );
  }
  return (
    coverage !== 'unknown' && (
      <Rect
        x={x}
        y={baselineY - ZERO_HEIGHT - 1}
        width={width}
        height={ZERO_HEIGHT}
        rx={1}
        fill={colors.controlBorder}
        fillOpacity={0.55}
      />
    )
  );
}

/** For the inside of an `Svg`. The bar of an incomplete interval is light, with a dashed outline. */
export function Bar(props: BarProps): ReactNode {
  const { x, width, segments } = props.layout;
  const { colors } = useTheme();
  const [bottomSegment] = segments;
  const topSegment = segments.at(-1);
  if (bottomSegment === undefined || topSegment === undefined) {
    return <EmptyBar {...props} />;
  }
  const getRadius = (height: number): number => Math.min(MAX_CORNER_RADIUS, width / 4, height / 4);
  const isComplete = props.coverage === 'complete';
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
          strokeDasharray={totalHeight < MIN_DASHED_HEIGHT ? undefined : '2.5 2'}
        />
      )}
    </>
  );
}
