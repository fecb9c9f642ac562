import { StorageError } from '../lib/storageError';
import type { StorageService } from '../services/services';

async function runCall<Result>(method: string, call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw new StorageError(`storage.${method} failed: ${String(cause)}`, { cause });
  }
}

/** Returns `storage` with every failure as a `StorageError`. */
export function createCheckedStorage(storage: StorageService): StorageService {
  return {
    getAllKeys: () => runCall('getAllKeys', () => storage.getAllKeys()),
    getMany: (keys) => runCall('getMany', () => storage.getMany(keys)),
    setMany: (entries) => runCall('setMany', () => storage.setMany(entries)),
    removeMany: (keys) => runCall('removeMany', () => storage.removeMany(keys)),
    clear: () => runCall('clear', () => storage.clear()),
  };
}
