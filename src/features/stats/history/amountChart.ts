import { hasGoalEnded, listLimits } from '../../../domain/goals/goals';
import type { JournalHistory } from '../../../domain/journal/history';
import type { LimitMeasure } from '../../../domain/schemas/goal';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import {
  getLimitMeasureKey,
  listBucketLimits,
  type BucketLimit,
} from '../../../domain/statistics/bucketLimits';
import { selectInterval } from '../../../domain/statistics/buckets';
import { getScaleHistory, type ScaleHistory } from '../../../domain/statistics/moodStatistics';
import type { Period } from '../../../domain/statistics/period';
import { createUsageScope } from '../../../domain/statistics/statistics';
import {
  getSubstanceStatistics,
  type SubstanceStatistics,
} from '../../../domain/statistics/substanceStatistics';

export interface AmountChart {
  substance: SubstanceStatistics;
  /** It has the same buckets as the amounts. */
  mood: ScaleHistory;
  /** What the bars show. */
  measure: LimitMeasure;
  selectableMeasures: LimitMeasure[];
  /** One for each bucket. */
  limits: (BucketLimit | null)[];
}

interface AmountChartOptions {
  period: Period;
  firstWeekday: number;
  countryCode: string;
  chosenMeasure?: LimitMeasure;
}

/** Unless the user has chosen a measure, the chart takes that of their latest limit in the period. */
export function createAmountChart(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  { period, firstWeekday, countryCode, chosenMeasure }: AmountChartOptions,
): AmountChart {
  const { range } = createUsageScope(history, { period, filter: substanceKey, firstWeekday });
  const limit = listLimits(history, substanceKey).findLast(
    (goal) => !hasGoalEnded(goal, range.startDate),
  );
  // Daily bars cannot show a weekly limit.
  const needsWeeks = limit?.interval === 'week' && selectInterval(range) === 'day';
  const options = { range, firstWeekday, interval: needsWeeks ? limit.interval : undefined };
  const preferredMeasure = chosenMeasure ?? limit?.measure;
  const substance = getSubstanceStatistics(history, substanceKey, {
    ...options,
    countryCode,
    measure: preferredMeasure?.kind === 'useDays' ? undefined : preferredMeasure,
  });
  const measure = preferredMeasure ?? substance.total.measure;
  const measures = [...(limit ? [limit.measure] : []), ...substance.measures, measure];
  const measuresByKey = new Map(measures.map((item) => [getLimitMeasureKey(item), item]));
  return {
    substance,
    mood: getScaleHistory(history, 'mood', options),
    measure,
    selectableMeasures: [...measuresByKey.values()],
    limits: listBucketLimits(history, substanceKey, substance.amountsOverTime, measure),
  };
}
