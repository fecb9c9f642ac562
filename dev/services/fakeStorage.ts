import { countBytes } from '../../src/domain/journal/limits';
import type { StorageService } from '../../src/services/services';

// The limits of SQLite variables and of the cursor window on Android.
const MAX_KEY_COUNT = 999;
const MAX_VALUE_BYTE_COUNT = 2_000_000;

type StorageMethod = keyof StorageService;

/** Runs before each storage call. It throws to fail the call, or returns a promise to delay it. */
type StorageInterceptor = (method: StorageMethod) => void | Promise<void>;

export interface FakeStorage extends StorageService {
  setInterceptor(interceptor: StorageInterceptor | null): void;
}

function createFailure(failingMethods: readonly StorageMethod[]): StorageInterceptor {
  return (method) => {
    if (failingMethods.includes(method)) {
      throw new Error(`Injected failure of storage.${method}`);
    }
  };
}

export const failReads = createFailure(['getAllKeys', 'getMany']);
export const failWrites = createFailure(['setMany', 'removeMany']);
export const suspendCalls: StorageInterceptor = () => new Promise(() => {});

export function createMemoryStorage(): StorageService {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      // Built as AsyncStorage builds it. `Object.fromEntries` is slower, and skews the benchmark.
      const valuesByKey: Record<string, string | null> = {};
      for (const key of keys) {
        valuesByKey[key] = values.get(key) ?? null;
      }
      return valuesByKey;
    },
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function assertKeyCount(keys: readonly string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`keys.length is ${keys.length}, expected at most ${MAX_KEY_COUNT}`);
  }
}

function assertValueSize([key, value]: [string, string]): void {
  const byteCount = countBytes(value);
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new Error(
      `Value of ${key} has ${byteCount} bytes, expected at most ${MAX_VALUE_BYTE_COUNT}`,
    );
  }
}

/** Adds a phone's limits and fault injection to `backend`. */
export function createFakeStorage(backend: StorageService = createMemoryStorage()): FakeStorage {
  let interceptCall: StorageInterceptor | null = null;
  return {
    setInterceptor(interceptor) {
      interceptCall = interceptor;
    },
    async getAllKeys() {
      await interceptCall?.('getAllKeys');
      return backend.getAllKeys();
    },
    async getMany(keys) {
      await interceptCall?.('getMany');
      assertKeyCount(keys);
      return backend.getMany(keys);
    },
    async setMany(entries) {
      await interceptCall?.('setMany');
      assertKeyCount(Object.keys(entries));
      Object.entries(entries).forEach(assertValueSize);
      await backend.setMany(entries);
    },
    async removeMany(keys) {
      await interceptCall?.('removeMany');
      assertKeyCount(keys);
      await backend.removeMany(keys);
    },
  };
}
