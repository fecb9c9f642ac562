import { getDrinkStandard } from '../domain/dose/ethanol';
import { countStandardDrinks, type MeasuredAmount } from '../domain/dose/measures';
import { findNounForms } from '../domain/dose/unitNouns';
import type { BaseUnit } from '../domain/schemas/dose';
import type { Measure } from '../domain/schemas/measure';
import type { AmountAverage } from '../domain/statistics/amountHistory';
import { pluralize } from '../lib/text/transformText';
import type { Formatter } from './formatter';
import { formatBaseUnit, STANDARD_DRINK_NAMES } from './unitLabels';

/** `compact` shortens `5 US standard drinks` to `5 drinks`. */
type AmountStyle = 'full' | 'compact';

/** A formatted number and its unit, for a view that sets them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

/** In each list, a unit is 1,000 times the one before it. */
const UNIT_SCALES = [
  ['µg', 'mg', 'g', 'kg'],
  ['mL', 'L'],
];
const SCALE_FACTOR = 1000;
/** 0.25 mg is usual, but 0.025 g is harder to read than 25 mg. */
const MIN_SCALED_VALUE = 0.1;
const MIN_INTEGER_VALUE = 100;

const SINGULAR_UNITS: Partial<Record<string, string>> = { drops: 'drop', units: 'unit' };

/** Keeps three significant digits, and every digit of the integer part. */
function roundToThreeDigits(value: number): number {
  return value >= MIN_INTEGER_VALUE ? Math.round(value) : Number(value.toPrecision(3));
}

/** Keeps one decimal below 100. A value above 0 never becomes 0. */
function roundToTenths(value: number): number {
  if (value >= MIN_INTEGER_VALUE) {
    return Math.round(value);
  }
  return Number(value < 1 ? value.toPrecision(1) : value.toFixed(1));
}

export function canScaleUnit(unit: string): boolean {
  return UNIT_SCALES.some((scale) => scale.includes(unit));
}

/** Rounds a computed amount, in the unit that gives it few digits: 1704.8 g becomes 1.7 kg. */
function scaleAmount(value: number, unit: string): { value: number; unit: string } {
  const units = UNIT_SCALES.find((scale) => scale.includes(unit)) ?? [unit];
  const largerUnit = units[units.indexOf(unit) + 1];
  const smallerUnit = units[units.indexOf(unit) - 1];
  const roundedValue = roundToThreeDigits(value);
  if (roundedValue >= SCALE_FACTOR && largerUnit !== undefined) {
    return scaleAmount(value / SCALE_FACTOR, largerUnit);
  }
  if (roundedValue > 0 && roundedValue < MIN_SCALED_VALUE && smallerUnit !== undefined) {
    return scaleAmount(value * SCALE_FACTOR, smallerUnit);
  }
  return { value: roundedValue, unit };
}

/** Groups the digits of a large count: `12,345`. */
function formatRoundedNumber(value: number, formatter: Formatter): string {
  return Number.isInteger(value) ? formatter.formatInteger(value) : formatter.formatNumber(value);
}

export function markEstimate(text: string, isEstimate: boolean): string {
  return isEstimate ? `~${text}` : text;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function splitExactAmount(
  value: number,
  { unit, doseBasis }: { unit: string; doseBasis?: string },
  formatter: Formatter,
): Quantity {
  const unitText = pluralize(value, SINGULAR_UNITS[unit] ?? unit, unit);
  return {
    value: formatter.formatNumber(value),
    unit: formatBaseUnit({ unit: unitText, doseBasis }),
  };
}

/** Shows `value` as it is, as for a typed dose: `1500 mg`, `5 mg THC`, `1 drop`. */
export function formatExactAmount(value: number, baseUnit: BaseUnit, formatter: Formatter): string {
  return joinQuantity(splitExactAmount(value, baseUnit, formatter));
}

/** Returns `52 cigarettes`, or `52 × Kippe` for a name whose plural is not known. */
function splitUnitCount(count: number, name: string, formatter: Formatter): Quantity {
  const forms = findNounForms(name);
  const unitText = forms === null ? `× ${name}` : pluralize(count, forms.singular, forms.plural);
  return { value: formatRoundedNumber(count, formatter), unit: unitText };
}

/** Shows `count` as it is, as for a typed dose: `1.25 pills`, `2 × Kippe`. */
export function formatUnitCount(count: number, name: string, formatter: Formatter): string {
  return joinQuantity(splitUnitCount(count, name, formatter));
}

export function splitMeasureValue(
  value: number,
  measure: Measure,
  formatter: Formatter,
  style: AmountStyle,
): Quantity {
  switch (measure.kind) {
    case 'baseUnit': {
      const scaled = scaleAmount(value, measure.unit);
      return splitExactAmount(scaled.value, { ...measure, unit: scaled.unit }, formatter);
    }
    case 'countedUnit':
      return splitUnitCount(roundToThreeDigits(value), measure.name, formatter);
    case 'doseCount':
      return splitUnitCount(roundToThreeDigits(value), 'dose', formatter);
    case 'standardDrink': {
      const count = roundToTenths(value);
      return {
        value: formatRoundedNumber(count, formatter),
        unit: pluralize(count, STANDARD_DRINK_NAMES[measure.standard][style]),
      };
    }
  }
}

/** Rounds and scales a computed value: `1.12 kg`, `52 cigarettes`, `3.5 UK units`. */
export function formatMeasureValue(
  value: number,
  measure: Measure,
  formatter: Formatter,
  style: AmountStyle = 'full',
): string {
  return joinQuantity(splitMeasureValue(value, measure, formatter, style));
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

/** A mass or volume shows its unit, which can differ from that of the total: `500 mg`, `1 g`. */
export function formatAxisValue(value: number, measure: Measure, formatter: Formatter): string {
  return measure.kind === 'baseUnit' && value > 0 && canScaleUnit(measure.unit)
    ? formatMeasureValue(value, { kind: 'baseUnit', unit: measure.unit }, formatter)
    : formatRoundedNumber(value, formatter);
}

/** Rounds a value that is shown without its unit, and so cannot be scaled: `1330`, `12.5`. */
export function formatUnscaledValue(value: number, measure: Measure, formatter: Formatter): string {
  return formatter.formatNumber(
    measure.kind === 'standardDrink' ? roundToTenths(value) : roundToThreeDigits(value),
  );
}

/**
 * Returns text such as `10.4 cigarettes a day` or `14+ drinks a week`. The style `number` is for
 * use beside such a text, and keeps only a base unit, which may be scaled: `21`, `800 mg`.
 */
export function formatAmountAverage(
  { measure, value, interval, isEstimate, isLowerBound }: AmountAverage,
  formatter: Formatter,
  style: 'rate' | 'number' = 'rate',
): string {
  const isBaseUnit = measure.kind === 'baseUnit';
  const roundedValue = isBaseUnit ? value : roundToTenths(value);
  const quantity = splitMeasureValue(roundedValue, measure, formatter, 'compact');
  const valueText = markEstimate(`${quantity.value}${isLowerBound ? '+' : ''}`, isEstimate);
  const amountText = joinQuantity({ ...quantity, value: valueText });
  if (style === 'rate') {
    return `${amountText} a ${interval}`;
  }
  return isBaseUnit ? amountText : valueText;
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

/** Names the doses that a measure cannot express. */
export function formatUnmeasuredCount(doseCount: number, formatter: Formatter): string {
  return `${formatter.formatCount(doseCount, 'dose')} of unknown size or in another unit`;
}
