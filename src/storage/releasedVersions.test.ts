import { createFakeStorage } from '../../dev/services/fakeStorage';
import versionOneBackup from '../../test/fixtures/backup/version-1-plain.json';
import versionOneDump from '../../test/fixtures/storage/version-1.json';
import { isCorrectPin } from '../domain/appLock/pin';
import { openRepository } from './repository';

// The dump is what users' phones hold. Never change it: add a migration instead.
describe('storage of version 1', () => {
  async function readDump() {
    const storage = createFakeStorage();
    await storage.setMany(versionOneDump);
    return (await openRepository(storage)).storedData;
  }

  test('opens with its whole journal', async () => {
    const { settings, ...records } = versionOneBackup.journal;
    expect((await readDump()).journal).toEqual({
      ...records,
      settings: { ...settings, referenceVersion: expect.any(String) },
    });
  });

  test('opens with its drafts', async () => {
    expect((await readDump()).drafts).toMatchObject([{ title: 'Unfinished' }, { note: 'Better.' }]);
  });

  test('accepts its PIN', async () => {
    expect(isCorrectPin('135790', (await readDump()).appLock)).toBe(true);
  });
});
