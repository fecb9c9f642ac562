import { useMemo, type ReactNode } from 'react';
import type { LocalDate } from '../../../domain/time/localDate';
import { useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Section } from '../../../ui/Section';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { Legend, MoodScale } from '../Legend';
import { PeriodPager } from '../PeriodPager';
import { listYearsWithData } from './calendarYear';
import { listDayCategories, type YearMetric } from './dayCategories';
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
  const theme = useTheme();
  const journal = useStoreState((state) => state.journal);
  const yearsWithData = useMemo(() => listYearsWithData(journal), [journal]);
  const categories = listDayCategories(metric, theme);

  return (
    <>
      <Card>
        <PeriodPager
          title={String(year)}
          unit="year"
          onStep={(step) => onSelectYear(year + step)}
          onSelectToday={onSelectToday}
        >
          <YearGrid year={year} categories={categories} onOpenMonth={onOpenMonth} />
        </PeriodPager>
        <Legend>
          {metric === 'mood' ? (
            <MoodScale />
          ) : (
            categories.map(({ label, color }) => (
              <LegendItem key={label} label={label} color={color} />
            ))
          )}
        </Legend>
        <SegmentedControl
          accessibilityLabel="Color days by"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={onSelectMetric}
        />
      </Card>
      {yearsWithData.some((dataYear) => dataYear !== year) && (
        <Section title="Years with entries">
          <ChipScrollView>
            {yearsWithData.map((dataYear) => (
              <Chip
                key={dataYear}
                role="radio"
                label={String(dataYear)}
                isSelected={dataYear === year}
                onPress={() => onSelectYear(dataYear)}
              />
            ))}
          </ChipScrollView>
        </Section>
      )}
    </>
  );
}
