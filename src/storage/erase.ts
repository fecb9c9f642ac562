import { z } from 'zod';
import { COLLECTION_NAMES, DEFAULT_SETTINGS } from '../domain/journal/journal';
import { countBytes } from '../domain/journal/limits';
import { yieldToEventLoop, type ProgressListener } from '../lib/progress';
import type { StorageService } from '../services/services';
import { readValue, readValues, removeKeys, writeEntries, type StorageEntry } from './batches';
import { serializeIndex } from './indexes';
import {
  APP_LOCK_KEYS,
  DRAFTS_KEY,
  FILLER_KEY_PREFIX,
  getIndexKey,
  PENDING_EXPORT_KEY,
  PENDING_OVERWRITE_KEY,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
} from './keys';
import { SCHEMA_VERSION_ENTRY } from './readStoredData';
import { parseJson } from './serialization';

const FILLER_BYTE_COUNT = 1_000_000;

/** Exceeds the 1,000 pages of write-ahead log after which SQLite runs a checkpoint. */
const CHECKPOINT_FILLER_COUNT = 6;

/** Returns the number of deleted bytes that await their overwrite, or null if none do. */
async function readPendingByteCount(storage: StorageService): Promise<number | null> {
  const text = await readValue(storage, PENDING_OVERWRITE_KEY);
  return text === null ? null : z.int().nonnegative().catch(0).parse(parseJson(text));
}

/**
 * Empties the journal, the drafts and the lock in one call, which also records the overwrite that
 * is due. A call that removes keys cannot write that record, so removal comes afterward.
 */
export async function commitErasure(storage: StorageService): Promise<void> {
  const values = await readValues(storage, await storage.getAllKeys());
  const byteCount = values.reduce(
    (sum, value) => sum + countBytes(value ?? ''),
    (await readPendingByteCount(storage)) ?? 0,
  );
  await writeEntries(storage, [
    ...COLLECTION_NAMES.map((name) => serializeIndex(name, [])),
    ...APP_LOCK_KEYS.map((key): StorageEntry => [key, 'null']),
    [SETTINGS_KEY, JSON.stringify(DEFAULT_SETTINGS)],
    [DRAFTS_KEY, '[]'],
    [PENDING_EXPORT_KEY, 'null'],
    [PENDING_OVERWRITE_KEY, String(byteCount)],
    SCHEMA_VERSION_ENTRY,
  ]);
}

/** Must directly follow `commitErasure`, because it would also remove what was saved since. */
export async function removeErasedKeys(storage: StorageService): Promise<void> {
  const keptKeys = [
    SCHEMA_VERSION_KEY,
    PENDING_OVERWRITE_KEY,
    ...COLLECTION_NAMES.map(getIndexKey),
  ];
  const storedKeys = await storage.getAllKeys();
  await removeKeys(
    storage,
    storedKeys.filter((key) => !keptKeys.includes(key)),
  );
}

/**
 * Removed text stays in SQLite's files until a checkpoint, and the library offers no call for one.
 * Writing more than was removed forces checkpoints and overwrites the log. This touches no key of
 * the journal, so a later launch can run it.
 */
export async function runPendingOverwrite(
  storage: StorageService,
  onProgress?: ProgressListener,
): Promise<void> {
  const byteCount = await readPendingByteCount(storage);
  if (byteCount === null) {
    return;
  }
  const filler = '0'.repeat(FILLER_BYTE_COUNT);
  const fillerCount = Math.ceil(byteCount / FILLER_BYTE_COUNT) + CHECKPOINT_FILLER_COUNT;
  const fillerKeys = Array.from({ length: fillerCount }, (_, index) => FILLER_KEY_PREFIX + index);
  try {
    for (const [index, key] of fillerKeys.entries()) {
      await storage.setMany({ [key]: filler });
      onProgress?.((index + 1) / fillerCount);
      await yieldToEventLoop();
    }
  } finally {
    await removeKeys(storage, fillerKeys);
  }
  await storage.removeMany([PENDING_OVERWRITE_KEY]);
}
