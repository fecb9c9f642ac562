import memoizeOne from 'memoize-one';
import { upsertById } from '../journal/formSave';
import type { CollectionName, JournalChange, JournalRecords } from '../journal/journal';
import { findExperience, type JournalSnapshot } from '../journal/snapshot';
import type { RevisionLog, RevisionShard } from '../schemas/revisionLog';
import { updateOrigin } from './fingerprints';
import { getItemKey, hasSameContent, indexByKey, listItems, type Item } from './items';
import {
  createRevision,
  getShardId,
  indexLogs,
  isLoggedFromCreation,
  joinRevisions,
  listRevisions,
  updateShards,
} from './revisionLogs';

/** For more items, indexing all logs is faster than a search of each item's shard. */
const MAX_SEARCHED_ITEM_COUNT = 500;

/** Returns the stored records that `change` replaces or deletes. */
function listReplacedRecords(
  journal: JournalSnapshot,
  { savedRecords = {}, deletedIds = {} }: JournalChange,
): JournalRecords {
  const listIds = (name: CollectionName): string[] =>
    (savedRecords[name] ?? []).map(({ id }) => id).concat(deletedIds[name] ?? []);

  function filterRecords<Stored extends { id: string }>(
    name: CollectionName,
    records: readonly Stored[],
  ): Stored[] {
    const ids = new Set(listIds(name));
    return ids.size === 0 ? [] : records.filter(({ id }) => ids.has(id));
  }

  return {
    experiences: listIds('experiences').flatMap((id) => findExperience(journal, id)?.record ?? []),
    moodEntries: filterRecords('moodEntries', journal.moodEntries),
    customSubstances: filterRecords('customSubstances', journal.customSubstances),
    substancePreferences: filterRecords('substancePreferences', journal.substancePreferences),
    goals: filterRecords('goals', journal.goals),
    pins: filterRecords('pins', journal.pins),
    revisionShards: [],
  };
}

function createLogLookup(
  shards: readonly RevisionShard[],
  itemCount: number,
): (item: Item) => RevisionLog | undefined {
  if (itemCount > MAX_SEARCHED_ITEM_COUNT) {
    const logsByKey = indexLogs(shards);
    return (item) => logsByKey.get(getItemKey(item));
  }
  return (item) => {
    const shardId = getShardId(item);
    const logs = shards.find(({ id }) => id === shardId)?.logs;
    return logs?.find(({ id, kind }) => id === item.id && kind === item.kind);
  };
}

/**
 * Returns `change` with a new revision for each item that it edits, deletes or brings back, unless
 * it already has one from a merge.
 */
export function recordRevisions(
  change: JournalChange,
  journal: JournalSnapshot,
  createId: () => string,
): JournalChange {
  const { savedRecords = {}, settings } = change;
  const itemsBefore = indexByKey(
    listItems({ ...listReplacedRecords(journal, change), settings: settings && journal.settings }),
  );
  const itemsAfter = indexByKey(listItems({ ...savedRecords, settings }));
  const items = new Map([...itemsBefore, ...itemsAfter]);
  const { revisionShards: mergedShards = [] } = savedRecords;
  const shards = mergedShards.reduce(upsertById, journal.revisionShards);
  const findStoredLog = createLogLookup(journal.revisionShards, items.size);
  const findLog = createLogLookup(shards, items.size);
  const getRevision = memoizeOne(() => createRevision(createId));
  const source = savedRecords.revisionShards === undefined ? 'user' : 'merge';

  function listNewLogs([key, item]: [string, Item]): RevisionLog[] {
    const before = itemsBefore.get(key);
    const after = itemsAfter.get(key);
    if (hasSameContent(before, after)) {
      return [];
    }
    const log = findLog(item);
    const isFirstRevision =
      before === undefined && log === undefined && !isLoggedFromCreation(item, source);
    if (isFirstRevision || log?.revisions.at(-1) !== findStoredLog(item)?.revisions.at(-1)) {
      return [];
    }
    return [
      {
        kind: item.kind,
        id: item.id,
        revisions: joinRevisions(listRevisions(before, log), [getRevision()]),
        isDeleted: after === undefined || undefined,
        origin: updateOrigin(log?.origin, before, after),
      },
    ];
  }

  const newLogs = [...items].flatMap(listNewLogs);
  const revisionShards = updateShards(shards, newLogs).reduce(upsertById, mergedShards);
  return { ...change, savedRecords: { ...savedRecords, revisionShards } };
}
