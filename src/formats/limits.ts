import { UserFacingError } from '../lib/userFacingError';

/** The limit of a JSON or CSV file, and of an archive's payload, which are all held in memory. */
const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;

/** The limit of a backup's JSON, which is one string. Hermes allows 256 million characters. */
export const MAX_BACKUP_BYTE_COUNT = 200 * 1024 * 1024;

/** The native file library declares its offsets as 32-bit integers. */
const MAX_ARCHIVE_BYTE_COUNT = 2 ** 31 - 1;

const MAX_ENTRY_COUNT = 400_000;

const MAX_COLUMN_COUNT = 200;

export function assertTextSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError('This file is larger than 50 MB, the most that can be imported.');
  }
}

export function assertPayloadSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(
      'This backup’s entries unpack to more than 50 MB, the most that can be imported.',
    );
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new UserFacingError('This backup is larger than 200 MB, the most that can be restored.');
  }
}

/** Applies to every file, before it is known whether it is an archive. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new UserFacingError(
      'This file is too large. The limit is 2 GB for a Daylio backup, 200 MB for this app’s backup, and 50 MB for any other file.',
    );
  }
}

/** Bounds time and memory where the byte limit does not: tiny records and expanded mixtures. */
export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new UserFacingError(
      'This file has more than 400,000 entries, the most that can be imported.',
    );
  }
}

/** `columnCount` leaves out empty columns, of which a spreadsheet can write 16,384. */
export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new UserFacingError(
      'This file has values in more than 200 columns, the most that can be imported.',
    );
  }
}
