import { buildMoodEntry } from '../../../../test/builders';
import { hasMoodChanges, toMoodDraft } from './moodDraft';

const BASELINE = toMoodDraft(
  buildMoodEntry({ date: '2027-01-08', mood: 3, tags: ['work', 'rain'] }),
);

test.each([
  { date: '2027-01-07' },
  { mood: 4 },
  { note: 'Calm.' },
  { tags: ['work'] },
  { tags: ['work', 'rain', 'tired'] },
])('%j is a change', (changedFields) => {
  expect(hasMoodChanges({ ...BASELINE, ...changedFields }, BASELINE)).toBe(true);
});

test('the same tags in another order are not a change', () => {
  expect(hasMoodChanges({ ...BASELINE, tags: ['rain', 'work'] }, BASELINE)).toBe(false);
});
