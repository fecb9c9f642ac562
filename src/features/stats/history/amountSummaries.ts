import type { PeriodAmounts } from '../../../domain/statistics/amountHistory';
import type { DoseChange, Dosage } from '../../../domain/statistics/doseChanges';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { capitalizeText } from '../../../lib/text/transformText';
import {
  formatAmountAverage,
  formatExactAmount,
  formatMeasuredAmount,
  formatMeasureValue,
} from '../../../locale/amountLabels';
import { formatCompactAmount } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';

/** A fixed dose is exact: 137.5 µg must not read 138 µg. */
export function formatFixedDose(value: number, { measure }: Dosage, formatter: Formatter): string {
  return measure.kind === 'baseUnit'
    ? formatExactAmount(value, measure, formatter)
    : formatMeasureValue(value, measure, formatter);
}

/** `50 mg to 100 mg`. */
export function formatDoseChange(change: DoseChange, dosage: Dosage, formatter: Formatter): string {
  return [change.previousValue, change.value]
    .map((value) => formatFixedDose(value, dosage, formatter))
    .join(' to ');
}

/** Returns a medication's fixed dose or else the average, such as `14 drinks a week`, or null. */
function formatUsualAmount(
  { dosage, average }: SubstanceStatistics,
  formatter: Formatter,
): string | null {
  if (dosage !== null) {
    const doseText = formatFixedDose(dosage.value, dosage, formatter);
    return `${doseText} ${dosage.isDaily ? 'a day' : 'on logged days'}`;
  }
  return average && capitalizeText(formatAmountAverage(average, formatter));
}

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

/** The amount and its change for a row, such as `14 drinks a week` and `was 21`. */
export function listSummaryParts(substance: SubstanceStatistics, formatter: Formatter): string[] {
  const { total, dosage } = substance;
  const daysText = formatter.formatCount(total.useDayCount, 'day');
  const totalText =
    total.useDayCount === 0
      ? 'None logged'
      : `${formatCompactAmount(total, formatter)} on ${daysText}`;
  const amountText = formatUsualAmount(substance, formatter) ?? totalText;
  const previousText = formatPreviousAmount(substance, formatter);
  if (previousText !== null) {
    return [amountText, `was ${previousText}`];
  }
  return dosage === null ? [amountText] : [amountText, daysText];
}

/** The title of the history's chart, and the sentences below it. */
export function describeAmounts(
  substance: SubstanceStatistics,
  formatter: Formatter,
): { title: string; description: string } {
  const { total, previous, knownDayCount, amountsOverTime } = substance;
  const usualText = formatUsualAmount(substance, formatter);
  const totalText = `${total.measuredCount === 0 ? formatCompactAmount(total, formatter) : formatMeasuredAmount(total, formatter)} in total`;
  const daysText = `${formatter.formatInteger(total.useDayCount)} of ${formatter.formatCount(knownDayCount, 'day')}`;
  const sentences = [usualText === null ? `On ${daysText}.` : `${totalText}, on ${daysText}.`];
  if (previous !== null) {
    const isWhole = previous.knownDayCount === countDaysInRange(amountsOverTime.range);
    const periodText = formatter.formatCount(
      previous.knownDayCount,
      isWhole ? 'day' : 'tracked day',
    );
    sentences.push(`The ${periodText} before: ${formatPeriodAmounts(previous, formatter)}.`);
  }
  return {
    title: total.useDayCount === 0 ? 'None logged' : (usualText ?? totalText),
    description: sentences.join(' '),
  };
}
