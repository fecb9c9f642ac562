import type { ByteSource } from '../../src/lib/byteSource';

/** Reads a browser's `File`, or a file that Node has opened with `openAsBlob`. */
export function createBlobSource(blob: Blob): ByteSource {
  return {
    byteCount: blob.size,
    readRange: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}
