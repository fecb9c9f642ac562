import { UNITS, type Unit } from '../../domain/schemas/dose';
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

/** These measure the active ingredient, as the reference's dose bands do. */
const UNITS_BY_INGREDIENT_LABEL = new Map<string, Unit>([
  ['mg thc', 'mg'],
  ['mg (thc)', 'mg'],
  ['mg psilocybin', 'mg'],
  ['g ethanol', 'g'],
  ['ml etoh', 'mL'],
]);

export function findIngredientUnit(text: string): Unit | undefined {
  return UNITS_BY_INGREDIENT_LABEL.get(text.trim().toLowerCase());
}

/** Matches the whole text, ignoring case: `mg/kg` is not `mg`. */
export function findUnit(text: string): Unit | undefined {
  return UNITS_BY_SPELLING.get(text.trim().toLowerCase());
}

export function parseUnit(text: string): ParseResult<Unit> {
  const unit = findUnit(text);
  return unit === undefined
    ? { error: `${quoteValue(text)} isn’t a known unit. Use one of: ${UNITS.join(', ')}.` }
    : { value: unit };
}
