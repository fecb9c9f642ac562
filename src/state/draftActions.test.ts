import {
  buildCustomSubstance,
  buildDraft,
  buildExperience,
  buildIngestion,
  buildIngestionDraft,
  buildMoodEntry,
  buildTimedNote,
  getReferenceSubstance,
} from '../../test/builders';
import { addIngestion, openTestStore } from '../../test/storeServices';
import { createExperienceDraft } from '../domain/journal/experienceDraft';
import { deleteDraft, saveDraft } from './draftActions';
import { deleteExperience, saveExperience } from './experienceActions';
import { saveMoodEntry } from './moodActions';
import { mergeCustomSubstance } from './substanceActions';
import { saveTimedNote } from './timedNoteActions';

const EXPERIENCE = buildExperience({ id: 'e1', ingestions: [{ id: 'i1' }] });
const MOOD_DRAFT = {
  kind: 'moodEntry',
  id: 'new',
  date: '2027-01-08',
  mood: 3,
  tags: [],
  note: '',
};
const NOTE_DRAFT = {
  kind: 'timedNote',
  id: 'new',
  experienceId: 'e1',
  values: { text: 'Calm.', intensity: null, time: { kind: 'now' } },
};
const EDITOR_SHEET_DRAFT = buildIngestionDraft({ target: { mode: 'draft', experienceId: 'e1' } });

async function openStoreWithDrafts(drafts, journal = { experiences: [EXPERIENCE] }) {
  const { store, services } = await openTestStore(journal);
  await Promise.all(drafts.map((draft) => saveDraft(store, draft)));
  return { store, services };
}

test.each([
  ['an experience', buildDraft(), (store, draft) => saveExperience(store, draft)],
  [
    'an ingestion',
    buildIngestionDraft(),
    (store, { id }) => addIngestion(store, 'e1', buildIngestion({ id })),
  ],
  [
    'a timed note',
    NOTE_DRAFT,
    (store, { id }) => saveTimedNote(store, 'e1', { edited: buildTimedNote({ id }) }),
  ],
  [
    'a mood entry',
    MOOD_DRAFT,
    (store, { id }) => saveMoodEntry(store, { edited: buildMoodEntry({ id }) }),
  ],
])('saving %s removes its draft in the same commit', async (_kind, draft, saveEntry) => {
  const { store } = await openStoreWithDrafts([draft]);
  const publishedDrafts = [];
  store.subscribe(({ drafts }) => publishedDrafts.push(drafts));
  await saveEntry(store, draft);
  expect(publishedDrafts).toEqual([[]]);
});

test('saving the draft of a deleted experience does not revive it', async () => {
  const { store } = await openStoreWithDrafts([]);
  await deleteExperience(store, 'e1');
  const draft = { ...createExperienceDraft(EXPERIENCE), ingestions: [buildIngestion()] };
  await expect(saveExperience(store, draft)).rejects.toThrow('This experience has been deleted.');
});

test('discarding an editor’s draft discards that of the sheet above it', async () => {
  const { store } = await openStoreWithDrafts([buildDraft(EXPERIENCE), EDITOR_SHEET_DRAFT]);
  await deleteDraft(store, 'e1');
  expect(store.getState().drafts).toEqual([]);
});

test('deleting an experience keeps only the draft of a quick entry', async () => {
  const quickDraft = buildIngestionDraft({
    target: { mode: 'log', entryTarget: { kind: 'experience', experienceId: 'e1' } },
  });
  const editDraft = buildIngestionDraft({ id: 'i1', target: { mode: 'edit', experienceId: 'e1' } });
  const { store } = await openStoreWithDrafts([
    quickDraft,
    editDraft,
    NOTE_DRAFT,
    EDITOR_SHEET_DRAFT,
  ]);
  await deleteExperience(store, 'e1');
  expect(store.getState().drafts).toEqual([quickDraft]);
});

test('a merge moves an ingestion draft to the target substance', async () => {
  const source = buildCustomSubstance();
  const draft = buildIngestionDraft({ substance: source });
  const { store } = await openStoreWithDrafts([draft], { customSubstances: [source] });
  await mergeCustomSubstance(store, { source, target: getReferenceSubstance('Caffeine') });
  expect(store.getState().drafts[0].values.substanceRef).toEqual({
    kind: 'reference',
    id: 'caffeine',
  });
});
