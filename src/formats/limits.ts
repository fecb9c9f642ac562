import { UserFacingError } from '../lib/userFacingError';

export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;

export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 50 MB, the most that can be imported.';

const MAX_ENTRY_COUNT = 400_000;

/** Bounds time and memory where the byte limit does not: tiny records and expanded mixtures. */
export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new UserFacingError(
      'This file has more than 400,000 entries, the most that can be imported.',
    );
  }
}
