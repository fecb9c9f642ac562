import { seedStorage } from '../../dev/seedStorage';
import { createFakeStorage, failReads, failWrites } from '../../dev/services/fakeStorage';
import {
  buildCustomSubstance,
  buildDraft,
  buildExperience,
  buildJournal,
  buildMoodEntry,
} from '../../test/builders';
import { dumpStorage } from '../../test/storeServices';
import { DEFAULT_SETTINGS } from '../domain/journal/journal';
import { StorageError } from '../lib/storageError';
import { NewerSchemaVersionError } from './readStoredData';
import { openRepository } from './repository';

const JOURNAL = buildJournal({
  experiences: [buildExperience({ id: 'e1' }), buildExperience({ id: 'e2' })],
  moodEntries: [buildMoodEntry({ id: 'm1' })],
  customSubstances: [buildCustomSubstance({ id: 'c1' })],
  substancePreferences: [{ id: 'reference:caffeine', color: 'teal', customUnits: [] }],
});

const APP_LOCK = {
  saltHex: '00',
  pinHashHex: 'ff',
  timeoutMs: 0,
  failedAttemptCount: 0,
  lastFailedAttemptMs: null,
};

/** Returns storage that holds JOURNAL and APP_LOCK, with `entries` written over them. */
async function createStorage(entries = {}) {
  const storage = createFakeStorage();
  await seedStorage(storage, JOURNAL);
  const { repository } = await openRepository(storage);
  await repository.writeAppLock(APP_LOCK);
  await storage.setMany(entries);
  return storage;
}

async function readDataWithEntries(entries) {
  const { storedData } = await openRepository(await createStorage(entries));
  return storedData;
}

test('writes the schema version and empty indexes on first launch', async () => {
  const storage = createFakeStorage();
  await openRepository(storage);
  expect(await dumpStorage(storage)).toMatchObject({
    schemaVersion: '2',
    'index:experiences': '[]',
    'index:moodEntries': '[]',
    'index:customSubstances': '[]',
    'index:substancePreferences': '[]',
  });
});

test('opens the journal when an unlisted record cannot be removed', async () => {
  const storage = await createStorage({
    'experiences:e3': JSON.stringify(buildExperience({ id: 'e3' })),
  });
  storage.setInterceptor(failWrites);
  expect((await openRepository(storage)).storedData.journal).toEqual(JOURNAL);
});

test('reads what was written', async () => {
  expect(await readDataWithEntries({})).toEqual({
    journal: JOURNAL,
    appLock: APP_LOCK,
    drafts: [],
    pendingExportName: null,
    unreadableKeys: [],
  });
});

test('rejects with a StorageError when a read fails', async () => {
  const storage = await createStorage();
  storage.setInterceptor(failReads);
  await expect(openRepository(storage)).rejects.toThrow(StorageError);
});

test('rejects data of a newer version without changing it', async () => {
  const storage = await createStorage({ schemaVersion: '3', 'index:experiences': '[]' });
  const dumpBefore = await dumpStorage(storage);
  await expect(openRepository(storage)).rejects.toThrow(NewerSchemaVersionError);
  expect(await dumpStorage(storage)).toEqual(dumpBefore);
});

test.each(['experiences:unlisted', 'filler:0'])('removes the leftover key %s', async (key) => {
  const storage = await createStorage({ [key]: '{}' });
  await openRepository(storage);
  expect(await storage.getAllKeys()).not.toContain(key);
});

describe.each([
  ['experiences', 'e1'],
  ['moodEntries', 'm1'],
  ['customSubstances', 'c1'],
  ['substancePreferences', 'reference:caffeine'],
])('%s', (collectionName, id) => {
  const recordKey = `${collectionName}:${id}`;

  test('rebuilds a corrupt index', async () => {
    expect((await readDataWithEntries({ [`index:${collectionName}`]: '["trunc' })).journal).toEqual(
      JOURNAL,
    );
  });

  test('rebuilds a missing index', async () => {
    const storage = await createStorage();
    await storage.removeMany([`index:${collectionName}`]);
    expect((await openRepository(storage)).storedData.journal).toEqual(JOURNAL);
  });

  test.each(['{"id":', '{"id":1}', 'null'])(
    'skips and counts a record stored as %s',
    async (value) => {
      expect(await readDataWithEntries({ [recordKey]: value })).toMatchObject({
        journal: { ...JOURNAL, [collectionName]: JOURNAL[collectionName].slice(1) },
        unreadableKeys: [recordKey],
      });
    },
  );
});

test('a corrupt record keeps its value and index entry through a later save', async () => {
  const storage = await createStorage({ 'experiences:e1': 'corrupt' });
  const { repository } = await openRepository(storage);
  await repository.writeChange({ savedRecords: { experiences: [buildExperience({ id: 'e3' })] } });
  expect(await dumpStorage(storage)).toMatchObject({
    'experiences:e1': 'corrupt',
    'index:experiences': '["e1","e2","e3"]',
  });
});

test('settings that are not JSON fall back to the defaults and leave the records intact', async () => {
  expect((await readDataWithEntries({ settings: 'corrupt' })).journal).toEqual({
    ...JOURNAL,
    settings: DEFAULT_SETTINGS,
  });
});

describe('damaged settings', () => {
  const settings = {
    ...JOURNAL.settings,
    soberSince: '2026-09-01',
    streakExcluded: ['reference:caffeine'],
  };

  test.each([
    ['an invalid field', { appearance: 'sepia' }],
    ['a missing field', { weekStart: undefined }],
    ['an invalid list item', { streakExcluded: ['reference:caffeine', 7] }],
  ])('keep every other value beside %s', async (_description, damagedFields) => {
    const entries = { settings: JSON.stringify({ ...settings, ...damagedFields }) };
    expect((await readDataWithEntries(entries)).journal.settings).toEqual(settings);
  });

  test('count as readable once they are saved again', async () => {
    const { repository } = await openRepository(await createStorage({ settings: '{}' }));
    await repository.writeChange({ settings });
    expect(repository.countUnreadableRecords()).toBe(0);
  });
});

test('an invalid draft leaves the other drafts intact', async () => {
  const draft = buildDraft();
  const entries = { drafts: JSON.stringify([{ kind: 'experience' }, draft]) };
  expect((await readDataWithEntries(entries)).drafts).toMatchObject([draft]);
});

test.each(['drafts', 'schemaVersion', 'appLock'])(
  'a corrupt %s value leaves the journal intact',
  async (key) => {
    expect((await readDataWithEntries({ [key]: 'corrupt' })).journal).toEqual(JOURNAL);
  },
);

test.each(['settings', 'appLock', 'appLockCopy'])(
  'a corrupt %s value does not disable the lock',
  async (key) => {
    expect((await readDataWithEntries({ [key]: 'corrupt' })).appLock).toEqual(APP_LOCK);
  },
);
