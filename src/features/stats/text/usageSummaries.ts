import { findMostFrequent, type Totals } from '../../../domain/statistics/counts';
import type { Statistics } from '../../../domain/statistics/statistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import type { Formatter } from '../../../locale/formatter';
import { formatWeekday } from '../../../locale/weekday';

export function describeTotals(
  { ingestionCount, useDayCount }: Totals,
  formatter: Formatter,
): string {
  const countText = formatter.formatCount(ingestionCount, 'ingestion');
  return `${countText} on ${formatter.formatCount(useDayCount, 'day')}.`;
}

export function describeChange(
  { range, totals, previousTotals }: Statistics,
  formatter: Formatter,
): string {
  if (previousTotals === null) {
    return describeTotals(totals, formatter);
  }
  const countText = formatter.formatCount(totals.ingestionCount, 'ingestion');
  const previousText = `the prior ${countDaysInRange(range)} days`;
  const change = totals.ingestionCount - previousTotals.ingestionCount;
  if (change === 0) {
    return `${countText}, the same as in ${previousText}.`;
  }
  const changeText = `${change > 0 ? 'up' : 'down'} ${formatter.formatInteger(Math.abs(change))}`;
  return `${countText}, ${changeText} from ${previousText}.`;
}

export function describeSubstances(
  { ingestionsBySubstance }: Statistics,
  formatter: Formatter,
): string {
  const substanceCount = ingestionsBySubstance.length;
  const pronoun = substanceCount === 1 ? 'it' : 'one';
  return `${formatter.formatCount(substanceCount, 'substance')} logged. Tap ${pronoun} for its history.`;
}

export function describeWeekdays(
  { totals, useDaysByWeekday }: Statistics,
  formatter: Formatter,
): string {
  const mostFrequent = findMostFrequent(useDaysByWeekday);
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
