// Writes assets/pdfFonts from two weights of Inter. They are JSON, so every bundler can load them.

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont } from '@cantoo/fontkit';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/pdfFonts');

/** Characters that need no shaping: each has one glyph, which is drawn from left to right. */
const CHARACTER_PATTERN =
  /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{P}\p{S}\p{N}µʻʼ \u00A0\u202F]/u;
const COMBINING_MARK_PATTERN = /\p{M}/u;

/** The license notice and its URL, which each copy of the font must carry. */
const LICENSE_NAME_IDS = [13, 14];

const SUBSET_OPTIONS = {
  targetFormat: 'truetype',
  noHinting: true,
  preserveNameIds: LICENSE_NAME_IDS,
  dropTables: ['GDEF', 'GPOS', 'GSUB'],
} as const;

function listCharacters(fontPath: string): string[] {
  const font = createFont(readFileSync(fontPath));
  if (!('characterSet' in font)) {
    throw new Error(`${fontPath} is a font collection, expected a single font`);
  }
  return font.characterSet
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter(
      (character) => CHARACTER_PATTERN.test(character) && !COMBINING_MARK_PATTERN.test(character),
    );
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

async function writeFonts(regularPath: string, semiboldPath: string): Promise<void> {
  const semiboldCharacters = new Set(listCharacters(semiboldPath));
  const characters = listCharacters(regularPath)
    .filter((character) => semiboldCharacters.has(character))
    .join('');
  const encodeFont = async (fontPath: string): Promise<string> =>
    (await subsetFont(readFileSync(fontPath), characters, SUBSET_OPTIONS)).toString('base64');
  writeJson('coverage.json', { characters });
  writeJson('fonts.json', {
    regular: await encodeFont(regularPath),
    semibold: await encodeFont(semiboldPath),
  });
}

const [regularPath, semiboldPath] = process.argv.slice(2);
if (regularPath === undefined || semiboldPath === undefined) {
  console.error('Usage: npm run fonts:build -- REGULAR_TTF_PATH SEMIBOLD_TTF_PATH');
  process.exit(2);
}
void writeFonts(regularPath, semiboldPath);
