import { DOSE_COUNT } from '../../domain/dose/defaultMeasure';
import { getLimitRanges, getLimitUse, type LimitUse } from '../../domain/goals/limitUse';
import { getStopSummary } from '../../domain/goals/stopStreaks';
import type { JournalHistory } from '../../domain/journal/history';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import { listIngestionsBetween } from '../../domain/journal/sortedRecords';
import type { Goal, LimitGoal, LimitMeasure } from '../../domain/schemas/goal';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import { countDaysBetween, type LocalDate } from '../../domain/time/localDate';
import { pluralize } from '../../lib/text/transformText';
import {
  formatUnmeasuredCount,
  joinQuantity,
  markEstimate,
  type Quantity,
} from '../../locale/amountLabels';
import { formatShortDate } from '../../locale/dateLabels';
import type { Formatter } from '../../locale/formatter';
import { isAboveLimit, splitLimitValue } from '../../locale/goalLabels';
import { describeStreakStart, splitDayCount } from '../../locale/streakLabels';

/** Reads `45 puffs` `today`, `Your limit is 60`, `Yesterday: 55`. */
export interface GoalText extends Quantity {
  suffix: string;
  status: string;
  previous: string | null;
  /** Names the doses that the limit's measure cannot express. */
  unmeasuredText?: string;
}

const PERIOD_LABELS = {
  day: { current: 'today', previous: 'Yesterday' },
  week: { current: 'this week', previous: 'Last week' },
};

function hasOnlyOtherDoses({ measuredCount, unmeasuredCount }: LimitUse): boolean {
  return measuredCount === 0 && unmeasuredCount > 0;
}

/** Doses that `measure` cannot express make the amount a lower bound (`45+`), or replace it. */
function splitUse(use: LimitUse, measure: LimitMeasure, formatter: Formatter): Quantity {
  if (hasOnlyOtherDoses(use)) {
    return splitLimitValue(use.unmeasuredCount, DOSE_COUNT, formatter);
  }
  const { value, unit } = splitLimitValue(use.value, measure, formatter);
  return {
    value: markEstimate(use.unmeasuredCount > 0 ? `${value}+` : value, use.isEstimate),
    unit,
  };
}

function getLimitText(
  history: JournalHistory,
  goal: LimitGoal,
  firstWeekday: number,
  formatter: Formatter,
): GoalText {
  const { measure } = goal;
  const labels = PERIOD_LABELS[goal.interval];
  const { currentRange, previousRange } = getLimitRanges(goal, history.today, firstWeekday);
  const currentUse = getLimitUse(history, goal, currentRange);
  const previousUse = getLimitUse(history, goal, previousRange);
  // A count needs no unit below the current one. A mass does, because its scale varies.
  const isUnitImplied = measure.kind !== 'baseUnit' && !hasOnlyOtherDoses(currentUse);

  function describeLimit(): string {
    const limit = splitLimitValue(goal.value, measure, formatter);
    const limitText = isUnitImplied ? limit.value : joinQuantity(limit);
    return isAboveLimit(currentUse.value, goal, formatter)
      ? `Above your limit of ${limitText}`
      : `Your limit is ${limitText}`;
  }

  function describePreviousUse(): string {
    if (previousUse.coverage === 'none') {
      return 'not logged';
    }
    const amount = splitUse(previousUse, measure, formatter);
    const text =
      isUnitImplied && !hasOnlyOtherDoses(previousUse) ? amount.value : joinQuantity(amount);
    return previousUse.coverage === 'all' ? text : `${text}, partly logged`;
  }

  return {
    ...splitUse(currentUse, measure, formatter),
    suffix: currentUse.coverage === 'all' ? labels.current : `logged ${labels.current}`,
    status: describeLimit(),
    previous: `${labels.previous}: ${describePreviousUse()}`,
    unmeasuredText:
      currentUse.unmeasuredCount === 0
        ? undefined
        : formatUnmeasuredCount(currentUse.unmeasuredCount, formatter),
  };
}

export function describeUpcomingStop(goal: Goal, today: LocalDate, formatter: Formatter): string {
  return `Stopping on ${formatShortDate(goal.startDate, today, formatter)}`;
}

function getStopText(
  history: JournalHistory,
  goal: Goal,
  formatter: Formatter,
  hoursSinceUse?: number,
): GoalText {
  const { today } = history;
  const summary = getStopSummary(history, goal.substanceKey);
  if (summary === null) {
    return {
      ...splitDayCount(countDaysBetween(today, goal.startDate), formatter),
      suffix: 'to go',
      status: describeUpcomingStop(goal, today, formatter),
      previous: null,
    };
  }
  const { current, pastStreaks } = summary;
  const [lastStreak] = pastStreaks;
  const count =
    hoursSinceUse !== undefined && current.origin === 'use'
      ? { value: formatter.formatInteger(hoursSinceUse), unit: pluralize(hoursSinceUse, 'hour') }
      : splitDayCount(current.dayCount, formatter);
  return {
    ...count,
    suffix: 'without',
    status: describeStreakStart(current, today, formatter),
    previous:
      lastStreak === undefined
        ? null
        : `Last streak: ${formatter.formatCount(lastStreak.dayCount, 'day')}`,
  };
}

/** Returns the whole hours since the last use of the goal's substance, or undefined from 24 on. */
export function countHoursSinceUse(
  journal: JournalSnapshot,
  goal: Goal,
  nowMs: number,
): number | undefined {
  const lastUse = listIngestionsBetween(journal, nowMs - DAY_MS, nowMs).find(
    ({ substanceKey }) => substanceKey === goal.substanceKey,
  );
  return lastUse && Math.floor((nowMs - lastUse.timeMs) / HOUR_MS);
}

/** A goal to stop shows `hoursSinceUse` if given, because one calendar day can be minutes. */
export function getGoalText(
  history: JournalHistory,
  goal: Goal,
  firstWeekday: number,
  formatter: Formatter,
  hoursSinceUse?: number,
): GoalText {
  return goal.kind === 'stop'
    ? getStopText(history, goal, formatter, hoursSinceUse)
    : getLimitText(history, goal, firstWeekday, formatter);
}
