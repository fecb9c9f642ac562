import type { Journal } from '../../domain/journal/journal';
import { countBytes } from '../../domain/journal/limits';
import { yieldToEventLoop } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { BACKUP_HEADER } from './backupHeader';
import { encryptText, type EncryptionOptions } from './encryption';

/**
 * Returns the text of a backup file, unencrypted if `passphrase` is null. Rejects a backup that
 * would be too large to restore.
 */
export async function serializeBackup(
  journal: Journal,
  passphrase: string | null,
  options: EncryptionOptions,
): Promise<string> {
  // Serializing is one synchronous step, so the progress screen has to render before it.
  await yieldToEventLoop();
  const body =
    passphrase === null
      ? { journal }
      : { encryptedJournal: await encryptText(JSON.stringify(journal), passphrase, options) };
  const text = JSON.stringify({ ...BACKUP_HEADER, ...body });
  if (countBytes(text) > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(
      'This backup would be larger than 50 MB, the most that can be restored, so it wasn’t saved. A CSV export has no such limit.',
    );
  }
  return text;
}
