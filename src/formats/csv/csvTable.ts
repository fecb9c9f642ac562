import Papa from 'papaparse';
import { UserFacingError } from '../../lib/userFacingError';
import { assertEntryCount } from '../limits';
import { createParseConfig, findHeader, type CsvHeader, type HeaderPredicate } from './csvHeader';

/** `1,5` without quotes, once it is split into two cells and joined again. */
const SPLIT_DECIMAL = /(?:^|,)\s*\d+,\d/;

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting the header and empty rows. */
  rowNumber: number;
  /** Trimmed text by column name. */
  cells: Partial<Record<string, string>>;
  untrimmedCells: Partial<Record<string, string>>;
}

export interface CsvTable {
  header: CsvHeader;
  /** The non-empty rows below the header. */
  rows: readonly CsvRow[];
}

interface RawRow {
  rowNumber: number;
  cells: readonly string[];
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** In a file whose first line ends with LF, a carriage return is part of a cell's text. */
function normalizeLineEnds(text: string): string {
  return /^[^\n\r]*\r/.test(text) ? text.replace(/\r\n?/g, '\n') : text;
}

/** Drops empty rows as it reads, because a spreadsheet can write a million of them. */
function readRawRows(text: string, header: CsvHeader): RawRow[] {
  const rows: RawRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...createParseConfig(header.delimiter),
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${rowNumber} has a misplaced or unclosed quote. Correct it, or export the file again.`,
        );
      }
      if (rowNumber > header.rowNumber && cells.some(hasText)) {
        rows.push({ rowNumber, cells });
        assertEntryCount(rows.length);
      }
    },
  });
  // Short rows are allowed, unless the only one is the last and has no line end.
  const firstShortRow = rows.find(({ cells }) => cells.length < header.columns.length);
  if (firstShortRow?.rowNumber === rowNumber) {
    throw new UserFacingError(
      `Row ${rowNumber} is incomplete, so the file may be cut off. If it isn’t, end the row with a line break.`,
    );
  }
  return rows;
}

/** Trailing empty cells are allowed, unless a decimal comma can have shifted the row. */
function assertRowWidth({ rowNumber, cells }: RawRow, { columns, delimiter }: CsvHeader): void {
  const surplusCells = cells.slice(columns.length);
  if (surplusCells.length === 0) {
    return;
  }
  if (surplusCells.some(hasText) || SPLIT_DECIMAL.test(cells.join(delimiter))) {
    throw new UserFacingError(
      `Row ${rowNumber} has more cells than the header. Put quotes around a text or number that contains the separator.`,
    );
  }
}

function toCsvRow({ rowNumber, cells }: RawRow, { columns }: CsvHeader): CsvRow {
  const row: CsvRow = { rowNumber, cells: {}, untrimmedCells: {} };
  columns.forEach(({ name }, index) => {
    row.cells[name] = cells[index]?.trim();
    row.untrimmedCells[name] = cells[index];
  });
  return row;
}

/** Returns null if no row satisfies `matchesHeader`. */
export function readCsvTable(text: string, matchesHeader: HeaderPredicate): CsvTable | null {
  const normalizedText = normalizeLineEnds(text);
  const header = findHeader(normalizedText, matchesHeader);
  if (header === null) {
    return null;
  }
  const rawRows = readRawRows(normalizedText, header);
  rawRows.forEach((row) => assertRowWidth(row, header));
  return { header, rows: rawRows.map((row) => toCsvRow(row, header)) };
}
