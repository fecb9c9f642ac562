import type { ImportedExperience, ImportedJournal } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { hasRequiredFields } from '../../domain/import/questions';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { assertRecordCount } from '../../domain/journal/limits';
import { getLocalDate } from '../../domain/time/localTime';
import { groupBy } from '../../lib/arrays/groupBy';
import { getCellText, type CsvRow } from '../csv/csvRows';
import {
  findHeaderStart,
  foldTitle,
  parseRows,
  type CsvTable,
  type TableStart,
} from '../csv/csvTable';
import { isDateCell } from '../csv/dateCells';
import { readDateColumn } from '../csv/dateColumn';
import { DAILY_LOG_ID_PREFIX } from '../csv/ingestionCsvExport';
import type { CsvFormat, ParseOptions } from '../format';
import { assertEntryCount } from '../limits';
import { assignColumns, type ColumnAssignment, type SheetColumn } from './columns';
import { findTitleField, LEVEL_TITLES } from './columnTitles';
import { listDoseQuestions } from './doseCells';
import { suggestMoodLevels } from './moodCells';
import { parseRowRecords, type RowContext, type RowRecords } from './rowRecords';
import { unassignInvalidScales } from './scaleColumns';
import { toSheetRow, TOTAL_LABEL, type ColumnIndexes } from './sheetRow';
import { readRowDates } from './timeCells';
import { repairUnquotedCommas } from './unquotedCommas';

const SOURCE = 'Spreadsheet';

function hasKnownTitles(titles: readonly string[]): boolean {
  const fields = titles.map((title) => findTitleField(title)?.field);
  return (
    (fields.includes('date') || fields.includes('time')) &&
    (fields.includes('substance') || fields.includes('mood'))
  );
}

/** The table starts with its first date. The widest row above that is the header. */
function findStartByDates(sampleRows: readonly CsvRow[]): TableStart | null {
  const dateCells = sampleRows.flatMap((row) =>
    [...row.cells].flatMap(([columnIndex, text]) => (isDateCell(text) ? { row, columnIndex } : [])),
  );
  const [dateColumn] = [...groupBy(dateCells, ({ columnIndex }) => columnIndex).values()].sort(
    (first, second) => second.length - first.length,
  );
  const splitRows = sampleRows.filter(({ cells }) => cells.size > 1);
  if (dateColumn === undefined || splitRows.length === 0) {
    return null;
  }
  const firstRowNumber = dateColumn[0].row.rowNumber;
  const [header] = splitRows
    .filter(({ rowNumber }) => rowNumber < firstRowNumber)
    .sort((first, second) => second.cells.size - first.cells.size);
  return header === undefined
    ? { header: null, firstRowNumber }
    : { header, firstRowNumber: header.rowNumber + 1 };
}

/** A row without a date whose first cell says `Total`, unless that is a note beside a substance. */
function isTotalRow(row: CsvRow, columnIndexes: ColumnIndexes): boolean {
  const [firstIndex] = row.cells.keys();
  const dateIndex = columnIndexes.get('date');
  const substanceIndex = columnIndexes.get('substance');
  return (
    TOTAL_LABEL.test(getCellText(row, firstIndex)) &&
    !isDateCell(getCellText(row, dateIndex)) &&
    ([dateIndex, substanceIndex].includes(firstIndex) || getCellText(row, substanceIndex) === '')
  );
}

function usesDecimalComma({ delimiter, rows }: CsvTable, columns: readonly SheetColumn[]): boolean {
  const hasComma = ({ field, index }: SheetColumn): boolean =>
    (field === 'dose' || field === 'substanceDose') &&
    rows.some((row) => /\d,\d/.test(getCellText(row, index)));
  return delimiter === ';' || columns.some(hasComma);
}

/** Rows with the same experience ID form one experience. Without one, the date and title decide. */
function groupExperiences(
  records: readonly RowRecords[],
  columnIndexes: ColumnIndexes,
  defaultZone: string,
): ImportedExperience[] {
  const entries = records.flatMap(({ row, ingestions }) => {
    const { getValue, getText } = toSheetRow(row, columnIndexes);
    const title = getText('title');
    return ingestions.map((ingestion) => {
      const date = getLocalDate(ingestion.timeMs, ingestion.timeZone ?? defaultZone);
      const key = getValue('experienceId') || `${date} ${title}`;
      return { key, title, notes: getText('experienceNotes'), ingestion };
    });
  });
  assertEntryCount(entries.length);
  const groups = groupBy(entries, ({ key }) => key);
  assertRecordCount('experiences', groups.size);
  return [...groups.values()].map((group) => ({
    // A log cannot hold a title or notes that were added to its rows.
    isDailyLog: group.every(
      ({ key, title, notes }) =>
        key.startsWith(DAILY_LOG_ID_PREFIX) && title === '' && notes === '',
    ),
    title: group.find(({ title }) => title !== '')?.title ?? '',
    notes: joinParagraphs([...new Set(group.map(({ notes }) => notes))]),
    isFavorite: false,
    ingestions: group.map(({ ingestion }) => ingestion),
    timedNotes: [],
  }));
}

function countUnusedColumns(columns: readonly SheetColumn[]): ReasonCounts {
  const counts: ReasonCounts = {};
  addCount(counts, 'movedColumn', columns.filter(({ field }) => field === 'extra').length);
  addCount(counts, 'ignoredColumn', columns.filter(({ field }) => field === 'ignored').length);
  return counts;
}

function toColumnIndexes(columns: readonly SheetColumn[]): ColumnIndexes {
  return new Map(columns.map(({ field, index }) => [field, index]));
}

async function parseSheet(
  sourceTable: CsvTable,
  { columns: assignedColumns, question }: ColumnAssignment,
  options: ParseOptions,
): Promise<ImportedJournal> {
  const assignedIndexes = toColumnIndexes(assignedColumns);
  const entryRows = sourceTable.rows.filter((row) => !isTotalRow(row, assignedIndexes));
  const counts = countUnusedColumns(assignedColumns);
  const columns = unassignInvalidScales(assignedColumns, entryRows, counts);
  const columnIndexes = toColumnIndexes(columns);
  const repair = repairUnquotedCommas(
    { ...sourceTable, rows: entryRows },
    columns,
    options.answers,
  );
  const table = { ...sourceTable, rows: repair.rows };
  const getRowDate = readRowDates(table.rows, columnIndexes);
  const context: RowContext = {
    ...options,
    columns,
    dateColumn: readDateColumn(table.rows, (row) => getRowDate(row).dateText, options),
    usesDecimalComma: usesDecimalComma(table, columns),
    unitlessDoses: new Map(),
    counts,
    hasStatedMoodScale: columns.some(
      ({ field, title }) => field === 'mood' && foldTitle(title) === LEVEL_TITLES.mood,
    ),
  };
  const { values: records, ...parsedRows } = await parseRows(
    table,
    (row) =>
      repair.ambiguousRows.has(row)
        ? { error: 'Its dose may have been split at a decimal comma.' }
        : parseRowRecords(toSheetRow(row, columnIndexes), getRowDate(row), context),
    options,
  );
  addCount(context.counts, 'unreadableRow', parsedRows.unreadableRowCount);
  const moodEntries = records.flatMap(({ moodEntry }) => moodEntry ?? []);
  return {
    source: SOURCE,
    experiences: groupExperiences(records, columnIndexes, options.timeZone),
    moodEntries,
    counts: context.counts,
    suggestedMoodLevels: suggestMoodLevels(moodEntries),
    questions: [
      question,
      ...repair.questions,
      ...context.dateColumn.questions,
      ...listDoseQuestions(context),
      ...parsedRows.questions,
    ],
  };
}

/** A table of doses, moods or both: the app's own CSV exports, or a user's spreadsheet. */
export const spreadsheetFormat: CsvFormat = {
  findTableStart: (sampleRows) =>
    findHeaderStart(sampleRows, hasKnownTitles) ?? findStartByDates(sampleRows),

  async parseTable(table, options) {
    const assignment = assignColumns(table, options.answers);
    if (hasRequiredFields(assignment.columns.map(({ field }) => field))) {
      return parseSheet(table, assignment, options);
    }
    const questions = assignment.columns.length > 1 ? [assignment.question] : [];
    return { source: SOURCE, experiences: [], moodEntries: [], counts: {}, questions };
  },
};
