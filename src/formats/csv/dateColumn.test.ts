import { previewLines } from '../../../test/fixtures/importFiles';

function previewDates(dateCells, answers) {
  const rows = dateCells.map((cell, index) => `"${cell}",Caffeine,${index}`);
  return previewLines(['Date,Substance,Title', ...rows], answers);
}

async function readDates(dateCells, answers) {
  return (await previewDates(dateCells, answers)).ingestions.map(({ time }) => time.slice(0, 10));
}

test.each([
  '3/25/26',
  '25/03/26',
  '25.3.26',
  '25. 3. 2026',
  '25-Mar-26',
  '2026/3/25',
  '20260325',
  '46106',
  'Wednesday, March 25th, 2026',
  '25th of March 2026',
])('reads %s as 25 March 2026', async (cell) => {
  expect(await readDates([cell])).toEqual(['2026-03-25']);
});

test('reads a two-digit year that would be far ahead in the last century', async () => {
  expect(await readDates(['3/25/99'])).toEqual(['1999-03-25']);
});

test('reads a dotted date with its day first', async () => {
  expect(await readDates(['03.04.2026'])).toEqual(['2026-04-03']);
});

test.each([
  [['3/4/2026', '3/25/2026'], '2026-03-04'],
  [['3/4/2026', '25/3/2026'], '2026-04-03'],
  [['3.4.2026', '3.25.2026'], '2026-03-04'],
])('takes the order of %j from its second date', async (cells, firstDate) => {
  expect(await readDates(cells)).toEqual([firstDate, '2026-03-25']);
});

test.each([
  ['no row proves one', ['1/2/2026', '1/3/2026'], ['dayFirst', 'monthFirst']],
  [
    'rows contradict each other',
    ['1/2/2026', '25/3/2026', '3/26/2026'],
    ['dayFirst', 'monthFirst'],
  ],
  ['dashes can follow a short year', ['26-03-25'], ['dayFirst', 'yearFirst']],
  ['the last number varies like a day', ['26/03/24', '26/03/25'], ['dayFirst', 'yearFirst']],
])('asks for the order if %s', async (_case, cells, orders) => {
  const [question] = (await previewDates(cells)).openQuestions;
  expect(question.readings.map(({ answer }) => answer)).toEqual(orders);
});

test('does not ask about a date that is the same in both orders', async () => {
  expect((await previewDates(['3/3/2026'])).openQuestions).toEqual([]);
});

test('imports no ambiguous date before the answer', async () => {
  expect(await readDates(['1/2/2026'])).toEqual([]);
});

test('applies the answer only to the ambiguous dates', async () => {
  expect(await readDates(['1/2/2026', '3/26/2026'], { dateOrder: 'dayFirst' })).toEqual([
    '2026-02-01',
    '2026-03-26',
  ]);
});
