import { UNITS, type Unit } from '../schemas/dose';
import { isReferenceSubstance, type Substance } from '../substances/substance';

export const ETHANOL = 'ethanol';

const INGREDIENTS_BY_SPELLING = new Map([
  ['thc', 'THC'],
  ['psilocybin', 'psilocybin'],
  ['4-po-dmt', 'psilocybin'],
  ['ethanol', ETHANOL],
  ['etoh', ETHANOL],
  ['alcohol', ETHANOL],
]);

/** Returns the ingredient that `text` names, spelled as the reference's `doseBasis`. */
export function findIngredient(text: string): string | undefined {
  return INGREDIENTS_BY_SPELLING.get(text.toLowerCase());
}

/** Returns the ingredient that the bands measure, or undefined if they measure the substance. */
export function getBandBasis(substance: Substance | undefined): string | undefined {
  return isReferenceSubstance(substance) ? (substance.doseBasis ?? undefined) : undefined;
}

export function isBandUnit(unit: Unit, substance: Substance | undefined): boolean {
  return (
    isReferenceSubstance(substance) && substance.routes.some(({ doseUnit }) => doseUnit === unit)
  );
}

export function listBandUnits(substance: Substance | undefined): Unit[] {
  return UNITS.filter((unit) => isBandUnit(unit, substance));
}

/**
 * Returns the ingredient of `substance` if an amount that was recorded under `writtenName` measures
 * it. `THC 5 mg` does. `Weed 200 mg` and `Psilocybin 2 g` are weights of the material.
 */
export function inferIngredient(
  writtenName: string,
  unit: Unit,
  substance: Substance | undefined,
): string | undefined {
  const ingredient = findIngredient(writtenName);
  return ingredient === getBandBasis(substance) && isBandUnit(unit, substance)
    ? ingredient
    : undefined;
}
