import { base64 } from '@scure/base';
import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';
import { UserFacingError } from '../../lib/userFacingError';
import { MAX_FILE_BYTE_COUNT } from '../limits';

const PAYLOAD_NAME = 'backup.daylio';

function unzipMembers(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(archive, { filter });
  } catch (cause) {
    throw new UserFacingError('This backup is cut off or damaged. Export it again.', { cause });
  }
}

/**
 * Expands only the payload, and only if its declared size is allowed. If that size is understated,
 * fflate keeps no more than it declares, and stops at the end of the current deflate block.
 */
export function extractDaylioPayload(archive: Uint8Array): Uint8Array {
  let payloadByteCount = 0;
  const members = unzipMembers(archive, ({ name, size, originalSize }) => {
    if (name !== PAYLOAD_NAME) {
      return false;
    }
    payloadByteCount += Math.max(size, originalSize);
    return payloadByteCount <= MAX_FILE_BYTE_COUNT;
  });
  if (payloadByteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(
      'This backup unpacks to more than 50 MB, the most that can be imported.',
    );
  }
  const payload = members[PAYLOAD_NAME];
  if (payload === undefined) {
    throw new UserFacingError(
      'This is a ZIP archive or a workbook, not a Daylio backup. Unpack it, or save it as CSV.',
    );
  }
  return payload;
}

/** Decodes line-wrapped base64 of UTF-8 JSON. */
export function decodeDaylioPayload(text: string): unknown {
  try {
    const bytes = base64.decode(text.replace(/\s+/g, ''));
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    // The cause can quote the payload, which holds the user's Daylio PIN in clear text.
    throw new UserFacingError('This Daylio backup is cut off or damaged. Export it again.');
  }
}
