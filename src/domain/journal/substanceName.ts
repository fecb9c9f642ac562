import type { SubstanceKey } from '../schemas/substanceRef';
import type { JournalSnapshot } from './snapshot';

/** A key in a route or a filter can outlive both its substance and its ingestions. */
export function resolveSubstanceName(
  { catalog, ingestions }: JournalSnapshot,
  substanceKey: SubstanceKey,
): string {
  return (
    catalog.get(substanceKey)?.name ??
    ingestions.find((ingestion) => ingestion.substanceKey === substanceKey)?.record.substanceName ??
    'Removed substance'
  );
}
