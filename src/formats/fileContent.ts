import { readAllBytes, type ByteSource } from '../lib/byteSource';
import { splitProgress, type ProgressListener } from '../lib/progress';
import { UserFacingError } from '../lib/userFacingError';
import { hasBackupHeader } from './backup/backupHeader';
import { decodeDaylioPayload, extractDaylioPayload, isZipArchive } from './daylio/archive';
import { assertBackupSize, assertFileSize, assertTextSize } from './limits';

/** `ew` and `ey` encode `{` followed by whitespace or a quote. */
const BASE64_JSON_START = /^e[wy][A-Za-z\d+/]{20}/;

/** A file after unpacking and decoding. No answer of the user changes it. */
export type FileContent = { kind: 'json'; json: unknown } | { kind: 'text'; text: string };

async function readTextBytes(
  source: ByteSource,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  assertFileSize(source.byteCount);
  if (await isZipArchive(source)) {
    return extractDaylioPayload(source, onProgress);
  }
  const assertSize = (await hasBackupHeader(source)) ? assertBackupSize : assertTextSize;
  assertSize(source.byteCount);
  return readAllBytes(source, onProgress);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError(
      'This file isn’t UTF-8 text. Choose a JSON, CSV or .daylio export. In Excel, save as “CSV UTF-8”.',
      { cause },
    );
  }
}

function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const detail = cause instanceof SyntaxError ? ` (${cause.message.replace(/\s+/g, ' ')})` : '';
    throw new UserFacingError(
      `This file is cut off or isn’t valid JSON. Export it again, or correct it.${detail}`,
      { cause },
    );
  }
}

/** Rejects with a `UserFacingError` if `source` is too large, damaged or not text. */
export async function readFileContent(
  source: ByteSource,
  onProgress: ProgressListener,
): Promise<FileContent> {
  const [onReadProgress, onDecodeProgress] = splitProgress(onProgress, 1, 1);
  const text = decodeText(await readTextBytes(source, onReadProgress));
  const trimmedText = text.trim();
  if (['', '{}', '[]'].includes(trimmedText)) {
    throw new UserFacingError('This file is empty.');
  }
  if (BASE64_JSON_START.test(trimmedText)) {
    return { kind: 'json', json: await decodeDaylioPayload(trimmedText, onDecodeProgress) };
  }
  if (trimmedText.startsWith('{') || trimmedText.startsWith('[')) {
    return { kind: 'json', json: parseJsonText(trimmedText) };
  }
  return { kind: 'text', text };
}
