import { splitIntoBatches } from '../lib/arrays/splitIntoBatches';
import { yieldToEventLoop, type ProgressListener } from '../lib/progress';
import { StorageError } from '../lib/storageError';
import type { StorageService } from '../services/services';
import { MAX_KEYS_PER_CALL, removeKeys, writeEntries } from './batches';
import { ignoreStorageError, IndeterminateWriteError } from './checkedStorage';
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
  const overflowEntries = replacedEntries.slice(0, -freeKeyCount);
  const batches = splitIntoBatches([...insertedEntries, ...overflowEntries], MAX_KEYS_PER_CALL);

  try {
    for (const [batchIndex, batch] of batches.entries()) {
      await writeEntries(storage, batch);
      if (onProgress !== undefined) {
        onProgress((batchIndex + 1) / batches.length);
        await yieldToEventLoop();
      }
    }
    await writeEntries(storage, commitBatch);
  } catch (cause) {
    if (cause instanceof StorageError && overflowEntries.length > 0) {
      throw new IndeterminateWriteError(
        `Up to ${overflowEntries.length} records were replaced before a failed commit`,
        { cause },
      );
    }
    throw cause;
  }

  // The change is committed, so a failed removal must not fail it. The next launch removes the rest.
  await removeKeys(storage, deletedKeys).catch(ignoreStorageError);
}
