import { buildExperience, buildIngestion } from '../../../test/builders';
import { applyDraft, createExperienceDraft, saveDraftIngestion } from './experienceDraft';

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

describe('with an ingestion whose note the draft edited', () => {
  const DRAFT = saveDraftIngestion(createExperienceDraft(EXPERIENCE), {
    original: FIRST,
    edited: { ...FIRST, note: 'Espresso.' },
  });

  test('keeps a dose that was changed since', () => {
    const { ingestions } = applyDraft(
      { ...EXPERIENCE, ingestions: [{ ...FIRST, dose: 70 }] },
      DRAFT,
    );
    expect(ingestions).toMatchObject([{ dose: 70, note: 'Espresso.' }]);
  });

  test('does not restore it after its deletion', () => {
    expect(listSavedDoses([SECOND], DRAFT)).toEqual([95]);
  });
});

test('never combines the dose of the draft with a unit that was changed since', () => {
  const edit = { original: FIRST, edited: { ...FIRST, dose: 150 } };
  const draft = saveDraftIngestion(createExperienceDraft(EXPERIENCE), edit);
  const stored = { ...EXPERIENCE, ingestions: [{ ...FIRST, dose: 0.06, unit: 'g' }] };
  expect(applyDraft(stored, draft).ingestions).toMatchObject([{ dose: 150, unit: 'mg' }]);
});

test('keeps an added ingestion that the draft then edited', () => {
  const added = buildIngestion({ dose: 5 });
  const draft = saveDraftIngestion(createExperienceDraft(EXPERIENCE), { edited: added });
  const edit = { original: added, edited: { ...added, dose: 6 } };
  expect(listSavedDoses([FIRST], saveDraftIngestion(draft, edit))).toEqual([60, 6]);
});
