import { SCHEMA_VERSION } from '../../domain/migrations/migrateValue';
import type { ByteSource } from '../../lib/byteSource';

/** The first fields of every backup. They are never encrypted, so the name is a discreet one. */
export const BACKUP_HEADER = { format: 'journal-backup', version: SCHEMA_VERSION } as const;

const HEADER_BYTE_COUNT = 64;

export async function hasBackupHeader(source: ByteSource): Promise<boolean> {
  const text = new TextDecoder().decode(await source.readRange(0, HEADER_BYTE_COUNT));
  return text.includes(JSON.stringify(BACKUP_HEADER.format));
}
