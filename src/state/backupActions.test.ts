import fc from 'fast-check';
import { failWrites } from '../../dev/services/fakeStorage';
import { NOW } from '../../test/builders';
import { previewInStore } from '../../test/fixtures/importFiles';
import { journalArbitrary } from '../../test/fixtures/journalArbitrary';
import { createBackup } from '../../test/mergeActions';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { backUpJournal } from './backupActions';
import { commitImport } from './importActions';
import { acceptDisclaimer } from './settingsActions';

describe('backup, delete all and restore return an equal journal', () => {
  // Each encrypted run derives a real key twice.
  test.each([
    { name: 'unencrypted', passphrase: null, numRuns: 25 },
    { name: 'encrypted', passphrase: 'twelve letters', numRuns: 2 },
  ])('$name', async ({ passphrase, numRuns }) => {
    const property = fc.asyncProperty(journalArbitrary, async (journal) => {
      const { store, services } = await openTestStore(journal);
      const text = await createBackup(store, passphrase);
      const expectedJournal = await readStoredJournal(services);

      await store.deleteAllData();
      await acceptDisclaimer(store);
      await commitImport(store, await previewInStore(store, text, passphrase), () => {});

      expect(await readStoredJournal(services)).toEqual({
        ...expectedJournal,
        revisionShards: expect.any(Array),
      });
    });
    await fc.assert(property, { seed: 20270108, numRuns });
  });
});

describe('lastBackupAt', () => {
  test.each([
    ['is set after a saved backup', async () => 'saved', NOW],
    ['stays after a canceled backup', async () => 'canceled', null],
    ['stays after a failed backup', () => Promise.reject(new Error('Disk full')), null],
  ])('%s', async (_description, saveJournal, expected) => {
    const { store } = await openTestStore();
    await Promise.allSettled([backUpJournal(store, saveJournal)]);
    expect(store.getState().journal.settings.lastBackupAt).toBe(expected);
  });

  test('says that the backup was saved when only its own write fails', async () => {
    const { store, services } = await openTestStore();
    services.storage.setInterceptor(failWrites);
    await expect(backUpJournal(store, async () => 'saved')).rejects.toThrow('The backup was saved');
  });
});
