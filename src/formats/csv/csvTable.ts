import type { ImportAnswers, ImportQuestion, UnreadableRow } from '../../domain/import/questions';
import type { ParseResult } from '../../lib/parseResult';
import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import { assertColumnCount } from '../limits';
import { describeRow, getCellText, readCsvRows, type CsvRow } from './csvRows';

/** A spreadsheet can have a title and other rows above its header. */
const MAX_HEADER_ROW_COUNT = 10;

export interface TableStart {
  header: CsvRow | null;
  firstRowNumber: number;
}

export interface CsvColumn {
  index: number;
  /** As the header writes it, or else `Column 3`. */
  title: string;
}

export interface CsvTable {
  delimiter: string;
  header: CsvRow | null;
  /** The columns that have a value in one of `rows`. */
  columns: readonly CsvColumn[];
  /** The rows below the header that are neither empty nor a repeat of it. */
  rows: readonly CsvRow[];
  /** The last row, if it is the only short one and has no line end. */
  truncatedRow: CsvRow | null;
}

/** Returns `title` as lower-case letters and digits. */
export function foldTitle(title: string): string {
  return title.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** `isHeader` receives the trimmed text of a row's cells. */
export function findHeaderStart(
  sampleRows: readonly CsvRow[],
  isHeader: (titles: readonly string[]) => boolean,
): TableStart | null {
  const header = sampleRows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .find(({ cells }) => isHeader([...cells.values()].map((cell) => cell.trim())));
  return header === undefined ? null : { header, firstRowNumber: header.rowNumber + 1 };
}

/** Files that were pasted together repeat their header. */
function isHeaderRepeat(row: CsvRow, header: CsvRow | null): boolean {
  return (
    row.cells.size === header?.cells.size &&
    [...row.cells.keys()].every((index) => getCellText(row, index) === getCellText(header, index))
  );
}

function listColumns(rows: readonly CsvRow[], header: CsvRow | null): CsvColumn[] {
  const indexes = new Set<number>();
  rows.forEach(({ cells }) => cells.forEach((_text, index) => indexes.add(index)));
  assertColumnCount(indexes.size);
  return [...indexes]
    .filter((index) => header === null || index < header.cellCount)
    .sort((first, second) => first - second)
    .map((index) => ({ index, title: header?.cells.get(index)?.trim() ?? `Column ${index + 1}` }));
}

export async function readCsvTable(
  text: string,
  { delimiter, header, firstRowNumber }: TableStart & { delimiter: string },
  onProgress: ProgressListener,
): Promise<CsvTable> {
  const rows = (await readCsvRows(text, delimiter, onProgress)).filter(
    (row) => row.rowNumber >= firstRowNumber && !isHeaderRepeat(row, header),
  );
  const firstShortRow = rows.find((row) => row.cellCount < (header?.cellCount ?? 0)) ?? null;
  const truncatedRow = firstShortRow === rows.at(-1) && !text.endsWith('\n') ? firstShortRow : null;
  return { delimiter, header, columns: listColumns(rows, header), rows, truncatedRow };
}

/** Rejects a row whose cells can be incomplete or in the wrong columns. */
function checkRowWidth(row: CsvRow, { header, truncatedRow }: CsvTable): { error: string } | null {
  if (row === truncatedRow) {
    return { error: 'It is incomplete, so the file may be cut off.' };
  }
  const width = header?.cellCount ?? Infinity;
  return row.cellCount > width && [...row.cells.keys()].some((index) => index >= width)
    ? { error: 'It has more cells than the header, so a value may have been split in two.' }
    : null;
}

interface ParsedRows<Value> {
  values: Value[];
  unreadableRowCount: number;
  /** Lists the unreadable rows, if there are any. */
  questions: ImportQuestion[];
}

/** Calls `parseRow` for each row in order. A row with an error is skipped. */
export async function parseRows<Value>(
  table: CsvTable,
  parseRow: (row: CsvRow) => ParseResult<Value>,
  { answers, onProgress }: { answers: ImportAnswers; onProgress: ProgressListener },
): Promise<ParsedRows<Value>> {
  const rows: UnreadableRow[] = [];
  const values = await flatMapInBatches(
    table.rows,
    (row) => {
      const result = checkRowWidth(row, table) ?? parseRow(row);
      if ('value' in result) {
        return [result.value];
      }
      rows.push({ rowNumber: row.rowNumber, text: describeRow(row), problem: result.error });
      return [];
    },
    onProgress,
  );
  const skippedRowNumbers = new Set(answers.unreadableRows);
  const isOpen = rows.some(({ rowNumber }) => !skippedRowNumbers.has(rowNumber));
  return {
    values,
    unreadableRowCount: rows.length,
    questions: rows.length === 0 ? [] : [{ kind: 'unreadableRows', isOpen, rows }],
  };
}
