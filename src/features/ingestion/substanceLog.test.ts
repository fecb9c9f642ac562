import { buildExperience, buildIngestion, buildSnapshot } from '../../../test/builders';
import { buildSubstanceLog } from '../../../test/ingestionBuilders';
import { createExperienceDraft } from '../../domain/journal/experienceDraft';
import { listDatesEndingOn } from '../../domain/time/localDate';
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

describe('with a dose on each of 100 days', () => {
  const log = buildSubstanceLog('Caffeine', {
    ingestions: listDatesEndingOn('2027-01-08', 100).map((date) => ({
      time: `${date}T08:00:00+01:00`,
    })),
  });

  test('reads only the last 30 days', () => {
    expect(log.ingestions.at(-1).date).toBe('2026-12-10');
  });

  test('reads the days before a back-dated entry', () => {
    const ingestions = log.listIngestionsUntil(Date.parse('2026-10-05T12:00:00+01:00'));
    expect(ingestions.map(({ date }) => date)).toContain('2026-10-05');
  });
});
