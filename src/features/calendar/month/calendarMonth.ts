import { listDaySummaries, type DaySummary } from '../../../domain/calendar/daySummaries';
import type { JournalHistory } from '../../../domain/journal/history';
import {
  excludeEntries,
  listEntriesOf,
  type JournalEntry,
} from '../../../domain/journal/journalEntries';
import { listIngestionsOnDates } from '../../../domain/journal/sortedRecords';
import { indexEntriesByDate } from '../../../domain/mood/moodEntries';
import type { MoodEntry } from '../../../domain/schemas/moodEntry';
import { applyStoredFilter } from '../../../domain/statistics/substanceFilter';
import type { DateRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import { groupBy } from '../../../lib/arrays/groupBy';
import { createMonthGrid, type MonthGrid } from '../monthGrid';

export interface CalendarDay extends DaySummary {
  moodEntry: MoodEntry | null;
  /** Those with a past or upcoming ingestion on `date` that passes the filter, oldest first. */
  entries: JournalEntry[];
  /** Those whose ingestions on `date` all fail the filter, oldest first. */
  hiddenEntries: JournalEntry[];
}

/** Such a day has an entry to show, but is not yet a day with use. */
export function hasOnlyUpcomingUse({ entries, substanceKeys }: CalendarDay): boolean {
  return entries.length > 0 && substanceKeys.length === 0;
}

function listCalendarDays(history: JournalHistory, range: DateRange): CalendarDay[] {
  const entriesByDate = indexEntriesByDate(history.moodEntries, range);
  const rangeIngestions = listIngestionsOnDates(history.ingestions, range).reverse();
  const ingestionsByDate = groupBy(rangeIngestions, ({ date }) => date);
  return listDaySummaries(history, range).map((summary) => {
    const ingestions = ingestionsByDate.get(summary.date) ?? [];
    const entries = listEntriesOf(history, applyStoredFilter(ingestions, history.settings));
    return {
      ...summary,
      moodEntry: entriesByDate.get(summary.date) ?? null,
      entries,
      hiddenEntries: excludeEntries(listEntriesOf(history, ingestions), entries),
    };
  });
}

/** `monthStart` is the first day of the month. `firstWeekday` is 0 for Sunday. */
export function getCalendarMonth(
  history: JournalHistory,
  monthStart: LocalDate,
  firstWeekday: number,
): MonthGrid<CalendarDay> {
  return createMonthGrid(monthStart, firstWeekday, (range) => listCalendarDays(history, range));
}
