import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Journal } from '../../src/domain/journal/journal';
import { seedStorage } from '../seedStorage';
import {
  createFakeStorage,
  failReads,
  failWrites,
  suspendCalls,
  type FakeStorage,
} from '../services/fakeStorage';

const STORAGE_FAULTS = new Map([
  ['read', failReads],
  ['write', failWrites],
  ['suspend', suspendCalls],
]);

declare global {
  interface Window {
    /** Set by a browser test before the page loads. It is written into empty storage. */
    initialJournal?: Journal;
    /** Takes `read`, `write`, `suspend`, or null to end the fault. */
    setStorageFault(faultName: string | null): void;
  }
}

/** Opens storage that survives a reload: AsyncStorage's own web build, which uses IndexedDB. */
export async function openPreviewStorage(query: URLSearchParams): Promise<FakeStorage> {
  const storage = createFakeStorage(createAsyncStorage('journal'));
  const isEmpty = (await storage.getAllKeys()).length === 0;
  if (isEmpty && window.initialJournal !== undefined) {
    await seedStorage(storage, window.initialJournal);
  }
  window.setStorageFault = (faultName) =>
    storage.setInterceptor(STORAGE_FAULTS.get(faultName ?? '') ?? null);
  window.setStorageFault(query.get('fault'));
  return storage;
}
