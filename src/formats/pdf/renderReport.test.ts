import { readPdfPages } from '../../../test/readPdf';
import { renderReport } from './renderReport';

/** Renders one table with a row for each of `texts`. */
async function renderRows(texts, { widthFraction = 1, onProgress = () => {} } = {}) {
  const rows = texts.map((text) => [[{ text, style: 'body' }]]);
  const report = {
    paperSize: 'A4',
    title: 'Title',
    subtitle: '',
    introduction: '',
    keyFigures: [],
    timeAxis: { range: { startDate: '2027-01-01', endDate: '2027-01-08' }, ticks: [] },
    tables: [{ columns: [{ title: 'Notes', widthFraction }], rows }],
    footer: '',
  };
  return readPdfPages(await renderReport(report, onProgress));
}

test.each(['T−0:10 → 25 mg × 2', 'Δ-8-THC and ΑMT', 'Настойка пустырника', 'Trà Đắk Lắk'])(
  'prints %s',
  async (text) => {
    expect(await renderRows([text])).toEqual([`Title Name Notes ${text} Page 1 of 1`]);
  },
);

test('prints a narrow no-break space as a space', async () => {
  expect(await renderRows(['3\u202F650 days'])).toEqual([
    'Title Name Notes 3 650 days Page 1 of 1',
  ]);
});

test('marks text that the font lacks', async () => {
  expect(await renderRows(['Tea 葛根湯'])).toEqual(['Title Name Notes Tea […] Page 1 of 1']);
});

test('breaks a word that is wider than its column', async () => {
  expect(await renderRows(['0000000000'], { widthFraction: 0.08 })).toEqual([
    'Title Name Notes 000000 0000 Page 1 of 1',
  ]);
});

test('repeats the header of a table on a numbered second page', async () => {
  const [, secondPage] = await renderRows(Array(50).fill('Row'));
  expect(secondPage).toMatch(/^Notes (Row )+Page 2 of 2$/);
});

test('loses no line of a row that is higher than a page', async () => {
  const pages = await renderRows([Array(200).fill('Line').join('\n')]);
  expect(pages.join(' ').match(/Line/g)).toHaveLength(200);
});

test('reports progress from the first row to the end', async () => {
  const fractions = [];
  await renderRows(['First', 'Second'], { onProgress: (fraction) => fractions.push(fraction) });
  expect([fractions[0], fractions.at(-1)]).toEqual([1 / 6, 1]);
});
