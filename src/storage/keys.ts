import type { CollectionName } from '../domain/journal/journal';

export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const SETTINGS_KEY = 'settings';
export const DRAFTS_KEY = 'drafts';
export const PENDING_EXPORT_KEY = 'pendingExport';
export const PENDING_OVERWRITE_KEY = 'pendingOverwrite';
export const FILLER_KEY_PREFIX = 'filler:';
export const STAGED_KEY_PREFIX = 'staged:';
export const STAGING_COMMIT_KEY = 'stagingCommit';

/** Two copies, so that one corrupt value neither disables the lock nor locks the user out. */
export const APP_LOCK_KEYS = ['appLock', 'appLockCopy'];

export function getIndexKey(collectionName: CollectionName): string {
  return `index:${collectionName}`;
}

export function getRecordKey(collectionName: CollectionName, id: string): string {
  return `${collectionName}:${id}`;
}

/** Returns the IDs of the collection's records among `keys`. */
export function listRecordIds(collectionName: CollectionName, keys: readonly string[]): string[] {
  const prefix = getRecordKey(collectionName, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
