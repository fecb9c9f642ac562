import { previewImport, previewLines, readImportFixture } from '../../../test/fixtures/importFiles';

function previewFixture(name) {
  return previewImport(readImportFixture(`spreadsheets/${name}`));
}

test('becomes one experience for each date', async () => {
  const { experiences } = await previewImport(readImportFixture('spreadsheet.csv'));
  expect(experiences.map(({ ingestions }) => ingestions)).toMatchObject([
    [
      { substanceName: 'Caffeine', dose: 80, time: '2026-03-25T21:00:00+01:00' },
      { substanceName: 'Melatonin', dose: 0.5, time: '2026-03-25T23:15:00+01:00' },
    ],
    [{ substanceName: 'Chamomile', dose: null, time: '2026-04-04T12:00:00+02:00' }],
  ]);
});

test('reports each adjustment', async () => {
  expect((await previewImport(readImportFixture('spreadsheet.csv'))).adjusted).toMatchObject([
    { reason: 'defaultTime', count: 1 },
    { reason: 'countedDose', count: 1 },
    { reason: 'movedColumn', count: 1 },
  ]);
});

test('splits a date by its titles', async () => {
  const { experiences } = await previewLines([
    'date,time,substance,title',
    '2026-03-25,08:00,Caffeine,Morning',
    '2026-03-25,20:00,Caffeine,Evening',
  ]);
  expect(experiences.map(({ title }) => title)).toEqual(['Morning', 'Evening']);
});

test('groups rows by the date at their own offset', async () => {
  const { experiences } = await previewLines([
    'date,substance',
    '2026-03-25 09:00-05:00,Caffeine',
    '2026-03-25 22:00-05:00,Caffeine',
  ]);
  expect(experiences).toHaveLength(1);
});

describe('the fixture', () => {
  test.each([
    ['short-years.csv', ['2026-03-25T21:05:00+01:00', '2026-03-04T08:00:00+01:00']],
    ['serial-dates.csv', ['2026-03-25T21:00:00+01:00']],
  ])('%s is read without a question', async (name, times) => {
    expect(await previewFixture(name)).toMatchObject({
      ingestions: times.map((time) => ({ time })),
      openQuestions: [],
    });
  });

  test('ambiguous-order.csv asks with both readings of its first row', async () => {
    expect((await previewFixture('ambiguous-order.csv')).openQuestions[0]).toMatchObject({
      example: { text: '1/2/2026', rowText: '1/2/2026 · Caffeine · 80 mg' },
      readings: [
        { answer: 'dayFirst', value: '2026-02-01' },
        { answer: 'monthFirst', value: '2026-01-02' },
      ],
    });
  });

  test('typed-cells.csv keeps what is not one amount in the note', async () => {
    expect((await previewFixture('typed-cells.csv')).ingestions).toMatchObject([
      { substanceName: 'LSD', customUnit: { name: 'tab', count: 0.5 } },
      { time: '2026-03-25T22:00:00+01:00', dose: null, note: 'Dose: 30-40 mg' },
      {
        time: '2026-03-26T21:10:00+01:00',
        dose: null,
        note: 'Dose: a few puffs',
        route: 'inhaled',
      },
    ]);
  });

  test('typed-cells.csv lists the row without a date, and not the total', async () => {
    expect((await previewFixture('typed-cells.csv')).openQuestions).toMatchObject([
      { kind: 'unreadableRows', rows: [{ rowNumber: 5 }] },
    ]);
  });
});

describe('a row', () => {
  test.each([
    'Total,,80 mg',
    'March total,,80 mg',
    ',Total,80 mg',
    'Date,Drug,Dose',
    '2026-03-26,,',
    '2026-03-26,none,0',
  ])('%s is no entry', async (row) => {
    const plan = await previewLines(['Date,Drug,Dose', '2026-03-25,Caffeine,80 mg', row]);
    expect(plan).toMatchObject({ newCounts: { ingestions: 1 }, skipped: [] });
  });

  test('takes no date from above an unreadable one', async () => {
    const plan = await previewLines(['Date,Drug', '2026-03-25,GHB', 'later,GHB', ',GHB']);
    expect(plan.openQuestions).toMatchObject([{ rows: [{ rowNumber: 3 }, { rowNumber: 4 }] }]);
  });

  test('takes the date above it without that time of day', async () => {
    const { ingestions } = await previewLines([
      'Date,Time,Drug',
      '2026-03-25 08:00,,GHB',
      ',21:00,GHB',
    ]);
    expect(ingestions[1].time).toBe('2026-03-25T21:00:00+01:00');
  });

  test('that the user has agreed to skip is counted and not asked about again', async () => {
    expect(await previewLines(['Date,Drug', 'later,GHB'], { unreadableRows: [2] })).toMatchObject({
      skipped: [{ reason: 'unreadableRow', count: 1 }],
      openQuestions: [],
    });
  });
});

describe('an unquoted comma', () => {
  const SPLIT_DOSE_LINES = ['Date,Drug,Dose (g),Note', '2026-03-25,GHB,1,5'];

  test.each([
    [SPLIT_DOSE_LINES],
    [['Date,Drug,Dose,Note', '2026-03-25,GHB,1,5 g,']],
    [['Date,Drug,Dose (g)', '2026-03-25,GHB,1,5']],
  ])('in the dose of %j is asked about before the row is imported', async (lines) => {
    const { openQuestions, ingestions } = await previewLines(lines);
    expect([openQuestions[0].kind, ingestions]).toEqual(['splitDose', []]);
  });

  test.each([
    ['oneCell', { dose: 1.5, note: '' }],
    ['twoCells', { dose: 1, note: '5' }],
  ])('is read by the answer %s', async (splitDose, expected) => {
    expect((await previewLines(SPLIT_DOSE_LINES, { splitDose })).ingestions).toMatchObject([
      expected,
    ]);
  });

  test('is not suspected before a column of numbers', async () => {
    const plan = await previewLines([
      'Date,Drug,Dose (g),Cost',
      '2026-03-25,GHB,1,5',
      '2026-03-26,GHB,2,9',
    ]);
    expect(plan.openQuestions).toEqual([]);
  });

  test('in a final note stays in that note', async () => {
    const { ingestions } = await previewLines([
      'Date,Drug,Note',
      '2026-03-25,GHB,Tired, then calm',
    ]);
    expect(ingestions).toMatchObject([{ note: 'Tired, then calm' }]);
  });
});

describe('a sheet of moods', () => {
  test('reads the app’s own words, and asks about any other', async () => {
    expect(
      await previewLines(['Date,Mood,Note', '2026-03-25,Good,Walk', '2026-03-26,wired,']),
    ).toMatchObject({
      moodEntries: [{ date: '2026-03-25', mood: 4, note: 'Walk' }],
      openQuestions: [{ kind: 'moodLevels', labels: [{ label: 'wired', level: null }] }],
    });
  });

  test.each([
    [
      ['2', '5'],
      [2, 5],
    ],
    [
      ['2', '7'],
      [1, 4],
    ],
    [
      ['2/10', '5/10'],
      [1, 3],
    ],
  ])('asks about the scores %j, and suggests the levels %j', async (scores, levels) => {
    const plan = await previewLines([
      'Date,Mood',
      `2026-03-25,${scores[0]}`,
      `2026-03-26,${scores[1]}`,
    ]);
    expect(plan.openQuestions[0].labels.map(({ level }) => level)).toEqual(levels);
  });

  test('can hold doses too', async () => {
    const plan = await previewLines(['Date,Drug,Mood', '2026-03-25,GHB,low', '2026-03-26,,good']);
    expect(plan.newCounts).toEqual({ experiences: 1, ingestions: 1, moodEntries: 2 });
  });
});

describe('size', () => {
  test('does not count empty rows toward the limit of 400,000 entries', async () => {
    const { ingestions } = await previewLines([
      'date,drug',
      '2026-03-25,GHB',
      ',\n'.repeat(400_000),
    ]);
    expect(ingestions).toHaveLength(1);
  });

  test('does not count empty columns toward the limit of 200', async () => {
    const padding = ','.repeat(16_382);
    const { ingestions } = await previewLines([`date,drug${padding}`, `2026-03-25,GHB${padding}x`]);
    expect(ingestions).toMatchObject([{ note: 'Column 16384: x' }]);
  });

  test('keeps quoted cells whole across the chunks of a long file', async () => {
    const note = 'One, "two"\nthree '.repeat(500).trim();
    const row = `2026-03-25,GHB,"${note.replaceAll('"', '""')}"`;
    const { ingestions } = await previewLines(['date,drug,note', ...Array(80).fill(row)]);
    expect(ingestions.filter((ingestion) => ingestion.note === note)).toHaveLength(80);
  });
});
