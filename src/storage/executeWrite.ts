import { splitIntoBatches } from '../lib/arrays/splitIntoBatches';
import { yieldToEventLoop, type ProgressListener } from '../lib/progress';
import type { StorageService } from '../services/services';
import { MAX_KEYS_PER_CALL, removeKeys } from './batches';
import type { WritePlan } from './planWrite';

/**
 * Writes new records first, which nothing reads until an index lists them, and then commits in one
 * call. A replaced record takes effect as soon as it is written, so replacements go into the commit
 * call. Only a merge replaces more than fit there, and a merge can be run again.
 */
export async function executeWrite(
  storage: StorageService,
  { insertedEntries, replacedEntries, commitEntries, deletedKeys }: WritePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const freeKeyCount = MAX_KEYS_PER_CALL - commitEntries.length;
  const commitBatch = [...replacedEntries.slice(-freeKeyCount), ...commitEntries];
  const batches = splitIntoBatches(
    [...insertedEntries, ...replacedEntries.slice(0, -freeKeyCount)],
    MAX_KEYS_PER_CALL,
  );

  for (const [batchIndex, batch] of batches.entries()) {
    await storage.setMany(Object.fromEntries(batch));
    if (onProgress !== undefined) {
      onProgress((batchIndex + 1) / batches.length);
      await yieldToEventLoop();
    }
  }
  if (commitBatch.length > 0) {
    await storage.setMany(Object.fromEntries(commitBatch));
  }

  // The change is committed, so a failed removal must not fail it. `openIndexes` removes what is
  // left at the next launch.
  await Promise.allSettled([removeKeys(storage, deletedKeys)]);
}
