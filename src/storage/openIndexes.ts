import { z } from 'zod';
import type { StorageService } from '../services/services';
import { removeKeys } from './batches';
import { COLLECTION_NAMES, EMPTY_INDEXES, type Indexes } from './collections';
import {
  FILLER_KEY_PREFIX,
  getIndexKey,
  getRecordKey,
  listRecordIds,
  SCHEMA_VERSION_KEY,
} from './keys';
import { readSchemaVersion, SCHEMA_VERSION } from './schemaVersion';
import { readValue } from './serialization';

const indexSchema = z.compile(z.array(z.string()));

/**
 * Reads the indexes and makes storage agree with them. A record that a valid index does not list
 * was never committed, or was deleted, so it is removed. A missing or corrupt index is rebuilt from
 * the stored keys, which on first launch writes the empty indexes.
 */
export async function openIndexes(storage: StorageService): Promise<Indexes> {
  const repairs: Record<string, string> = {};
  if ((await readSchemaVersion(storage)) === null) {
    repairs[SCHEMA_VERSION_KEY] = JSON.stringify(SCHEMA_VERSION);
  }

  const keys = await storage.getAllKeys();
  let unusedKeys = keys.filter((key) => key.startsWith(FILLER_KEY_PREFIX));
  const indexes = { ...EMPTY_INDEXES };
  for (const name of COLLECTION_NAMES) {
    const storedIds = listRecordIds(name, keys);
    const { value: indexedIds } = await readValue(storage, getIndexKey(name), indexSchema);
    const index = new Set(indexedIds ?? storedIds);
    if (indexedIds === null) {
      repairs[getIndexKey(name)] = JSON.stringify(storedIds);
    }
    const orphanKeys = storedIds.filter((id) => !index.has(id)).map((id) => getRecordKey(name, id));
    unusedKeys = unusedKeys.concat(orphanKeys);
    indexes[name] = index;
  }

  // A removal can fail on a full disk, which must not stop the journal from opening. The next
  // launch retries it.
  await Promise.allSettled([removeKeys(storage, unusedKeys)]);
  if (Object.keys(repairs).length > 0) {
    await storage.setMany(repairs);
  }
  return indexes;
}
