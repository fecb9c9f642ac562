import { UserFacingError } from '../lib/userFacingError';
import { decodeDaylioPayload, extractDaylioPayload } from './daylio/archive';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTE_COUNT } from './limits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const BINARY_PROBE_BYTE_COUNT = 1024;
const UTF_16_BYTE_ORDER_MARKS = [
  [0xff, 0xfe],
  [0xfe, 0xff],
];
/** `ew` and `ey` encode `{` followed by whitespace or a quote. */
const BASE64_JSON_START = /^e[wy][A-Za-z\d+/]{20}/;

type FileContent = { kind: 'json'; json: unknown } | { kind: 'text'; text: string };

function hasPrefix(bytes: Uint8Array, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

function decodeText(bytes: Uint8Array): string {
  const isUtf16 = UTF_16_BYTE_ORDER_MARKS.some((mark) => hasPrefix(bytes, mark));
  if (!isUtf16 && bytes.subarray(0, BINARY_PROBE_BYTE_COUNT).includes(0)) {
    throw new UserFacingError('This isn’t a text file. Choose a JSON, CSV or .daylio export.');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError(
      'This file isn’t UTF-8 text. Save it as UTF-8 (in Excel, “CSV UTF-8”) and try again.',
      {
        cause,
      },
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

/** Unpacks and decodes a file. Throws a `UserFacingError` if it is neither JSON nor other text. */
export function readFileContent(bytes: Uint8Array): FileContent {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(FILE_TOO_LARGE_MESSAGE);
  }
  const text = decodeText(hasPrefix(bytes, ZIP_SIGNATURE) ? extractDaylioPayload(bytes) : bytes);
  const trimmedText = text.trim();
  if (['', '{}', '[]'].includes(trimmedText)) {
    throw new UserFacingError('This file is empty.');
  }
  if (BASE64_JSON_START.test(trimmedText)) {
    return { kind: 'json', json: decodeDaylioPayload(trimmedText) };
  }
  if (trimmedText.startsWith('{') || trimmedText.startsWith('[')) {
    return { kind: 'json', json: parseJsonText(trimmedText) };
  }
  return { kind: 'text', text };
}
