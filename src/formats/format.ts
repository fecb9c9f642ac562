import type { ImportedJournal } from '../domain/import/importedJournal';
import type { ProgressListener } from '../domain/progress';
import type { CsvRow } from './csvTable';

export interface ParseOptions {
  nowMs: number;
  /** The zone of a time that has no offset. */
  timeZone: string;
  onProgress: ProgressListener;
}

export interface JsonFormat {
  matchesJson(json: unknown): boolean;
  parseJson(json: unknown, options: ParseOptions): Promise<ImportedJournal>;
}

export interface CsvFormat {
  /** `columnNames` are in lower snake case. */
  matchesHeader(columnNames: readonly string[]): boolean;
  parseRows(rows: readonly CsvRow[], options: ParseOptions): Promise<ImportedJournal>;
}
