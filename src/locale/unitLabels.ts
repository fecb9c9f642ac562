import { findIngredient, getBandBasis } from '../domain/dose/doseBasis';
import { STANDARD_DRINK_GRAMS } from '../domain/dose/ethanol';
import { findNounForms } from '../domain/dose/unitNouns';
import type { DrinkStandard, Measure } from '../domain/schemas/measure';
import type { RouteInfo } from '../domain/schemas/reference';
import type { Substance } from '../domain/substances/substance';

/** A compact UK unit keeps its region, because `units` is also a base unit. */
export const STANDARD_DRINK_NAMES: Record<DrinkStandard, { full: string; compact: string }> = {
  us: { full: 'US standard drink', compact: 'drink' },
  uk: { full: 'UK unit', compact: 'UK unit' },
  international: { full: 'standard drink', compact: 'drink' },
};

const MATERIALS_BY_INGREDIENT = new Map<string | undefined, string>([
  ['THC', 'cannabis'],
  ['psilocybin', 'mushrooms'],
  ['ethanol', 'drink'],
]);

/** Returns what contains the ingredient `doseBasis`, to follow “of”. */
export function findMaterialName(doseBasis: string | undefined): string | undefined {
  return MATERIALS_BY_INGREDIENT.get(doseBasis);
}

/** Returns text such as `mg`, `mg THC` or `g of Tobacco`. */
export function formatBaseUnit({ unit, doseBasis }: { unit: string; doseBasis?: string }): string {
  if (doseBasis === undefined) {
    return unit;
  }
  const isIngredient = findIngredient(doseBasis) === doseBasis;
  return isIngredient ? `${unit} ${doseBasis}` : `${unit} of ${doseBasis}`;
}

export function formatBandUnit({ doseUnit }: RouteInfo, substance: Substance): string {
  return formatBaseUnit({ unit: doseUnit, doseBasis: getBandBasis(substance) });
}

/** Returns text such as `mg THC`, `cigarettes` or `UK units`. */
export function formatMeasure(measure: Measure): string {
  switch (measure.kind) {
    case 'baseUnit':
      return formatBaseUnit(measure);
    case 'countedUnit':
      return findNounForms(measure.name)?.plural ?? measure.name;
    case 'standardDrink':
      return `${STANDARD_DRINK_NAMES[measure.standard].full}s`;
    case 'doseCount':
      return 'doses';
  }
}

/** Returns text such as `A UK unit is 8 g of ethanol.` */
export function describeStandardDrink(standard: DrinkStandard): string {
  return `A ${STANDARD_DRINK_NAMES[standard].full} is ${STANDARD_DRINK_GRAMS[standard]} g of ethanol.`;
}
