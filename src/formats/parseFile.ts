import type { ImportedJournal } from '../domain/import/importedJournal';
import { yieldToEventLoop } from '../domain/progress';
import { UserFacingError } from '../domain/userFacingError';
import { readCsvTable } from './csvTable';
import { daylioBackupFormat } from './daylio/daylioBackup';
import { daylioCsvFormat } from './daylio/daylioCsv';
import { readFileContent } from './fileContent';
import type { CsvFormat, JsonFormat, ParseOptions } from './format';
import { importFileFormat } from './importFile';
import { pixelsFormat } from './pixels';
import { pixyFormat } from './pixy';
import { psychonautWikiFormat } from './psychonautWiki/psychonautWiki';

/** The first match wins. `importFileFormat` is last, because other formats share its keys. */
const JSON_FORMATS: readonly JsonFormat[] = [
  daylioBackupFormat,
  pixelsFormat,
  pixyFormat,
  psychonautWikiFormat,
  importFileFormat,
];

const CSV_FORMATS: readonly CsvFormat[] = [daylioCsvFormat];

/** Detects the format from the content. Rejects with a `UserFacingError` that names the problem. */
export async function parseFile(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ImportedJournal> {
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
      const rows = readCsvTable(content.text, format.matchesHeader);
      if (rows !== null) {
        return format.parseRows(rows, options);
      }
    }
  }
  throw new UserFacingError(
    'This file’s format isn’t recognized. Choose an export from PsychonautWiki Journal, Daylio, Pixels or Pixy, with its column or field names unchanged.',
  );
}
