import { buildMoodEntry } from '../../../../test/builders';
import { createMoodDraft, hasMoodChanges, moveNewDraft, toMoodDraft } from './moodDraft';

const BASELINE = toMoodDraft(
  buildMoodEntry({ date: '2027-01-08', mood: 3, tags: ['work', 'rain'] }),
);

test.each([
  { date: '2027-01-07' },
  { mood: 4 },
  { sleep: 2 },
  { note: 'Calm.' },
  { tags: ['work'] },
  { tags: ['work', 'rain', 'tired'] },
])('%j is a change', (changedFields) => {
  expect(hasMoodChanges({ ...BASELINE, ...changedFields }, BASELINE)).toBe(true);
});

test('the same tags in another order are not a change', () => {
  expect(hasMoodChanges({ ...BASELINE, tags: ['rain', 'work'] }, BASELINE)).toBe(false);
});

describe('a new entry whose date changes', () => {
  const ENTRIES = [
    buildMoodEntry({ date: '2027-01-08', sleep: 2, tags: ['work'], note: 'Slept badly.' }),
    buildMoodEntry({ date: '2027-01-06', tags: ['rain'], note: 'Long walk.' }),
  ];
  const DRAFT = { ...createMoodDraft(ENTRIES, 'new', '2027-01-08'), mood: 4 };

  test('leaves the saved sleep, tags and note with their day', () => {
    expect(moveNewDraft(ENTRIES, DRAFT, '2027-01-07')).toMatchObject({
      date: '2027-01-07',
      mood: 4,
      sleep: null,
      tags: [],
      note: '',
    });
  });

  test('keeps a chosen craving', () => {
    expect(moveNewDraft(ENTRIES, { ...DRAFT, craving: 4 }, '2027-01-06').craving).toBe(4);
  });

  test('keeps a typed note, and takes the saved tags of its new day', () => {
    expect(moveNewDraft(ENTRIES, { ...DRAFT, note: 'Calm.' }, '2027-01-06')).toMatchObject({
      tags: ['rain'],
      note: 'Calm.',
    });
  });
});
