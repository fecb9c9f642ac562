import { buildMoodEntry, buildSnapshot } from '../../../test/builders';
import { previewImport } from '../../../test/fixtures/importFiles';

function previewRows(rows, options) {
  return previewImport(['full_date,time,mood,activities,note', ...rows].join('\n'), options);
}

describe('several entries on one date', () => {
  const rows = ['2026-05-03,08:00,bad,Work | walk,Early', '2026-05-03,20:00,meh,work | tea,Late'];

  test('get the mean level, rounded half up', async () => {
    expect((await previewRows(rows)).moodEntries).toMatchObject([{ mood: 3 }]);
  });

  test('keep their notes in time order', async () => {
    expect((await previewRows(rows)).moodEntries).toMatchObject([{ note: 'Early\n\nLate' }]);
  });

  test('get the union of their tags, ignoring case', async () => {
    expect((await previewRows(rows)).moodEntries).toMatchObject([
      { tags: ['Work', 'walk', 'tea'] },
    ]);
  });
});

test('moves the tags after the tenth to the note', async () => {
  const plan = await previewRows([`2026-05-03,08:00,good,${[...'abcdefghijkl'].join(' | ')},Busy`]);
  expect(plan.moodEntries).toMatchObject([
    { tags: [...'abcdefghij'], note: 'Busy\n\nMore tags: k, l' },
  ]);
  expect(plan.adjusted).toMatchObject([{ reason: 'movedTag', count: 2 }]);
});

test('moves a tag of more than 24 characters to the note', async () => {
  const plan = await previewRows(['2026-05-03,08:00,good,a very long walk by the river,']);
  expect(plan.moodEntries).toMatchObject([
    { tags: [], note: 'More tags: a very long walk by the river' },
  ]);
});

test('keeps the stored entry of a date', async () => {
  const snapshot = buildSnapshot({ moodEntries: [buildMoodEntry({ date: '2026-05-03' })] });
  expect(await previewRows(['2026-05-03,08:00,sleepy,,'], { snapshot })).toMatchObject({
    moodEntries: [],
    questions: [],
    skipped: [{ reason: 'existingMoodDate', count: 1 }],
  });
});

test('skips a date after today', async () => {
  expect(await previewRows(['2027-01-09,08:00,good,,', '2027-01-08,08:00,good,,'])).toMatchObject({
    moodEntries: [{ date: '2027-01-08' }],
    skipped: [{ reason: 'futureRecord', count: 1 }],
  });
});

describe('a label without a level', () => {
  const rows = ['2026-05-03,08:00,sleepy,,', '2026-05-03,20:00,rad,,'];

  test('skips its whole date and is reported', async () => {
    expect(await previewRows(rows)).toMatchObject({
      moodEntries: [],
      openQuestions: [{ labels: [{ label: 'sleepy', entryCount: 1, level: null }] }],
      skipped: [{ reason: 'unassignedMoodDate', count: 1 }],
    });
  });

  test('takes the level that the user assigns', async () => {
    const answers = { moodLevels: new Map([['sleepy', 1]]) };
    expect(await previewRows(rows, { answers })).toMatchObject({
      moodEntries: [{ mood: 3 }],
      questions: [{ isOpen: false, labels: [{ label: 'sleepy', level: 1 }] }],
    });
  });
});
