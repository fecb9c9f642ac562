import type { Ingestion } from '../schemas/ingestion';
import type { SubstanceKey } from '../schemas/substanceRef';
import { getSubstanceRef, type Substance } from '../substances/substance';
import type { JournalSnapshot } from './snapshot';

/** How an ingestion names its substance. */
export type SubstanceIdentity = Pick<Ingestion, 'substanceRef' | 'substanceName'>;

function toSubstanceIdentity(substance: Substance): SubstanceIdentity {
  return { substanceRef: getSubstanceRef(substance), substanceName: substance.name };
}

/** Also finds a substance that was logged, but whose ID is no longer in the reference. */
export function findSubstanceIdentity(
  { catalog, ingestions }: JournalSnapshot,
  substanceKey: SubstanceKey,
): SubstanceIdentity | undefined {
  const substance = catalog.get(substanceKey);
  return substance === undefined
    ? ingestions.find((ingestion) => ingestion.substanceKey === substanceKey)?.record
    : toSubstanceIdentity(substance);
}

/** A key in a route or a filter can outlive both its substance and its ingestions. */
export function resolveSubstanceName(journal: JournalSnapshot, substanceKey: SubstanceKey): string {
  return findSubstanceIdentity(journal, substanceKey)?.substanceName ?? 'Removed substance';
}
