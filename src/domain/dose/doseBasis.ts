import { foldText } from '../../lib/text/foldText';
import { UNITS, type Unit } from '../schemas/dose';
import { getGenericName } from '../substances/referenceEntry';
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

function hasName(substance: Substance, writtenName: string): boolean {
  const aliases = isReferenceSubstance(substance) ? substance.aliases : [];
  return [getGenericName(substance), ...aliases].some(
    (name) => foldText(name) === foldText(writtenName),
  );
}

/**
 * Returns the `doseBasis` of an amount that was recorded under `writtenName`, and that an import or
 * a merge assigns to `substance`. `THC 5 mg` measures the ingredient. `Weed 200 mg`,
 * `Psilocybin 2 g` and `Tobacco 1 g` are weights of a material.
 */
export function inferDoseBasis(
  writtenName: string,
  unit: Unit,
  substance: Substance,
): string | undefined {
  const ingredient = getBandBasis(substance);
  if (ingredient !== undefined) {
    return findIngredient(writtenName) === ingredient && isBandUnit(unit, substance)
      ? ingredient
      : undefined;
  }
  const exceedsBandUnit =
    unit === 'g' && (isBandUnit('mg', substance) || isBandUnit('µg', substance));
  return exceedsBandUnit && !hasName(substance, writtenName) ? writtenName : undefined;
}
