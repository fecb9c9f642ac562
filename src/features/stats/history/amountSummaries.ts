import type { PeriodAmounts } from '../../../domain/statistics/amountHistory';
import type { PeriodAmount } from '../../../domain/statistics/doseTally';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { formatAmountAverage, formatMeasuredAmount } from '../../../locale/amountLabels';
import { formatShortDate } from '../../../locale/dateLabels';
import { formatFixedDose, formatUsualAmount } from '../../../locale/dosageLabels';
import { formatCompactAmount } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';

const NONE_LOGGED = 'None logged';

function formatPeriodAmounts({ total, average }: PeriodAmounts, formatter: Formatter): string {
  if (average !== null) {
    return formatAmountAverage(average, formatter);
  }
  return total.useDayCount === 0 ? 'none' : formatCompactAmount(total, formatter);
}

/** Returns what the amount was before, or null if there is nothing to compare it with. */
function formatPreviousAmount(substance: SubstanceStatistics, formatter: Formatter): string | null {
  const { dosage, total, average, previous, knownDayCount } = substance;
  if (dosage !== null) {
    const lastChange = dosage.changes.at(-1);
    return lastChange === undefined
      ? null
      : formatFixedDose(lastChange.previousValue, dosage, formatter);
  }
  if (previous === null) {
    return null;
  }
  if (average !== null && previous.average !== null) {
    return formatAmountAverage(previous.average, formatter, 'number');
  }
  if (total.useDayCount === 0) {
    return formatPeriodAmounts(previous, formatter);
  }
  // Totals compare only over equally many days.
  return previous.knownDayCount === knownDayCount
    ? formatPeriodAmounts({ ...previous, average: null }, formatter)
    : null;
}

/** The amount and its change for a row, in two phrases: `14 drinks a week,` and `was 21`. */
export function listSummaryParts(substance: SubstanceStatistics, formatter: Formatter): string[] {
  const { total, dosage } = substance;
  const daysText = formatter.formatCount(total.useDayCount, 'day');
  const totalText =
    total.useDayCount === 0
      ? NONE_LOGGED
      : `${formatCompactAmount(total, formatter)} on ${daysText}`;
  const amountText = formatUsualAmount(substance, formatter) ?? totalText;
  const previousText = formatPreviousAmount(substance, formatter);
  if (previousText !== null) {
    return [`${amountText},`, `was ${previousText}`];
  }
  return dosage === null ? [amountText] : [`${amountText},`, `${daysText} logged`];
}

function describeTotal(total: PeriodAmount, formatter: Formatter): string {
  if (total.measuredCount === 0) {
    return total.useDayCount === 0 ? NONE_LOGGED : formatCompactAmount(total, formatter);
  }
  const text = `${formatMeasuredAmount(total, formatter)} in total`;
  return total.unmeasuredCount === 0 ? text : `At least ${text}`;
}

function describePrevious(substance: SubstanceStatistics, formatter: Formatter): string[] {
  const { previous, dosage, amountsOverTime } = substance;
  if (previous === null) {
    return [];
  }
  const isWhole = previous.knownDayCount === countDaysInRange(amountsOverTime.range);
  const periodText = formatter.formatCount(previous.knownDayCount, isWhole ? 'day' : 'tracked day');
  const amountText =
    dosage === null
      ? formatPeriodAmounts(previous, formatter)
      : formatter.formatCount(previous.total.useDayCount, 'day');
  return [`The ${periodText} before: ${amountText}.`];
}

function describeLastChange(
  { dosage, amountsOverTime }: SubstanceStatistics,
  formatter: Formatter,
): string[] {
  const change = dosage?.changes.at(-1);
  if (dosage === null || change === undefined) {
    return [];
  }
  const dateText = formatShortDate(change.date, amountsOverTime.range.endDate, formatter);
  return [`Was ${formatFixedDose(change.previousValue, dosage, formatter)} before ${dateText}.`];
}

/** The title of the history's chart, and the lines below it. A fixed dose is not added up. */
export function describeAmounts(
  substance: SubstanceStatistics,
  formatter: Formatter,
): { title: string; description: string } {
  const { total, average, dosage, knownDayCount } = substance;
  const totalText = describeTotal(total, formatter);
  const daysText = `${formatter.formatInteger(total.useDayCount)} of ${formatter.formatCount(knownDayCount, 'day')}`;
  const amountText = average === null ? `On ${daysText}.` : `${totalText}, on ${daysText}.`;
  const useText = dosage === null ? amountText : `Logged on ${daysText}.`;
  return {
    title: formatUsualAmount(substance, formatter) ?? totalText,
    description: [
      ...describeLastChange(substance, formatter),
      knownDayCount === 0 ? 'This period was not logged.' : useText,
      ...describePrevious(substance, formatter),
    ].join('\n'),
  };
}
