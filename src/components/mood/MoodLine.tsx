import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme/ThemeContext';

interface MoodLineProps {
  /** A level or an average for each column. Null leaves a gap. */
  moods: readonly (number | null)[];
  columnWidth: number;
  getY: (mood: number) => number;
}

/** A line through the centers of equal columns, for the inside of an `Svg`. */
export function MoodLine({ moods, columnWidth, getY }: MoodLineProps): ReactNode {
  const { colors } = useTheme();
  const createPath = line<number | null>()
    .defined((mood) => mood !== null)
    .x((_, index) => (index + 0.5) * columnWidth)
    .y((mood) => getY(Number(mood)))
    .curve(curveMonotoneX);
  const path = createPath(moods);
  return (
    path !== null && <Path d={path} fill="none" stroke={colors.controlBorder} strokeWidth={1.5} />
  );
}
