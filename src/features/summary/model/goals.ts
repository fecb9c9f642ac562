import { DOSE_COUNT } from '../../../domain/dose/defaultMeasure';
import { listGoals } from '../../../domain/goals/goals';
import { listStopStreaks } from '../../../domain/goals/stopStreaks';
import {
  hasUseOnDate,
  listUseDates,
  sliceLoggedDays,
  type SubstancePredicate,
} from '../../../domain/journal/loggedDays';
import type { Goal, LimitGoal } from '../../../domain/schemas/goal';
import { getAmountHistory } from '../../../domain/statistics/amountHistory';
import { createStreakPredicate, getSoberStreak } from '../../../domain/streak/soberStreak';
import { createStreak, type Streak } from '../../../domain/streak/streak';
import { clipRanges } from '../../../domain/time/dateRange';
import { addDays, countDaysBetween } from '../../../domain/time/localDate';
import type { SummaryScope } from './scope';

export interface StreakFigures {
  /** As it stood on the last day of the range. Null if that is not known. */
  finalStreak: Streak | null;
  /** Counts only days in the range. */
  longestDayCount: number;
}

type GoalResult =
  | { kind: 'planned' }
  | ({ kind: 'stop'; useDayCount: number } & StreakFigures)
  | {
      kind: 'limit';
      /** The use in each complete day or week, in the measure of the limit. */
      values: number[];
      /** The number of their doses that the measure cannot express. */
      unmeasuredCount: number;
    };

export interface GoalSummary {
  goal: Goal;
  result: GoalResult;
}

/** `streaks` are oldest first, and the last one has not ended. */
function getStreakFigures(
  { history, range }: SummaryScope,
  streaks: readonly Streak[],
  isIncluded: SubstancePredicate,
): StreakFigures {
  const { endDate } = range;
  const longestDayCount = Math.max(
    0,
    ...clipRanges(streaks, range).map((part) => countDaysBetween(part.startDate, part.endDate)),
  );
  if (hasUseOnDate(history.pastDays, endDate, isIncluded)) {
    return { finalStreak: createStreak('use', endDate, endDate), longestDayCount };
  }
  const streak = streaks.findLast(
    (candidate) =>
      candidate.startDate <= endDate &&
      (endDate < candidate.endDate || candidate === streaks.at(-1)),
  );
  const isUnknown =
    streak === undefined || (streak.origin === 'gap' && streak.startDate === endDate);
  return {
    finalStreak: isUnknown ? null : createStreak(streak.origin, streak.startDate, endDate),
    longestDayCount,
  };
}

/**
 * Returns null if there is no sober streak or the user has hidden it. It is `omitted` if it counts
 * a substance that is not chosen, because its length would reveal that substance's use.
 */
export function findSoberStreak(scope: SummaryScope): StreakFigures | 'omitted' | null {
  const { history, range, isSubstanceSelected } = scope;
  const { summary } = getSoberStreak(history);
  if (summary === null || history.settings.isStreakHidden) {
    return null;
  }
  const isCounted = createStreakPredicate(history.settings.streakExcluded);
  const otherUseDates = listUseDates(
    history.pastDays,
    (key) => isCounted(key) && !isSubstanceSelected(key),
  );
  return otherUseDates.some((date) => date <= range.endDate)
    ? 'omitted'
    : getStreakFigures(scope, [...summary.pastStreaks.toReversed(), summary.current], isCounted);
}

function getLimitResult(
  scope: SummaryScope,
  { substanceKey, measure, interval }: LimitGoal,
): GoalResult {
  const { history, range, firstWeekday, countryCode, getTally } = scope;
  const { amountsOverTime } = getAmountHistory(
    history,
    substanceKey,
    (dates) => getTally(substanceKey, dates),
    {
      range,
      interval,
      firstWeekday,
      countryCode,
      measure: measure.kind === 'useDays' ? DOSE_COUNT : measure,
    },
  );
  const amounts = amountsOverTime.buckets
    .filter(({ coverage }) => coverage === 'complete')
    .map(({ value }) => value);
  return {
    kind: 'limit',
    values: amounts.map(({ value, useDayCount }) =>
      measure.kind === 'useDays' ? useDayCount : value,
    ),
    unmeasuredCount: amounts.reduce((count, { unmeasuredCount }) => count + unmeasuredCount, 0),
  };
}

function getStopResult(scope: SummaryScope, goal: Goal): GoalResult {
  const { history, range } = scope;
  const isSubstance: SubstancePredicate = (key) => key === goal.substanceKey;
  return {
    kind: 'stop',
    useDayCount: listUseDates(sliceLoggedDays(history.pastDays, range), isSubstance).length,
    ...getStreakFigures(scope, listStopStreaks(history, goal), isSubstance),
  };
}

/** Covers the days of the range on which `goal` applied. Null if it does not concern the range. */
function findGoalResult(scope: SummaryScope, goal: Goal): GoalResult | null {
  const { startDate, endDate } = goal;
  const lastDate = endDate === null ? scope.range.endDate : addDays(endDate, -1);
  const [range] = clipRanges([{ startDate, endDate: lastDate }], scope.range);
  if (range === undefined) {
    const { today } = scope.history;
    return startDate > today && scope.range.endDate >= today ? { kind: 'planned' } : null;
  }
  return goal.kind === 'limit'
    ? getLimitResult({ ...scope, range }, goal)
    : getStopResult({ ...scope, range }, goal);
}

/** Returns the goals of the chosen substances, by substance and start date. */
export async function listGoalSummaries(scope: SummaryScope): Promise<GoalSummary[]> {
  const { history, isSubstanceSelected } = scope;
  const substanceKeys = new Set(
    history.goals.map(({ substanceKey }) => substanceKey).filter(isSubstanceSelected),
  );
  const summaries: GoalSummary[] = [];
  for (const goal of [...substanceKeys].sort().flatMap((key) => listGoals(history, key))) {
    await scope.yieldIfDue();
    const result = findGoalResult(scope, goal);
    if (result !== null) {
      summaries.push({ goal, result });
    }
  }
  return summaries;
}
