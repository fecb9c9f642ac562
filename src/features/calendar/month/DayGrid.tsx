import type { ReactNode } from 'react';
import { DAYS_PER_WEEK } from '../../../domain/time/durations';
import type { LocalDate } from '../../../domain/time/localDate';
import { Column, Row } from '../../../ui/layout';
import type { MonthGrid } from '../monthGrid';
import type { CalendarDay } from './calendarMonth';
import { DayCell } from './DayCell';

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
