import type { ExperienceDraft } from '../domain/schemas/drafts';
import { reassignIngestions } from '../domain/substances/mergeSubstance';
import { getSubstanceKey } from '../domain/substances/substance';
import type { StoreState } from './storeState';

/**
 * An editor that was open in another tab during a merge still refers to the deleted source. A
 * source that a backup has restored since then is left as it is.
 */
export function applyCompletedMerges(
  { completedMerges, journal }: StoreState,
  draft: ExperienceDraft,
): ExperienceDraft {
  return completedMerges
    .filter(({ source }) => !journal.catalog.has(getSubstanceKey(source)))
    .reduce(reassignIngestions, draft);
}
