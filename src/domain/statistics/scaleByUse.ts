import { groupBy } from '../../lib/arrays/groupBy';
import type { JournalHistory } from '../journal/history';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import { createKnownDayPredicate } from '../streak/knownDays';
import { addDays, type LocalDate } from '../time/localDate';
import type { StatisticsScope } from './period';
import { getScaleAverage, type ScaleAverage, type ScaleSample } from './scaleAverage';

/** Use before this hour is part of the evening before: the mood of its own date comes after it. */
export const NIGHT_END_HOUR = 6;
const DAYS_AFTER_COUNT = 3;

export interface ScaleByUse {
  useDays: ScaleAverage;
  nonUseDays: ScaleAverage;
  /** The non-use days that are 1, 2 and 3 days after the latest use. */
  daysAfterUse: [ScaleAverage, ScaleAverage, ScaleAverage];
  /** The non-use days that are known to have no use in the three days before. */
  otherDays: ScaleAverage;
  /** The number of samples on unknown days. No average includes them. */
  unknownDayCount: number;
}

/**
 * The days since the latest use, up to `DAYS_AFTER_COUNT`. It is `other` if there are more, and
 * `afterUnknown` if an unknown day comes between.
 */
type DayCategory = number | 'other' | 'afterUnknown' | 'unknown';

/** Returns the days with use that can affect a sample in the range of `scope`. */
function collectUseDates(
  { pastIngestions, settings: { dayStartHour } }: JournalHistory,
  { range, isIncluded }: StatisticsScope,
): Set<LocalDate> {
  const useDates = new Set<LocalDate>();
  let lastDate: LocalDate | undefined;
  listIngestionsOnDates(pastIngestions, {
    startDate: addDays(range.startDate, -DAYS_AFTER_COUNT),
    endDate: addDays(range.endDate, 1),
  }).forEach(({ substanceKey, date, hour }) => {
    // Before the day start, `date` is the day before already.
    const useDate = hour < NIGHT_END_HOUR && hour >= dayStartHour ? addDays(date, -1) : date;
    // Most ingestions share the date of their neighbor, and need neither lookup.
    if (useDate !== lastDate && isIncluded(substanceKey)) {
      useDates.add(useDate);
      lastDate = useDate;
    }
  });
  return useDates;
}

/** Averages `samples`, which are in the range of `scope`, by their distance from the latest use. */
export function getScaleByUse(
  history: JournalHistory,
  samples: readonly ScaleSample[],
  scope: StatisticsScope,
): ScaleByUse {
  const useDates = collectUseDates(history, scope);
  const isKnownDay = createKnownDayPredicate(history, scope.isIncluded);

  function getCategory(sample: ScaleSample): DayCategory {
    let { date } = sample;
    for (let dayCount = 0; dayCount <= DAYS_AFTER_COUNT; dayCount += 1) {
      if (useDates.has(date)) {
        return dayCount;
      }
      if (!isKnownDay(date)) {
        return dayCount === 0 ? 'unknown' : 'afterUnknown';
      }
      date = addDays(date, -1);
    }
    return 'other';
  }

  const samplesByCategory = groupBy(samples, getCategory);
  const getAverage = (...categories: DayCategory[]): ScaleAverage =>
    getScaleAverage(categories.flatMap((category) => samplesByCategory.get(category) ?? []));
  return {
    useDays: getAverage(0),
    nonUseDays: getAverage(1, 2, 3, 'other', 'afterUnknown'),
    daysAfterUse: [getAverage(1), getAverage(2), getAverage(3)],
    otherDays: getAverage('other'),
    unknownDayCount: getAverage('unknown').dayCount,
  };
}
