import { groupBy } from '../../lib/arrays/groupBy';
import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import { listPastIngestions, sliceByDateRange } from '../journal/sortedRecords';
import { indexEntriesByDate } from '../mood/moodEntries';
import type { MoodLevel } from '../schemas/moodEntry';
import type { SubstanceKey } from '../schemas/substanceRef';
import { listDatesInRange, type DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';

export interface DaySummary {
  date: LocalDate;
  mood: MoodLevel | null;
  /** The substances with a past ingestion on `date`, in the order of their first use. */
  substanceKeys: SubstanceKey[];
}

export function listDistinctSubstanceKeys(ingestions: readonly DatedIngestion[]): SubstanceKey[] {
  return [...new Set(ingestions.map(({ substanceKey }) => substanceKey))];
}

/** Returns the mood and the use of each day in `range`, oldest first. */
export function listDaySummaries(
  { moodEntries, ingestions }: JournalSnapshot,
  range: DateRange,
  nowMs: number,
): DaySummary[] {
  const entriesByDate = indexEntriesByDate(moodEntries, range);
  const pastIngestions = listPastIngestions(sliceByDateRange(ingestions, range), nowMs);
  const ingestionsByDate = groupBy(pastIngestions.reverse(), ({ date }) => date);
  return listDatesInRange(range).map((date) => ({
    date,
    mood: entriesByDate.get(date)?.mood ?? null,
    substanceKeys: listDistinctSubstanceKeys(ingestionsByDate.get(date) ?? []),
  }));
}
