import { z } from 'zod';
import type { Journal } from '../../domain/journal/journal';
import { splitProgress, type ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import type { JsonFormat, ParseOptions } from '../format';
import { hasKey } from '../jsonRecords';
import { DAMAGED_BACKUP_MESSAGE, PassphraseRequiredError } from './backupErrors';
import { BACKUP_HEADER } from './backupHeader';
import { parseBackupJournal, requireBackupValue } from './backupJournal';
import { decompressBytes } from './compression';
import { decryptBytes, encryptedDataSchema } from './encryption';

const versionSchema = z.object({ version: z.int().min(1) });
const encryptedBackupSchema = z.object({ encryptedJournal: encryptedDataSchema });

/** Version 1 did not compress. */
async function parseDecryptedBytes(
  bytes: Uint8Array,
  version: number,
  onProgress: ProgressListener,
): Promise<unknown> {
  try {
    const jsonBytes = version === 1 ? bytes : await decompressBytes(bytes, onProgress);
    return JSON.parse(new TextDecoder().decode(jsonBytes));
  } catch {
    // The cause can quote the decrypted journal.
    throw new UserFacingError(DAMAGED_BACKUP_MESSAGE);
  }
}

async function parseEncryptedBackup(
  json: unknown,
  version: number,
  { passphrase, onProgress }: ParseOptions,
): Promise<Journal> {
  const { encryptedJournal } = requireBackupValue(encryptedBackupSchema, json);
  if (passphrase === undefined) {
    throw new PassphraseRequiredError('This backup is encrypted, and needs its passphrase.');
  }
  const [onDecryptProgress, onReadProgress] = splitProgress(onProgress, 4, 1);
  const [onDecompressProgress, onParseProgress] = splitProgress(onReadProgress, 1, 1);
  const bytes = await decryptBytes(encryptedJournal, passphrase, onDecryptProgress);
  const journal = await parseDecryptedBytes(bytes, version, onDecompressProgress);
  return parseBackupJournal(journal, version, onParseProgress);
}

/** The app's own backup. It is strict: one invalid field rejects the whole file. */
export const backupFormat: JsonFormat = {
  matchesJson: (json) => hasKey(json, 'format') && json.format === BACKUP_HEADER.format,

  async parseJson(json, options) {
    const { version } = requireBackupValue(versionSchema, json);
    if (version > BACKUP_HEADER.version) {
      throw new UserFacingError(
        'A newer version of the app made this backup. Update the app, then restore it.',
      );
    }
    const backup = hasKey(json, 'journal')
      ? await parseBackupJournal(json.journal, version, options.onProgress)
      : await parseEncryptedBackup(json, version, options);
    return { backup };
  },
};
