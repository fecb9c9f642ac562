import { findIngredient } from '../../domain/dose/doseBasis';
import { UNITS, type BaseUnit, type Unit } from '../../domain/schemas/dose';
import type { ParseResult } from '../../lib/parseResult';
import { quoteValue } from './requireField';

const UNIT_SPELLINGS: Record<Unit, readonly string[]> = {
  mg: ['mg', 'mgs', 'milligram', 'milligrams'],
  // The micro sign, U+00B5, and the Greek letter mu, U+03BC, look the same.
  µg: ['\u00B5g', '\u03BCg', 'ug', 'mcg', 'mcgs', 'microgram', 'micrograms'],
  g: ['g', 'gram', 'grams'],
  mL: ['ml', 'mls', 'milliliter', 'milliliters', 'millilitre', 'millilitres'],
  drops: ['drop', 'drops'],
  units: ['unit', 'units'],
  other: ['other'],
};

const UNITS_BY_SPELLING = new Map(
  UNITS.flatMap((unit) => UNIT_SPELLINGS[unit].map((spelling) => [spelling, unit] as const)),
);

/** Matches `mg THC` and `mg (THC)`. */
const UNIT_WITH_INGREDIENT = /^(\S+) \(?([^()]+)\)?$/;
/** Matches `g of tobacco`. */
const UNIT_WITH_MATERIAL = /^(\S+) of (.+)$/;

/** Matches the whole text, ignoring case: `mg/kg` is not `mg`. */
export function findUnit(text: string): Unit | undefined {
  return UNITS_BY_SPELLING.get(text.trim().toLowerCase());
}

/** Reads a unit with what it measures: `mg`, `mg THC` or `g of tobacco`. */
export function findBaseUnit(text: string): BaseUnit | undefined {
  const plainUnit = findUnit(text);
  if (plainUnit !== undefined) {
    return { unit: plainUnit };
  }
  const materialMatch = UNIT_WITH_MATERIAL.exec(text.trim());
  const [, unitText = '', basisText = ''] =
    materialMatch ?? UNIT_WITH_INGREDIENT.exec(text.trim()) ?? [];
  const unit = findUnit(unitText);
  const doseBasis = findIngredient(basisText) ?? materialMatch?.[2];
  return unit === undefined || doseBasis === undefined ? undefined : { unit, doseBasis };
}

export function parseUnit(text: string): ParseResult<BaseUnit> {
  const baseUnit = findBaseUnit(text);
  return baseUnit === undefined
    ? { error: `${quoteValue(text)} isn’t a known unit. Use one of: ${UNITS.join(', ')}.` }
    : { value: baseUnit };
}
