// An item's first revision is a checksum, so an item that was never edited needs no log. Each edit
// or deletion appends a random revision. One copy of an item is older than another if its current
// revision is in the other's log, which no clock can get wrong.

import { groupBy } from '../../lib/arrays/groupBy';
import { computeChecksum } from '../../lib/checksum';
import { compareText } from '../../lib/text/compareText';
import type { RevisionLog, RevisionShard } from '../schemas/revisionLog';
import { getContent, getText, indexByKey, isTextItem, type Item } from './items';

/** A save rewrites one shard for each ID that it changes. A shard holds about 4,000 logs. */
const SHARD_COUNT = 128;

/** A copy that is more edits behind is reported as a conflict. */
const MAX_REVISION_COUNT = 500;

const REVISION_LENGTH = 8;

export function createRevision(createId: () => string): string {
  return createId().slice(-REVISION_LENGTH);
}

export function getTextRevision(text: string): string {
  return computeChecksum(text).toString(36);
}

function sortKeys(_key: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null
    ? Object.fromEntries(
        Object.entries(value).sort(([first], [second]) => compareText(first, second)),
      )
    : value;
}

/** A record with a random ID is created only once, so its first revision can be a constant. */
const CREATION_REVISION = '0';

/** Two imports of one entry can differ in its IDs, offset and substance, so only its text counts. */
function getFirstRevision(item: Item): string {
  if (item.kind === 'customSubstance' || item.kind === 'goal' || item.kind === 'pin') {
    return CREATION_REVISION;
  }
  return getTextRevision(
    isTextItem(item) ? getText(item) : JSON.stringify(getContent(item), sortKeys),
  );
}

/** Settings have so few values that checksums would relate the choices of two phones by chance. */
export function isLoggedFromCreation({ kind }: Item): boolean {
  return kind === 'setting';
}

/** Returns none for an item that never existed, or whose record is unreadable. */
export function listRevisions(item: Item | undefined, log: RevisionLog | undefined): string[] {
  if (item === undefined) {
    return log?.isDeleted ? log.revisions : [];
  }
  return log?.revisions ?? [getFirstRevision(item)];
}

/** Returns the revisions of both lists, ending with `laterRevisions`. */
export function joinRevisions(
  revisions: readonly string[],
  laterRevisions: readonly string[],
): string[] {
  return revisions
    .filter((revision) => !laterRevisions.includes(revision))
    .concat(laterRevisions)
    .slice(-MAX_REVISION_COUNT);
}

/** True if `revisions` has the current revision of `otherRevisions`, or if that has none. */
export function includesCurrentRevision(
  revisions: readonly string[],
  otherRevisions: readonly string[],
): boolean {
  return otherRevisions.slice(-1).every((revision) => revisions.includes(revision));
}

export function getShardId({ id }: { id: string }): string {
  return String(computeChecksum(id) % SHARD_COUNT);
}

/** Returns the logs by item key. */
export function indexLogs(shards: readonly RevisionShard[]): Map<string, RevisionLog> {
  return indexByKey(shards.flatMap(({ logs }) => logs));
}

/** Returns the shards that hold `savedLogs`, each in place of its item's earlier log. */
export function updateShards(
  shards: readonly RevisionShard[],
  savedLogs: readonly RevisionLog[],
): RevisionShard[] {
  return [...groupBy(savedLogs, getShardId)].map(([id, logs]) => {
    const storedLogs = shards.find((shard) => shard.id === id)?.logs ?? [];
    return { id, logs: [...indexByKey([...storedLogs, ...logs]).values()] };
  });
}
