import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Legend } from '../../../components/charts/Legend';
import { FilterButton } from '../../../components/filter/FilterButton';
import { OptionSheet } from '../../../components/forms/OptionRow';
import { getYear, type LocalDate } from '../../../domain/time/localDate';
import { splitIntoBatches } from '../../../lib/arrays/splitIntoBatches';
import { useStoreState } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Column, Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { SPACING } from '../../../ui/theme/tokens';
import { MoodLegendItem } from '../MoodLegendItem';
import { PeriodPager } from '../PeriodPager';
import { getCalendarYear, listSelectableYears } from './calendarYear';
import { useDayCategories, type DayCategory, type YearMetric } from './dayCategories';
import { MonthThumbnail } from './MonthThumbnail';

const METRIC_OPTIONS = [
  { value: 'mood', label: 'Mood' },
  { value: 'use', label: 'Use' },
] as const;

/** The ratio of window height to width from which four rows of months fit without scrolling. */
const TALL_WINDOW_RATIO = 2;

interface YearGridProps {
  year: number;
  metric: YearMetric;
  categories: readonly DayCategory[];
  onOpenMonth: (monthStart: LocalDate) => void;
}

function YearGrid({ year, metric, categories, onOpenMonth }: YearGridProps): ReactNode {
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

interface YearViewProps {
  year: number;
  metric: YearMetric;
  onSelectMetric: (metric: YearMetric) => void;
  onSelectYear: (year: number) => void;
  onSelectToday: () => void;
  onOpenMonth: (monthStart: LocalDate) => void;
}

export function YearView({
  year,
  metric,
  onSelectMetric,
  onSelectYear,
  onSelectToday,
  onOpenMonth,
}: YearViewProps): ReactNode {
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const journal = useStoreState((state) => state.journal);
  const today = useStoreState((state) => state.today);
  const categories = useDayCategories(metric);

  function openYearSheet(): void {
    const options = listSelectableYears(journal, [year, getYear(today)]).map((value) => ({
      value,
      label: String(value),
    }));
    openSheet(<OptionSheet title="Year" options={options} value={year} onSave={onSelectYear} />);
  }

  return (
    <>
      <Row canWrap justify="space-between">
        <SegmentedControl
          accessibilityLabel="Color days by"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={onSelectMetric}
          fitsContent
        />
        {metric === 'use' && journal.ingestions.length > 0 && <FilterButton />}
      </Row>
      <Card>
        <PeriodPager
          title={String(year)}
          unit="year"
          onStep={(step) => onSelectYear(year + step)}
          onSelectToday={onSelectToday}
          onPressTitle={openYearSheet}
        >
          <YearGrid year={year} metric={metric} categories={categories} onOpenMonth={onOpenMonth} />
        </PeriodPager>
        <Legend>
          {metric === 'mood' ? (
            <MoodLegendItem />
          ) : (
            <>
              {categories.map(({ label, color }) => (
                <LegendItem key={color} label={label} color={color} />
              ))}
              <Row gap="md">
                <LegendItem label="No use" color={colors.controlBackground} />
                <LegendItem label="Unknown" color={colors.controlBorder} isHollow />
              </Row>
            </>
          )}
        </Legend>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.sm },
});
