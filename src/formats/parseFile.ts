import type { ImportedFile } from '../domain/import/importedJournal';
import { splitProgress } from '../lib/progress';
import { UserFacingError } from '../lib/userFacingError';
import { backupFormat } from './backup/backupFormat';
import { normalizeLineEnds, readCsvSample } from './csv/csvRows';
import { readCsvTable } from './csv/csvTable';
import { daylioBackupFormat } from './daylio/daylioBackup';
import { daylioCsvFormat } from './daylio/daylioCsv';
import type { FileContent } from './fileContent';
import type { CsvFormat, JsonFormat, ParseOptions } from './format';
import { importFileFormat } from './importFile/importFile';
import { hasKey } from './jsonRecords';
import { pixelsFormat } from './pixels';
import { pixyFormat } from './pixy';
import { psychonautWikiFormat } from './psychonautWiki/psychonautWiki';
import { spreadsheetFormat } from './spreadsheet/spreadsheet';

/** The first match wins. `importFileFormat` is last, because other formats share its keys. */
const JSON_FORMATS: readonly JsonFormat[] = [
  backupFormat,
  daylioBackupFormat,
  pixelsFormat,
  pixyFormat,
  psychonautWikiFormat,
  importFileFormat,
];

const CSV_FORMATS: readonly CsvFormat[] = [daylioCsvFormat, spreadsheetFormat];

const UNKNOWN_FORMAT_MESSAGE =
  'This file’s format isn’t recognized. Choose a supported app’s unchanged export, or a CSV with a column of dates that include the year.';

function parseJsonContent(json: unknown, options: ParseOptions): Promise<ImportedFile> {
  if (hasKey(json, 'piruExportVersion')) {
    throw new UserFacingError(
      'This is a Piru backup. In Piru, export as “PsychonautWiki Format”, and choose that file.',
    );
  }
  const format = JSON_FORMATS.find(({ matchesJson }) => matchesJson(json));
  if (format === undefined) {
    throw new UserFacingError(UNKNOWN_FORMAT_MESSAGE);
  }
  return format.parseJson(json, options);
}

async function parseCsvContent(text: string, options: ParseOptions): Promise<ImportedFile> {
  const { delimiter, rows } = readCsvSample(text);
  for (const format of CSV_FORMATS) {
    const tableStart = format.findTableStart(rows);
    if (tableStart !== null) {
      const [onReadProgress, onProgress] = splitProgress(options.onProgress, 1, 4);
      const table = await readCsvTable(text, { ...tableStart, delimiter }, onReadProgress);
      return format.parseTable(table, { ...options, onProgress });
    }
  }
  throw new UserFacingError(UNKNOWN_FORMAT_MESSAGE);
}

/** Detects the format from the content. Rejects with a `UserFacingError` that names the problem. */
export async function parseFile(
  content: FileContent,
  options: ParseOptions,
): Promise<ImportedFile> {
  return content.kind === 'json'
    ? parseJsonContent(content.json, options)
    : parseCsvContent(normalizeLineEnds(content.text), options);
}
