import { convertAmount } from '../dose/convertAmount';
import { getBandBasis, inferDoseBasis, listBandUnits } from '../dose/doseBasis';
import { listLimits } from '../goals/goals';
import type { JournalSnapshot } from '../journal/snapshot';
import { isDoseOf } from '../pins/pins';
import { UNITS, type BaseUnit, type Unit } from '../schemas/dose';
import { listCustomUnits } from './preferences';
import { findReferenceEntry } from './referenceEntry';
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
  const defaultBasis = inferDoseBasis(source.name, unit, target);
  if (ingredientBasis !== undefined) {
    return bandUnits.includes(unit)
      ? { unit, materialBasis: undefined, ingredientBasis, defaultBasis }
      : null;
  }
  // A brand's strength is that of its ingredient.
  if (findReferenceEntry(source)?.id === target.id) {
    return null;
  }
  return bandUnits.some((bandUnit) => convertAmount(1, { unit }, { unit: bandUnit }) !== null)
    ? { unit, materialBasis: source.name, ingredientBasis, defaultBasis }
    : null;
}

/** Returns a choice for each unit of the source that the bands of the target could apply to. */
export function listBasisChoices(journal: JournalSnapshot, merge: SubstanceMerge): BasisChoice[] {
  const sourceKey = getSubstanceKey(merge.source);
  const usedUnits: BaseUnit[] = [
    ...listCustomUnits(journal, sourceKey).filter(({ amountPerUnit }) => amountPerUnit !== null),
    ...listLimits(journal, sourceKey).flatMap(({ measure }) =>
      measure.kind === 'baseUnit' ? measure : [],
    ),
    ...journal.ingestions
      .filter(({ substanceKey, record }) => substanceKey === sourceKey && record.dose !== null)
      .map(({ record }) => record),
    ...journal.pins
      .flatMap(({ doses }) => doses)
      .filter((dose) => isDoseOf(dose, sourceKey) && dose.dose !== null),
  ];
  return UNITS.filter((unit) =>
    usedUnits.some((usedUnit) => usedUnit.unit === unit && usedUnit.doseBasis === undefined),
  ).flatMap((unit) => findBasisChoice(unit, merge) ?? []);
}
