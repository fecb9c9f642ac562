import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type JournalChange,
} from '../domain/journal/journal';
import { assertRecordCount } from '../domain/journal/limits';
import { draftsSchema } from '../domain/schemas/drafts';
import { settingsSchema } from '../domain/schemas/settings';
import { yieldToEventLoop } from '../lib/progress';
import { MAX_KEYS_PER_CALL, type StorageEntry } from './batches';
import { serializeIndex, type Indexes } from './indexes';
import { DRAFTS_KEY, getRecordKey, SETTINGS_KEY, STAGING_COMMIT_KEY } from './keys';
import { serializeRecord } from './serialization';

const RECORDS_PER_YIELD = 500;

export interface WritePlan {
  insertedEntries: StorageEntry[];
  /** The replaced records that do not fit into `commitEntries`: see stagedRecords.ts. */
  stagedEntries: StorageEntry[];
  /** Replaced records, indexes, settings and drafts. Writing them in one call commits the change. */
  commitEntries: StorageEntry[];
  deletedKeys: string[];
  nextIndexes: Indexes;
}

/** Returns the collection's index after `change`, or null if it stays the same. */
function updateIndex(
  name: CollectionName,
  index: ReadonlySet<string>,
  change: JournalChange,
): Set<string> | null {
  const deletedIds = change.deletedIds?.[name] ?? [];
  const insertedIds = (change.savedRecords?.[name] ?? [])
    .map(({ id }) => id)
    .filter((id) => !index.has(id));
  if (insertedIds.length === 0 && deletedIds.length === 0) {
    return null;
  }
  const nextIndex = new Set(index);
  insertedIds.forEach((id) => nextIndex.add(id));
  deletedIds.forEach((id) => nextIndex.delete(id));
  assertRecordCount(name, nextIndex.size);
  return nextIndex;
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
    const nextIndex = updateIndex(name, index, change);
    if (nextIndex !== null) {
      nextIndexes.set(name, nextIndex);
      commitEntries.push(serializeIndex(name, nextIndex));
    }
    for (const record of change.savedRecords?.[name] ?? []) {
      const entries = index.has(record.id) ? replacedEntries : insertedEntries;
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
