import type { ImportedExperience, ImportedIngestion } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount } from '../../domain/import/reasons';
import { assertRecordCount } from '../../domain/journal/limits';
import { getLocalDate } from '../../domain/time/localTime';
import { groupBy } from '../../lib/arrays/groupBy';
import { flatMapInBatches } from '../../lib/progress';
import { detectDayMonthOrder, type DayMonthOrder } from '../fields/date';
import { parseIngestionFields } from '../fields/ingestionFields';
import { findRoute } from '../fields/route';
import type { CsvFormat, ParseOptions } from '../format';
import { listColumnNames, type HeaderColumn } from './csvHeader';
import type { CsvRow, CsvTable } from './csvTable';
import { readDoseFields, type DoseContext } from './doseCells';
import { describeExtraCells, listExtraColumns } from './extraColumns';
import { findColumnLayout, readRowFields, type ColumnLayout } from './ingestionColumns';
import { getDateCell, readTimeText } from './timeCells';

/** The options for parsing a row, detected from the whole table. */
interface TableContext extends ColumnLayout, DoseContext {
  dayMonthOrder: DayMonthOrder;
  extraColumns: readonly HeaderColumn[];
}

interface ParsedRow extends Pick<ImportedExperience, 'title' | 'notes'> {
  /** Rows with the same key form one experience. */
  experienceKey: string;
  ingestion: ImportedIngestion;
}

function createTableContext(table: CsvTable): TableContext {
  const layout = findColumnLayout(listColumnNames(table.header));
  const rowFields = table.rows.map((row) => readRowFields(row, layout));
  const hasCommaDose = rowFields.some(({ getValue }) => getValue('dose').includes(','));
  return {
    ...layout,
    dayMonthOrder: detectDayMonthOrder(rowFields.map(getDateCell)),
    extraColumns: listExtraColumns(table, Object.values(layout.columnsByField)),
    usesDecimalComma: hasCommaDose || table.header.delimiter === ';',
    counts: {},
  };
}

function parseRow(row: CsvRow, context: TableContext, options: ParseOptions): ParsedRow {
  const fields = readRowFields(row, context);
  const { rowName, getValue, getKnownValue, getText } = fields;
  const { customUnit, ...doseFields } = readDoseFields(fields, context);
  const route = getKnownValue('route');
  const isUnknownRoute = route !== '' && findRoute(route) === undefined;
  if (isUnknownRoute) {
    addCount(context.counts, 'movedRoute');
  }
  const ingestionFields = {
    ...doseFields,
    substance: getValue('substance'),
    route: isUnknownRoute ? '' : route,
    time: readTimeText(fields, context.dayMonthOrder, context.counts),
    note: joinParagraphs([
      getText('note'),
      isUnknownRoute ? `Route: ${route}` : null,
      describeExtraCells(row, context.extraColumns),
    ]),
  };
  const ingestion = { ...parseIngestionFields(ingestionFields, rowName, options), customUnit };
  // The app's own export names every dose basis in its unit.
  if (getValue('experienceId') !== '') {
    ingestion.doseBasis ??= null;
  }
  const title = getText('title');
  const experienceKey =
    getValue('experienceId') || `${getLocalDate(ingestion.timeMs, options.timeZone)} ${title}`;
  return { experienceKey, title, notes: getText('experienceNotes'), ingestion };
}

function toExperience(rows: readonly ParsedRow[]): ImportedExperience {
  return {
    title: rows.find(({ title }) => title !== '')?.title ?? '',
    notes: joinParagraphs([...new Set(rows.map(({ notes }) => notes))]),
    isFavorite: false,
    ingestions: rows.map(({ ingestion }) => ingestion),
    timedNotes: [],
  };
}

/** One ingestion a row: the app's own export, or a user's spreadsheet. */
export const ingestionCsvFormat: CsvFormat = {
  matchesHeader(columnNames) {
    const { substance, date, time } = findColumnLayout(columnNames).columnsByField;
    return substance !== undefined && (date ?? time) !== undefined;
  },

  async parseTable(table, options) {
    const context = createTableContext(table);
    addCount(context.counts, 'movedColumn', context.extraColumns.length);
    const rows = await flatMapInBatches(
      table.rows,
      (row) => [parseRow(row, context, options)],
      options.onProgress,
    );
    const rowsByExperience = groupBy(rows, ({ experienceKey }) => experienceKey);
    assertRecordCount('experiences', rowsByExperience.size);
    return {
      source: 'Spreadsheet',
      experiences: [...rowsByExperience.values()].map(toExperience),
      moodEntries: [],
      counts: context.counts,
    };
  },
};
