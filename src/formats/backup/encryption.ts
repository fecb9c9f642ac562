import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';
import { splitProgress, yieldToEventLoop, type ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { DAMAGED_BACKUP_MESSAGE } from './backupErrors';
import { createKey, keyHeaderSchema, recoverKey } from './passphraseKey';

/** The cipher is synchronous, so chunks keep the UI responsive for a large journal. */
const CHUNK_BYTE_COUNT = 256 * 1024;
const NONCE_BYTE_COUNT = 24;
/** Deriving the key takes about as long as processing this many chunks. */
const KEY_PROGRESS_WEIGHT = 50;

export const encryptedDataSchema = z.object({
  scrypt: keyHeaderSchema,
  /** Each is the base64 of a nonce, a ciphertext and its tag. */
  chunks: z.array(z.string()).min(1),
});
type EncryptedData = z.infer<typeof encryptedDataSchema>;

export interface EncryptionOptions {
  getRandomBytes: (byteCount: number) => Uint8Array;
  onProgress: ProgressListener;
}

/** Authenticated with the chunk, so that a removed or reordered chunk fails to decrypt. */
function getAssociatedData(chunkIndex: number, chunkCount: number): Uint8Array {
  return utf8ToBytes(`${chunkIndex}/${chunkCount}`);
}

export async function encryptBytes(
  bytes: Uint8Array,
  passphrase: string,
  { getRandomBytes, onProgress }: EncryptionOptions,
): Promise<EncryptedData> {
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  const [onKeyProgress, onChunkProgress] = splitProgress(
    onProgress,
    KEY_PROGRESS_WEIGHT,
    chunkCount,
  );
  const { key, header } = await createKey(passphrase, getRandomBytes, onKeyProgress);
  const chunks: string[] = [];
  for (let index = 0; index < chunkCount; index++) {
    const nonce = getRandomBytes(NONCE_BYTE_COUNT);
    const cipher = xchacha20poly1305(key, nonce, getAssociatedData(index, chunkCount));
    const plaintext = bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
    chunks.push(base64.encode(concatBytes(nonce, cipher.encrypt(plaintext))));
    onChunkProgress((index + 1) / chunkCount);
    await yieldToEventLoop();
  }
  return { scrypt: header, chunks };
}

function decryptChunk(chunk: string, key: Uint8Array, associatedData: Uint8Array): Uint8Array {
  try {
    const bytes = base64.decode(chunk);
    const cipher = xchacha20poly1305(key, bytes.subarray(0, NONCE_BYTE_COUNT), associatedData);
    return cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT));
  } catch (cause) {
    throw new UserFacingError(DAMAGED_BACKUP_MESSAGE, { cause });
  }
}

export async function decryptBytes(
  { scrypt, chunks }: EncryptedData,
  passphrase: string,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const [onKeyProgress, onChunkProgress] = splitProgress(
    onProgress,
    KEY_PROGRESS_WEIGHT,
    chunks.length,
  );
  const key = await recoverKey(passphrase, scrypt, onKeyProgress);
  const plaintexts: Uint8Array[] = [];
  for (const [index, chunk] of chunks.entries()) {
    plaintexts.push(decryptChunk(chunk, key, getAssociatedData(index, chunks.length)));
    onChunkProgress((index + 1) / chunks.length);
    await yieldToEventLoop();
  }
  return concatBytes(...plaintexts);
}
