import {
  buildCustomSubstance,
  buildDraft,
  buildExperience,
  getReferenceSubstance,
} from '../../test/builders';
import { openTestStore, readStoredExperiences, readStoredJournal } from '../../test/storeServices';
import { saveDraft } from './draftActions';
import { saveExperience } from './experienceActions';
import { deleteIngestion } from './ingestionActions';
import { setStreakExclusion } from './settingsActions';
import { openStore } from './store';
import {
  createCustomSubstance,
  deleteCustomSubstance,
  mergeCustomSubstance,
  updateCustomSubstance,
  updateSubstancePreference,
} from './substanceActions';

const source = buildCustomSubstance({ id: 'source', name: 'Camomile' });
const target = buildCustomSubstance({ id: 'target', name: 'Chamomile' });
const SUBSTANCE_INPUT = { name: 'Skullcap', defaultUnit: 'g', group: null, totalDuration: null };

function buildSourceExperience() {
  return buildExperience({ ingestions: [{ substance: source }] });
}

function openStoreWithSubstances(journal = {}) {
  return openTestStore({ customSubstances: [source, target], ...journal });
}

function listSubstanceIds(experiences) {
  return experiences.flatMap(({ ingestions }) =>
    ingestions.map(({ substanceRef }) => substanceRef.id),
  );
}

test('of two overlapping creations with one name, the second is rejected', async () => {
  const { store } = await openTestStore();

  const results = await Promise.allSettled([
    createCustomSubstance(store, SUBSTANCE_INPUT),
    createCustomSubstance(store, { ...SUBSTANCE_INPUT, name: 'SKULLCAP' }),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('an update does not recreate a deleted substance', async () => {
  const { store } = await openTestStore();
  const original = buildCustomSubstance();
  await expect(updateCustomSubstance(store, { original, edited: original })).rejects.toThrow(
    'has been deleted',
  );
});

test('overlapping preference updates keep both changes', async () => {
  const { store, services } = await openTestStore();
  const customUnits = [{ id: 'cup', name: 'cup', amountPerUnit: 95, unit: 'mg' }];

  await Promise.all([
    updateSubstancePreference(store, 'reference:caffeine', () => ({ color: 'teal' })),
    updateSubstancePreference(store, 'reference:caffeine', () => ({ customUnits })),
  ]);

  expect((await readStoredJournal(services)).substancePreferences).toEqual([
    { id: 'reference:caffeine', color: 'teal', customUnits },
  ]);
});

describe('deleteCustomSubstance', () => {
  test('leaves no reference to the substance', async () => {
    const { store, services } = await openStoreWithSubstances({
      substancePreferences: [{ id: 'custom:source', color: 'teal', customUnits: [] }],
      settings: {
        streakExcluded: ['custom:source', 'reference:caffeine'],
        substanceFilter: 'custom:source',
      },
    });

    await deleteCustomSubstance(store, source);

    expect(await readStoredJournal(services)).toMatchObject({
      customSubstances: [target],
      substancePreferences: [],
      settings: { streakExcluded: ['reference:caffeine'], substanceFilter: 'allButExcluded' },
    });
  });

  test('drops a preference that is saved afterward', async () => {
    const { store } = await openStoreWithSubstances();
    await deleteCustomSubstance(store, source);
    await updateSubstancePreference(store, 'custom:source', () => ({ color: 'teal' }));
    expect(store.getState().journal.substancePreferences).toEqual([]);
  });

  test('rejects a substance that has ingestions', async () => {
    const { store } = await openStoreWithSubstances({ experiences: [buildSourceExperience()] });
    await expect(deleteCustomSubstance(store, source)).rejects.toThrow('has ingestions');
  });

  test('rejects a substance that a draft uses', async () => {
    const { store } = await openStoreWithSubstances();
    await saveDraft(store, buildDraft(buildSourceExperience()));
    await expect(deleteCustomSubstance(store, source)).rejects.toThrow('An unsaved entry');
  });
});

describe('mergeCustomSubstance', () => {
  test('rewrites a stored draft', async () => {
    const { store, services } = await openStoreWithSubstances();
    await saveDraft(store, buildDraft(buildSourceExperience()));

    await mergeCustomSubstance(store, { source, target });

    expect(listSubstanceIds((await openStore(services)).getState().drafts)).toEqual(['target']);
  });

  test('applies to a draft that an open editor stores afterward', async () => {
    const { store } = await openStoreWithSubstances();
    await mergeCustomSubstance(store, { source, target });

    await saveDraft(store, buildDraft(buildSourceExperience()));

    expect(listSubstanceIds(store.getState().drafts)).toEqual(['target']);
  });

  test('applies to an experience that an open editor saves afterward', async () => {
    const { store, services } = await openStoreWithSubstances();
    await mergeCustomSubstance(store, { source, target });

    await saveExperience(store, buildDraft(buildSourceExperience()));

    expect(listSubstanceIds(await readStoredExperiences(services))).toEqual(['target']);
  });

  test('no longer applies once the source has been restored', async () => {
    const { store, services } = await openStoreWithSubstances();
    await mergeCustomSubstance(store, { source, target });
    await store.commitChange(() => ({ savedRecords: { customSubstances: [source] } }));

    await saveExperience(store, buildDraft(buildSourceExperience()));

    expect(listSubstanceIds(await readStoredExperiences(services))).toEqual(['source']);
  });

  test('makes the substance filter follow', async () => {
    const { store } = await openStoreWithSubstances({
      settings: { substanceFilter: 'custom:source' },
    });
    await mergeCustomSubstance(store, { source, target });
    expect(store.getState().journal.settings.substanceFilter).toBe('custom:target');
  });

  test('rejects a target that has been deleted', async () => {
    const { store } = await openTestStore({ customSubstances: [source] });
    await expect(mergeCustomSubstance(store, { source, target })).rejects.toThrow('been deleted');
  });
});

describe('undoing the deletion of an ingestion', () => {
  /** Deletes the only ingestion of `source`, runs `changeSubstances`, and undoes the deletion. */
  async function undoDeletionAfter(changeSubstances) {
    const experience = buildExperience({
      ingestions: [{ substance: 'LSD' }, { substance: source }],
    });
    const { store, services } = await openStoreWithSubstances({ experiences: [experience] });
    const undoDeletion = await deleteIngestion(store, experience.id, experience.ingestions[1].id);
    await changeSubstances(store);
    await undoDeletion();
    return readStoredJournal(services);
  }

  test('after a merge gives it the target', async () => {
    const { experiences } = await undoDeletionAfter((store) =>
      mergeCustomSubstance(store, { source, target }),
    );
    expect(listSubstanceIds(experiences)).toEqual(['lsd', 'target']);
  });

  test('after two merges gives it the last target', async () => {
    const { experiences } = await undoDeletionAfter(async (store) => {
      await mergeCustomSubstance(store, { source, target });
      await mergeCustomSubstance(store, {
        source: target,
        target: getReferenceSubstance('Caffeine'),
      });
    });
    expect(listSubstanceIds(experiences)).toEqual(['lsd', 'caffeine']);
  });

  test('after its substance was deleted brings the substance back', async () => {
    const { customSubstances } = await undoDeletionAfter((store) =>
      deleteCustomSubstance(store, source),
    );
    expect(customSubstances).toEqual([target, source]);
  });

  test('after its substance was deleted and created again gives it the new one', async () => {
    const { experiences, customSubstances } = await undoDeletionAfter(async (store) => {
      await deleteCustomSubstance(store, source);
      await createCustomSubstance(store, { ...SUBSTANCE_INPUT, name: 'CAMOMILE' });
    });
    const { id } = customSubstances.find(({ name }) => name === 'CAMOMILE');
    expect(listSubstanceIds(experiences)).toEqual(['lsd', id]);
  });
});

describe('a write that is queued behind a merge', () => {
  async function writeAfterMerge(write) {
    const { store, services } = await openStoreWithSubstances();
    await Promise.all([mergeCustomSubstance(store, { source, target }), write(store)]);
    return readStoredJournal(services);
  }

  test('gives its custom unit to the target', async () => {
    const customUnits = [{ id: 'cup', name: 'cup', amountPerUnit: 2, unit: 'g' }];
    const { substancePreferences } = await writeAfterMerge((store) =>
      updateSubstancePreference(store, 'custom:source', () => ({ customUnits })),
    );
    expect(substancePreferences).toMatchObject([{ id: 'custom:target', customUnits }]);
  });

  test('stores no streak exclusion of the source', async () => {
    const { settings } = await writeAfterMerge((store) =>
      setStreakExclusion(store, 'custom:source', true),
    );
    expect(settings.streakExcluded).toEqual([]);
  });
});

test('a substance that is created as medication is excluded from the streak', async () => {
  const { store, services } = await openTestStore();
  const { id } = await createCustomSubstance(store, {
    ...SUBSTANCE_INPUT,
    usageType: 'medication',
  });
  expect(await readStoredJournal(services)).toMatchObject({
    substancePreferences: [{ id: `custom:${id}`, usageType: 'medication' }],
    settings: { streakExcluded: [`custom:${id}`] },
  });
});
