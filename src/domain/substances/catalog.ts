import type { CustomSubstance } from '../schemas/customSubstance';
import type { Ingestion } from '../schemas/ingestion';
import type { SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { REFERENCE } from './reference';
import { getSubstanceKey, isReferenceSubstance, type OwnFields, type Substance } from './substance';

/** All reference and custom substances. A logged key can be absent after a reference update. */
export type SubstanceCatalog = ReadonlyMap<SubstanceKey, Substance>;

function listOwnFields(preferences: readonly SubstancePreference[]): [SubstanceKey, OwnFields][] {
  return preferences
    .map(({ id, group, totalDuration }): [SubstanceKey, OwnFields] => [
      id,
      { group, totalDuration },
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
  for (const [substanceKey, ownFields] of listOwnFields(preferences)) {
    const substance = catalog.get(substanceKey);
    if (isReferenceSubstance(substance)) {
      catalog.set(substanceKey, { ...substance, ...ownFields });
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
