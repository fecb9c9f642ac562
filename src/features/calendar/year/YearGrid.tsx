import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LocalDate } from '../../../domain/time/localDate';
import { splitIntoBatches } from '../../../lib/arrays/splitIntoBatches';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Column, Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme/tokens';
import { getCalendarYear } from './calendarYear';
import type { DayCategory, YearMetric } from './dayCategories';
import { MonthThumbnail } from './MonthThumbnail';

/** The ratio of window height to width from which four rows of months fit without scrolling. */
const TALL_WINDOW_RATIO = 2;

interface YearGridProps {
  year: number;
  metric: YearMetric;
  categories: readonly DayCategory[];
  onOpenMonth: (monthStart: LocalDate) => void;
}

export function YearGrid({ year, metric, categories, onOpenMonth }: YearGridProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const months = useMemo(
    () => getCalendarYear(history, year, firstWeekday),
    [history, year, firstWeekday],
  );
  const columnCount = height / width >= TALL_WINDOW_RATIO ? 3 : 4;

  return (
    <Column gap="sm" style={styles.grid}>
      {splitIntoBatches(months, columnCount).map((rowMonths, rowIndex) => (
        <Row key={rowIndex} gap="md">
          {rowMonths.map((month) => (
            <MonthThumbnail
              key={month.monthStart}
              month={month}
              metric={metric}
              categories={categories}
              onPress={() => onOpenMonth(month.monthStart)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.sm },
});
