import { createPeriodicYield, type ProgressListener } from './progress';

/** Hermes decodes this much base64 in about 50 ms. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

/** Bytes that are read in ranges, so that they need not fit in memory. */
export interface ByteSource {
  byteCount: number;
  /** `end` is exclusive. The part of the range past `byteCount` is left out, as by `slice`. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { byteCount: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}

/** Returns the `byteCount` bytes of `source` that begin at `offset`. */
export function sliceByteSource(source: ByteSource, offset: number, byteCount: number): ByteSource {
  return {
    byteCount,
    readRange: (start, end) => source.readRange(offset + start, offset + Math.min(end, byteCount)),
  };
}

/** Passes all of `source` to `onChunk`. It reports progress after each, and yields periodically. */
export async function readInChunks(
  source: ByteSource,
  onChunk: (chunk: Uint8Array, offset: number) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const yieldIfDue = createPeriodicYield();
  for (let start = 0; start < source.byteCount; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, source.byteCount);
    onChunk(await source.readRange(start, end), start);
    onProgress(end / source.byteCount);
    await yieldIfDue();
  }
}

export async function readAllBytes(
  source: ByteSource,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.byteCount);
  await readInChunks(source, (chunk, offset) => bytes.set(chunk, offset), onProgress);
  return bytes;
}
