import { buildExperience, buildIngestion, buildSnapshot } from '../../../test/builders';
import { createExperienceDraft } from '../../domain/journal/experienceDraft';
import { findSubstanceIdentity } from '../../domain/journal/substanceIdentity';
import { createSubstanceLog } from './substanceLog';

const experience = buildExperience({
  ingestions: [
    { dose: 60, time: '2027-01-08T08:00:00+01:00' },
    { dose: 95, time: '2027-01-08T14:00:00+01:00' },
    { substance: 'Alcohol' },
  ],
});
const [morningIngestion, afternoonIngestion] = experience.ingestions;
const journal = buildSnapshot({ experiences: [experience] });

function listDoses(unsavedChanges) {
  const { ingestions } = createSubstanceLog(journal, morningIngestion, unsavedChanges);
  return ingestions.map(({ record }) => record.dose);
}

function buildEditDraft(fields) {
  return { ...createExperienceDraft(experience), ...fields };
}

test('lists only the ingestions of the substance, newest first', () => {
  expect(listDoses({})).toEqual([95, 60]);
});

test('omits the ingestion being edited', () => {
  expect(listDoses({ editedIngestionId: morningIngestion.id })).toEqual([95]);
});

test('includes an unsaved ingestion of the draft in time order', () => {
  const noonIngestion = buildIngestion({ dose: 40, time: '2027-01-08T12:00:00+01:00' });
  const draft = buildEditDraft({ ingestions: [noonIngestion] });
  expect(listDoses({ draft })).toEqual([95, 40, 60]);
});

test('replaces a stored ingestion with its version in the draft', () => {
  const draft = buildEditDraft({ ingestions: [{ ...morningIngestion, dose: 70 }] });
  expect(listDoses({ draft })).toEqual([95, 70]);
});

test('omits an ingestion that the draft removed', () => {
  const draft = buildEditDraft({ removedIngestionIds: [afternoonIngestion.id] });
  expect(listDoses({ draft })).toEqual([60]);
});

test('finds a substance that is no longer in the reference by its logged name', () => {
  const removedIdentity = {
    substanceRef: { kind: 'reference', id: 'retired' },
    substanceName: 'Retired',
  };
  const snapshot = buildSnapshot({
    experiences: [buildExperience({ ingestions: [removedIdentity] })],
  });
  expect(findSubstanceIdentity(snapshot, 'reference:retired')).toMatchObject(removedIdentity);
});
