import { base64 } from '@scure/base';
import { ZipHandler } from '@tokenizer/inflate';
import { Inflate } from 'fflate';
import {
  AbstractRandomAccessTokenizer,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
} from 'strtok3/core';
import { readAllBytes, readInChunks, sliceByteSource, type ByteSource } from '../../lib/byteSource';
import type { ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { MAX_FILE_BYTE_COUNT } from '../limits';

const PAYLOAD_NAME = 'backup.daylio';
const DAMAGED_MESSAGE = 'This backup is cut off or damaged. Export it again.';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const STORED_METHOD = 0;
const LOCAL_HEADER = { nameLengthOffset: 26, extraLengthOffset: 28, byteCount: 30 };

interface ArchiveMember {
  data: ByteSource;
  isCompressed: boolean;
  unpackedByteCount: number;
}

class SourceTokenizer extends AbstractRandomAccessTokenizer {
  fileInfo: { size: number };
  private source: ByteSource;

  constructor(source: ByteSource) {
    super();
    this.source = source;
    this.fileInfo = { size: source.byteCount };
  }

  protected async readAt(
    target: Uint8Array,
    options: INormalizedReadChunkOptions,
  ): Promise<number> {
    const bytes = await this.source.readRange(options.position, options.position + options.length);
    target.set(bytes);
    return bytes.length;
  }
}

export async function isZipArchive(source: ByteSource): Promise<boolean> {
  const bytes = await source.readRange(0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Reads only the archive's directory and the member's header. */
async function findMember(archive: ByteSource, name: string): Promise<ArchiveMember | null> {
  const tokenizer = new ReadAheadTokenizer(new SourceTokenizer(archive));
  const entries = await new ZipHandler(tokenizer).readCentralDirectory();
  if (entries === undefined) {
    throw new Error('The archive has no central directory');
  }
  const entry = entries.find(({ filename }) => filename === name);
  if (entry === undefined) {
    return null;
  }
  const header = new DataView(new ArrayBuffer(LOCAL_HEADER.byteCount));
  const position = entry.relativeOffsetOfLocalHeader;
  await tokenizer.readBuffer(new Uint8Array(header.buffer), { position });
  const dataOffset =
    tokenizer.position +
    header.getUint16(LOCAL_HEADER.nameLengthOffset, true) +
    header.getUint16(LOCAL_HEADER.extraLengthOffset, true);
  return {
    data: sliceByteSource(archive, dataOffset, entry.compressedSize),
    isCompressed: entry.compressedMethod !== STORED_METHOD,
    unpackedByteCount: entry.uncompressedSize,
  };
}

/**
 * `ZipHandler` inflates with `DecompressionStream`, which Hermes lacks. Data that exceeds the
 * declared size rejects with a `RangeError`.
 */
async function inflateMember(
  { data, unpackedByteCount }: ArchiveMember,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(unpackedByteCount);
  let writtenByteCount = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, writtenByteCount);
    writtenByteCount += chunk.length;
  });
  await readInChunks(
    data,
    (chunk, offset) => inflater.push(chunk, offset + chunk.length === data.byteCount),
    onProgress,
  );
  return bytes;
}

function rejectAsDamaged(cause: unknown): never {
  throw new UserFacingError(DAMAGED_MESSAGE, { cause });
}

/** Never reads the photos and recordings, which can be nearly all of `archive`. */
export async function extractDaylioPayload(
  archive: ByteSource,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const member = await findMember(archive, PAYLOAD_NAME).catch(rejectAsDamaged);
  if (member === null) {
    throw new UserFacingError(
      'This is a ZIP archive or a workbook, not a Daylio backup. Unpack it, or save it as CSV.',
    );
  }
  if (Math.max(member.data.byteCount, member.unpackedByteCount) > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(
      'This backup’s entries unpack to more than 50 MB, the most that can be imported.',
    );
  }
  return member.isCompressed
    ? inflateMember(member, onProgress).catch(rejectAsDamaged)
    : readAllBytes(member.data, onProgress);
}

/** Four characters encode three bytes, so any range can be decoded without the text before it. */
function createBase64Source(text: string): ByteSource {
  const paddingLength = text.slice(-2).split('=').length - 1;
  return {
    byteCount: Math.ceil(text.length / 4) * 3 - paddingLength,
    async readRange(start, end) {
      const bytes = base64.decode(text.slice(Math.floor(start / 3) * 4, Math.ceil(end / 3) * 4));
      return bytes.subarray(start % 3, (start % 3) + end - start);
    },
  };
}

/** Decodes line-wrapped base64 of UTF-8 JSON. */
export async function decodeDaylioPayload(
  text: string,
  onProgress: ProgressListener,
): Promise<unknown> {
  try {
    const bytes = await readAllBytes(createBase64Source(text.replace(/\s+/g, '')), onProgress);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    // The cause can quote the payload, which holds the user's Daylio PIN in clear text.
    throw new UserFacingError(DAMAGED_MESSAGE);
  }
}
