import type { ImportedMoodEntry } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { moodLevelSchema } from '../../domain/schemas/moodEntry';
import { flatMapInBatches } from '../../lib/progress';
import { detectDayMonthOrder, parseDate, type DayMonthOrder } from '../fields/date';
import { requireField } from '../fields/requireField';
import { requireRecord } from '../fields/requireRecord';
import type { CsvFormat } from '../format';
import type { HeaderColumn } from './csvHeader';
import type { CsvRow } from './csvTable';
import { describeExtraCells, listExtraColumns } from './extraColumns';
import { unescapeFormula } from './formulaEscape';
import { TAG_SEPARATOR } from './moodCsvExport';

const LEVEL_COLUMN_NAME = 'mood_(1_to_5)';
const COLUMN_NAMES = ['date', LEVEL_COLUMN_NAME, 'mood', 'tags', 'note'];

function parseRow(
  row: CsvRow,
  order: DayMonthOrder,
  extraColumns: readonly HeaderColumn[],
): ImportedMoodEntry {
  const rowName = `Row ${row.rowNumber}`;
  const { date = '', tags = '', note = '', [LEVEL_COLUMN_NAME]: level } = row.cells;
  return {
    date: requireField(parseDate(date, order), rowName, 'date'),
    mood: requireRecord(moodLevelSchema, Number(level), `${rowName}, mood`),
    tags: unescapeFormula(tags).split(TAG_SEPARATOR),
    note: joinParagraphs([unescapeFormula(note), describeExtraCells(row, extraColumns)]),
    sortKey: 0,
  };
}

/** The app's own mood export. A plain Mood column would not identify its scale. */
export const moodCsvFormat: CsvFormat = {
  matchesHeader: (columnNames) =>
    columnNames.includes('date') && columnNames.includes(LEVEL_COLUMN_NAME),

  async parseTable(table, { onProgress }) {
    const order = detectDayMonthOrder(table.rows.map(({ cells }) => cells.date ?? ''));
    const extraColumns = listExtraColumns(table, COLUMN_NAMES);
    const counts: ReasonCounts = {};
    addCount(counts, 'movedColumn', extraColumns.length);
    const moodEntries = await flatMapInBatches(
      table.rows,
      (row) => [parseRow(row, order, extraColumns)],
      onProgress,
    );
    return { source: 'Spreadsheet', experiences: [], moodEntries, counts };
  },
};
