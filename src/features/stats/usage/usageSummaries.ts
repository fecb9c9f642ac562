import { roundAverage } from '../../../domain/statistics/scaleAverage';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import type {
  UsageStatistics,
  UsageTotals,
  WeekdayCount,
} from '../../../domain/statistics/usageStatistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { pluralize } from '../../../lib/text/transformText';
import { formatDayFraction } from '../../../locale/dateLabels';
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

/** Each text gives the known days of the period before if the two periods differ in them. */
export function describePreviousTotals(
  { totals, previousTotals }: UsageStatistics,
  formatter: Formatter,
): { useDays: string; experiences: string } | null {
  if (previousTotals === null) {
    return null;
  }
  const { useDayCount, experienceCount, knownDayCount } = previousTotals;
  const experiences = `Before: ${formatter.formatInteger(experienceCount)}`;
  return knownDayCount === totals.knownDayCount
    ? { useDays: `Before: ${formatter.formatCount(useDayCount, 'day')}`, experiences }
    : {
        useDays: `Before: ${formatDayFraction(useDayCount, knownDayCount, formatter)}`,
        experiences: `${experiences} in ${formatter.formatCount(knownDayCount, 'day')}`,
      };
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
  const { experienceCount, useDayCount } = usage.totals;
  const hasOnlyLogs = experienceCount === 0 && useDayCount > 0;
  const previousTexts = describePreviousTotals(usage, formatter);
  return [
    `${formatter.formatCount(experienceCount, 'experience')}${hasOnlyLogs ? ', only daily logs' : ''}.`,
    ...describeUnknownDays(usage, formatter),
    ...(previousTexts === null ? [] : [`${previousTexts.useDays}.`]),
  ];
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
  const previousCount = substances.reduce(
    (sum, { previous }) => sum + (previous?.total.ingestionCount ?? 0),
    0,
  );
  const totalText = `${formatter.formatInteger(count)} in total.`;
  return previousTotals?.knownDayCount === totals.knownDayCount
    ? `${totalText} Before: ${formatter.formatInteger(previousCount)}.`
    : totalText;
}

/** Returns the weekdays with the largest count, or none if more than two share it. */
export function listMostFrequentWeekdays(counts: readonly WeekdayCount[]): WeekdayCount[] {
  const maxCount = Math.max(...counts.map(({ count }) => count));
  const mostFrequent = counts.filter(({ count }) => count === maxCount);
  return mostFrequent.length > 2 ? [] : mostFrequent;
}

export function describeWeekdays(
  { totals, useDaysByWeekday }: UsageStatistics,
  formatter: Formatter,
): string {
  const mostFrequent = listMostFrequentWeekdays(useDaysByWeekday);
  if (mostFrequent.length === 0) {
    return 'No single weekday has the most use.';
  }
  const dayCount = mostFrequent.reduce((sum, { count }) => sum + count, 0);
  const share =
    dayCount === totals.useDayCount
      ? 'All use'
      : `${formatDayFraction(dayCount, totals.useDayCount, formatter)} with use`;
  const names = mostFrequent.map(({ weekday }) => formatWeekday(weekday, 'longWeekday', formatter));
  return `${share} fell on a ${names.join(' or ')}.`;
}
