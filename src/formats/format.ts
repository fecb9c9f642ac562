import type { ImportedFile, ImportedJournal } from '../domain/import/importedJournal';
import type { ImportAnswers } from '../domain/import/questions';
import type { ProgressListener } from '../lib/progress';
import type { CsvRow } from './csv/csvRows';
import type { CsvTable, TableStart } from './csv/csvTable';

export interface ParseOptions {
  nowMs: number;
  /** The zone of a time that has no offset. */
  timeZone: string;
  answers: ImportAnswers;
  /** For an encrypted backup. */
  passphrase?: string;
  onProgress: ProgressListener;
}

export interface JsonFormat {
  matchesJson(json: unknown): boolean;
  parseJson(json: unknown, options: ParseOptions): Promise<ImportedFile>;
}

export interface CsvFormat {
  /** Returns null if the file that begins with `sampleRows` is not in this format. */
  findTableStart(sampleRows: readonly CsvRow[]): TableStart | null;
  parseTable(table: CsvTable, options: ParseOptions): Promise<ImportedJournal>;
}
