// A replacement takes effect as soon as it is written, so it belongs in the commit call. Those that
// do not fit there are staged under other keys. The commit marks them as valid, and they are then
// copied to their own keys.

import { splitIntoBatches } from '../lib/arrays/splitIntoBatches';
import type { StorageService } from '../services/services';
import { MAX_KEYS_PER_CALL, removeKeys, writeEntries, type StorageEntry } from './batches';
import { STAGED_KEY_PREFIX, STAGING_COMMIT_KEY } from './keys';

/** Returns a function that gives the key under which a record's current value is stored. */
export function createKeyResolver(storedKeys: readonly string[]): (recordKey: string) => string {
  if (!storedKeys.includes(STAGING_COMMIT_KEY)) {
    return (key) => key;
  }
  const keySet = new Set(storedKeys);
  return (key) => (keySet.has(STAGED_KEY_PREFIX + key) ? STAGED_KEY_PREFIX + key : key);
}

/** Moves committed staged records to their own keys, and removes uncommitted ones. It is idempotent. */
export async function finalizeStagedRecords(storage: StorageService): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  const stagedKeys = storedKeys.filter((key) => key.startsWith(STAGED_KEY_PREFIX));
  const committedKeys = storedKeys.includes(STAGING_COMMIT_KEY) ? stagedKeys : [];
  for (const keys of splitIntoBatches(committedKeys, MAX_KEYS_PER_CALL)) {
    const entries = Object.entries(await storage.getMany(keys)).flatMap(
      ([key, value]): StorageEntry[] =>
        value === null ? [] : [[key.slice(STAGED_KEY_PREFIX.length), value]],
    );
    await writeEntries(storage, entries);
  }
  await removeKeys(storage, [STAGING_COMMIT_KEY, ...stagedKeys]);
}
