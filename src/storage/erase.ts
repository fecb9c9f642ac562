import { countBytes } from '../domain/journal/limits';
import { yieldToEventLoop, type ProgressListener } from '../lib/progress';
import type { StorageService } from '../services/services';
import { readValues } from './batches';
import { FILLER_KEY_PREFIX } from './keys';

const FILLER_BYTE_COUNT = 1_000_000;

/** Exceeds the 1,000 pages of write-ahead log after which SQLite runs a checkpoint. */
const CHECKPOINT_FILLER_COUNT = 6;

export async function countStoredBytes(storage: StorageService): Promise<number> {
  const values = await readValues(storage, await storage.getAllKeys());
  return values.reduce((byteCount, value) => byteCount + countBytes(value ?? ''), 0);
}

/**
 * After `clear()`, deleted text stays in SQLite's files until a checkpoint, and the library offers
 * no call for one. Writing more than was deleted forces checkpoints and overwrites the log.
 */
export async function overwriteDeletedData(
  storage: StorageService,
  deletedByteCount: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const filler = '0'.repeat(FILLER_BYTE_COUNT);
  const fillerCount = Math.ceil(deletedByteCount / FILLER_BYTE_COUNT) + CHECKPOINT_FILLER_COUNT;
  try {
    for (let index = 0; index < fillerCount; index += 1) {
      await storage.setMany({ [FILLER_KEY_PREFIX + index]: filler });
      onProgress?.((index + 1) / fillerCount);
      await yieldToEventLoop();
    }
  } finally {
    await storage.clear();
  }
}
