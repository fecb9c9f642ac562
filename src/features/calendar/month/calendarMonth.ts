import { listDistinctSubstanceKeys } from '../../../domain/calendar/daySummaries';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { indexEntriesByDate } from '../../../domain/mood/moodEntries';
import type { MoodEntry } from '../../../domain/schemas/moodEntry';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { listDatesInRange, type DateRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import { groupBy } from '../../../lib/arrays/groupBy';
import { createMonthGrid, type MonthGrid } from '../monthGrid';

export interface CalendarDay {
  date: LocalDate;
  moodEntry: MoodEntry | null;
  /** The experiences whose first ingestion is on `date`, oldest first. */
  experiences: DatedExperience[];
  /** The distinct substances of `experiences`. */
  substanceKeys: SubstanceKey[];
}

function listCalendarDays(journal: JournalSnapshot, range: DateRange): CalendarDay[] {
  const entriesByDate = indexEntriesByDate(journal.moodEntries, range);
  const rangeExperiences = journal.experiences.filter(
    ({ startDate }) => startDate >= range.startDate && startDate <= range.endDate,
  );
  const experiencesByDate = groupBy(rangeExperiences.reverse(), ({ startDate }) => startDate);
  return listDatesInRange(range).map((date) => {
    const experiences = experiencesByDate.get(date) ?? [];
    return {
      date,
      moodEntry: entriesByDate.get(date) ?? null,
      experiences,
      substanceKeys: listDistinctSubstanceKeys(experiences.flatMap(({ ingestions }) => ingestions)),
    };
  });
}

/** `monthStart` is the first day of the month. `firstWeekday` is 0 for Sunday. */
export function getCalendarMonth(
  journal: JournalSnapshot,
  monthStart: LocalDate,
  firstWeekday: number,
): MonthGrid<CalendarDay> {
  return createMonthGrid(monthStart, firstWeekday, (range) => listCalendarDays(journal, range));
}
