import type { JournalChange } from '../domain/journal/journal';
import { appLockSchema, type AppLock } from '../domain/schemas/appLock';
import { draftsSchema, type Draft } from '../domain/schemas/drafts';
import type { ProgressListener } from '../lib/progress';
import type { StorageService } from '../services/services';
import type { StorageEntry } from './batches';
import { createCheckedStorage } from './checkedStorage';
import { EMPTY_INDEXES } from './collections';
import { countStoredBytes, overwriteDeletedData } from './erase';
import { executeWrite } from './executeWrite';
import { APP_LOCK_KEYS, DRAFTS_KEY } from './keys';
import { openIndexes } from './openIndexes';
import { planWrite } from './planWrite';
import { readStoredData, type StoredData } from './readStoredData';
import { serializeRecord } from './serialization';

/** Calls must not overlap. The store's write queue ensures that. */
export interface Repository {
  writeChange(change: JournalChange, onProgress?: ProgressListener): Promise<void>;
  writeAppLock(appLock: AppLock | null): Promise<void>;
  writeDrafts(drafts: readonly Draft[]): Promise<void>;
  /** Deletes every key in one transaction. Resolves to the number of bytes deleted. */
  deleteAllKeys(): Promise<number>;
  /** Removes the cleared text from the database files and writes the empty indexes. */
  finishDeletion(deletedByteCount: number, onProgress?: ProgressListener): Promise<void>;
  countUnreadableRecords(): number;
}

/** Rejects if a read fails, so that no write is possible without the stored data. */
export async function openRepository(
  storageService: StorageService,
): Promise<{ repository: Repository; storedData: StoredData }> {
  const storage = createCheckedStorage(storageService);
  let indexes = await openIndexes(storage);
  const storedData = await readStoredData(storage, indexes);
  const unreadableKeys = new Set(storedData.unreadableKeys);

  function markEntriesReadable(entries: readonly StorageEntry[]): void {
    entries.forEach(([key]) => unreadableKeys.delete(key));
  }

  async function writeEntries(entries: readonly StorageEntry[]): Promise<void> {
    await storage.setMany(Object.fromEntries(entries));
    markEntriesReadable(entries);
  }

  const repository: Repository = {
    async writeChange(change, onProgress) {
      const plan = await planWrite(indexes, change);
      await executeWrite(storage, plan, onProgress);
      indexes = plan.nextIndexes;
      markEntriesReadable(plan.replacedEntries);
    },

    async writeAppLock(appLock) {
      if (appLock === null) {
        await storage.removeMany(APP_LOCK_KEYS);
      } else {
        await writeEntries(
          APP_LOCK_KEYS.map((key) => serializeRecord(key, appLock, appLockSchema)),
        );
      }
    },

    async writeDrafts(drafts) {
      await writeEntries([serializeRecord(DRAFTS_KEY, drafts, draftsSchema)]);
    },

    async deleteAllKeys() {
      const byteCount = await countStoredBytes(storage);
      await storage.clear();
      indexes = EMPTY_INDEXES;
      unreadableKeys.clear();
      return byteCount;
    },

    async finishDeletion(deletedByteCount, onProgress) {
      await overwriteDeletedData(storage, deletedByteCount, onProgress);
      indexes = await openIndexes(storage);
    },

    countUnreadableRecords: () => unreadableKeys.size,
  };
  return { repository, storedData };
}
