import type { DatedExperience } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import { indexEntriesByDate } from '../mood/moodEntries';
import type { MoodEntry } from '../schemas/moodEntry';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { LocalDate } from '../time/localDate';
import { getMonthGrid } from './monthGrid';

export interface CalendarDay {
  date: LocalDate;
  moodEntry: MoodEntry | null;
  /** The experiences whose first ingestion is on `date`, oldest first. */
  experiences: DatedExperience[];
  /** The distinct substances of `experiences`. */
  substanceKeys: SubstanceKey[];
}

export interface CalendarMonth {
  firstColumnIndex: number;
  days: CalendarDay[];
}

/** `monthStart` is the first day of the month. `firstWeekday` is 0 for Sunday. */
export function getCalendarMonth(
  journal: JournalSnapshot,
  monthStart: LocalDate,
  firstWeekday: number,
): CalendarMonth {
  const { dates, monthEnd, firstColumnIndex } = getMonthGrid(monthStart, firstWeekday);
  const entriesByDate = indexEntriesByDate(journal.moodEntries, monthStart, monthEnd);
  const monthExperiences = journal.experiences
    .filter(({ startDate }) => startDate >= monthStart && startDate <= monthEnd)
    .reverse();

  const days = dates.map((date) => {
    const experiences = monthExperiences.filter(({ startDate }) => startDate === date);
    const ingestions = experiences.flatMap((experience) => experience.ingestions);
    return {
      date,
      moodEntry: entriesByDate.get(date) ?? null,
      experiences,
      substanceKeys: [...new Set(ingestions.map(({ substanceKey }) => substanceKey))],
    };
  });
  return { firstColumnIndex, days };
}
