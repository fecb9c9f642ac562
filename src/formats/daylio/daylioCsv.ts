import type { ImportedMoodEntry } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { MOOD_LEVELS } from '../../domain/schemas/moodEntry';
import type { LocalDate } from '../../domain/time/localDate';
import { toMinuteOfDay } from '../../domain/time/localTime';
import type { ParseResult } from '../../lib/parseResult';
import { getCellText, type CsvRow } from '../csv/csvRows';
import { findHeaderStart, foldTitle, parseRows } from '../csv/csvTable';
import { splitDateCell } from '../csv/dateCells';
import { readDateColumn } from '../csv/dateColumn';
import { parseClockTime } from '../fields/time';
import type { CsvFormat } from '../format';
import { convertHtmlToText } from './noteHtml';

const LIST_SEPARATOR = /\s\|\s/;

const COLUMN_NAMES = [
  'fulldate',
  'year',
  'date',
  'weekday',
  'time',
  'mood',
  'activities',
  'scales',
  'notetitle',
  'note',
] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];

/** Daylio's built-in labels in English, German, French and Italian, from level 1 to level 5. */
const DEFAULT_SCALES = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['lausig', 'schlecht', 'ok', 'gut', 'super'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
];

/** People add these labels in other languages too, so they do not identify one. */
const SHARED_LABELS = ['ok', 'super', 'horrible'];

function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase();
}

/**
 * Returns the scale that has the most of `labels`. A file is in one language: in an English file,
 * `ok` is a label that the user added, at a level that the file does not state.
 */
function detectDefaultScale(labels: readonly string[]): readonly string[] {
  const usedLabels = new Set([...new Set(labels)].map(normalizeLabel));
  const countMatches = (scale: readonly string[]): number =>
    scale.filter((label) => usedLabels.has(label) && !SHARED_LABELS.includes(label)).length;
  return DEFAULT_SCALES.reduce((best, scale) =>
    countMatches(scale) > countMatches(best) ? scale : best,
  );
}

/** A header that repeats a column is left to the spreadsheet format, which asks about it. */
function isDaylioHeader(titles: readonly string[]): boolean {
  const names = titles.map(foldTitle);
  return (
    names.includes('mood') &&
    names.includes('activities') &&
    (names.includes('fulldate') || names.includes('year')) &&
    COLUMN_NAMES.every((name) => names.indexOf(name) === names.lastIndexOf(name))
  );
}

function parseEntry(
  getCell: (name: ColumnName) => string,
  date: LocalDate,
  defaultScale: readonly string[],
): ParseResult<ImportedMoodEntry> {
  const label = getCell('mood').normalize('NFKC');
  if (label === '') {
    return { error: 'It has no mood.' };
  }
  const clockTime = parseClockTime(getCell('time'));
  const entry = {
    date,
    mood: MOOD_LEVELS[defaultScale.indexOf(normalizeLabel(label))] ?? label,
    tags: getCell('activities').split(LIST_SEPARATOR),
    note: joinParagraphs([
      getCell('notetitle'),
      convertHtmlToText(getCell('note')),
      getCell('scales').split(LIST_SEPARATOR).join('\n'),
    ]),
    sortKey: clockTime === null ? 0 : toMinuteOfDay(clockTime),
  };
  return { value: entry };
}

export const daylioCsvFormat: CsvFormat = {
  findTableStart: (sampleRows) => findHeaderStart(sampleRows, isDaylioHeader),

  async parseTable(table, options) {
    const indexesByName = new Map(
      table.columns.map(({ index, title }) => [foldTitle(title), index]),
    );
    const getCell = (row: CsvRow, name: ColumnName): string =>
      getCellText(row, indexesByName.get(name));
    const getDateText = (row: CsvRow): string =>
      indexesByName.has('fulldate')
        ? splitDateCell(getCell(row, 'fulldate')).dateText
        : `${getCell(row, 'date')} ${getCell(row, 'year')}`;
    const dateColumn = readDateColumn(table.rows, getDateText, options);
    const defaultScale = detectDefaultScale(table.rows.map((row) => getCell(row, 'mood')));

    function parseRow(row: CsvRow): ParseResult<ImportedMoodEntry> {
      const date = dateColumn.parseRowDate(row);
      return 'error' in date
        ? date
        : parseEntry((name) => getCell(row, name), date.value, defaultScale);
    }

    const { values, unreadableRowCount, questions } = await parseRows(table, parseRow, options);
    const knownColumnCount = COLUMN_NAMES.filter((name) => indexesByName.has(name)).length;
    const counts: ReasonCounts = {};
    addCount(counts, 'unreadableRow', unreadableRowCount);
    addCount(counts, 'ignoredColumn', table.columns.length - knownColumnCount);
    return {
      source: 'Daylio',
      experiences: [],
      // Rows are newest first, which decides the order of entries in the same minute.
      moodEntries: values.reverse(),
      counts,
      questions: [...dateColumn.questions, ...questions],
    };
  },
};
