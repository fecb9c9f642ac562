import type { CustomSubstance } from '../schemas/customSubstance';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { REFERENCE } from './reference';
import { getSubstanceKey, type Substance } from './substance';

/** All reference and custom substances. A logged key can be absent after a reference update. */
export type SubstanceCatalog = ReadonlyMap<SubstanceKey, Substance>;

export function createCatalog(customSubstances: readonly CustomSubstance[]): SubstanceCatalog {
  const substances = [...REFERENCE.substances, ...customSubstances];
  return new Map(substances.map((substance) => [getSubstanceKey(substance), substance]));
}

/** Returns the substance's current name, or the name snapshot if it is not in `catalog`. */
export function getSubstanceName(catalog: SubstanceCatalog, ingestion: Ingestion): string {
  return catalog.get(toSubstanceKey(ingestion.substanceRef))?.name ?? ingestion.substanceName;
}
