import { sumDoses, type DoseTotal } from '../../../domain/dose/doseTotal';
import {
  groupBySubstance,
  type SubstanceIngestions,
} from '../../../domain/journal/groupBySubstance';
import { listUseRanges } from '../../../domain/journal/loggedDays';
import type { Route } from '../../../domain/schemas/route';
import { listBucketLimits, type BucketLimit } from '../../../domain/statistics/bucketLimits';
import {
  getSubstanceStatistics,
  type SubstanceStatistics,
} from '../../../domain/statistics/substanceStatistics';
import { listKnownRanges } from '../../../domain/streak/knownDays';
import { createStreakPredicate } from '../../../domain/streak/soberStreak';
import { isMedication } from '../../../domain/substances/usageType';
import { clipRanges, subtractRanges, type DateRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import { sortByName } from '../../../lib/text/sortByName';
import { canShowSingleDays, selectPrintedInterval, type SummaryScope } from './scope';

/** It has no figure of the period before, which the user did not choose. */
export interface SubstanceSummary extends Omit<
  SubstanceStatistics,
  'name' | 'measures' | 'previous'
> {
  isMedication: boolean;
  routes: Route[];
  /** Unlike `total`, it accounts for the doses in every unit. */
  doseTotal: DoseTotal;
  useRanges: DateRange[];
  unknownRanges: DateRange[];
  /** One for each bucket of `amountsOverTime`. */
  limits: (BucketLimit | null)[];
}

export function listDoseChangeDates({ dosage }: SubstanceSummary): LocalDate[] {
  return dosage?.changes.map(({ date }) => date) ?? [];
}

function summarizeSubstance(
  { history, range, firstWeekday, countryCode, getTally }: SummaryScope,
  { substanceKey, ingestions }: SubstanceIngestions,
): SubstanceSummary {
  const isSubstance = (key: string): boolean => key === substanceKey;
  const hasDailyBars = isMedication(history, substanceKey) && canShowSingleDays(range);
  const interval = hasDailyBars ? 'day' : selectPrintedInterval(range);
  const { name, measures, previous, ...statistics } = getSubstanceStatistics(
    history,
    substanceKey,
    { range, interval, firstWeekday, countryCode },
    getTally,
  );
  return {
    ...statistics,
    isMedication: isMedication(history, substanceKey),
    routes: [...new Set(ingestions.map(({ record }) => record.route))],
    doseTotal: sumDoses(getTally(substanceKey, range).sums, history),
    useRanges: clipRanges(listUseRanges(history.pastDays, isSubstance), range),
    unknownRanges: subtractRanges(range, listKnownRanges(history, isSubstance)),
    limits: listBucketLimits(
      history,
      substanceKey,
      statistics.amountsOverTime,
      statistics.total.measure,
    ),
  };
}

/** Returns each chosen substance with an ingestion in the range: most days first, excluded use last. */
export async function listSubstanceSummaries(scope: SummaryScope): Promise<SubstanceSummary[]> {
  const summaries: SubstanceSummary[] = [];
  for (const group of sortByName(groupBySubstance(scope.ingestions, scope.history.catalog))) {
    await scope.yieldIfDue();
    summaries.push(summarizeSubstance(scope, group));
  }
  const isCounted = createStreakPredicate(scope.history.settings.streakExcluded);
  const isExcludedUse = (summary: SubstanceSummary): boolean =>
    !summary.isMedication && !isCounted(summary.substanceKey);
  return summaries.sort(
    (first, second) =>
      Number(isExcludedUse(first)) - Number(isExcludedUse(second)) ||
      second.total.useDayCount - first.total.useDayCount,
  );
}
