import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Legend } from '../../../components/charts/Legend';
import { FilterRow } from '../../../components/filter/FilterButton';
import { SubstanceLegendItems } from '../../../components/substance/SubstanceDots';
import { addMonths, getMonthStart, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MoodLegendItem } from '../MoodLegendItem';
import { PeriodPager } from '../PeriodPager';
import { getCalendarMonth, hasOnlyUpcomingUse } from './calendarMonth';
import { DayEntries } from './DayEntries';
import { DayGrid, WeekdayHeader } from './DayGrid';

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
  const { colors } = useTheme();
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
        <Legend>
          <MoodLegendItem />
          <SubstanceLegendItems days={month.days} />
          {month.days.some(hasOnlyUpcomingUse) && (
            <LegendItem label="Upcoming" color={colors.secondaryText} isHollow />
          )}
        </Legend>
      </Card>
      {selectedDay !== undefined && <DayEntries key={selectedDate} day={selectedDay} />}
    </>
  );
}
