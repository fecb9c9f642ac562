import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import { listPastIngestions, sliceByRange } from '../journal/sortedRecords';
import { indexEntriesByDate } from '../mood/moodEntries';
import type { MoodLevel } from '../schemas/moodEntry';
import type { SubstanceKey } from '../schemas/substanceRef';
import { MONTHS_PER_YEAR } from '../time/durations';
import { addMonths, getYear, type LocalDate } from '../time/localDate';
import { getMonthGrid } from './monthGrid';

export interface YearDay {
  date: LocalDate;
  mood: MoodLevel | null;
  /** The number of distinct substances with a past ingestion on `date`. */
  substanceCount: number;
}

export interface YearMonth {
  monthStart: LocalDate;
  firstColumnIndex: number;
  days: YearDay[];
}

function groupSubstancesByDate(
  ingestions: readonly DatedIngestion[],
): Map<LocalDate, Set<SubstanceKey>> {
  const substancesByDate = new Map<LocalDate, Set<SubstanceKey>>();
  for (const { date, substanceKey } of ingestions) {
    const substanceKeys = substancesByDate.get(date) ?? new Set();
    substancesByDate.set(date, substanceKeys.add(substanceKey));
  }
  return substancesByDate;
}

export function getCalendarYear(
  { moodEntries, ingestions }: JournalSnapshot,
  year: number,
  firstWeekday: number,
  nowMs: number,
): YearMonth[] {
  const yearText = String(year).padStart(4, '0');
  const yearStart = `${yearText}-01-01`;
  const yearEnd = `${yearText}-12-31`;
  const entriesByDate = indexEntriesByDate(moodEntries, yearStart, yearEnd);
  const substancesByDate = groupSubstancesByDate(
    listPastIngestions(sliceByRange(ingestions, { startDate: yearStart, endDate: yearEnd }), nowMs),
  );

  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const monthStart = addMonths(yearStart, monthIndex);
    const { dates, firstColumnIndex } = getMonthGrid(monthStart, firstWeekday);
    const days = dates.map((date) => ({
      date,
      mood: entriesByDate.get(date)?.mood ?? null,
      substanceCount: substancesByDate.get(date)?.size ?? 0,
    }));
    return { monthStart, firstColumnIndex, days };
  });
}

/** Returns the years that have a mood entry or the start of an experience, newest first. */
export function listYearsWithData({ moodEntries, experiences }: JournalSnapshot): number[] {
  const years = new Set([
    ...moodEntries.map(({ date }) => getYear(date)),
    ...experiences.map(({ startDate }) => getYear(startDate)),
  ]);
  return [...years].sort((first, second) => second - first);
}
