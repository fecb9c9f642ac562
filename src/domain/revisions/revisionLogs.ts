// An item's first revision is a checksum, so an item that was never edited needs no log. Each edit
// or deletion appends a random revision. One copy of an item is older than another if its current
// revision is in the other's log, which no clock can get wrong.
//
// A checksum reveals a mood or a short text by trial, so a deletion removes it from the log. The
// wildcard that replaces it stands for any first revision.

import { groupBy } from '../../lib/arrays/groupBy';
import { computeChecksum } from '../../lib/checksum';
import { compareText } from '../../lib/text/compareText';
import type { ItemKind, RevisionLog, RevisionShard } from '../schemas/revisionLog';
import { getContent, getText, indexByKey, isTextItem, type Item } from './items';

/** A save rewrites one shard for each ID that it changes. A shard holds about 4,000 logs. */
const SHARD_COUNT = 128;

/** A copy that is more edits behind is reported as a conflict. */
const MAX_REVISION_COUNT = 500;

const REVISION_LENGTH = 8;

export function createRevision(createId: () => string): string {
  return createId().slice(-REVISION_LENGTH);
}

/** Also the prefix of each checksum. */
const WILDCARD_REVISION = '#';

function toChecksumRevision(checksum: number): string {
  return WILDCARD_REVISION + checksum.toString(36);
}

export function getTextRevision(text: string): string {
  return toChecksumRevision(computeChecksum(text));
}

/** Returns the text revision of each prefix of `text` in one pass. `endIndexes` are ascending. */
export function listPrefixRevisions(text: string, endIndexes: readonly number[]): string[] {
  let checksum: number | undefined;
  let startIndex = 0;
  return endIndexes.map((endIndex) => {
    checksum = computeChecksum(text.slice(startIndex, endIndex), checksum);
    startIndex = endIndex;
    return toChecksumRevision(checksum);
  });
}

function removeChecksum(revision: string): string {
  return revision.startsWith(WILDCARD_REVISION) ? WILDCARD_REVISION : revision;
}

function sortKeys(_key: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null
    ? Object.fromEntries(
        Object.entries(value).sort(([first], [second]) => compareText(first, second)),
      )
    : value;
}

/** Two imports of one entry can differ in its IDs, offset and substance, so only its text counts. */
function getFirstRevision(item: Item): string {
  if (item.kind === 'customSubstance' || item.kind === 'goal' || item.kind === 'pin') {
    // A record with a random ID is created only once, so it has only one first revision.
    return WILDCARD_REVISION;
  }
  return getTextRevision(
    isTextItem(item) ? getText(item) : JSON.stringify(getContent(item), sortKeys),
  );
}

/** Two phones can each create an item of these kinds under the same ID. */
const SHARED_ID_KINDS = new Set<ItemKind>(['moodEntry', 'title', 'notes', 'rating', 'favorite']);

/**
 * True if the first revision of a new item is random, so that no wildcard from another phone stands
 * for it. A merged item keeps the checksum by which its file is recognized, unless it is a setting:
 * those have so few values that checksums would relate the choices of two phones by chance.
 */
export function isLoggedFromCreation({ kind }: Item, source: 'user' | 'merge'): boolean {
  return kind === 'setting' || (source === 'user' && SHARED_ID_KINDS.has(kind));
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

/** Like `includesCurrentRevision`, but a wildcard in `revisions` matches any checksum. */
export function matchesCurrentRevision(
  revisions: readonly string[],
  otherRevisions: readonly string[],
): boolean {
  return (
    includesCurrentRevision(revisions, otherRevisions) ||
    includesCurrentRevision(revisions, otherRevisions.map(removeChecksum))
  );
}

export function getShardId({ id }: { id: string }): string {
  return String(computeChecksum(id) % SHARD_COUNT);
}

/** Returns the logs by item key. */
export function indexLogs(shards: readonly RevisionShard[]): Map<string, RevisionLog> {
  return indexByKey(shards.flatMap(({ logs }) => logs));
}

function redactLog(log: RevisionLog): RevisionLog {
  return log.isDeleted
    ? { ...log, revisions: [...new Set(log.revisions.map(removeChecksum))] }
    : log;
}

/** Returns the shards that hold `savedLogs`, each in place of its item's earlier log. */
export function updateShards(
  shards: readonly RevisionShard[],
  savedLogs: readonly RevisionLog[],
): RevisionShard[] {
  return [...groupBy(savedLogs.map(redactLog), getShardId)].map(([id, logs]) => {
    const storedLogs = shards.find((shard) => shard.id === id)?.logs ?? [];
    return { id, logs: [...indexByKey([...storedLogs, ...logs]).values()] };
  });
}
