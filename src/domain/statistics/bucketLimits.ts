import { convertAmount } from '../dose/convertAmount';
import { STANDARD_DRINK_GRAMS } from '../dose/ethanol';
import { getMeasureKey } from '../dose/measures';
import { findLimitOnDate } from '../goals/goals';
import type { JournalSnapshot } from '../journal/snapshot';
import type { LimitGoal, LimitMeasure } from '../schemas/goal';
import type { SubstanceKey } from '../schemas/substanceRef';
import { countDaysInRange } from '../time/dateRange';
import { addDays, type LocalDate } from '../time/localDate';
import { AVERAGE_DAY_COUNTS, type Bucket, type BucketInterval, type TimeSeries } from './buckets';

/** As `getMeasureKey`, also for the number of days with use. */
export function getLimitMeasureKey(measure: LimitMeasure): string {
  return measure.kind === 'useDays' ? measure.kind : getMeasureKey(measure);
}

/** Returns null if `target` cannot express the limit. */
function convertLimit({ value, measure }: LimitGoal, target: LimitMeasure): number | null {
  if (measure.kind === 'baseUnit' && target.kind === 'baseUnit') {
    return convertAmount(value, measure, target);
  }
  if (measure.kind === 'standardDrink' && target.kind === 'standardDrink') {
    return (value * STANDARD_DRINK_GRAMS[measure.standard]) / STANDARD_DRINK_GRAMS[target.standard];
  }
  return getLimitMeasureKey(measure) === getLimitMeasureKey(target) ? value : null;
}

/** A limit applies to the whole week in which it was set, but not to a whole past month or year. */
function getLimitDate(bucket: Bucket, interval: BucketInterval): LocalDate {
  return interval === 'week' || bucket.coverage === 'unfinished'
    ? bucket.endDate
    : addDays(bucket.startDate, Math.floor(countDaysInRange(bucket) / 2));
}

export interface BucketLimit {
  goal: LimitGoal;
  /** In the measure of the series, and scaled to its interval. */
  value: number;
}

/**
 * Returns the limit in force in each bucket of `series`, or null. A weekly limit gives null for a
 * day, because the user has set no daily share of it.
 */
export function listBucketLimits(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  { buckets, interval }: TimeSeries<unknown>,
  measure: LimitMeasure,
): (BucketLimit | null)[] {
  return buckets.map((bucket) => {
    const goal = findLimitOnDate(journal, substanceKey, getLimitDate(bucket, interval));
    if (goal === undefined) {
      return null;
    }
    const value = convertLimit(goal, measure);
    const scaleFactor = AVERAGE_DAY_COUNTS[interval] / AVERAGE_DAY_COUNTS[goal.interval];
    return value === null || scaleFactor < 1 ? null : { goal, value: value * scaleFactor };
  });
}
