import { buildCustomSubstance, buildDraft, buildExperience } from '../../test/builders';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { saveDraft } from './draftActions';
import { saveExperience } from './experienceActions';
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
  await expect(updateCustomSubstance(store, 'deleted', SUBSTANCE_INPUT)).rejects.toThrow(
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
      settings: { streakExcluded: ['custom:source', 'reference:caffeine'] },
    });

    await deleteCustomSubstance(store, source);

    expect(await readStoredJournal(services)).toMatchObject({
      customSubstances: [target],
      substancePreferences: [],
      settings: { streakExcluded: ['reference:caffeine'] },
    });
  });

  test('rejects a substance that has ingestions', async () => {
    const { store } = await openStoreWithSubstances({ experiences: [buildSourceExperience()] });
    await expect(deleteCustomSubstance(store, source)).rejects.toThrow('has ingestions');
  });

  test('rejects a substance that a draft uses', async () => {
    const { store } = await openStoreWithSubstances();
    await saveDraft(store, buildDraft(buildSourceExperience()));
    await expect(deleteCustomSubstance(store, source)).rejects.toThrow('An unsaved experience');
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

    expect(listSubstanceIds((await readStoredJournal(services)).experiences)).toEqual(['target']);
  });

  test('no longer applies once the source has been restored', async () => {
    const { store, services } = await openStoreWithSubstances();
    await mergeCustomSubstance(store, { source, target });
    await store.commitChange(() => ({ savedRecords: { customSubstances: [source] } }));

    await saveExperience(store, buildDraft(buildSourceExperience()));

    expect(listSubstanceIds((await readStoredJournal(services)).experiences)).toEqual(['source']);
  });

  test('rejects a target that has been deleted', async () => {
    const { store } = await openTestStore({ customSubstances: [source] });
    await expect(mergeCustomSubstance(store, { source, target })).rejects.toThrow('been deleted');
  });
});
