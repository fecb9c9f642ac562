import { getDefaultMeasure } from '../domain/dose/defaultMeasure';
import type { DoseBand } from '../domain/dose/doseBands';
import type { DoseTotal } from '../domain/dose/doseTotal';
import { getDrinkStandard } from '../domain/dose/ethanol';
import {
  countStandardDrinks,
  measureDoses,
  type DoseJournal,
  type MeasuredAmount,
} from '../domain/dose/measures';
import { findNounForms } from '../domain/dose/unitNouns';
import type { BaseUnit } from '../domain/schemas/dose';
import type { Ingestion } from '../domain/schemas/ingestion';
import type { Measure } from '../domain/schemas/measure';
import type { AmountAverage } from '../domain/statistics/amountHistory';
import { pluralize } from '../lib/text/transformText';
import type { Formatter } from './formatter';
import {
  canScaleUnit,
  formatRoundedNumber,
  roundToTenths,
  roundToThreeDigits,
  scaleAmount,
} from './readableAmounts';
import { findMaterialName, formatBaseUnit, STANDARD_DRINK_NAMES } from './unitLabels';

/** `compact` shortens `5 US standard drinks` to `5 drinks`. */
type AmountStyle = 'full' | 'compact';

export const DOSE_BAND_LABELS: Record<DoseBand, string> = {
  belowThreshold: 'Below threshold',
  threshold: 'Threshold',
  light: 'Light',
  common: 'Common',
  strong: 'Strong',
  heavy: 'Heavy',
  aboveListedRange: 'Above listed range',
};

const SINGULAR_UNITS: Partial<Record<string, string>> = { drops: 'drop', units: 'unit' };

function markEstimate(text: string, isEstimate: boolean): string {
  return isEstimate ? `~${text}` : text;
}

/** Shows `value` as it is, as for a typed dose: `1500 mg`, `5 mg THC`, `1 drop`. */
export function formatExactAmount(
  value: number,
  { unit, doseBasis }: { unit: string; doseBasis?: string },
  formatter: Formatter,
): string {
  const unitText = pluralize(value, SINGULAR_UNITS[unit] ?? unit, unit);
  return `${formatter.formatNumber(value)} ${formatBaseUnit({ unit: unitText, doseBasis })}`;
}

/** Returns text such as `~95 mg`, `1.5 × pill (30 mg)` or `Unknown dose`. */
export function formatDose(
  ingestion: Pick<Ingestion, 'dose' | 'unit' | 'doseBasis' | 'customUnit' | 'isEstimate'>,
  formatter: Formatter,
): string {
  const { dose, customUnit, isEstimate } = ingestion;
  const amountText =
    dose === null ? null : markEstimate(formatExactAmount(dose, ingestion, formatter), isEstimate);
  if (customUnit === null) {
    return amountText ?? 'Unknown dose';
  }
  if (customUnit.count === null) {
    return amountText ?? `Unknown dose (${customUnit.name})`;
  }
  const countText = `${formatter.formatNumber(customUnit.count)} × ${customUnit.name}`;
  return amountText === null ? markEstimate(countText, isEstimate) : `${countText} (${amountText})`;
}

/** Returns `52 cigarettes`, or `52 × Kippe` for a name whose plural is not known. */
function formatUnitCount(count: number, name: string, formatter: Formatter): string {
  const forms = findNounForms(name);
  const unitText = forms === null ? `× ${name}` : pluralize(count, forms.singular, forms.plural);
  return `${formatRoundedNumber(count, formatter)} ${unitText}`;
}

/** Rounds and scales a computed value: `1.12 kg`, `52 cigarettes`, `3.5 UK units`. */
export function formatMeasureValue(
  value: number,
  measure: Measure,
  formatter: Formatter,
  style: AmountStyle = 'full',
): string {
  switch (measure.kind) {
    case 'baseUnit': {
      const scaled = scaleAmount(value, measure.unit);
      return formatExactAmount(scaled.value, { ...measure, unit: scaled.unit }, formatter);
    }
    case 'countedUnit':
      return formatUnitCount(roundToThreeDigits(value), measure.name, formatter);
    case 'doseCount':
      return formatUnitCount(roundToThreeDigits(value), 'dose', formatter);
    case 'standardDrink': {
      const count = roundToTenths(value);
      return `${formatRoundedNumber(count, formatter)} ${pluralize(count, STANDARD_DRINK_NAMES[measure.standard][style])}`;
    }
  }
}

/** As `formatMeasureValue`, with `~` for an estimate. A single dose stays as it was typed. */
export function formatMeasuredAmount(
  { measure, value, isEstimate, isTyped }: MeasuredAmount,
  formatter: Formatter,
  style: AmountStyle = 'full',
): string {
  const text =
    measure.kind === 'baseUnit' && isTyped
      ? formatExactAmount(value, measure, formatter)
      : formatMeasureValue(value, measure, formatter, style);
  return markEstimate(text, isEstimate);
}

/** Returns text such as `10.4 cigarettes a day` or `14 drinks a week`. */
export function formatAverage(
  { value, interval }: AmountAverage,
  measure: Measure,
  formatter: Formatter,
): string {
  const roundedValue = measure.kind === 'baseUnit' ? value : roundToTenths(value);
  return `${formatMeasureValue(roundedValue, measure, formatter, 'compact')} a ${interval}`;
}

/** A mass or volume shows its unit, which can differ from that of the total: `500 mg`, `1 g`. */
export function formatAxisValue(value: number, measure: Measure, formatter: Formatter): string {
  return measure.kind === 'baseUnit' && value > 0 && canScaleUnit(measure.unit)
    ? formatMeasureValue(value, { kind: 'baseUnit', unit: measure.unit }, formatter)
    : formatRoundedNumber(value, formatter);
}

/** Returns an amount of ethanol in the region's standard drinks, or null for any other amount. */
export function formatStandardDrinks(
  value: number,
  baseUnit: BaseUnit,
  formatter: Formatter,
): string | null {
  const standard = getDrinkStandard(formatter.countryCode);
  const count = countStandardDrinks(value, baseUnit, standard);
  return count === null
    ? null
    : formatMeasureValue(count, { kind: 'standardDrink', standard }, formatter);
}

function formatTotalAmount(
  amount: MeasuredAmount,
  { equivalentCount }: DoseTotal,
  formatter: Formatter,
): string {
  const { measure, value, isEstimate } = amount;
  const amountText = formatMeasuredAmount(amount, formatter);
  const drinksText =
    measure.kind === 'baseUnit' ? formatStandardDrinks(value, measure, formatter) : null;
  if (drinksText !== null) {
    return `${markEstimate(drinksText, isEstimate)} (${amountText})`;
  }
  return equivalentCount === null
    ? amountText
    : `${formatMeasureValue(equivalentCount.value, equivalentCount.measure, formatter)} (${amountText})`;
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
    .map((amount) => formatTotalAmount(amount, total, formatter))
    .join(' + ');
  return unknownCount === 0
    ? knownText
    : `${knownText} + ${formatter.formatInteger(unknownCount)} unknown`;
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

/** Returns the total of one substance in its default measure, for a chip: `5 mg THC`, `5 drinks`. */
export function formatCompactTotal(
  ingestions: readonly Ingestion[],
  journal: DoseJournal,
  formatter: Formatter,
): string {
  const measure = getDefaultMeasure(ingestions, journal, formatter.countryCode);
  return formatCompactAmount(measureDoses(ingestions, measure, journal), formatter);
}
