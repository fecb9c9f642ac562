import { createFakeFiles } from '../../dev/services/fakeFiles';
import { buildExperience } from '../../test/builders';
import { openTestStore, readStoredExperiences } from '../../test/storeServices';
import { deleteAllDataAndFiles, setStreakExclusion } from './settingsActions';

describe('setStreakExclusion', () => {
  test('keeps both of two overlapping exclusions', async () => {
    const { store } = await openTestStore();
    await Promise.all([
      setStreakExclusion(store, 'reference:caffeine', true),
      setStreakExclusion(store, 'reference:nicotine', true),
    ]);
    expect(store.getState().journal.settings.streakExcluded).toEqual([
      'reference:caffeine',
      'reference:nicotine',
    ]);
  });

  test('removes only the given exclusion', async () => {
    const { store } = await openTestStore({
      settings: { streakExcluded: ['reference:caffeine', 'reference:nicotine'] },
    });
    await setStreakExclusion(store, 'reference:caffeine', false);
    expect(store.getState().journal.settings.streakExcluded).toEqual(['reference:nicotine']);
  });
});

describe('deleteAllDataAndFiles', () => {
  const failingFiles = { deleteTemporaryFiles: () => Promise.reject(new Error('unlink failed')) };

  test('reports temporary files that it could not delete', async () => {
    const { store } = await openTestStore();
    await expect(deleteAllDataAndFiles(store, failingFiles, jest.fn())).rejects.toThrow(
      'Your journal is deleted, but temporary files may remain.',
    );
  });

  test('deletes the journal even if a temporary file remains', async () => {
    const { store, services } = await openTestStore({ experiences: [buildExperience()] });
    await Promise.allSettled([deleteAllDataAndFiles(store, failingFiles, jest.fn())]);
    expect(await readStoredExperiences(services)).toEqual([]);
  });

  test('rejects a write that is requested during the deletion', async () => {
    const experiences = [buildExperience()];
    const { store, services } = await openTestStore({ experiences });
    const handleWriteError = jest.fn();
    const requestWrite = () =>
      store.commitChange(() => ({ savedRecords: { experiences } })).catch(handleWriteError);
    await deleteAllDataAndFiles(store, createFakeFiles(), requestWrite);
    await store.enqueueWrite(async () => {});
    expect(handleWriteError).toHaveBeenCalledWith(
      new Error('All data was deleted, including your latest change.'),
    );
    expect(await readStoredExperiences(services)).toEqual([]);
  });
});
