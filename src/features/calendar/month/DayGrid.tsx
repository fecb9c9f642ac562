import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DAYS_PER_WEEK } from '../../../domain/time/durations';
import { listWeekdays } from '../../../domain/time/firstWeekday';
import type { LocalDate } from '../../../domain/time/localDate';
import { formatWeekday, getWeekdayInitial } from '../../../locale/weekday';
import { useFormatter } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { MonthGrid } from '../monthGrid';
import type { CalendarDay } from './calendarMonth';
import { DayCell } from './DayCell';

export function WeekdayHeader({ firstWeekday }: { firstWeekday: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <Row style={styles.header}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          aria-label={formatWeekday(weekday, 'longWeekday', formatter)}
          variant="caption"
          color="secondaryText"
          align="center"
          isFlexible
        >
          {getWeekdayInitial(weekday)}
        </Text>
      ))}
    </Row>
  );
}

interface DayGridProps {
  month: MonthGrid<CalendarDay>;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function DayGrid({ month, selectedDate, onSelectDate }: DayGridProps): ReactNode {
  const { firstColumnIndex, days } = month;
  const rowCount = Math.ceil((firstColumnIndex + days.length) / DAYS_PER_WEEK);

  function renderCell(rowIndex: number, columnIndex: number): ReactNode {
    const day = days[rowIndex * DAYS_PER_WEEK + columnIndex - firstColumnIndex];
    return day === undefined ? (
      <Column key={columnIndex} isFlexible />
    ) : (
      <DayCell
        key={day.date}
        day={day}
        isSelected={day.date === selectedDate}
        onSelect={onSelectDate}
      />
    );
  }

  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <Row key={rowIndex}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => renderCell(rowIndex, columnIndex))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});
