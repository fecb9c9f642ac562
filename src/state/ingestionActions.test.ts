import { buildExperience, buildIngestion } from '../../test/builders';
import {
  addIngestion,
  openTestStore,
  readIngestionField,
  startExperience,
} from '../../test/storeServices';
import { createExperienceDraft } from '../domain/journal/experienceDraft';
import { findDraft, saveDraft } from './draftActions';
import { deleteExperience, saveExperience } from './experienceActions';
import { deleteIngestion, updateIngestion } from './ingestionActions';

const experience = buildExperience({ ingestions: [{ dose: 60 }, { dose: 95 }] });
const [firstIngestion] = experience.ingestions;
const DOSE_EDIT = { original: firstIngestion, edited: { ...firstIngestion, dose: 70 } };

test('keeps both of two ingestions that are added concurrently', async () => {
  const { store, services } = await openTestStore({ experiences: [experience] });
  await Promise.all([
    addIngestion(store, experience.id, buildIngestion({ dose: 1 })),
    addIngestion(store, experience.id, buildIngestion({ dose: 2 })),
  ]);
  expect(await readIngestionField(services, 'dose')).toEqual([[60, 95, 1, 2]]);
});

test.each([
  ['its own', (store) => addIngestion(store, experience.id, firstIngestion)],
  ['a new', (store) => startExperience(store, firstIngestion)],
])('refuses to add a stored ingestion to %s experience', async (_target, addAgain) => {
  const { store } = await openTestStore({ experiences: [experience] });
  await expect(addAgain(store)).rejects.toThrow('This ingestion is already saved.');
});

test('stores an ingestion once when it is submitted twice', async () => {
  const { store, services } = await openTestStore();
  const ingestion = { ...firstIngestion, id: store.createId() };
  await Promise.allSettled([startExperience(store, ingestion), startExperience(store, ingestion)]);
  expect(await readIngestionField(services, 'dose')).toEqual([[60]]);
});

test('updates only the ingestion with the same ID', async () => {
  const { store, services } = await openTestStore({ experiences: [experience] });
  await updateIngestion(store, experience.id, DOSE_EDIT);
  expect(await readIngestionField(services, 'dose')).toEqual([[70, 95]]);
});

test('refuses to update a deleted ingestion', async () => {
  const { store } = await openTestStore({ experiences: [experience] });
  await deleteIngestion(store, experience.id, firstIngestion.id);
  await expect(updateIngestion(store, experience.id, DOSE_EDIT)).rejects.toThrow(
    'This ingestion has been deleted.',
  );
});

test('deletes an experience with its last ingestion', async () => {
  const { store, services } = await openTestStore({
    experiences: [{ ...experience, ingestions: [firstIngestion] }],
  });
  await deleteIngestion(store, experience.id, firstIngestion.id);
  expect(await readIngestionField(services, 'dose')).toEqual([]);
});

test('deletes nothing when the experience is already deleted', async () => {
  const { store, services } = await openTestStore({ experiences: [experience] });
  await deleteIngestion(store, 'deleted', firstIngestion.id);
  expect(await readIngestionField(services, 'dose')).toEqual([[60, 95]]);
});

describe('with an older draft of the experience', () => {
  const DRAFT_EDIT = { ingestions: [{ ...firstIngestion, dose: 65 }] };

  async function openStoreWithDraft(draftFields) {
    const { store, services } = await openTestStore({ experiences: [experience] });
    await saveDraft(store, { ...createExperienceDraft(experience), ...draftFields });
    return { store, services };
  }

  function saveStoredDraft(store) {
    return saveExperience(store, findDraft(store, 'experience', experience.id));
  }

  test('a deleted ingestion stays deleted although the draft edited it', async () => {
    const { store, services } = await openStoreWithDraft(DRAFT_EDIT);
    await deleteIngestion(store, experience.id, firstIngestion.id);
    await saveStoredDraft(store);
    expect(await readIngestionField(services, 'dose')).toEqual([[95]]);
  });

  test.each([
    ['edited', DRAFT_EDIT],
    ['removed', { removedIngestionIds: [firstIngestion.id] }],
  ])('an update is kept although the draft %s the ingestion', async (_change, draftFields) => {
    const { store, services } = await openStoreWithDraft(draftFields);
    await updateIngestion(store, experience.id, DOSE_EDIT);
    await saveStoredDraft(store);
    expect(await readIngestionField(services, 'dose')).toEqual([[70, 95]]);
  });

  test('deleting the experience deletes the draft', async () => {
    const { store } = await openStoreWithDraft(DRAFT_EDIT);
    await deleteExperience(store, experience.id);
    expect(store.getState().drafts).toEqual([]);
  });
});
