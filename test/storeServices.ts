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

export function createStoreServices(overrides = {}) {
  return {
    storage: createFakeStorage(),
    clock: createFakeClock(NOW, TIME_ZONE),
    locale: createFakeLocale(),
    random: webCryptoRandom,
    ...overrides,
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

export async function readStoredExperiences(services) {
  return (await readStoredJournal(services)).experiences;
}

export async function readStoredIngestions(services) {
  return (await readStoredExperiences(services)).flatMap(({ ingestions }) => ingestions);
}

/** Returns `field` of each stored ingestion, grouped by experience, newest first. */
export async function readIngestionField(services, field) {
  const experiences = await readStoredExperiences(services);
  return experiences.map(({ ingestions }) => ingestions.map((ingestion) => ingestion[field]));
}

export async function createStorageFromDump(dump) {
  const storage = createFakeStorage();
  await storage.setMany(dump);
  return storage;
}

/** Returns every stored key with its value. */
export async function dumpStorage(storage) {
  return storage.getMany(await storage.getAllKeys());
}

/** Runs `operation`, and fails each storage call whose index passes `shouldFail`. */
export async function runWithStorageFault(storage, shouldFail, operation) {
  let callCount = 0;
  storage.setInterceptor(() => {
    if (shouldFail(callCount++)) {
      throw new Error(`Injected failure of storage call ${callCount}`);
    }
  });
  const [{ status }] = await Promise.allSettled([operation()]);
  storage.setInterceptor(null);
  return { status, callCount };
}
