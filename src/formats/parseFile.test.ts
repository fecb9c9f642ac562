import { zipSync } from 'fflate';
import {
  buildDaylioArchive,
  previewImport,
  readImportFixture,
} from '../../test/fixtures/importFiles';

test.each([
  ['import-file.json', 'JSON file'],
  ['journal-flat.json', 'PsychonautWiki Journal'],
  ['journal-legacy.json', 'PsychonautWiki Journal'],
  ['journal-modern.json', 'PsychonautWiki Journal'],
  ['daylio.csv', 'Daylio'],
  ['daylio-backup.json', 'Daylio'],
  ['pixels.json', 'Pixels'],
  ['pixy.json', 'Pixy'],
  ['spreadsheet.csv', 'Spreadsheet'],
])('detects %s behind a byte order mark as %s', async (name, source) => {
  const bytes = Uint8Array.from([0xef, 0xbb, 0xbf, ...readImportFixture(name)]);
  expect((await previewImport(bytes)).source).toBe(source);
});

const archive = buildDaylioArchive(readImportFixture('daylio-backup.json'));

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['an empty object', '{}', 'This file is empty.'],
  ['truncated JSON', '{"version": 1, "experiences": [', 'cut off or isn’t valid JSON'],
  ['a truncated archive', archive.slice(0, 100), 'cut off or damaged'],
  ['an image', Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 0, 0]), 'isn’t UTF-8 text'],
  ['Latin-1 text', Buffer.from('{"unit": "µg"}', 'latin1'), 'isn’t UTF-8'],
  ['UTF-16 text', Buffer.from('\uFEFF{"version": 1}', 'utf16le'), 'isn’t UTF-8'],
  ['unknown JSON', { recipes: [] }, 'isn’t recognized'],
  ['a Piru backup', { piruExportVersion: 2, sessions: [] }, '“PsychonautWiki Format”'],
  ['values in 201 columns', `2026-03-25${',x'.repeat(200)}`, 'more than 200 columns'],
  [
    'an endless row',
    `Date,Drug\n2026-03-25,"${'x'.repeat(2_000_000)}`,
    'Row 2 has an unclosed quote',
  ],
  ['unknown CSV', 'name,price\ntea,2', 'isn’t recognized'],
  ['another ZIP archive', zipSync({ 'a.txt': new Uint8Array(1) }), 'not a Daylio backup'],
  ['a file over 50 MB', new Uint8Array(50 * 1024 * 1024 + 1), 'larger than 50 MB'],
  ['too many entries', { version: 1, moods: Array(400_001).fill(0) }, 'more than 400,000 entries'],
  ['too many experiences', { version: 1, experiences: Array(40_001).fill(0) }, 'up to 40,000'],
])('rejects %s', async (_description, content, message) => {
  await expect(previewImport(content)).rejects.toThrow(message);
});
