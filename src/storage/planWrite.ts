import { COLLECTION_NAMES, RECORD_SCHEMAS, type JournalChange } from '../domain/journal/journal';
import { assertRecordCount } from '../domain/journal/limits';
import { draftsSchema } from '../domain/schemas/drafts';
import { settingsSchema } from '../domain/schemas/settings';
import { yieldToEventLoop } from '../lib/progress';
import { MAX_KEYS_PER_CALL, type StorageEntry } from './batches';
import { serializeIndex, type Indexes } from './indexes';
import { DRAFTS_KEY, getRecordKey, SETTINGS_KEY, STAGING_COMMIT_KEY } from './keys';
import { serializeRecord } from './serialization';

const RECORDS_PER_YIELD = 500;

/** For more IDs, one pass over an index is faster than a search for each. */
const MAX_SEARCHED_ID_COUNT = 5;

export interface WritePlan {
  insertedEntries: StorageEntry[];
  /** The replaced records that do not fit into `commitEntries`: see stagedRecords.ts. */
  stagedEntries: StorageEntry[];
  /** Replaced records, indexes, settings and drafts. Writing them in one call commits the change. */
  commitEntries: StorageEntry[];
  deletedKeys: string[];
  nextIndexes: Indexes;
}

/** Returns the IDs of those `records` that `index` does not list. */
function findInsertedIds(
  index: readonly string[],
  records: readonly { id: string }[],
): Set<string> {
  const ids = new Set(records.map(({ id }) => id));
  const listedIds =
    ids.size > MAX_SEARCHED_ID_COUNT ? index : [...ids].filter((id) => index.includes(id));
  listedIds.forEach((id) => ids.delete(id));
  return ids;
}

function updateIndex(
  index: readonly string[],
  insertedIds: ReadonlySet<string>,
  deletedIds: ReadonlySet<string>,
): string[] {
  const ids = index.concat([...insertedIds]);
  return deletedIds.size === 0 ? ids : ids.filter((id) => !deletedIds.has(id));
}

/** Validates and serializes `change`. Throws if a record is invalid or a limit is exceeded. */
export async function planWrite(indexes: Indexes, change: JournalChange): Promise<WritePlan> {
  const nextIndexes = new Map(indexes);
  const insertedEntries: StorageEntry[] = [];
  const replacedEntries: StorageEntry[] = [];
  const commitEntries: StorageEntry[] = [];
  if (change.settings !== undefined) {
    commitEntries.push(serializeRecord(SETTINGS_KEY, change.settings, settingsSchema));
  }
  if (change.drafts !== undefined) {
    commitEntries.push(serializeRecord(DRAFTS_KEY, change.drafts, draftsSchema));
  }

  for (const [name, index] of indexes) {
    const records = change.savedRecords?.[name] ?? [];
    const insertedIds = findInsertedIds(index, records);
    const deletedIds = new Set(change.deletedIds?.[name]);
    if (insertedIds.size > 0 || deletedIds.size > 0) {
      const nextIndex = updateIndex(index, insertedIds, deletedIds);
      assertRecordCount(name, nextIndex.length);
      nextIndexes.set(name, nextIndex);
      commitEntries.push(serializeIndex(name, nextIndex));
    }
    for (const record of records) {
      const entries = insertedIds.has(record.id) ? insertedEntries : replacedEntries;
      entries.push(serializeRecord(getRecordKey(name, record.id), record, RECORD_SCHEMAS[name]));
      if (entries.length % RECORDS_PER_YIELD === 0) {
        await yieldToEventLoop();
      }
    }
  }

  const deletedKeys = COLLECTION_NAMES.flatMap((name) =>
    (change.deletedIds?.[name] ?? []).map((id) => getRecordKey(name, id)),
  );
  const freeKeyCount = MAX_KEYS_PER_CALL - commitEntries.length - 1;
  const stagedEntries = replacedEntries.slice(freeKeyCount);
  commitEntries.push(...replacedEntries.slice(0, freeKeyCount));
  if (stagedEntries.length > 0) {
    commitEntries.push([STAGING_COMMIT_KEY, 'true']);
  }
  return { insertedEntries, stagedEntries, commitEntries, deletedKeys, nextIndexes };
}
