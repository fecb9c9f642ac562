import { previewImport, previewLines, readImportFixture } from '../../../test/fixtures/importFiles';

function getColumnQuestion({ questions: [{ isOpen, columns }] }) {
  return { isOpen, fields: columns.map(({ field }) => field) };
}

test.each([
  ['Date,Drug,Approximate', '2026-03-25,GHB,x', ['date', 'substance', 'estimate']],
  ['Time,Drug', '2026-03-25 08:00,GHB', ['date', 'substance']],
  ['Date,Drug,Quantity,Dose (mg)', '2026-03-25,GHB,2,50', ['date', 'substance', 'extra', 'dose']],
  ['Date,Drug,Mood', '2026-03-25,GHB,good', ['date', 'substance', 'extra']],
  ['#,Journal date,Date,Drug,Place', '1,2026-03-24,2026-03-25,GHB,', ['date', 'substance']],
  ['Day,Date,Drug', 'Mon,2026-03-23,GHB', ['date', 'substance']],
  ['Date,Drug,Units', '2026-03-25,Wine,2.3', ['date', 'substance', 'dose']],
  ['Date,Drug,Dose,Units', '2026-03-25,Wine,175 mL,2.3', ['date', 'substance', 'dose', 'extra']],
])('assigns the titles %s without asking', async (header, row, fields) => {
  expect(getColumnQuestion(await previewLines([header, row]))).toEqual({ isOpen: false, fields });
});

test.each([
  ['Date,Drug,How much', '2026-03-25,GHB,2 g', ['date', 'substance', 'dose']],
  ['Date,Drug,Drug', '2026-03-25,GHB,LSD', ['date', 'substance', 'extra']],
  ['Day,On,Drug', 'Day 1,2026-03-23,GHB', ['extra', 'date', 'substance']],
  ['Datum,Laune,Text', '2026-03-25,4,müde', ['date', 'mood', 'note']],
  ['Date,Caffeine (mg),Alcohol', '2026-03-25,80,x', ['date', 'substanceDose', 'substanceDose']],
  [
    'Date,Sertraline 50mg,Gym,Notes',
    '2026-03-25,x,x,ok',
    ['date', 'substanceDose', 'extra', 'note'],
  ],
  ['Date,AM (mg),PM (mg)', '2026-03-25,5,4.5', ['date', 'substanceDose', 'substanceDose']],
  ['Date,Drug,Pills', '2026-03-25,Ibuprofen,2', ['date', 'substance', 'dose']],
])('asks about the titles %s, and suggests fields by their values', async (header, row, fields) => {
  expect(getColumnQuestion(await previewLines([header, row]))).toEqual({ isOpen: true, fields });
});

test('shows each unknown column with its values', async () => {
  const { openQuestions } = await previewImport(
    readImportFixture('spreadsheets/unknown-headers.csv'),
  );
  expect(openQuestions[0].columns).toEqual([
    { title: 'Tag', sampleValues: ['03.04.2026'], field: 'date' },
    { title: 'Uhrzeit', sampleValues: ['21:00'], field: 'time' },
    { title: 'Was', sampleValues: ['Koffein'], field: 'substance' },
    { title: 'Menge', sampleValues: ['2,5 mg'], field: 'dose' },
    { title: 'Notiz', sampleValues: ['spät'], field: 'note' },
  ]);
});

test('imports the first row of a file without a header', async () => {
  const { ingestions } = await previewImport(readImportFixture('spreadsheets/no-header.csv'));
  expect(ingestions).toMatchObject([{ dose: 100, note: 'first cup' }, { dose: 120 }]);
});

test('does not take a first column of scores for row numbers, without a header', async () => {
  expect(getColumnQuestion(await previewLines(['4,2026-03-25'])).fields).toEqual(['mood', 'date']);
});

test('reads the columns as the user assigns them', async () => {
  const columns = ['date', 'title', 'substance', 'ignored'];
  expect(await previewLines(['2026-03-25,Exam,Mate,secret'], { columns })).toMatchObject({
    experiences: [{ title: 'Exam', ingestions: [{ substanceName: 'Mate', note: '' }] }],
    skipped: [{ reason: 'ignoredColumn', count: 1 }],
  });
});

test('reads a column for each substance, and takes 0 for nothing', async () => {
  const { ingestions } = await previewLines([
    'Date,Caffeine (mg),Alcohol',
    '2026-03-25,80,2 beers',
    '2026-03-26,0,x',
  ]);
  expect(ingestions).toMatchObject([
    { substanceName: 'Caffeine', dose: 80, unit: 'mg' },
    { substanceName: 'Alcohol', customUnit: { count: 2 } },
    { substanceName: 'Alcohol', dose: null, customUnit: null },
  ]);
});

test('counts the unit that a title names', async () => {
  const { ingestions } = await previewLines(['Date,Coffee (cups),Cigarettes', '2026-03-25,2,10']);
  expect(ingestions).toMatchObject([
    { substanceName: 'Coffee', customUnit: { name: 'cups', count: 2 } },
    { substanceName: 'Cigarettes', customUnit: { name: 'cigarettes', count: 10 } },
  ]);
});

test.each([
  ['Beers', 'Alcohol'],
  ['Zoloft 50 mg', 'Sertraline'],
])('offers to import the column %s as %s', async (title, expectedName) => {
  const { openQuestions } = await previewLines([`Date,${title}`, '2026-03-25,x']);
  expect(openQuestions.at(-1).matches).toMatchObject([
    { name: title, substance: null, candidates: [{ name: expectedName }] },
  ]);
});
