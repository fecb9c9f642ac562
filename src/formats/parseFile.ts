import type { ImportedFile } from '../domain/import/importedJournal';
import { yieldToEventLoop } from '../lib/progress';
import { UserFacingError } from '../lib/userFacingError';
import { backupFormat } from './backup/backupFormat';
import { readCsvTable } from './csv/csvTable';
import { ingestionCsvFormat } from './csv/ingestionCsvImport';
import { moodCsvFormat } from './csv/moodCsvImport';
import { daylioBackupFormat } from './daylio/daylioBackup';
import { daylioCsvFormat } from './daylio/daylioCsv';
import { readFileContent } from './fileContent';
import type { CsvFormat, JsonFormat, ParseOptions } from './format';
import { importFileFormat } from './importFile/importFile';
import { pixelsFormat } from './pixels';
import { pixyFormat } from './pixy';
import { psychonautWikiFormat } from './psychonautWiki/psychonautWiki';

/** The first match wins. `importFileFormat` is last, because other formats share its keys. */
const JSON_FORMATS: readonly JsonFormat[] = [
  backupFormat,
  daylioBackupFormat,
  pixelsFormat,
  pixyFormat,
  psychonautWikiFormat,
  importFileFormat,
];

const CSV_FORMATS: readonly CsvFormat[] = [daylioCsvFormat, ingestionCsvFormat, moodCsvFormat];

/** Detects the format from the content. Rejects with a `UserFacingError` that names the problem. */
export async function parseFile(bytes: Uint8Array, options: ParseOptions): Promise<ImportedFile> {
  // Decoding is one synchronous step, so the progress screen has to render before it.
  await yieldToEventLoop();
  const content = readFileContent(bytes);
  if (content.kind === 'json') {
    const format = JSON_FORMATS.find(({ matchesJson }) => matchesJson(content.json));
    if (format !== undefined) {
      return format.parseJson(content.json, options);
    }
  } else {
    for (const format of CSV_FORMATS) {
      const table = readCsvTable(content.text, format.matchesHeader);
      if (table !== null) {
        return format.parseTable(table, options);
      }
    }
  }
  throw new UserFacingError(
    'This file’s format isn’t recognized. Choose a supported app’s unchanged export, or a CSV with Date and Substance columns.',
  );
}
