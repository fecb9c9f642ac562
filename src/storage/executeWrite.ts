import { splitIntoBatches } from '../lib/arrays/splitIntoBatches';
import { yieldToEventLoop, type ProgressListener } from '../lib/progress';
import type { StorageService } from '../services/services';
import { MAX_KEYS_PER_CALL, removeKeys, writeEntries, type StorageEntry } from './batches';
import { ignoreStorageError } from './checkedStorage';
import { STAGED_KEY_PREFIX } from './keys';
import type { WritePlan } from './planWrite';

/** Writes new and staged records first, which nothing reads before the commit. That is one call. */
export async function executeWrite(
  storage: StorageService,
  { insertedEntries, stagedEntries, commitEntries, deletedKeys }: WritePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const preparedEntries = insertedEntries.concat(
    stagedEntries.map(([key, value]): StorageEntry => [STAGED_KEY_PREFIX + key, value]),
  );
  const batches = splitIntoBatches(preparedEntries, MAX_KEYS_PER_CALL);
  for (const [batchIndex, batch] of batches.entries()) {
    await writeEntries(storage, batch);
    if (onProgress !== undefined) {
      onProgress((batchIndex + 1) / batches.length);
      await yieldToEventLoop();
    }
  }
  await writeEntries(storage, commitEntries);

  // The change is committed, so a failed removal must not fail it. The next launch removes the rest.
  await removeKeys(storage, deletedKeys).catch(ignoreStorageError);
}
