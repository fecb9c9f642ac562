import { concatBytes } from '@noble/hashes/utils.js';
import { Unzip, UnzipInflate, UnzipPassThrough, type UnzipFile } from 'fflate';
import { CHUNK_BYTE_COUNT, type ByteSource } from '../../lib/byteSource';
import { createPeriodicYield, type ProgressListener } from '../../lib/progress';
import { assertPayloadSize } from '../limits';

/** `Unzip` buffers a member until it is started, so the others are started with this decoder. */
class DeflatePassThrough extends UnzipPassThrough {
  static override compression = UnzipInflate.compression;
}

/** Reads `archive` from its start to the end of the member `name`, and keeps only that member. */
export async function scanArchive(
  archive: ByteSource,
  name: string,
  onProgress: ProgressListener,
): Promise<Uint8Array | null> {
  const member = { chunks: new Array<Uint8Array>(), byteCount: 0, isComplete: false };
  const collectChunk: UnzipFile['ondata'] = (error, chunk, isLast) => {
    if (error !== null) {
      throw error;
    }
    member.byteCount += chunk.length;
    assertPayloadSize(member.byteCount);
    member.chunks.push(chunk);
    member.isComplete = isLast;
  };
  const unzip = new Unzip((file) => {
    unzip.register(file.name === name ? UnzipInflate : DeflatePassThrough);
    file.ondata = file.name === name ? collectChunk : (): void => {};
    file.start();
  });

  const yieldIfDue = createPeriodicYield();
  for (let start = 0; start < archive.byteCount && !member.isComplete; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, archive.byteCount);
    unzip.push(await archive.readRange(start, end), end === archive.byteCount);
    onProgress(end / archive.byteCount);
    await yieldIfDue();
  }
  return member.isComplete ? concatBytes(...member.chunks) : null;
}
