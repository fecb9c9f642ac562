import { createFakeStorage } from '../../dev/services/fakeStorage';
import completeBackup from '../../test/fixtures/backup/version-1-complete-plain.json';
import smallBackup from '../../test/fixtures/backup/version-1-plain.json';
import completeDump from '../../test/fixtures/storage/version-1-complete.json';
import smallDump from '../../test/fixtures/storage/version-1.json';
import { isCorrectPin } from '../domain/appLock/pin';
import { openRepository } from './repository';

// A dump is what users' phones hold. Never change one: add a migration instead.
// `toMatchObject` accepts an added field, and fails on a lost or changed value.
describe.each([
  ['small', smallDump, smallBackup],
  ['complete', completeDump, completeBackup],
])('the %s dump of version 1', (_name, dump, { journal }) => {
  async function readDump() {
    const storage = createFakeStorage();
    await storage.setMany(dump);
    return (await openRepository(storage)).storedData;
  }

  test('opens with every value of its journal', async () => {
    expect((await readDump()).journal).toMatchObject({
      ...journal,
      settings: { ...journal.settings, referenceVersion: expect.any(String) },
    });
  });

  test('opens with every value of its drafts', async () => {
    expect((await readDump()).drafts).toMatchObject(JSON.parse(dump.drafts));
  });

  test('has no unreadable key', async () => {
    expect((await readDump()).unreadableKeys).toEqual([]);
  });

  test('keeps its lock timeout and failed attempts', async () => {
    expect((await readDump()).appLock).toMatchObject(JSON.parse(dump.appLock));
  });

  test('accepts its PIN', async () => {
    expect(isCorrectPin('135790', (await readDump()).appLock)).toBe(true);
  });
});
