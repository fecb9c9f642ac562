import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DaySummary } from '../../../domain/calendar/daySummaries';
import { DAYS_PER_WEEK } from '../../../domain/time/durations';
import { getMonthStart } from '../../../domain/time/localDate';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../../ui/controls/Touchable';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { SPACING } from '../../../ui/theme/tokens';
import type { MonthGrid } from '../monthGrid';
import { describeDays, type DayCategory, type YearMetric } from './dayCategories';

const MAX_ROW_COUNT = 6;
const CELL_SIZE = 14;
const VIEW_BOX = `0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${MAX_ROW_COUNT * CELL_SIZE}`;
/** A 12-unit square with 4-unit corner radii, relative to the top left of its cell. */
const DAY_SHAPE = 'm5 1h4a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-4a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z';

/** Returns one path for all included days, because an element per day costs 365 native views. */
function createDaysPath(
  { days, firstColumnIndex }: MonthGrid<DaySummary>,
  includesDay: (day: DaySummary) => boolean,
): string {
  return days
    .map((day, dayIndex) => {
      const columnIndex = (firstColumnIndex + dayIndex) % DAYS_PER_WEEK;
      const rowIndex = Math.floor((firstColumnIndex + dayIndex) / DAYS_PER_WEEK);
      return includesDay(day)
        ? `M${columnIndex * CELL_SIZE} ${rowIndex * CELL_SIZE}${DAY_SHAPE}`
        : '';
    })
    .join('');
}

interface MonthThumbnailProps {
  month: MonthGrid<DaySummary>;
  metric: YearMetric;
  categories: readonly DayCategory[];
  onPress: () => void;
}

export function MonthThumbnail({
  month,
  metric,
  categories,
  onPress,
}: MonthThumbnailProps): ReactNode {
  const { monthStart, days } = month;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const isCurrentMonth = monthStart === getMonthStart(today);
  const monthName = formatter.formatDate(monthStart, 'longMonthYear');
  const visibleCategories = categories.filter(({ includesDay }) => days.some(includesDay));
  // A filled day is known to have no entry. An unknown or future one is an outline.
  const isFilled = ({ date, isKnown }: DaySummary): boolean =>
    metric === 'use' ? isKnown : date <= today;
  const unknownCount = days.filter((day) => day.date <= today && !isFilled(day)).length;

  return (
    <Touchable
      aria-label={joinLabelParts([
        monthName,
        describeDays(days, categories, formatter),
        unknownCount > 0 && `${formatter.formatCount(unknownCount, 'day')} unknown`,
      ])}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <Text variant="footnote" weight="semibold" color={isCurrentMonth ? 'accent' : 'text'}>
        {formatter.formatDate(monthStart, 'month')}
      </Text>
      <View aria-hidden style={styles.days}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path d={createDaysPath(month, isFilled)} fill={colors.controlBackground} />
          <Path
            d={createDaysPath(month, (day) => !isFilled(day))}
            fill="none"
            stroke={colors.separator}
          />
          {visibleCategories.map(({ color, includesDay }) => (
            <Path key={color} d={createDaysPath(month, includesDay)} fill={color} />
          ))}
          {isCurrentMonth && (
            <Path
              d={createDaysPath(month, ({ date }) => date === today)}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, gap: SPACING.xxs },
  days: { aspectRatio: DAYS_PER_WEEK / MAX_ROW_COUNT, pointerEvents: 'none' },
});
