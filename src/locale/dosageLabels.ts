import type { DoseChange, Dosage } from '../domain/statistics/doseChanges';
import type { SubstanceStatistics } from '../domain/statistics/substanceStatistics';
import { formatAmountAverage, formatExactAmount, formatMeasureValue } from './amountLabels';
import { formatShortDate } from './dateLabels';
import type { Formatter } from './formatter';

/** A fixed dose is exact: 137.5 µg must not read 138 µg. */
export function formatFixedDose(
  value: number,
  { measure }: Pick<Dosage, 'measure'>,
  formatter: Formatter,
): string {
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
export function formatUsualAmount(
  {
    dosage,
    average,
    amountsOverTime: { range },
  }: Pick<SubstanceStatistics, 'dosage' | 'average' | 'amountsOverTime'>,
  formatter: Formatter,
): string | null {
  if (dosage === null) {
    return average && formatAmountAverage(average, formatter);
  }
  const { value, isDaily, endDate } = dosage;
  const text = `${formatFixedDose(value, dosage, formatter)} ${isDaily ? 'a day' : 'on logged days'}`;
  return endDate === null
    ? text
    : `${text} until ${formatShortDate(endDate, range.endDate, formatter)}`;
}
