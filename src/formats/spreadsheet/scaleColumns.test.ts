import { previewLines } from '../../../test/fixtures/importFiles';

test('reads the columns whose titles state the scale', async () => {
  const lines = ['Date,Mood,Sleep quality (1-5),Cravings 1-5', '2026-03-25,Good,2,4'];
  expect((await previewLines(lines)).moodEntries).toMatchObject([
    { sleep: 2, craving: 4, note: '' },
  ]);
});

describe('a plain Sleep column', () => {
  const LINES = ['Date,Mood,Sleep', '2026-03-25,Good,4'];
  const SLEEP_ANSWERS = { columns: ['date', 'mood', 'sleep'] };

  test('goes into the note', async () => {
    expect((await previewLines(LINES)).moodEntries).toMatchObject([
      { sleep: undefined, note: 'Sleep: 4' },
    ]);
  });

  test('is read as levels if the user chooses that', async () => {
    expect((await previewLines(LINES, SLEEP_ANSWERS)).moodEntries).toMatchObject([{ sleep: 4 }]);
  });

  test('goes into the notes whole if one value is above 5', async () => {
    expect(await previewLines([...LINES, '2026-03-26,Good,8'], SLEEP_ANSWERS)).toMatchObject({
      moodEntries: [
        { sleep: undefined, note: 'Sleep: 4' },
        { sleep: undefined, note: 'Sleep: 8' },
      ],
      adjusted: [{ reason: 'movedScaleColumn', count: 1 }],
    });
  });

  test('keeps its hours beside a column of levels', async () => {
    const lines = ['Date,Mood,Sleep (1 to 5),Sleep', '2026-03-25,Good,2,7'];
    expect((await previewLines(lines)).moodEntries).toMatchObject([{ sleep: 2, note: 'Sleep: 7' }]);
  });
});

test.each([
  ['none', 1],
  ['n/a', undefined],
])('reads the craving "%s" as %s', async (text, craving) => {
  const lines = ['Date,Mood,Craving (1-5)', `2026-03-25,Good,${text}`];
  expect((await previewLines(lines)).moodEntries).toMatchObject([{ craving }]);
});

test('ignores the average in a total row', async () => {
  const lines = ['Date,Mood,Sleep (1-5)', '2026-03-25,Good,2', 'Average,,2.5'];
  expect((await previewLines(lines)).moodEntries).toMatchObject([{ sleep: 2 }]);
});

test('lists a row with a sleep level and no mood as unreadable', async () => {
  const lines = ['Date,Mood,Sleep (1-5)', '2026-03-25,Good,2', '2026-03-26,,3'];
  expect((await previewLines(lines)).openQuestions).toMatchObject([
    { rows: [{ problem: 'It has no mood.' }] },
  ]);
});

test('keeps a craving without a mood in the note of its row’s ingestion', async () => {
  const lines = ['Date,Substance,Craving (1-5)', '2026-03-25,Nicotine,4'];
  const { experiences } = await previewLines(lines);
  expect(experiences[0].ingestions).toMatchObject([{ note: 'Craving (1-5): 4' }]);
});
