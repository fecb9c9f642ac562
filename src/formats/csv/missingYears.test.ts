import { previewLines } from '../../../test/fixtures/importFiles';

function previewDates(dateCells, answers) {
  const rows = dateCells.map((cell, index) => `"${cell}",Caffeine,${index + 1} mg,${index}`);
  return previewLines(['Date,Substance,Dose,Title', ...rows], answers);
}

async function readDates(dateCells, answers) {
  return (await previewDates(dateCells, answers)).ingestions.map(({ time }) => time.slice(0, 10));
}

test.each(['25-Mar', 'Mar 25', 'Tue, March 25th', '25. März', '3/25', '25.3.'])(
  'reads %s in the chosen year',
  async (cell) => {
    expect(await readDates([cell], { firstYear: 2025 })).toEqual(['2025-03-25']);
  },
);

test('imports nothing before the year is chosen', async () => {
  expect(await readDates(['25-Mar'])).toEqual([]);
});

test.each([
  ['oldest first', ['30-Dec', '2-Jan', '9-Sep', '1-Oct'], ['2024', '2025', '2025', '2025']],
  ['newest first', ['9-Mar', '2-Jan', '30-Dec'], ['2025', '2025', '2024']],
  ['with a late entry', ['30-Dec', '2-Jan', '31-Dec', '3-Jan'], ['2024', '2025', '2024', '2025']],
])('follows rows across New Year, %s', async (_order, cells, expectedYears) => {
  const dates = await readDates(cells, { firstYear: 2024 });
  expect(dates.map((date) => date.slice(0, 4))).toEqual(expectedYears);
});

test('offers the latest year first in which the rows start in the past', async () => {
  const [question] = (await previewDates(['25-Mar', '2-Apr'])).openQuestions;
  expect(question.readings[0]).toEqual({
    answer: 2026,
    value: { startDate: '2026-03-25', endDate: '2026-04-02' },
  });
});

test('asks for the order of day and month before the year', async () => {
  const [question] = (await previewDates(['3/4', '3/5'])).openQuestions;
  expect(question).toMatchObject({ kind: 'dateOrder', hasYear: false });
});

test('lists February 29 of a common year as unreadable', async () => {
  const [question] = (await previewDates(['28-Feb', '29-Feb'], { firstYear: 2025 })).openQuestions;
  expect(question.rows).toMatchObject([{ rowNumber: 3, problem: '2025 has no February 29.' }]);
});

test('infers no year beside dates that have one', async () => {
  expect(await readDates(['2025-03-24', '25-Mar'], { firstYear: 2025 })).toEqual(['2025-03-24']);
});

test('refuses rows that are not in date order', async () => {
  const cells = Array(12).fill(['1-Feb', '1-Apr', '1-Jun']).flat();
  await expect(previewDates(cells)).rejects.toThrow('have no year and aren’t in order');
});

test('finds a column of month names under unknown titles', async () => {
  const { openQuestions } = await previewLines(['Wann,Was', '25. Mär,Caffeine', '2. Apr,Caffeine']);
  expect(openQuestions[0].columns.map(({ field }) => field)).toEqual(['date', 'substance']);
});
