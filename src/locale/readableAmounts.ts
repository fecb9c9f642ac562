import type { Formatter } from './formatter';

/** In each list, a unit is 1,000 times the one before it. */
const UNIT_SCALES = [
  ['µg', 'mg', 'g', 'kg'],
  ['mL', 'L'],
];
const SCALE_FACTOR = 1000;
/** 0.25 mg is usual, but 0.025 g is harder to read than 25 mg. */
const MIN_SCALED_VALUE = 0.1;
const MIN_INTEGER_VALUE = 100;

/** Keeps three significant digits, and every digit of the integer part. */
export function roundToThreeDigits(value: number): number {
  return value >= MIN_INTEGER_VALUE ? Math.round(value) : Number(value.toPrecision(3));
}

/** Keeps one decimal below 100. A value above 0 never becomes 0. */
export function roundToTenths(value: number): number {
  if (value >= MIN_INTEGER_VALUE) {
    return Math.round(value);
  }
  return Number(value < 1 ? value.toPrecision(1) : value.toFixed(1));
}

export function canScaleUnit(unit: string): boolean {
  return UNIT_SCALES.some((scale) => scale.includes(unit));
}

/** Rounds a computed amount, in the unit that gives it few digits: 1704.8 g becomes 1.7 kg. */
export function scaleAmount(value: number, unit: string): { value: number; unit: string } {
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
export function formatRoundedNumber(value: number, formatter: Formatter): string {
  return Number.isInteger(value) ? formatter.formatInteger(value) : formatter.formatNumber(value);
}
