import type { ImportedFile, ImportedJournal } from '../domain/import/importedJournal';
import type { ProgressListener } from '../lib/progress';
import type { CsvTable } from './csv/csvTable';

export interface ParseOptions {
  nowMs: number;
  /** The zone of a time that has no offset. */
  timeZone: string;
  /** For an encrypted backup. */
  passphrase?: string;
  onProgress: ProgressListener;
}

export interface JsonFormat {
  matchesJson(json: unknown): boolean;
  parseJson(json: unknown, options: ParseOptions): Promise<ImportedFile>;
}

export interface CsvFormat {
  /** `columnNames` are in lower snake case. */
  matchesHeader(columnNames: readonly string[]): boolean;
  parseTable(table: CsvTable, options: ParseOptions): Promise<ImportedJournal>;
}
