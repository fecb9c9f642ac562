import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Journal } from '../../domain/journal/journal';
import { countBytes } from '../../domain/journal/limits';
import { splitProgress, yieldToEventLoop } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { MAX_BACKUP_BYTE_COUNT } from '../limits';
import { BACKUP_HEADER } from './backupHeader';
import { compressBytes } from './compression';
import { encryptBytes, type EncryptionOptions } from './encryption';

/** Deriving the key takes about as long as compressing this many bytes. */
const ENCRYPTION_WEIGHT = 20_000_000;

function assertRestorableSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new UserFacingError(
      'This backup would be larger than 200 MB, the most that can be restored, so it wasn’t saved. A CSV export has no such limit.',
    );
  }
}

/**
 * Returns the text of a backup file, unencrypted if `passphrase` is null. Rejects a backup that
 * would be too large to restore, before it is encrypted.
 */
export async function serializeBackup(
  journal: Journal,
  passphrase: string | null,
  options: EncryptionOptions,
): Promise<string> {
  // Serializing is one synchronous step, so the progress screen has to render before it.
  await yieldToEventLoop();
  if (passphrase === null) {
    const text = JSON.stringify({ ...BACKUP_HEADER, journal });
    assertRestorableSize(countBytes(text));
    return text;
  }
  const bytes = utf8ToBytes(JSON.stringify(journal));
  assertRestorableSize(bytes.length);
  const [onCompressProgress, onProgress] = splitProgress(
    options.onProgress,
    bytes.length,
    ENCRYPTION_WEIGHT + bytes.length,
  );
  const compressedBytes = await compressBytes(bytes, onCompressProgress);
  const encryptedJournal = await encryptBytes(compressedBytes, passphrase, {
    ...options,
    onProgress,
  });
  return JSON.stringify({ ...BACKUP_HEADER, encryptedJournal });
}
