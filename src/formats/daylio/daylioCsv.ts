import type { ImportedMoodEntry } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import type { LocalDate } from '../../domain/time/localDate';
import { toMinuteOfDay } from '../../domain/time/localTime';
import { flatMapInBatches } from '../../lib/progress';
import type { CsvRow } from '../csv/csvTable';
import { detectDayMonthOrder, parseDate, type DayMonthOrder } from '../fields/date';
import { requireField } from '../fields/requireField';
import { parseClockTime } from '../fields/time';
import type { CsvFormat } from '../format';
import { detectDefaultScale, findDefaultLevel } from './defaultMoods';
import { convertHtmlToText } from './noteHtml';

const LIST_SEPARATOR = /\s\|\s/;

interface TableContext {
  defaultScale: readonly string[];
  dayMonthOrder: DayMonthOrder;
  counts: ReasonCounts;
}

/**
 * Rejects the file instead of skipping the row. Daylio writes no invalid date, so a spreadsheet has
 * rewritten the column, and skipping could drop days 1 to 12 of every month as ambiguous.
 */
function parseRowDate({ rowNumber, cells }: CsvRow, order: DayMonthOrder): LocalDate {
  const { full_date: fullDate, date = '', year = '' } = cells;
  const result = parseDate(fullDate ?? `${date} ${year}`, order);
  return requireField(result, `Row ${rowNumber}`, fullDate === undefined ? 'date' : 'full_date');
}

function parseRow(row: CsvRow, context: TableContext): ImportedMoodEntry[] {
  const { defaultScale, dayMonthOrder, counts } = context;
  const { mood = '', time = '', activities = '', scales = '', note = '' } = row.cells;
  if (mood === '') {
    addCount(counts, 'unreadableRecord');
    return [];
  }
  const clockTime = parseClockTime(time);
  return [
    {
      date: parseRowDate(row, dayMonthOrder),
      mood: findDefaultLevel(defaultScale, mood) ?? mood.normalize('NFKC'),
      tags: activities.split(LIST_SEPARATOR),
      note: joinParagraphs([
        row.cells.note_title,
        convertHtmlToText(note),
        scales.split(LIST_SEPARATOR).join('\n'),
      ]),
      sortKey: clockTime === null ? 0 : toMinuteOfDay(clockTime),
    },
  ];
}

export const daylioCsvFormat: CsvFormat = {
  matchesHeader: (columnNames) =>
    columnNames.includes('mood') &&
    columnNames.includes('activities') &&
    (columnNames.includes('full_date') || columnNames.includes('year')),

  async parseTable({ rows }, { onProgress }) {
    const counts: ReasonCounts = {};
    const context: TableContext = {
      defaultScale: detectDefaultScale(rows.map(({ cells }) => cells.mood ?? '')),
      dayMonthOrder: detectDayMonthOrder(rows.map(({ cells }) => cells.full_date ?? '')),
      counts,
    };
    const moodEntries = await flatMapInBatches(rows, (row) => parseRow(row, context), onProgress);
    // Rows are newest first, which decides the order of entries in the same minute.
    return { source: 'Daylio', experiences: [], moodEntries: moodEntries.reverse(), counts };
  },
};
