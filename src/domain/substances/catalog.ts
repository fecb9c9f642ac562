import type { CustomSubstance } from '../schemas/customSubstance';
import type { Ingestion } from '../schemas/ingestion';
import type { SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { REFERENCE } from './reference';
import { getSubstanceKey, isReferenceSubstance, type OwnFields, type Substance } from './substance';

/**
 * All reference and custom substances, under the user's own names. A logged key can be absent after
 * a reference update.
 */
export type SubstanceCatalog = ReadonlyMap<SubstanceKey, Substance>;

type OwnValues = OwnFields & Pick<SubstancePreference, 'name'>;

function listOwnFields(preferences: readonly SubstancePreference[]): [SubstanceKey, OwnValues][] {
  return preferences
    .map(({ id, name, group, totalDuration }): [SubstanceKey, OwnValues] => [
      id,
      { name, group, totalDuration },
    ])
    .filter(([, ownFields]) => Object.values<unknown>(ownFields).some(Boolean));
}

/** True if the two lists of preferences give the same catalog. */
export function hasSameOwnFields(
  first: readonly SubstancePreference[],
  second: readonly SubstancePreference[],
): boolean {
  return (
    first === second ||
    JSON.stringify(listOwnFields(first)) === JSON.stringify(listOwnFields(second))
  );
}

export function createCatalog(
  customSubstances: readonly CustomSubstance[],
  preferences: readonly SubstancePreference[] = [],
): SubstanceCatalog {
  const substances = [...REFERENCE.substances, ...customSubstances];
  const catalog = new Map<SubstanceKey, Substance>(
    substances.map((substance) => [getSubstanceKey(substance), substance]),
  );
  for (const [substanceKey, { name, ...ownFields }] of listOwnFields(preferences)) {
    const substance = catalog.get(substanceKey);
    if (isReferenceSubstance(substance)) {
      catalog.set(substanceKey, { ...substance, ...ownFields, name: name ?? substance.name });
    }
  }
  return catalog;
}

/** Returns the substance's current name, or the name snapshot if it is not in `catalog`. */
export function getSubstanceName(
  catalog: SubstanceCatalog,
  ingestion: Pick<Ingestion, 'substanceRef' | 'substanceName'>,
): string {
  return catalog.get(toSubstanceKey(ingestion.substanceRef))?.name ?? ingestion.substanceName;
}
