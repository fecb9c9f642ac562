import type { Goal, Limit, LimitMeasure } from '../domain/schemas/goal';
import { joinQuantity, splitMeasureValue, type Quantity } from './amountLabels';
import type { Formatter } from './formatter';
import { splitDayCount } from './streakLabels';
import { formatMeasure } from './unitLabels';

export function formatLimitMeasure(measure: LimitMeasure): string {
  return measure.kind === 'useDays' ? 'days with use' : formatMeasure(measure);
}

export function splitLimitValue(
  value: number,
  measure: LimitMeasure,
  formatter: Formatter,
): Quantity {
  return measure.kind === 'useDays'
    ? splitDayCount(value, formatter)
    : splitMeasureValue(value, measure, formatter, 'compact');
}

/** 10.04 drinks are shown as 10, which does not read as above 10. */
export function isAboveLimit(value: number, limit: Limit, formatter: Formatter): boolean {
  const formatValue = (amount: number): string =>
    joinQuantity(splitLimitValue(amount, limit.measure, formatter));
  return value > limit.value && formatValue(value) !== formatValue(limit.value);
}

/** Returns text such as `10 drinks a week` or `3 days a week`. */
export function formatLimit({ value, measure, interval }: Limit, formatter: Formatter): string {
  return `${joinQuantity(splitLimitValue(value, measure, formatter))} a ${interval}`;
}

/** Returns `Stop`, or text such as `Limit of 10 drinks a week`. */
export function describeGoal(goal: Goal, formatter: Formatter): string {
  return goal.kind === 'stop' ? 'Stop' : `Limit of ${formatLimit(goal, formatter)}`;
}
