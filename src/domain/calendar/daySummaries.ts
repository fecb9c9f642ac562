import { groupBy } from '../../lib/arrays/groupBy';
import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listIngestionsOnDates } from '../journal/sortedRecords';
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
  { moodEntries, pastIngestions }: JournalHistory,
  range: DateRange,
): DaySummary[] {
  const entriesByDate = indexEntriesByDate(moodEntries, range);
  const ingestions = listIngestionsOnDates(pastIngestions, range);
  const ingestionsByDate = groupBy(ingestions.reverse(), ({ date }) => date);
  return listDatesInRange(range).map((date) => ({
    date,
    mood: entriesByDate.get(date)?.mood ?? null,
    substanceKeys: listDistinctSubstanceKeys(ingestionsByDate.get(date) ?? []),
  }));
}
