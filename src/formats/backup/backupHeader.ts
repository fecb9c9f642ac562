/** The first fields of every backup. They are never encrypted, so the name is a discreet one. */
export const BACKUP_HEADER = { format: 'journal-backup', version: 1 } as const;
