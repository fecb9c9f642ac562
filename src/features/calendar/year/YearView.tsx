import type { ReactNode } from 'react';
import { Legend } from '../../../components/charts/Legend';
import { FilterButton } from '../../../components/filter/FilterButton';
import { OptionSheet } from '../../../components/forms/OptionRow';
import { getYear, type LocalDate } from '../../../domain/time/localDate';
import { useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MoodLegendItem } from '../MoodLegendItem';
import { PeriodPager } from '../PeriodPager';
import { listSelectableYears } from './calendarYear';
import { useDayCategories, type YearMetric } from './dayCategories';
import { YearGrid } from './YearGrid';

const METRIC_OPTIONS = [
  { value: 'mood', label: 'Mood' },
  { value: 'use', label: 'Use' },
] as const;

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
