import { concatBytes } from '@noble/hashes/utils.js';
import { Gunzip, Gzip } from 'fflate';
import { createByteSource, readInChunks } from '../../lib/byteSource';
import type { ProgressListener } from '../../lib/progress';
import { assertBackupSize } from '../limits';

/** The fastest level. It already shrinks a journal to about a sixth. */
const GZIP_OPTIONS = { level: 1, mtime: 0 } as const;

async function transformBytes(
  bytes: Uint8Array,
  stream: Gzip | Gunzip,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  stream.ondata = (chunk): void => {
    byteCount += chunk.length;
    assertBackupSize(byteCount);
    chunks.push(chunk);
  };
  await readInChunks(
    createByteSource(bytes),
    (chunk, offset) => stream.push(chunk, offset + chunk.length === bytes.length),
    onProgress,
  );
  return concatBytes(...chunks);
}

export function compressBytes(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  return transformBytes(bytes, new Gzip(GZIP_OPTIONS), onProgress);
}

export function decompressBytes(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  return transformBytes(bytes, new Gunzip(), onProgress);
}
