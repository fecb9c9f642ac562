import { seedStorage } from '../dev/seedStorage';
import { createFakeClock } from '../dev/services/fakeClock';
import { createFakeLocale } from '../dev/services/fakeLocale';
import { createFakeStorage } from '../dev/services/fakeStorage';
import { webCryptoRandom } from '../dev/services/webCryptoRandom';
import { listDailyLogIngestions } from '../src/domain/journal/dailyLog';
import { isExperience, listJournalEntries } from '../src/domain/journal/journalEntries';
import { toJournal } from '../src/domain/journal/snapshot';
import { logIngestions } from '../src/state/ingestionActions';
import { openStore } from '../src/state/store';
import { buildJournal, NOW, TIME_ZONE } from './builders';

export function createStoreServices() {
  return {
    storage: createFakeStorage(),
    clock: createFakeClock(NOW, TIME_ZONE),
    locale: createFakeLocale(),
    random: webCryptoRandom,
  };
}

/** `journal` holds the arguments of `buildJournal`. */
export async function openTestStore(journal = {}) {
  const services = createStoreServices();
  await seedStorage(services.storage, buildJournal(journal));
  return { services, store: await openStore(services) };
}

export function addIngestion(store, experienceId, ingestion) {
  return logIngestions(store, [ingestion], { kind: 'experience', experienceId });
}

export function startExperience(store, ingestion) {
  return logIngestions(store, [ingestion], { kind: 'newExperience' });
}

/** Returns each row of Journal as its kind, date and doses: `log 2027-01-08: 50 95`. */
export function listEntryDoses(store) {
  const { journal } = store.getState();
  return listJournalEntries(journal).map((entry) => {
    const [kind, ingestions] = isExperience(entry)
      ? ['experience', entry.ingestions]
      : ['log', listDailyLogIngestions(journal, entry.startDate)];
    return `${kind} ${entry.startDate}: ${ingestions.map(({ record }) => record.dose).join(' ')}`;
  });
}

/** Returns the journal that the next launch would read. */
export async function readStoredJournal(services) {
  const store = await openStore(services);
  return toJournal(store.getState().journal);
}

/** Returns every stored key with its value. */
export async function dumpStorage(storage) {
  return storage.getMany(await storage.getAllKeys());
}

/** Runs `operation` while storage fails from the call with `stopIndex` on. Returns the call count. */
export async function runUntilStorageCall(storage, stopIndex, operation) {
  let callCount = 0;
  storage.setInterceptor(() => {
    if (callCount++ >= stopIndex) {
      throw new Error(`Injected failure of storage call ${callCount}`);
    }
  });
  await Promise.allSettled([operation()]);
  storage.setInterceptor(null);
  return callCount;
}
