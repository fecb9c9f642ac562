import { useState, type ReactNode } from 'react';
import { MONTHS_PER_YEAR } from '../../domain/time/durations';
import { addMonths, getMonthStart, getYear, type LocalDate } from '../../domain/time/localDate';
import { useStoreState } from '../../state/StoreContext';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Screen } from '../../ui/screen/Screen';
import { TabScreen } from '../../ui/screen/TabScreen';
import { MonthView } from './month/MonthView';
import type { PeriodUnit } from './PeriodPager';
import type { YearMetric } from './year/dayCategories';
import { YearView } from './year/YearView';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export function CalendarScreen(): ReactNode {
  const today = useStoreState((state) => state.today);
  const hasMoodEntries = useStoreState((state) => state.journal.moodEntries.length > 0);
  const [yearMetric, setYearMetric] = useState<YearMetric>(hasMoodEntries ? 'mood' : 'use');
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  // Today is held as null, so that the selection moves on when the next day starts.
  if (pickedDate === today) {
    setPickedDate(null);
  }
  const selectedDate = pickedDate ?? today;
  const selectedYear = getYear(selectedDate);

  function selectMonth(monthStart: LocalDate): void {
    setPickedDate(monthStart === getMonthStart(today) ? null : monthStart);
  }

  function selectYear(year: number): void {
    selectMonth(addMonths(selectedDate, (year - selectedYear) * MONTHS_PER_YEAR));
  }

  function openMonth(monthStart: LocalDate): void {
    selectMonth(monthStart);
    setUnit('month');
  }

  return (
    <TabScreen
      title="Calendar"
      actions={
        <SegmentedControl
          accessibilityLabel="Calendar view"
          options={VIEW_OPTIONS}
          value={unit}
          onChange={setUnit}
          fitsContent
        />
      }
    >
      <Screen key={unit}>
        {unit === 'month' ? (
          <MonthView
            selectedDate={selectedDate}
            onSelectDate={setPickedDate}
            onSelectMonth={selectMonth}
            onSelectToday={() => setPickedDate(null)}
          />
        ) : (
          <YearView
            year={selectedYear}
            metric={yearMetric}
            onSelectMetric={setYearMetric}
            onSelectYear={selectYear}
            onSelectToday={() => setPickedDate(null)}
            onOpenMonth={openMonth}
          />
        )}
      </Screen>
    </TabScreen>
  );
}
