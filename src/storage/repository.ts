import type { JournalChange } from '../domain/journal/journal';
import { appLockSchema, type AppLock } from '../domain/schemas/appLock';
import type { ProgressListener } from '../lib/progress';
import type { StorageService } from '../services/services';
import { removeKeys, writeEntries, type StorageEntry } from './batches';
import { createCheckedStorage, ignoreStorageError } from './checkedStorage';
import { commitErasure, removeErasedKeys, runPendingOverwrite } from './erase';
import { executeWrite } from './executeWrite';
import { EMPTY_INDEXES, type Indexes } from './indexes';
import { APP_LOCK_KEYS, PENDING_EXPORT_KEY } from './keys';
import { planWrite } from './planWrite';
import { readStoredData, type StoredData } from './readStoredData';
import { serializeRecord } from './serialization';
import { finalizeStagedRecords } from './stagedRecords';

/** Calls must not overlap. The store's write queue ensures that. */
export interface Repository {
  writeChange(change: JournalChange, onProgress?: ProgressListener): Promise<void>;
  writeAppLock(appLock: AppLock | null): Promise<void>;
  writePendingExportName(fileName: string | null): Promise<void>;
  /** Empties the journal, the drafts and the lock in one transaction. */
  commitErasure(): Promise<void>;
  /** Gets the erased text out of the database files. No write may come between the two calls. */
  finishErasure(onProgress?: ProgressListener): Promise<void>;
  countUnreadableRecords(): number;
}

/** Rejects if a read fails, so that no write is possible without the stored data. */
export async function openRepository(
  storageService: StorageService,
): Promise<{ repository: Repository; storedData: StoredData }> {
  const storage = createCheckedStorage(storageService);
  const { storedData, ...status } = await readStoredData(storage);
  const unreadableKeys = new Set(storedData.unreadableKeys);
  let indexes: Indexes = status.indexes;
  let { pendingEntries, hasStagedRecords } = status;

  async function finishStaging(): Promise<void> {
    if (hasStagedRecords) {
      await finalizeStagedRecords(storage);
      hasStagedRecords = false;
    }
  }

  /**
   * Precedes every other write, so that storage of an older version never gets a current value, and
   * a staged record never replaces a later one.
   */
  async function writePendingEntries(): Promise<void> {
    await finishStaging();
    await writeEntries(storage, pendingEntries);
    pendingEntries = [];
  }

  function markEntriesReadable(entries: readonly StorageEntry[]): void {
    entries.forEach(([key]) => unreadableKeys.delete(key));
  }

  async function removeDeletedData(): Promise<void> {
    await finishStaging();
    await removeKeys(storage, status.orphanKeys);
    await runPendingOverwrite(storage);
  }

  // A full disk must not stop the journal from opening. The next launch retries the removal, and
  // the next write the pending entries.
  await removeDeletedData().catch(ignoreStorageError);
  await writePendingEntries().catch(ignoreStorageError);

  const repository: Repository = {
    async writeChange(change, onProgress) {
      const plan = await planWrite(indexes, change);
      await writePendingEntries();
      hasStagedRecords = plan.stagedEntries.length > 0;
      await executeWrite(storage, plan, onProgress);
      indexes = plan.nextIndexes;
      markEntriesReadable([...plan.stagedEntries, ...plan.commitEntries]);
      await finishStaging().catch(ignoreStorageError);
    },

    async writeAppLock(appLock) {
      const entries = APP_LOCK_KEYS.map((key) =>
        serializeRecord(key, appLock, appLockSchema.nullable()),
      );
      await writePendingEntries();
      await writeEntries(storage, entries);
      markEntriesReadable(entries);
    },

    async writePendingExportName(fileName) {
      await writePendingEntries();
      await writeEntries(storage, [[PENDING_EXPORT_KEY, JSON.stringify(fileName)]]);
    },

    async commitErasure() {
      await commitErasure(storage);
      indexes = EMPTY_INDEXES;
      pendingEntries = [];
      unreadableKeys.clear();
    },

    async finishErasure(onProgress) {
      await removeErasedKeys(storage);
      await runPendingOverwrite(storage, onProgress);
    },

    countUnreadableRecords: () => unreadableKeys.size,
  };
  return { repository, storedData };
}
