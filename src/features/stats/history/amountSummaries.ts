import type { PeriodAmounts } from '../../../domain/statistics/amountHistory';
import type { PeriodAmount } from '../../../domain/statistics/doseTally';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import { formatAmountAverage, formatMeasuredAmount } from '../../../locale/amountLabels';
import { formatDayFraction, formatShortDate } from '../../../locale/dateLabels';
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
  const text = `${formatMeasuredAmount(total, formatter, 'compact')} in total`;
  return total.unmeasuredCount === 0 ? text : `At least ${text}`;
}

function describeUseDays(substance: SubstanceStatistics, formatter: Formatter): string {
  const { total, average, dosage, knownDayCount } = substance;
  if (knownDayCount === 0) {
    return 'This period was not logged.';
  }
  const daysText = formatDayFraction(total.useDayCount, knownDayCount, formatter);
  if (total.useDayCount === 0) {
    return `${daysText}.`;
  }
  return average !== null && dosage === null
    ? `${describeTotal(total, formatter)}, on ${daysText}.`
    : `Logged on ${daysText}.`;
}

/** Gives the known days of the period before if the two periods differ in them. */
function describePrevious(
  { previous, dosage, knownDayCount }: SubstanceStatistics,
  formatter: Formatter,
): string[] {
  if (previous === null) {
    return [];
  }
  if (dosage !== null) {
    return [
      `Before: ${formatDayFraction(previous.total.useDayCount, previous.knownDayCount, formatter)}.`,
    ];
  }
  const daysText =
    previous.knownDayCount === knownDayCount
      ? ''
      : ` over ${formatter.formatCount(previous.knownDayCount, 'day')}`;
  return [`Before: ${formatPeriodAmounts(previous, formatter)}${daysText}.`];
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
  return {
    title: formatUsualAmount(substance, formatter) ?? describeTotal(substance.total, formatter),
    description: [
      ...describeLastChange(substance, formatter),
      describeUseDays(substance, formatter),
      ...describePrevious(substance, formatter),
    ].join('\n'),
  };
}
