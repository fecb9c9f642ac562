import type { JournalHistory } from '../journal/history';
import { listUseDates } from '../journal/loggedDays';
import { getDateSpan, listIngestionsOnDates, sliceByDateRange } from '../journal/sortedRecords';
import { getSoberStreak } from '../streak/soberStreak';
import type { StreakSummary } from '../streak/streak';
import type { DateRange } from '../time/dateRange';
import { createTimeSeries, type TimeSeries } from './buckets';
import {
  countBySubstance,
  countByWeekday,
  countTotals,
  mergeSubstanceCounts,
  type SubstanceCount,
  type Totals,
  type WeekdayCount,
} from './counts';
import { getMoodByUse, type MoodByUse } from './moodByUse';
import {
  countByMood,
  getMoodAverage,
  getMoodByTag,
  type MoodAverage,
  type MoodCount,
  type TagMood,
} from './moodStatistics';
import { getPeriodRange, getPreviousRange, type Period } from './period';
import { createFilterPredicate, type SubstanceFilter } from './substanceFilter';

interface StatisticsOptions {
  period: Period;
  filter: SubstanceFilter;
  firstWeekday: number;
}

export interface Statistics {
  /** For all time, it starts with the first ingestion. Older moods still count. */
  range: DateRange;
  totals: Totals;
  /** Null unless the journal covers the whole previous period. */
  previousTotals: Totals | null;
  ingestionsBySubstance: SubstanceCount[];
  ingestionsOverTime: TimeSeries<SubstanceCount[]>;
  useDaysByWeekday: WeekdayCount[];
  overallMood: MoodAverage;
  /** Null if no ingestion of any date passes the filter. */
  moodByUse: MoodByUse | null;
  moodDistribution: MoodCount[];
  moodByTag: TagMood[];
  /** Independent of the period and the filter. */
  streakSummary: StreakSummary | null;
}

export function getStatistics(
  history: JournalHistory,
  { period, filter, firstWeekday }: StatisticsOptions,
): Statistics {
  const { catalog, moodEntries, settings, pastIngestions, endDate } = history;
  const firstUseDate = getDateSpan(pastIngestions)?.startDate;
  const range = getPeriodRange(period, firstUseDate, endDate);
  const previousRange = getPreviousRange(range);
  // Ignores moods: an older one may be imported, and does not imply that use was logged.
  const coversPreviousRange = firstUseDate !== undefined && firstUseDate <= previousRange.startDate;

  const isIncluded = createFilterPredicate(filter, settings.streakExcluded);
  const includedIngestions = pastIngestions.filter(({ substanceKey }) => isIncluded(substanceKey));
  const useDates = listUseDates(history.pastDays, isIncluded);
  const periodIngestions = listIngestionsOnDates(includedIngestions, range);
  const periodUseDates = useDates.filter((date) => date >= range.startDate);
  const moodRange = getPeriodRange(period, moodEntries.at(-1)?.date, endDate);
  const periodMoods = sliceByDateRange(moodEntries, moodRange);
  const ingestionsOverTime = createTimeSeries(periodIngestions, range, firstWeekday, (ingestions) =>
    countBySubstance(ingestions, catalog),
  );

  return {
    range,
    totals: countTotals(periodIngestions),
    previousTotals: coversPreviousRange
      ? countTotals(listIngestionsOnDates(includedIngestions, previousRange))
      : null,
    // Adding up the buckets avoids another pass over the ingestions.
    ingestionsBySubstance: mergeSubstanceCounts(
      ingestionsOverTime.buckets.flatMap(({ value }) => value),
    ),
    ingestionsOverTime,
    useDaysByWeekday: countByWeekday(periodUseDates, firstWeekday),
    overallMood: getMoodAverage(periodMoods),
    moodByUse: useDates.length === 0 ? null : getMoodByUse(periodMoods, useDates),
    moodDistribution: countByMood(periodMoods),
    moodByTag: getMoodByTag(periodMoods),
    streakSummary: getSoberStreak(history).summary,
  };
}
