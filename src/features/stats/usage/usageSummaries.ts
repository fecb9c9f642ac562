import { roundAverage } from '../../../domain/statistics/scaleAverage';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import type {
  UsageStatistics,
  UsageTotals,
  WeekdayCount,
} from '../../../domain/statistics/usageStatistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { pluralize } from '../../../lib/text/transformText';
import type { Formatter } from '../../../locale/formatter';
import { formatWeekday } from '../../../locale/weekday';

/** Returns `21` and `of 90 days`, or null if no day is known. */
export function getUseDaysFigure(
  { useDayCount, knownDayCount }: UsageTotals,
  formatter: Formatter,
): { value: string; suffix: string } | null {
  return knownDayCount === 0
    ? null
    : {
        value: formatter.formatInteger(useDayCount),
        suffix: `of ${formatter.formatCount(knownDayCount, 'day')}`,
      };
}

/** `33 days`, or `3 of 15 days` if the two periods differ in their known days. */
export function formatPreviousUseDays(
  { useDayCount, knownDayCount }: UsageTotals,
  currentTotals: UsageTotals,
  formatter: Formatter,
): string {
  return knownDayCount === currentTotals.knownDayCount
    ? formatter.formatCount(useDayCount, 'day')
    : `${formatter.formatInteger(useDayCount)} of ${formatter.formatCount(knownDayCount, 'day')}`;
}

/** Counts the days in the range that lie in a gap. Returns no sentence if there is none. */
export function describeUnknownDays(
  { totals, useDaysOverTime }: UsageStatistics,
  formatter: Formatter,
): string[] {
  const dayCount = countDaysInRange(useDaysOverTime.range) - totals.knownDayCount;
  return dayCount === 0 ? [] : [`Not logged: ${formatter.formatCount(dayCount, 'day')}.`];
}

/** Returns sentences such as `24 experiences.` and `Before: 33 days.` */
export function describeUsage(usage: UsageStatistics, formatter: Formatter): string[] {
  const { totals, previousTotals } = usage;
  const hasOnlyLogs = totals.experienceCount === 0 && totals.useDayCount > 0;
  const sentences = [
    `${formatter.formatCount(totals.experienceCount, 'experience')}${hasOnlyLogs ? ', only daily logs' : ''}.`,
    ...describeUnknownDays(usage, formatter),
  ];
  return previousTotals === null
    ? sentences
    : [...sentences, `Before: ${formatPreviousUseDays(previousTotals, totals, formatter)}.`];
}

export function describeWeeklyAverage(
  { weeklyAverage }: UsageStatistics,
  formatter: Formatter,
): string {
  if (weeklyAverage === null) {
    return 'There is no full week to average.';
  }
  const dayCount = roundAverage(weeklyAverage.useDayCount);
  const daysText =
    dayCount === 0 && weeklyAverage.useDayCount > 0
      ? `Under ${formatter.formatNumber(0.1)} days`
      : `${formatter.formatNumber(dayCount)} ${pluralize(dayCount, 'day')}`;
  return `${daysText} a week, over ${formatter.formatCount(weeklyAverage.weekCount, 'full week')}.`;
}

/** Compares only periods with equally many known days. */
export function describeIngestions(
  { totals, previousTotals }: UsageStatistics,
  substances: readonly SubstanceStatistics[],
  formatter: Formatter,
): string {
  const count = substances.reduce((sum, { total }) => sum + total.ingestionCount, 0);
  const countText = formatter.formatCount(count, 'ingestion');
  if (previousTotals?.knownDayCount !== totals.knownDayCount) {
    return `${countText} in this period.`;
  }
  const change =
    count -
    substances.reduce((sum, { previous }) => sum + (previous?.total.ingestionCount ?? 0), 0);
  if (change === 0) {
    return `${countText}, the same as in the period before.`;
  }
  const changeText = `${change > 0 ? 'up' : 'down'} ${formatter.formatInteger(Math.abs(change))}`;
  return `${countText}, ${changeText} from the period before.`;
}

/** Returns the weekday with the largest count, or undefined if several share it. */
export function findMostFrequentWeekday(counts: readonly WeekdayCount[]): WeekdayCount | undefined {
  return counts.find((item) => counts.every((other) => other === item || other.count < item.count));
}

export function describeWeekdays(
  { totals, useDaysByWeekday }: UsageStatistics,
  formatter: Formatter,
): string {
  const mostFrequent = findMostFrequentWeekday(useDaysByWeekday);
  const totalText = formatter.formatCount(totals.useDayCount, 'day');
  if (mostFrequent === undefined) {
    const weekdayCount = useDaysByWeekday.filter(({ count }) => count > 0).length;
    return `${totalText} with use, spread over ${weekdayCount} days of the week.`;
  }
  const weekdayName = formatWeekday(mostFrequent.weekday, 'longWeekday', formatter);
  if (mostFrequent.count === totals.useDayCount) {
    return `All use fell on a ${weekdayName}.`;
  }
  return `${formatter.formatInteger(mostFrequent.count)} of ${totalText} with use fell on a ${weekdayName}.`;
}
