import { buildExperience, buildIngestion } from '../../test/builders';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import {
  addIngestion,
  deleteIngestion,
  startExperience,
  updateIngestion,
} from './ingestionActions';

const experience = buildExperience({ ingestions: [{ dose: 60 }, { dose: 95 }] });
const [firstIngestion] = experience.ingestions;

async function readDoses(services) {
  const { experiences } = await readStoredJournal(services);
  return experiences.map(({ ingestions }) => ingestions.map(({ dose }) => dose));
}

test('keeps both of two ingestions that are added at once', async () => {
  const { store, services } = await openTestStore({ experiences: [experience] });
  await Promise.all([
    addIngestion(store, experience.id, buildIngestion({ dose: 1 })),
    addIngestion(store, experience.id, buildIngestion({ dose: 2 })),
  ]);
  expect(await readDoses(services)).toEqual([[60, 95, 1, 2]]);
});

test('updates only the ingestion with the same ID', async () => {
  const { store, services } = await openTestStore({ experiences: [experience] });
  await updateIngestion(store, experience.id, { ...firstIngestion, dose: 70 });
  expect(await readDoses(services)).toEqual([[70, 95]]);
});

test('refuses to update a deleted ingestion', async () => {
  const { store } = await openTestStore({ experiences: [experience] });
  await deleteIngestion(store, experience.id, firstIngestion.id);
  await expect(updateIngestion(store, experience.id, firstIngestion)).rejects.toThrow(
    'This ingestion has been deleted.',
  );
});

test('deletes an experience with its last ingestion', async () => {
  const { store, services } = await openTestStore();
  const experienceId = await startExperience(store, firstIngestion);
  await deleteIngestion(store, experienceId, firstIngestion.id);
  expect(await readDoses(services)).toEqual([]);
});

test('deletes nothing when the experience is already gone', async () => {
  const { store, services } = await openTestStore({ experiences: [experience] });
  await deleteIngestion(store, 'deleted', firstIngestion.id);
  expect(await readDoses(services)).toEqual([[60, 95]]);
});
