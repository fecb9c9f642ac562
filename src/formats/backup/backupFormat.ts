import { z } from 'zod';
import type { Journal } from '../../domain/journal/journal';
import { splitProgress } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import type { JsonFormat, ParseOptions } from '../format';
import { hasKey } from '../jsonRecords';
import { DAMAGED_BACKUP_MESSAGE, PassphraseRequiredError } from './backupErrors';
import { BACKUP_HEADER } from './backupHeader';
import { parseBackupJournal, requireBackupValue } from './backupJournal';
import { decryptText, encryptedDataSchema } from './encryption';

const versionSchema = z.object({ version: z.int().min(1) });
const encryptedBackupSchema = z.object({ encryptedJournal: encryptedDataSchema });

function parseDecryptedText(text: string): unknown {
  try {
    return JSON.parse(text);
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
  const [onDecryptProgress, onParseProgress] = splitProgress(onProgress, 9, 1);
  const text = await decryptText(encryptedJournal, passphrase, onDecryptProgress);
  return parseBackupJournal(parseDecryptedText(text), version, onParseProgress);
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
