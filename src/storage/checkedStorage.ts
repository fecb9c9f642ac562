import { StorageError } from '../lib/storageError';
import type { StorageService } from '../services/services';

/** Storage may hold a failed write, so what was read before it can be stale. */
export class IndeterminateWriteError extends StorageError {}

/** For `catch`, where a later launch or write retries the failed call. */
export function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) {
    throw error;
  }
}

async function runCall<Result>(method: string, call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw new StorageError(`storage.${method} failed: ${String(cause)}`, { cause });
  }
}

async function hasEntries(
  storage: StorageService,
  entries: Record<string, string>,
): Promise<boolean> {
  try {
    const valuesByKey = await storage.getMany(Object.keys(entries));
    return Object.entries(entries).every(([key, value]) => valuesByKey[key] === value);
  } catch (cause) {
    throw new IndeterminateWriteError('storage.setMany failed, and so did reading it back', {
      cause,
    });
  }
}

/**
 * Returns `storage` with every failure as a `StorageError`. A transaction can commit and still
 * report failure, so `setMany` rejects only after reading its keys back.
 */
export function createCheckedStorage(storage: StorageService): StorageService {
  return {
    getAllKeys: () => runCall('getAllKeys', () => storage.getAllKeys()),
    getMany: (keys) => runCall('getMany', () => storage.getMany(keys)),
    removeMany: (keys) => runCall('removeMany', () => storage.removeMany(keys)),
    async setMany(entries) {
      try {
        await runCall('setMany', () => storage.setMany(entries));
      } catch (error) {
        if (!(await hasEntries(storage, entries))) {
          throw error;
        }
      }
    },
  };
}
