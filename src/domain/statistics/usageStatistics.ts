import { groupBy } from '../../lib/arrays/groupBy';
import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import type { JournalHistory } from '../journal/history';
import { listUseDates, sliceLoggedDays } from '../journal/loggedDays';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import { listKnownRanges } from '../streak/knownDays';
import { countDaysInRanges, type DateRange } from '../time/dateRange';
import { DAYS_PER_WEEK } from '../time/durations';
import { listWeekdays } from '../time/firstWeekday';
import { getWeekday, type LocalDate } from '../time/localDate';
import { createTimeSeries, listCompleteRanges, type TimeSeries } from './buckets';
import { getPreviousRange, type StatisticsScope } from './period';

export interface UsageTotals {
  /** A daily log is not an experience. Its day counts. */
  experienceCount: number;
  useDayCount: number;
  /** The days with use, and those known to have none. */
  knownDayCount: number;
}

export interface WeekdayCount {
  /** 0 for Sunday to 6 for Saturday. */
  weekday: number;
  count: number;
}

export interface UsageStatistics {
  totals: UsageTotals;
  /** Of the range of equal length before. Null if none of its days is known. */
  previousTotals: UsageTotals | null;
  useDaysOverTime: TimeSeries<number>;
  useDaysByWeekday: WeekdayCount[];
  /** Null without a complete week. */
  weeklyAverage: { useDayCount: number; weekCount: number } | null;
}

function countExperiences(history: JournalHistory, { range, isIncluded }: StatisticsScope): number {
  const experienceIds = new Set<string>();
  let lastId: string | undefined;
  listIngestionsOnDates(history.pastIngestions, range).forEach((ingestion) => {
    // Most ingestions have the experience of their neighbor, and need no set lookup.
    if (
      !ingestion.isInDailyLog &&
      ingestion.experienceId !== lastId &&
      isIncluded(ingestion.substanceKey)
    ) {
      lastId = ingestion.experienceId;
      experienceIds.add(lastId);
    }
  });
  return experienceIds.size;
}

/** Returns the number of `dates` on each weekday, starting with `firstWeekday`. */
function countByWeekday(dates: readonly LocalDate[], firstWeekday: number): WeekdayCount[] {
  const datesByWeekday = groupBy(dates, getWeekday);
  return listWeekdays(firstWeekday).map((weekday) => ({
    weekday,
    count: datesByWeekday.get(weekday)?.length ?? 0,
  }));
}

export function getUsageStatistics(
  history: JournalHistory,
  scope: StatisticsScope,
): UsageStatistics {
  const { pastDays, today } = history;
  const { range, isIncluded, firstWeekday } = scope;
  const previousRange = getPreviousRange(range);
  const useDates = listUseDates(
    sliceLoggedDays(pastDays, { ...range, startDate: previousRange.startDate }),
    isIncluded,
  );
  const sliceUseDates = ({ startDate, endDate }: DateRange): LocalDate[] =>
    useDates.slice(
      findPartitionIndex(useDates, (date) => date < startDate),
      findPartitionIndex(useDates, (date) => date <= endDate),
    );
  const countUseDays = (dateRange: DateRange): number => sliceUseDates(dateRange).length;
  const countTotals = (dateRange: DateRange): UsageTotals => ({
    experienceCount: countExperiences(history, { ...scope, range: dateRange }),
    useDayCount: countUseDays(dateRange),
    knownDayCount: countDaysInRanges(listKnownRanges(history, isIncluded, dateRange)),
  });

  const knownRanges = listKnownRanges(history, isIncluded, range);
  const weekRanges = listCompleteRanges(knownRanges, 'week', { today, firstWeekday });
  const weekCount = countDaysInRanges(weekRanges) / DAYS_PER_WEEK;
  const previousTotals = countTotals(previousRange);
  return {
    totals: countTotals(range),
    previousTotals: previousTotals.knownDayCount === 0 ? null : previousTotals,
    useDaysOverTime: createTimeSeries(scope, { knownRanges, today }, countUseDays),
    useDaysByWeekday: countByWeekday(sliceUseDates(range), firstWeekday),
    weeklyAverage:
      weekCount === 0
        ? null
        : { useDayCount: weekRanges.flatMap(sliceUseDates).length / weekCount, weekCount },
  };
}
