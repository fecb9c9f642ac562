import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { webCryptoRandom } from '../dev/services/webCryptoRandom';
import { serializeBackup } from '../src/formats/backup/serializeBackup';
import { buildJournal } from './builders';

/** Opens both encrypted fixtures. Its `é` is one code point. */
export const FIXTURE_PASSPHRASE = 'caf\u00E9 lantern river';

export function readBackupFixture(name) {
  return JSON.parse(readFileSync(join(__dirname, 'fixtures', 'backup', name), 'utf8'));
}

/** Returns an unencrypted backup as a JSON value. `journal` holds the arguments of `buildJournal`. */
export function buildBackupFile(journal) {
  return { format: 'journal-backup', version: 1, journal: buildJournal(journal) };
}

export function createBackupText(journal, passphrase, onProgress = () => {}) {
  const getRandomBytes = webCryptoRandom.getBytes;
  return serializeBackup(journal, passphrase, { getRandomBytes, onProgress });
}
