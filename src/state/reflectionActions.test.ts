import { buildExperience } from '../../test/builders';
import { openTestStore, readStoredExperiences } from '../../test/storeServices';
import { createExperienceDraft } from '../domain/journal/experienceDraft';
import { saveDraft } from './draftActions';
import { deleteExperience, updateExperience } from './experienceActions';
import { getReflectionDraft, saveReflection } from './reflectionActions';

const EXPERIENCE = buildExperience({ id: 'e1', title: 'Evening', notes: 'Calm.' });

async function openStoreWithDraft(notes = 'Calm, then tired.') {
  const { store, services } = await openTestStore({ experiences: [EXPERIENCE] });
  const draft = { ...getReflectionDraft(store, 'e1'), edited: { notes } };
  await saveDraft(store, draft);
  return { store, services, draft };
}

test('a save keeps a title that changed after the draft began', async () => {
  const { store, services, draft } = await openStoreWithDraft();
  await updateExperience(store, 'e1', () => ({ title: 'Concert' }));
  await saveReflection(store, draft);
  expect(await readStoredExperiences(services)).toMatchObject([
    { title: 'Concert', notes: 'Calm, then tired.' },
  ]);
});

test('an unchanged draft keeps notes that were saved after it began', async () => {
  const { store, services, draft } = await openStoreWithDraft('Calm.');
  await updateExperience(store, 'e1', () => ({ notes: 'Restless.' }));
  await saveReflection(store, draft);
  expect((await readStoredExperiences(services))[0].notes).toBe('Restless.');
});

test('a save removes its own draft, but not that of the experience editor', async () => {
  const { store, draft } = await openStoreWithDraft();
  await saveDraft(store, { ...createExperienceDraft(EXPERIENCE), title: 'Concert' });
  await saveReflection(store, draft);
  expect(store.getState().drafts).toMatchObject([{ kind: 'experience', title: 'Concert' }]);
});

test('deleting the experience deletes the draft', async () => {
  const { store } = await openStoreWithDraft();
  await deleteExperience(store, 'e1');
  expect(store.getState().drafts).toEqual([]);
});

test('undoing the deletion restores the draft', async () => {
  const { store, draft } = await openStoreWithDraft();
  const undoDeletion = await deleteExperience(store, 'e1');
  await undoDeletion();
  expect(store.getState().drafts).toEqual([draft]);
});
