import { listDaySummaries, type DaySummary } from '../../../domain/calendar/daySummaries';
import type { JournalHistory } from '../../../domain/journal/history';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { MONTHS_PER_YEAR } from '../../../domain/time/durations';
import { addMonths, getYear } from '../../../domain/time/localDate';
import { createMonthGrid, type MonthGrid } from '../monthGrid';

export function getCalendarYear(
  history: JournalHistory,
  year: number,
  firstWeekday: number,
): MonthGrid<DaySummary>[] {
  const yearStart = `${String(year).padStart(4, '0')}-01-01`;
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    createMonthGrid(addMonths(yearStart, monthIndex), firstWeekday, (range) =>
      listDaySummaries(history, range),
    ),
  );
}

/** Returns the years that have a mood entry or the start of an experience, newest first. */
export function listYearsWithData({ moodEntries, experiences }: JournalSnapshot): number[] {
  const years = new Set([
    ...moodEntries.map(({ date }) => getYear(date)),
    ...experiences.map(({ startDate }) => getYear(startDate)),
  ]);
  return [...years].sort((first, second) => second - first);
}
