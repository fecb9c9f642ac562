import Papa from 'papaparse';
import { previewImport, readImportFixture } from '../../../test/fixtures/importFiles';

const text = new TextDecoder().decode(readImportFixture('daylio.csv'));
const table = Papa.parse(text.trim()).data;

function previewRows(...rows) {
  return previewImport(['full_date,time,mood,activities,note', ...rows].join('\n'));
}

test.each([
  ['as exported', text],
  ['with CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['with mixed line ends', text.replace('\n', '\r\n')],
  ['with semicolons', Papa.unparse(table, { delimiter: ';' })],
  ['with tabs', Papa.unparse(table, { delimiter: '\t' })],
  ['with every cell quoted', Papa.unparse(table, { quotes: true })],
  ['with reordered columns', Papa.unparse(table.map((row) => row.toReversed()))],
  ['with an upper-case header', text.replace(/.*/, (header) => header.toUpperCase())],
  ['with empty rows', text.replaceAll('\n', '\n,,,,,,,,\n\n')],
  ['with month-first dates', text.replace(/2026-05-(\d\d)/g, '5/$1/2026')],
  ['with two-digit years', text.replace(/2026-05-(\d\d)/g, '5/$1/26')],
  ['with a title row', `My moods\n\n${text}`],
])('reads a file %s', async (_form, content) => {
  expect(await previewImport(content)).toMatchObject({
    moodEntries: [
      { date: '2026-05-02', mood: 3, tags: [], note: '' },
      {
        date: '2026-05-03',
        mood: 4,
        tags: ['work', 'friends', 'café'],
        note: 'Woke early\n\nSleep Quality: 4/10 points\n\nDinner\n\nSoup, bread\nand "cake"',
      },
    ],
    openQuestions: [{ kind: 'moodLevels', labels: [{ label: 'sleepy', entryCount: 1 }] }],
  });
});

test.each([
  ['28 September', '2018-09-28'],
  ['April 12', '2018-04-12'],
  ['8. Jan', '2018-01-08'],
  ['21 settembre', '2018-09-21'],
])('reads %s beside a year column', async (dateText, date) => {
  const plan = await previewImport(`year,date,mood,activities\n2018,${dateText},good,`);
  expect(plan.moodEntries).toMatchObject([{ date }]);
});

test('orders 12-hour times, with any kind of space', async () => {
  const plan = await previewRows(
    '2026-05-03,12:30 am,good,,a',
    '2026-05-03,1:49\u202FPM,good,,c',
    '2026-05-03,12:05 PM,good,,b',
  );
  expect(plan.moodEntries).toMatchObject([{ note: 'a\n\nb\n\nc' }]);
});

test('keeps a row whose time is unreadable', async () => {
  expect((await previewRows('2026-05-03,noon,good,,')).moodEntries).toMatchObject([{ mood: 4 }]);
});

test('knows the default labels of another language', async () => {
  const plan = await previewRows('2026-05-03,,Lausig ,,', '2026-05-02,,ok,,');
  expect(plan.moodEntries).toMatchObject([{ mood: 3 }, { mood: 1 }]);
});

test('does not give a custom label the level it has in another language', async () => {
  const plan = await previewRows('2026-05-03,,good,,', '2026-05-02,,ok,,');
  expect(plan.openQuestions).toMatchObject([{ labels: [{ label: 'ok', level: null }] }]);
});

test('does not take the language from labels that several languages use', async () => {
  const plan = await previewRows('2026-05-03,,super,,', '2026-05-02,,ok,,', '2026-05-01,,good,,');
  expect(plan.moodEntries).toMatchObject([{ date: '2026-05-01', mood: 4 }]);
});

test.each([
  ['<p>One</p><ul><li><b>Two</b></li></ul>', 'One\nTwo'],
  ['One<div>Two</div>Three<ul><li>Four</li></ul>', 'One\nTwo\nThree\nFour'],
  ['<font color=red>Tea</font> &amp; &lt;b&gt;', 'Tea & <b>'],
  ['I <3 you and a<b but c>d', 'I <3 you and a<b but c>d'],
])('converts the note %s to text', async (html, note) => {
  expect((await previewRows(`2026-05-03,,good,,${html}`)).moodEntries).toMatchObject([{ note }]);
});

test('asks for the order of day and month', async () => {
  expect((await previewRows('03/05/2026,,good,,')).openQuestions[0].kind).toBe('dateOrder');
});

test.each([
  ['2026-05-03,,go', 'It is incomplete, so the file may be cut off.'],
  ['2026-05-03,,,,Soup', 'It has no mood.'],
])('lists the row %s as unreadable', async (row, problem) => {
  expect((await previewRows(row)).openQuestions).toMatchObject([
    { rows: [{ rowNumber: 2, problem }] },
  ]);
});

test('rejects an unclosed quote', async () => {
  await expect(previewRows('2026-05-03,,good,,"Cut off')).rejects.toThrow(
    'Row 2 has a misplaced or unclosed quote.',
  );
});

test('counts a column that Daylio does not write as left out', async () => {
  const { skipped } = await previewImport('full_date,mood,activities,steps\n2026-05-03,good,,9000');
  expect(skipped).toMatchObject([{ reason: 'ignoredColumn', count: 1 }]);
});

test('asks about a repeated column name', async () => {
  const plan = await previewImport('full_date,mood,activities,Mood\n2026-05-03,good,,bad');
  expect(plan.openQuestions).toMatchObject([{ kind: 'columns' }]);
});
