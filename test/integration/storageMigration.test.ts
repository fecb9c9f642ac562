import { failWrites } from '../../dev/services/fakeStorage';
import { COLLECTION_NAMES } from '../../src/domain/journal/journal';
import { openRepository } from '../../src/storage/repository';
import { buildExperience } from '../builders';
import { readBackupFixture } from '../fixtures/backupFiles';
import { previewImport } from '../fixtures/importFiles';
import versionOneDump from '../fixtures/storage/version-1-complete.json';
import { createStorageFromDump, dumpStorage, runWithStorageFault } from '../storeServices';

/** Returns the version 1 dump with more experiences to rewrite than fit into one storage call. */
function buildLargeDump() {
  const experience = JSON.parse(versionOneDump['experiences:experience-cannabis']);
  experience.ingestions = Array(2).fill(experience.ingestions[0]);
  const ids = Array.from({ length: 520 }, (_, index) => `copy-${index}`);
  return {
    ...versionOneDump,
    ...Object.fromEntries(
      ids.map((id) => [`experiences:${id}`, JSON.stringify({ ...experience, id })]),
    ),
    'index:experiences': JSON.stringify([
      ...JSON.parse(versionOneDump['index:experiences']),
      ...ids,
    ]),
  };
}

/** Launches on `dump`, stops at the storage call with `stopIndex`, and launches again. */
async function relaunchAfterStop(dump, stopIndex) {
  const storage = await createStorageFromDump(dump);
  const { callCount } = await runWithStorageFault(
    storage,
    (index) => index >= stopIndex,
    () => openRepository(storage),
  );
  const { storedData } = await openRepository(storage);
  return { callCount, result: { storedData, dump: await dumpStorage(storage) } };
}

test('a launch raises the schema version to 2', async () => {
  const storage = await createStorageFromDump(versionOneDump);
  await openRepository(storage);
  expect((await dumpStorage(storage)).schemaVersion).toBe('2');
});

test('a stop at any storage call gives the result of an uninterrupted migration', async () => {
  const dump = buildLargeDump();
  const { callCount, result: expectedResult } = await relaunchAfterStop(dump, Infinity);
  expect(expectedResult.storedData.journal.experiences).toHaveLength(527);
  for (let stopIndex = 0; stopIndex < callCount; stopIndex += 1) {
    expect((await relaunchAfterStop(dump, stopIndex)).result).toEqual(expectedResult);
  }
});

test('migrating migrated values changes nothing', async () => {
  const storage = await createStorageFromDump(versionOneDump);
  await openRepository(storage);
  const migratedDump = await dumpStorage(storage);
  await storage.setMany({ schemaVersion: '1' });
  await openRepository(storage);
  expect(await dumpStorage(storage)).toEqual(migratedDump);
});

test('a launch after the migration only reads', async () => {
  const storage = await createStorageFromDump(versionOneDump);
  await openRepository(storage);
  const methods = new Set();
  storage.setInterceptor((method) => void methods.add(method));
  await openRepository(storage);
  expect(methods).toEqual(new Set(['getAllKeys', 'getMany']));
});

test.each(COLLECTION_NAMES.filter((name) => name !== 'revisionShards'))(
  'a backup migrates to the same %s as storage',
  async (name) => {
    const { journal } = (await openRepository(await createStorageFromDump(versionOneDump)))
      .storedData;
    const { change } = await previewImport(readBackupFixture('version-1-complete-plain.json'));
    expect(new Set(change.savedRecords[name])).toEqual(new Set(journal[name]));
  },
);

describe('on a full disk', () => {
  async function openWithoutWrites() {
    const storage = await createStorageFromDump(versionOneDump);
    storage.setInterceptor(failWrites);
    const opened = await openRepository(storage);
    storage.setInterceptor(null);
    return { storage, ...opened };
  }

  test('the journal opens migrated', async () => {
    const { storedData: expectedData } = await openRepository(
      await createStorageFromDump(versionOneDump),
    );
    expect((await openWithoutWrites()).storedData).toEqual(expectedData);
  });

  test('the first successful save finishes the migration', async () => {
    const { storage, repository } = await openWithoutWrites();
    await repository.writeChange({ savedRecords: { experiences: [buildExperience()] } });
    expect((await dumpStorage(storage)).schemaVersion).toBe('2');
  });
});
