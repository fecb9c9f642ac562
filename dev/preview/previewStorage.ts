import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Journal } from '../../src/domain/journal/journal';
import type { ClockService } from '../../src/services/services';
import { generateSampleJournal } from '../sample/sampleJournal';
import { generateSizedJournal, journalSizeSchema } from '../sample/sizedJournal';
import { seedStorage } from '../seedStorage';
import {
  createFakeStorage,
  failReads,
  failWrites,
  suspendCalls,
  type FakeStorage,
} from '../services/fakeStorage';

const SAMPLE_NAME_KEY = 'generatedSampleName';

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
    readStoredValue(key: string): Promise<string | null>;
    writeStoredValue(key: string, value: string): Promise<void>;
    /** Replaces the value with invalid JSON. */
    corruptStoredValue(key: string): Promise<void>;
  }
}

/** `?sample=small`, `large` and `heavy` are the benchmark's journals. `?sample` is one year. */
function generateSample(sampleName: string, clock: ClockService): Journal {
  const size = journalSizeSchema.safeParse(sampleName).data;
  return size === undefined
    ? generateSampleJournal(clock.getNowMs(), clock.getTimeZone())
    : generateSizedJournal(size, clock);
}

/** Opens storage that survives a reload: AsyncStorage's own web build, which uses IndexedDB. */
export async function openPreviewStorage(
  query: URLSearchParams,
  clock: ClockService,
): Promise<FakeStorage> {
  const sampleName = query.get('sample');
  const database = createAsyncStorage(sampleName === null ? 'journal' : 'sample');
  const storage = createFakeStorage(database);
  // Each tab generates the sample again, so that its experience is active. A reload keeps it.
  if (sampleName !== null && sessionStorage.getItem(SAMPLE_NAME_KEY) !== sampleName) {
    await database.clear();
    await seedStorage(storage, generateSample(sampleName, clock));
    sessionStorage.setItem(SAMPLE_NAME_KEY, sampleName);
  }
  if (window.initialJournal !== undefined && (await storage.getAllKeys()).length === 0) {
    await seedStorage(storage, window.initialJournal);
  }
  window.setStorageFault = (faultName) =>
    storage.setInterceptor(STORAGE_FAULTS.get(faultName ?? '') ?? null);
  window.setStorageFault(query.get('fault'));
  window.readStoredValue = async (key) => (await storage.getMany([key]))[key] ?? null;
  window.writeStoredValue = (key, value) => storage.setMany({ [key]: value });
  window.corruptStoredValue = (key) => window.writeStoredValue(key, '{');
  return storage;
}
