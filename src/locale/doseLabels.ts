import { getDefaultMeasure } from '../domain/dose/defaultMeasure';
import type { DoseBand } from '../domain/dose/doseBands';
import { sumDoses, type DoseTotal } from '../domain/dose/doseTotal';
import { measureDoses, type DoseJournal, type MeasuredAmount } from '../domain/dose/measures';
import type { Ingestion } from '../domain/schemas/ingestion';
import {
  canScaleUnit,
  formatExactAmount,
  formatMeasuredAmount,
  formatMeasureValue,
  formatStandardDrinks,
  formatUnitCount,
  markEstimate,
} from './amountLabels';
import type { Formatter } from './formatter';
import { findMaterialName } from './unitLabels';

interface DoseLabel {
  text: string;
  /** The amount behind a count or a number of standard drinks. */
  equivalentText: string | null;
}

export const DOSE_BAND_LABELS: Record<DoseBand, string> = {
  belowThreshold: 'Below threshold',
  threshold: 'Threshold',
  light: 'Light',
  common: 'Common',
  strong: 'Strong',
  heavy: 'Heavy',
  aboveListedRange: 'Above listed range',
};

type Dose = Pick<Ingestion, 'dose' | 'unit' | 'doseBasis' | 'customUnit' | 'isEstimate'>;

function joinDoseLabel({ text, equivalentText }: DoseLabel): string {
  return equivalentText === null ? text : `${text} (${equivalentText})`;
}

/** As `formatDose`, for two lines. */
export function describeDose(ingestion: Dose, formatter: Formatter): DoseLabel {
  const { dose, customUnit, isEstimate } = ingestion;
  const amountText =
    dose === null ? null : markEstimate(formatExactAmount(dose, ingestion, formatter), isEstimate);
  if (customUnit === null || customUnit.count === null) {
    const unknownText = customUnit === null ? 'Unknown dose' : `Unknown dose (${customUnit.name})`;
    return { text: amountText ?? unknownText, equivalentText: null };
  }
  const countText = formatUnitCount(customUnit.count, customUnit.name, formatter);
  return { text: markEstimate(countText, isEstimate && dose === null), equivalentText: amountText };
}

/** Returns text such as `~95 mg`, `1.5 pills (30 mg)` or `Unknown dose`. */
export function formatDose(ingestion: Dose, formatter: Formatter): string {
  return joinDoseLabel(describeDose(ingestion, formatter));
}

function describeAmount(
  amount: MeasuredAmount,
  { equivalentCount }: DoseTotal,
  formatter: Formatter,
): DoseLabel {
  const { measure, value, isEstimate } = amount;
  const amountText = formatMeasuredAmount(amount, formatter);
  const drinksText =
    measure.kind === 'baseUnit' ? formatStandardDrinks(value, measure, formatter) : null;
  if (drinksText !== null) {
    return { text: markEstimate(drinksText, isEstimate), equivalentText: amountText };
  }
  if (equivalentCount !== null) {
    const text = formatMeasureValue(equivalentCount.value, equivalentCount.measure, formatter);
    return { text, equivalentText: amountText };
  }
  return { text: amountText, equivalentText: null };
}

/** Without the material's name, `200 mg + 5 mg psilocybin` reads as 205 mg of psilocybin. */
function nameMaterial(amounts: readonly MeasuredAmount[]): MeasuredAmount[] {
  const [doseBasis] = amounts.flatMap(({ measure }) =>
    measure.kind === 'baseUnit' ? (findMaterialName(measure.doseBasis) ?? []) : [],
  );
  return amounts.map((amount) => {
    const { measure } = amount;
    const isMaterial =
      measure.kind === 'baseUnit' && measure.doseBasis === undefined && canScaleUnit(measure.unit);
    return isMaterial ? { ...amount, measure: { ...measure, doseBasis } } : amount;
  });
}

/** Returns text such as `3 pills (60 mg)`, `2 UK units (16 g ethanol)` or `9 puffs + 1 unknown`. */
export function formatDoseTotal(total: DoseTotal, formatter: Formatter): string {
  const { amounts, unknownCount } = total;
  if (amounts.length === 0) {
    return formatter.formatCount(unknownCount, 'unknown dose');
  }
  const knownText = nameMaterial(amounts)
    .map((amount) => describeAmount(amount, total, formatter))
    .map(joinDoseLabel)
    .join(' + ');
  return unknownCount === 0
    ? knownText
    : `${knownText} + ${formatter.formatInteger(unknownCount)} unknown`;
}

/** As `formatDoseTotal`, for two lines. A total of several parts stays in `text`. */
export function describeDoseTotal(total: DoseTotal, formatter: Formatter): DoseLabel {
  const [amount, ...otherAmounts] = total.amounts;
  return amount !== undefined && otherAmounts.length === 0 && total.unknownCount === 0
    ? describeAmount(amount, total, formatter)
    : { text: formatDoseTotal(total, formatter), equivalentText: null };
}

/** Returns text such as `45 puffs`, `5 drinks + 1 other dose`, or `2 doses` if none is measured. */
export function formatCompactAmount(amount: MeasuredAmount, formatter: Formatter): string {
  const { measuredCount, unmeasuredCount } = amount;
  const amountText = formatMeasuredAmount(amount, formatter, 'compact');
  if (unmeasuredCount === 0) {
    return amountText;
  }
  return measuredCount === 0
    ? formatter.formatCount(unmeasuredCount, 'dose')
    : `${amountText} + ${formatter.formatCount(unmeasuredCount, 'other dose')}`;
}

/** Returns the total of one substance for a chip: `5 mg THC`, `5 drinks`, `2 coffees + 1 tea`. */
export function formatCompactTotal(
  ingestions: readonly Ingestion[],
  journal: DoseJournal,
  formatter: Formatter,
): string {
  const measure = getDefaultMeasure(ingestions, journal, formatter.countryCode);
  const amount = measureDoses(ingestions, measure, journal);
  const total = amount.unmeasuredCount === 0 ? null : sumDoses(ingestions, journal);
  return total?.amounts.length === 2 && total.unknownCount === 0
    ? nameMaterial(total.amounts)
        .map((part) => describeAmount(part, total, formatter).text)
        .join(' + ')
    : formatCompactAmount(amount, formatter);
}
