import { SCHEMA_VERSION } from '../../domain/migrations/migrateValue';

/** The first fields of every backup. They are never encrypted, so the name is a discreet one. */
export const BACKUP_HEADER = { format: 'journal-backup', version: SCHEMA_VERSION } as const;
