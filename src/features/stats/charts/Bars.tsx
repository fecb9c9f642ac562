import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import type { Coverage } from '../../../domain/statistics/buckets';
import { groupBy } from '../../../lib/arrays/groupBy';
import { useTheme } from '../../../ui/theme/ThemeContext';
import type { BarLayout } from './timeChartLayout';

const MAX_CORNER_RADIUS = 4;
const MAX_RING_SIZE = 7;
const MIN_DASHED_HEIGHT = 6;
const ZERO_HEIGHT = 2;

const PAINTS = {
  solid: (color) => ({ fill: color }),
  light: (color) => ({ fill: color, fillOpacity: 0.25 }),
  muted: (color) => ({ fill: color, fillOpacity: 0.55 }),
  outline: (color) => ({ fill: 'none', stroke: color, strokeWidth: 1.2 }),
  dashed: (color) => ({ fill: 'none', stroke: color, strokeDasharray: '2.5 2' }),
} satisfies Record<string, (color: string) => PathProps>;

interface Bar extends BarLayout {
  coverage: Coverage;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Shape {
  paint: keyof typeof PAINTS;
  color: string;
  path: string;
}

function createBoxPath(
  { x, y, width, height }: Box,
  radius = Math.min(MAX_CORNER_RADIUS, width / 4, height / 4),
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** A ring for use without an amount, a stub for 0, and nothing for unknown days. */
function listEmptyShapes(bar: Bar, baselineY: number, neutralColor: string): Shape[] {
  const { x, width, unmeasuredColor, coverage } = bar;
  if (unmeasuredColor !== undefined) {
    const size = Math.min(MAX_RING_SIZE, width);
    const box = { x: x + (width - size) / 2, y: baselineY - size - 2, width: size, height: size };
    return [{ paint: 'outline', color: unmeasuredColor, path: createBoxPath(box, size / 2) }];
  }
  const path = createBoxPath({ x, y: baselineY - ZERO_HEIGHT - 1, width, height: ZERO_HEIGHT });
  return coverage === 'unknown' ? [] : [{ paint: 'muted', color: neutralColor, path }];
}

/** The bar of an incomplete interval is light, with a dashed outline. */
function listShapes(bar: Bar, baselineY: number, neutralColor: string): Shape[] {
  const { x, width, segments, coverage } = bar;
  const [bottom] = segments;
  const top = segments.at(-1);
  if (bottom === undefined || top === undefined) {
    return listEmptyShapes(bar, baselineY, neutralColor);
  }
  const fills = segments.map<Shape>(({ color, y, height }) => ({
    paint: coverage === 'complete' ? 'solid' : 'light',
    color,
    path: createBoxPath({ x, y, width, height }),
  }));
  if (coverage === 'complete') {
    return fills;
  }
  const height = bottom.y + bottom.height - top.y;
  return fills.concat({
    paint: height < MIN_DASHED_HEIGHT ? 'outline' : 'dashed',
    color: top === bottom ? top.color : neutralColor,
    // Half of a stroke lies outside its path.
    path: createBoxPath({ x: x + 0.5, y: top.y + 0.5, width: width - 1, height: height - 1 }),
  });
}

/** For the inside of an `Svg`. Equal paints share one path, because each is a native view. */
export function Bars({ bars, baselineY }: { bars: readonly Bar[]; baselineY: number }): ReactNode {
  const { colors } = useTheme();
  const shapes = bars.flatMap((bar) => listShapes(bar, baselineY, colors.controlBorder));
  return [...groupBy(shapes, ({ paint, color }) => `${paint} ${color}`)].map(([key, group]) => {
    const [{ paint, color }] = group;
    return <Path key={key} d={group.map(({ path }) => path).join('')} {...PAINTS[paint](color)} />;
  });
}

interface UnknownBandsProps {
  columns: readonly { coverage: Coverage }[];
  slotWidth: number;
  height: number;
  /** The space between neighboring bands. */
  gap?: number;
}

/** Shades the columns of which no day is known, for the inside of an `Svg`. */
export function UnknownBands({
  columns,
  slotWidth,
  height,
  gap = 0,
}: UnknownBandsProps): ReactNode {
  const { colors } = useTheme();
  const paths = columns.flatMap(({ coverage }, index) =>
    coverage === 'unknown'
      ? createBoxPath({ x: index * slotWidth, y: 0, width: slotWidth - gap, height }, 0)
      : [],
  );
  return paths.length > 0 && <Path d={paths.join('')} fill={colors.background} />;
}
