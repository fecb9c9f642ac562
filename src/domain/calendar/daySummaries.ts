import { groupBy } from '../../lib/arrays/groupBy';
import type { JournalHistory } from '../journal/history';
import { sliceLoggedDays } from '../journal/loggedDays';
import { indexEntriesByDate } from '../mood/moodEntries';
import type { MoodLevel } from '../schemas/moodEntry';
import type { SubstanceKey } from '../schemas/substanceRef';
import { createFilterPredicate } from '../statistics/substanceFilter';
import { createKnownDayPredicate } from '../streak/knownDays';
import { listDatesInRange, type DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';

export interface DaySummary {
  date: LocalDate;
  mood: MoodLevel | null;
  /** The substances that pass the filter and were taken on `date`, in the order of last use. */
  substanceKeys: SubstanceKey[];
  /** False if a day without `substanceKeys` cannot be called a day without use. */
  isKnown: boolean;
}

/** Returns the mood and the use of each day in `range`, oldest first. */
export function listDaySummaries(history: JournalHistory, range: DateRange): DaySummary[] {
  const { moodEntries, pastDays, settings } = history;
  const isIncluded = createFilterPredicate(settings.substanceFilter, settings.streakExcluded);
  const isKnownDay = createKnownDayPredicate(history, isIncluded);
  const entriesByDate = indexEntriesByDate(moodEntries, range);
  const keysByDate = new Map(
    sliceLoggedDays(pastDays, range).map(({ date, substanceKeys }) => [date, substanceKeys]),
  );
  return listDatesInRange(range).map((date) => ({
    date,
    mood: entriesByDate.get(date)?.mood ?? null,
    substanceKeys: keysByDate.get(date)?.filter(isIncluded).reverse() ?? [],
    isKnown: isKnownDay(date),
  }));
}

/** Returns the substances of `days`, the one with the most days of use first. */
export function listSubstancesByDayCount(days: readonly DaySummary[]): SubstanceKey[] {
  const substanceKeys = days.flatMap((day) => day.substanceKeys);
  return [...groupBy(substanceKeys, (substanceKey) => substanceKey).values()]
    .sort((firstGroup, secondGroup) => secondGroup.length - firstGroup.length)
    .map(([substanceKey]) => substanceKey);
}
