import { buildExperience, buildIngestion } from '../../../test/builders';
import { applyDraft, createExperienceDraft } from './experienceDraft';

const EXPERIENCE = buildExperience({ ingestions: [{ dose: 60 }, { dose: 95 }] });
const [FIRST, SECOND] = EXPERIENCE.ingestions;

/** Applies a draft of `EXPERIENCE` after its stored ingestions have become `storedIngestions`. */
function listSavedDoses(storedIngestions, draftFields = {}) {
  const draft = { ...createExperienceDraft(EXPERIENCE), ...draftFields };
  const { ingestions } = applyDraft({ ...EXPERIENCE, ingestions: storedIngestions }, draft);
  return ingestions.map(({ dose }) => dose);
}

test('appends an ingestion that the draft added', () => {
  expect(listSavedDoses([FIRST], { ingestions: [buildIngestion({ dose: 5 })] })).toEqual([60, 5]);
});

test('replaces an ingestion that the draft edited', () => {
  const ingestions = [{ ...FIRST, dose: 70 }];
  expect(listSavedDoses([FIRST, SECOND], { ingestions })).toEqual([70, 95]);
});

test('drops an ingestion that the draft removed', () => {
  expect(listSavedDoses([FIRST, SECOND], { removedIngestionIds: [SECOND.id] })).toEqual([60]);
});

test('keeps an ingestion that was logged after the draft was opened', () => {
  expect(listSavedDoses([FIRST, SECOND, buildIngestion({ dose: 5 })])).toEqual([60, 95, 5]);
});

test('keeps an edit that was made after the draft was opened', () => {
  expect(listSavedDoses([{ ...FIRST, dose: 70 }, SECOND])).toEqual([70, 95]);
});

test('does not restore an ingestion that was deleted after the draft was opened', () => {
  expect(listSavedDoses([SECOND])).toEqual([95]);
});
