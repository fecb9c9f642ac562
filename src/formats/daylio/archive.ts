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
import { assertPayloadSize } from '../limits';
import { scanArchive } from './scanArchive';

const PAYLOAD_NAME = 'backup.daylio';
const DAMAGED_MESSAGE = 'This backup is cut off or damaged. Export it again.';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const STORED_METHOD = 0;
/** Stands for a size or an offset that is in a ZIP64 field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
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

/** Reads only the archive's directory and the member's header. `ZipHandler` cannot read ZIP64. */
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
  const position = entry.relativeOffsetOfLocalHeader;
  if ([position, entry.compressedSize, entry.uncompressedSize].includes(ZIP64_PLACEHOLDER)) {
    throw new Error(`The directory entry of ${name} has a ZIP64 field`);
  }
  const header = new DataView(new ArrayBuffer(LOCAL_HEADER.byteCount));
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

function readMember(member: ArchiveMember, onProgress: ProgressListener): Promise<Uint8Array> {
  assertPayloadSize(Math.max(member.data.byteCount, member.unpackedByteCount));
  return member.isCompressed
    ? inflateMember(member, onProgress)
    : readAllBytes(member.data, onProgress);
}

function rejectAsDamaged(cause: unknown): never {
  throw cause instanceof UserFacingError ? cause : new UserFacingError(DAMAGED_MESSAGE, { cause });
}

/**
 * Never holds the photos and recordings, which can be nearly all of `archive`. Without a readable
 * directory, it has to scan those that precede the payload.
 */
export async function extractDaylioPayload(
  archive: ByteSource,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const payload = await findMember(archive, PAYLOAD_NAME)
    .then(
      (member) => member && readMember(member, onProgress),
      () => scanArchive(archive, PAYLOAD_NAME, onProgress),
    )
    .catch(rejectAsDamaged);
  if (payload === null) {
    throw new UserFacingError(
      'This is a ZIP archive or a workbook, not a Daylio backup. Unpack it, or save it as CSV.',
    );
  }
  return payload;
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
