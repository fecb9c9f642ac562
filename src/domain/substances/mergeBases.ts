import { convertAmount } from '../dose/convertAmount';
import { getBandBasis, inferIngredient, listBandUnits } from '../dose/doseBasis';
import type { JournalSnapshot } from '../journal/snapshot';
import { UNITS, type BaseUnit, type Unit } from '../schemas/dose';
import { getPreference } from './preferences';
import { getSubstanceKey } from './substance';
import type { SubstanceMerge } from './substanceUsage';

/** The two readings of the source's amounts in `unit`, each as a `doseBasis` of the target. */
export interface BasisChoice {
  unit: Unit;
  materialBasis: string | undefined;
  ingredientBasis: string | undefined;
  defaultBasis: string | undefined;
}

function findBasisChoice(unit: Unit, { source, target }: SubstanceMerge): BasisChoice | null {
  const ingredientBasis = getBandBasis(target);
  const bandUnits = listBandUnits(target);
  if (ingredientBasis !== undefined) {
    const defaultBasis = inferIngredient(source.name, unit, target);
    return bandUnits.includes(unit)
      ? { unit, materialBasis: undefined, ingredientBasis, defaultBasis }
      : null;
  }
  // Tobacco in g, merged into nicotine with its bands in mg, is a weight of tobacco.
  const defaultBasis = bandUnits.includes(unit) ? undefined : source.name;
  return bandUnits.some((bandUnit) => convertAmount(1, { unit }, { unit: bandUnit }) !== null)
    ? { unit, materialBasis: source.name, ingredientBasis, defaultBasis }
    : null;
}

/** Returns a choice for each unit of the source that the bands of the target could apply to. */
export function listBasisChoices(journal: JournalSnapshot, merge: SubstanceMerge): BasisChoice[] {
  const sourceKey = getSubstanceKey(merge.source);
  const { customUnits } = getPreference(journal.substancePreferences, sourceKey);
  const usedUnits: BaseUnit[] = [
    ...customUnits.filter(({ amountPerUnit }) => amountPerUnit !== null),
    ...journal.ingestions
      .filter(({ substanceKey, record }) => substanceKey === sourceKey && record.dose !== null)
      .map(({ record }) => record),
  ];
  return UNITS.filter((unit) =>
    usedUnits.some((usedUnit) => usedUnit.unit === unit && usedUnit.doseBasis === undefined),
  ).flatMap((unit) => findBasisChoice(unit, merge) ?? []);
}
