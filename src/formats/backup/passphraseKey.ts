import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { ProgressListener } from '../../lib/progress';
import { WrongPassphraseError } from './backupErrors';

/** scrypt's N is 2 to this power. 15 takes 32 MiB, and about 6 s on Hermes. */
const WORK_FACTOR = 15;
/** Bounds the time and memory that a file can demand. */
const MAX_WORK_FACTOR = 18;
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const KEY_CHECK_BYTE_COUNT = 16;
const YIELD_INTERVAL_MS = 50;

const keyParametersSchema = z.object({
  workFactor: z.int().min(1).max(MAX_WORK_FACTOR),
  salt: z.hex().length(2 * SALT_BYTE_COUNT),
  /** Extra scrypt output, which distinguishes a wrong passphrase from damaged data. */
  keyCheck: z.hex(),
});
type KeyParameters = z.infer<typeof keyParametersSchema>;

/** Without it, a damaged salt or key check would be reported as a wrong passphrase. */
function computeChecksum({ workFactor, salt, keyCheck }: KeyParameters): string {
  return bytesToHex(sha256(utf8ToBytes(`${workFactor}:${salt}:${keyCheck}`)));
}

export const keyHeaderSchema = keyParametersSchema
  .extend({ checksum: z.hex() })
  .refine((header) => header.checksum === computeChecksum(header));
type KeyHeader = z.infer<typeof keyHeaderSchema>;

/** Keyboards differ in whether an accented letter is one code point or two. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

async function deriveKey(
  passphrase: string,
  { workFactor, salt }: Omit<KeyParameters, 'keyCheck'>,
  onProgress: ProgressListener,
): Promise<{ key: Uint8Array; keyCheck: string }> {
  const bytes = await scryptAsync(normalizePassphrase(passphrase), hexToBytes(salt), {
    N: 2 ** workFactor,
    r: 8,
    p: 1,
    dkLen: KEY_BYTE_COUNT + KEY_CHECK_BYTE_COUNT,
    asyncTick: YIELD_INTERVAL_MS,
    onProgress,
  });
  return { key: bytes.slice(0, KEY_BYTE_COUNT), keyCheck: bytesToHex(bytes.slice(KEY_BYTE_COUNT)) };
}

/** Derives a key with a new salt. `header` and the passphrase give the same key again. */
export async function createKey(
  passphrase: string,
  getRandomBytes: (byteCount: number) => Uint8Array,
  onProgress: ProgressListener,
): Promise<{ key: Uint8Array; header: KeyHeader }> {
  const inputs = { workFactor: WORK_FACTOR, salt: bytesToHex(getRandomBytes(SALT_BYTE_COUNT)) };
  const { key, keyCheck } = await deriveKey(passphrase, inputs, onProgress);
  const parameters = { ...inputs, keyCheck };
  return { key, header: { ...parameters, checksum: computeChecksum(parameters) } };
}

export async function recoverKey(
  passphrase: string,
  header: KeyHeader,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const { key, keyCheck } = await deriveKey(passphrase, header, onProgress);
  if (keyCheck !== header.keyCheck) {
    throw new WrongPassphraseError('Wrong passphrase. Check capitals and spaces, and try again.');
  }
  return key;
}
