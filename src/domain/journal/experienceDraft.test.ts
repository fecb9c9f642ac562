import { buildExperience, buildIngestion } from '../../../test/builders';
import { applyDraft, toDraft } from './experienceDraft';

const EXPERIENCE = buildExperience({ ingestions: [{ id: 'first' }, { id: 'second' }] });

test('keeps an ingestion that was logged while the draft was open', () => {
  const storedExperience = {
    ...EXPERIENCE,
    ingestions: [...EXPERIENCE.ingestions, buildIngestion({ id: 'third' })],
  };
  const { ingestions } = applyDraft(storedExperience, toDraft(EXPERIENCE));
  expect(ingestions.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});

test('drops an ingestion that the draft removed', () => {
  const draft = {
    ...toDraft(EXPERIENCE),
    ingestions: [EXPERIENCE.ingestions[0]],
    removedIngestionIds: ['second'],
  };
  expect(applyDraft(EXPERIENCE, draft).ingestions.map(({ id }) => id)).toEqual(['first']);
});
