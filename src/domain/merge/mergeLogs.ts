import { updateOrigin } from '../revisions/fingerprints';
import { getItemKey, hasSameContent, type Item } from '../revisions/items';
import {
  createRevision,
  includesCurrentRevision,
  isLoggedFromCreation,
  joinRevisions,
  listRevisions,
  matchesCurrentRevision,
  updateShards,
} from '../revisions/revisionLogs';
import type { RevisionLog, RevisionShard } from '../schemas/revisionLog';
import type { Comparison } from './comparison';
import type { Copies } from './journalCopy';

interface MergedItems {
  comparisons: readonly Comparison[];
  /** By key, as the incoming copy has them. */
  incomingItems: ReadonlyMap<string, Item>;
  /** By key, as they will be stored. */
  mergedItems: ReadonlyMap<string, Item>;
}

/** Returns the logs of the items that take something from the incoming copy. */
function listChangedLogs(
  { comparisons, incomingItems, mergedItems }: MergedItems,
  createId: () => string,
): RevisionLog[] {
  const mergeRevision = createRevision(createId);
  return comparisons
    .filter(({ choice }) => choice !== 'stored')
    .flatMap(({ item, stored, storedLog, incomingLog }) => {
      const incoming = incomingItems.get(getItemKey(item));
      const merged = mergedItems.get(getItemKey(item));
      const storedRevisions = listRevisions(stored, storedLog);
      const isIncomingContent = hasSameContent(merged, incoming);
      const isFirstRevision =
        isIncomingContent && storedRevisions.length === 0 && incomingLog === undefined;
      if (isFirstRevision && !isLoggedFromCreation(item, 'merge')) {
        return [];
      }
      const incomingRevisions = listRevisions(incoming, incomingLog);
      const isIncomingRevision =
        isIncomingContent && !matchesCurrentRevision(storedRevisions, incomingRevisions);
      const revisions = joinRevisions(
        storedRevisions,
        isIncomingRevision ? incomingRevisions : [...incomingRevisions, mergeRevision],
      );
      return {
        kind: item.kind,
        id: item.id,
        revisions,
        isDeleted: merged === undefined || undefined,
        origin: updateOrigin(storedLog?.origin ?? incomingLog?.origin, stored ?? incoming, merged),
      };
    });
}

/** Equal content can have newer revisions: after an Undo, or if it was added and then deleted. */
function listEqualItemLogs(comparisons: readonly Comparison[], copies: Copies): RevisionLog[] {
  const differingKeys = new Set(
    comparisons.filter(({ status }) => status !== 'same').map(({ item }) => getItemKey(item)),
  );
  return [...copies.incoming.logs].flatMap(([key, log]) => {
    const { revisions = [], origin = log.origin } = copies.stored.logs.get(key) ?? {};
    return differingKeys.has(key) || includesCurrentRevision(revisions, log.revisions)
      ? []
      : { ...log, revisions: joinRevisions(revisions, log.revisions), origin };
  });
}

/** Returns the shards to save. A declined version is not recorded, so it is offered again. */
export function mergeLogs(
  items: MergedItems,
  copies: Copies,
  createId: () => string,
): RevisionShard[] {
  return updateShards(copies.stored.journal.revisionShards, [
    ...listChangedLogs(items, createId),
    ...listEqualItemLogs(items.comparisons, copies),
  ]);
}
