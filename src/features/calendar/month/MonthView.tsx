import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FilterRow } from '../../../components/filter/FilterButton';
import { addMonths, getMonthStart, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { PeriodPager } from '../PeriodPager';
import { getCalendarMonth } from './calendarMonth';
import { DayEntries } from './DayEntries';
import { DayGrid } from './DayGrid';
import { MonthLegend } from './MonthLegend';
import { WeekdayHeader } from './WeekdayHeader';

/** The narrowest window in which "September 2026" fits beside the pager's buttons. */
const LONG_TITLE_MIN_WIDTH = 375;

interface MonthViewProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onSelectMonth: (monthStart: LocalDate) => void;
  onSelectToday: () => void;
}

/** The month of `selectedDate`, above that day's entries. */
export function MonthView({
  selectedDate,
  onSelectDate,
  onSelectMonth,
  onSelectToday,
}: MonthViewProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const monthStart = getMonthStart(selectedDate);
  const month = useMemo(
    () => getCalendarMonth(history, monthStart, firstWeekday),
    [history, monthStart, firstWeekday],
  );
  const selectedDay = month.days.find(({ date }) => date === selectedDate);
  const titleStyle = width / fontScale < LONG_TITLE_MIN_WIDTH ? 'monthYear' : 'longMonthYear';

  return (
    <>
      <FilterRow />
      <Card>
        <PeriodPager
          title={formatter.formatDate(monthStart, titleStyle)}
          unit="month"
          onStep={(step) => onSelectMonth(addMonths(monthStart, step))}
          onSelectToday={onSelectToday}
        >
          <WeekdayHeader firstWeekday={firstWeekday} />
          <DayGrid month={month} selectedDate={selectedDate} onSelectDate={onSelectDate} />
        </PeriodPager>
        <MonthLegend days={month.days} />
      </Card>
      {selectedDay !== undefined && <DayEntries key={selectedDate} day={selectedDay} />}
    </>
  );
}
