import Papa from 'papaparse';
import { UserFacingError } from '../../domain/userFacingError';
import { assertEntryCount } from '../limits';

const DELIMITERS = [',', ';', '\t'];
/** A spreadsheet can have a title or empty rows above its header. */
const MAX_HEADER_ROW_NUMBER = 10;

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting the header and empty rows. */
  rowNumber: number;
  /** Trimmed text by column name, in lower snake case. */
  cells: Partial<Record<string, string>>;
  untrimmedCells: Partial<Record<string, string>>;
}

export interface CsvTable {
  delimiter: string;
  columnNames: readonly string[];
  /** The non-empty rows below the header. */
  rows: readonly CsvRow[];
}

interface Header {
  delimiter: string;
  rowNumber: number;
  columnNames: string[];
}

type HeaderPredicate = (columnNames: readonly string[]) => boolean;

function toColumnName(cell: string): string {
  return cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Papa Parse guesses the delimiter from row widths, which a title row or a note misleads. */
function findHeader(text: string, matchesHeader: HeaderPredicate): Header | undefined {
  return DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((row, index) => ({
      delimiter,
      rowNumber: index + 1,
      columnNames: row.map(toColumnName),
    })),
  ).find(({ columnNames }) => matchesHeader(columnNames));
}

function toCsvRow(row: readonly string[], rowNumber: number, { columnNames }: Header): CsvRow {
  if (row.slice(columnNames.length).some(hasText)) {
    throw new UserFacingError(
      `Row ${rowNumber} has more cells than the header. Put quotes around text that contains the separator.`,
    );
  }
  const indexByColumn = (cells: readonly string[]): CsvRow['cells'] =>
    Object.fromEntries(columnNames.slice(0, row.length).map((name, index) => [name, cells[index]]));
  return {
    rowNumber,
    cells: indexByColumn(row.map((cell) => cell.trim())),
    untrimmedCells: indexByColumn(row),
  };
}

function assertUniqueColumns({ columnNames }: Header): void {
  const seenNames = new Set<string>();
  for (const name of columnNames.filter(hasText)) {
    if (seenNames.has(name)) {
      throw new UserFacingError(`Two columns are named “${name}”. Remove or rename one.`);
    }
    seenNames.add(name);
  }
}

/** Short rows are allowed, unless the only one is the last and has no line end. */
function assertCompleteLastRow(table: readonly string[][], header: Header): void {
  const firstShortRow = table
    .slice(header.rowNumber)
    .find((row) => row.length < header.columnNames.length && row.some(hasText));
  if (firstShortRow === table.at(-1)) {
    throw new UserFacingError(`Row ${table.length} is incomplete. The file may be cut off.`);
  }
}

/** In a file whose first line ends with LF, a carriage return is part of a cell's text. */
function normalizeLineEnds(text: string): string {
  return /^[^\n\r]*\r/.test(text) ? text.replace(/\r\n?/g, '\n') : text;
}

/** Returns null if no row satisfies `matchesHeader`. */
export function readCsvTable(text: string, matchesHeader: HeaderPredicate): CsvTable | null {
  const normalizedText = normalizeLineEnds(text);
  const header = findHeader(normalizedText, matchesHeader);
  if (header === undefined) {
    return null;
  }
  assertUniqueColumns(header);
  const { delimiter, columnNames } = header;
  const { data, errors } = Papa.parse<string[]>(normalizedText, { delimiter, newline: '\n' });
  assertEntryCount(data.length - header.rowNumber);
  const invalidRowIndex = errors[0]?.row;
  if (invalidRowIndex !== undefined) {
    throw new UserFacingError(
      `Row ${invalidRowIndex + 1} has an unmatched quote. The file may be cut off.`,
    );
  }
  assertCompleteLastRow(data, header);
  const rows = data.flatMap((row, index) =>
    index >= header.rowNumber && row.some(hasText) ? toCsvRow(row, index + 1, header) : [],
  );
  return { delimiter, columnNames, rows };
}
