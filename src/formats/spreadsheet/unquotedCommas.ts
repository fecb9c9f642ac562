// In a file that was typed as text, a comma inside a value splits its cell and shifts the others.

import type { ColumnField, ImportAnswers, ImportQuestion } from '../../domain/import/questions';
import { describeRow, getCellText, type CsvRow } from '../csv/csvRows';
import type { CsvTable } from '../csv/csvTable';
import type { SheetColumn } from './columns';

const WHOLE_PART = /^\s*~?\d+$/;
/** `5`, `5 mg` or `5 tabs`. */
const DECIMAL_PART = /^\d+(?: ?\p{L}+)?\s*$/u;
const NUMERIC_FIELDS: readonly ColumnField[] = [
  'date',
  'time',
  'mood',
  'sleep',
  'craving',
  'estimate',
  'substanceDose',
];

interface RepairedRows {
  rows: readonly CsvRow[];
  /** The rows that cannot be read until the question is answered. */
  ambiguousRows: ReadonlySet<CsvRow>;
  questions: ImportQuestion[];
}

/** Joins the cells from `firstIndex` to `lastIndex`, and moves the later ones up. */
function joinCells(row: CsvRow, firstIndex: number, lastIndex: number): CsvRow {
  const shift = lastIndex - firstIndex;
  const cells = new Map<number, string>();
  for (const [index, text] of row.cells) {
    const newIndex = index <= firstIndex ? index : Math.max(firstIndex, index - shift);
    const previousText = cells.get(newIndex);
    cells.set(newIndex, previousText === undefined ? text : `${previousText},${text}`);
  }
  return { ...row, cellCount: row.cellCount - shift, cells };
}

/** Cells past a final Note column that begin with a space are the rest of its sentence. */
function joinSplitNote(row: CsvRow, noteIndex: number): CsvRow {
  if (row.cellCount <= noteIndex + 1 || !row.cells.has(noteIndex)) {
    return row;
  }
  const isSentence = [...row.cells].every(([index, text]) => index <= noteIndex || /^ /.test(text));
  return isSentence ? joinCells(row, noteIndex, row.cellCount - 1) : row;
}

function isNumericColumn(column: SheetColumn | undefined, rows: readonly CsvRow[]): boolean {
  if (column === undefined) {
    return false;
  }
  if (column.field !== 'extra' && column.field !== 'ignored') {
    return NUMERIC_FIELDS.includes(column.field);
  }
  const numberCount = rows.filter((row) => /^\d+$/.test(getCellText(row, column.index))).length;
  return numberCount > Math.max(1, rows.length / 2);
}

/** Returns the rows in which an unquoted `1,5` can have become the dose 1 and the next cell `5`. */
function listSplitDoseRows(table: CsvTable, doseIndex: number, nextColumn?: SheetColumn): CsvRow[] {
  const expectsNumber = isNumericColumn(nextColumn, table.rows);
  return table.rows.filter(
    ({ cells, cellCount }) =>
      WHOLE_PART.test(cells.get(doseIndex) ?? '') &&
      DECIMAL_PART.test(cells.get(doseIndex + 1) ?? '') &&
      (!expectsNumber || cellCount > (table.header?.cellCount ?? Infinity)),
  );
}

function joinSplitDoses(
  table: CsvTable,
  columns: readonly SheetColumn[],
  { splitDose: answer }: ImportAnswers,
): RepairedRows {
  const doseIndex = columns.find(({ field }) => field === 'dose')?.index ?? -1;
  const nextColumn = columns.find(({ index }) => index === doseIndex + 1);
  const splitRows = new Set(listSplitDoseRows(table, doseIndex, nextColumn));
  const [exampleRow] = splitRows;
  if (exampleRow === undefined) {
    return { rows: table.rows, ambiguousRows: splitRows, questions: [] };
  }
  const example = {
    rowText: describeRow(joinCells(exampleRow, doseIndex, doseIndex + 1)),
    doseText: getCellText(exampleRow, doseIndex),
    nextTitle: nextColumn?.title ?? `Column ${doseIndex + 2}`,
    nextText: getCellText(exampleRow, doseIndex + 1),
  };
  return {
    rows: table.rows.map((row) =>
      answer === 'oneCell' && splitRows.has(row) ? joinCells(row, doseIndex, doseIndex + 1) : row,
    ),
    ambiguousRows: answer === undefined ? splitRows : new Set(),
    questions: [
      { kind: 'splitDose', isOpen: answer === undefined, example, answer: answer ?? null },
    ],
  };
}

export function repairUnquotedCommas(
  table: CsvTable,
  columns: readonly SheetColumn[],
  answers: ImportAnswers,
): RepairedRows {
  if (table.delimiter !== ',') {
    return { rows: table.rows, ambiguousRows: new Set(), questions: [] };
  }
  const repaired = joinSplitDoses(table, columns, answers);
  const noteIndex = columns.find(({ field }) => field === 'note')?.index;
  if (noteIndex === undefined || noteIndex + 1 !== table.header?.cellCount) {
    return repaired;
  }
  const rows = repaired.rows.map((row) =>
    repaired.ambiguousRows.has(row) ? row : joinSplitNote(row, noteIndex),
  );
  return { ...repaired, rows };
}
