import type { ImportedIngestion, ImportedMoodEntry } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import type { ColumnField } from '../../domain/import/questions';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { findTimeLimitViolation } from '../../domain/import/timeLimits';
import type { Route } from '../../domain/schemas/route';
import type { ParseResult } from '../../lib/parseResult';
import { getCellText, type CsvRow } from '../csv/csvRows';
import type { DateColumn } from '../csv/dateColumn';
import { findRoute } from '../fields/route';
import type { ParseOptions } from '../format';
import type { SheetColumn } from './columns';
import {
  NO_PATTERN,
  parseDoseCells,
  YES_PATTERN,
  type DoseContext,
  type DoseEntry,
} from './doseCells';
import { MOOD_DETAIL_FIELDS, parseMoodCells } from './moodCells';
import { removePlaceholder, type Adjustment, type SheetRow } from './sheetRow';
import { parseRowTime, type RowDate, type RowTime } from './timeCells';

/** How a daily log says that nothing was taken. `Unknown` and `?` are substances. */
const NO_INGESTION_PATTERN = /^(?:[-–—]*|none|nothing|sober|n\/a|0(?:[.,]0+)?(?: ?\p{L}+)?)$/iu;

const NOT_TAKEN_PATTERN = /^(?:skipped|missed|not taken)$/i;
/** Titles of a column that says whether the dose of its row was taken. */
const STATUS_TITLE = /^(?:status|taken)\??$/i;

/** Any other cell of a row that has only a mood goes into the mood's note. */
const MOOD_ROW_FIELDS: readonly ColumnField[] = [
  'date',
  'time',
  'dayPeriod',
  'timeZone',
  'substance',
  'substanceDose',
  'mood',
  ...MOOD_DETAIL_FIELDS,
  'note',
  'ignored',
];

export interface RowContext extends DoseContext, ParseOptions {
  columns: readonly SheetColumn[];
  dateColumn: DateColumn;
  hasStatedMoodScale: boolean;
  /** Collects the adjustments of the rows that can be read. */
  counts: ReasonCounts;
}

interface AdjustedIngestion {
  ingestion: ImportedIngestion;
  adjustments: Adjustment[];
}

export interface RowRecords {
  row: CsvRow;
  ingestions: ImportedIngestion[];
  moodEntry: ImportedMoodEntry | null;
}

function listDoseEntries(row: SheetRow, columns: readonly SheetColumn[]): DoseEntry[] {
  const entries = columns
    .filter(({ field }) => field === 'substanceDose')
    .flatMap(({ index, titleParts }) => {
      const text = getCellText(row.source, index);
      if (
        [NO_INGESTION_PATTERN, NOT_TAKEN_PATTERN, NO_PATTERN].some((pattern) => pattern.test(text))
      ) {
        return [];
      }
      const { name, unitText } = titleParts;
      const isCheckMark = text !== '1' && YES_PATTERN.test(text);
      const doseText = isCheckMark ? '' : removePlaceholder(text);
      return { substanceName: name, doseText, titleUnitText: unitText };
    });
  const substanceName = row.getValue('substance');
  if (row.isOwnExport ? substanceName === '' : NO_INGESTION_PATTERN.test(substanceName)) {
    return entries;
  }
  const titleUnitText = columns.find(({ field }) => field === 'dose')?.titleParts.unitText ?? '';
  return [{ substanceName, doseText: row.getKnownValue('dose'), titleUnitText }, ...entries];
}

/** True if the dose, note or status of the row's substance says that it was not taken. */
function isMissedDose(row: SheetRow, columns: readonly SheetColumn[]): boolean {
  if (row.isOwnExport || row.getValue('substance') === '') {
    return false;
  }
  const status = getCellText(
    row.source,
    columns.find(({ title }) => STATUS_TITLE.test(title))?.index,
  );
  return (
    (status !== '' && NO_PATTERN.test(status)) ||
    [status, row.getValue('dose'), row.getValue('note')].some((text) =>
      NOT_TAKEN_PATTERN.test(text),
    )
  );
}

/** Returns a line such as `Place: Home` for each of `columns` that has a value. */
function describeCells({ source }: SheetRow, columns: readonly SheetColumn[]): string {
  return columns
    .filter(({ index }) => source.cells.has(index))
    .map(({ index, title }) => `${title}: ${getCellText(source, index)}`)
    .join('\n');
}

function readRoute(text: string): { route: Route | null; adjustment?: Adjustment } {
  const route = text === '' ? null : findRoute(text);
  return route === undefined
    ? { route: 'other', adjustment: { reason: 'movedRoute', noteText: `Route: ${text}` } }
    : { route };
}

function parseIngestion(
  entry: DoseEntry,
  row: SheetRow,
  { timeMs, timeZone, isFloating, adjustment: timeAdjustment }: RowTime,
  context: RowContext,
): ParseResult<AdjustedIngestion> {
  if (findTimeLimitViolation(timeMs, context.nowMs) === 'futureRecord') {
    return { error: 'It is more than 24 hours in the future.' };
  }
  const result = parseDoseCells(entry, row, context);
  if ('error' in result) {
    return result;
  }
  const {
    dose,
    unit,
    doseBasis,
    customUnit,
    isEstimate,
    adjustment: doseAdjustment,
  } = result.value;
  const { adjustment: routeAdjustment, route } = readRoute(row.getKnownValue('route'));
  const adjustments = [doseAdjustment, timeAdjustment, routeAdjustment].filter(
    (adjustment) => adjustment !== undefined,
  );
  const noteColumns = context.columns.filter(
    ({ field }) =>
      field === 'extra' || (MOOD_DETAIL_FIELDS.includes(field) && row.getKnownValue('mood') === ''),
  );
  const ingestion = {
    dose,
    unit,
    // The app's own export names every dose basis in its unit.
    doseBasis: row.isOwnExport ? (doseBasis ?? null) : doseBasis,
    customUnit,
    isEstimate,
    substanceName: entry.substanceName,
    route,
    timeMs,
    timeZone,
    isFloating,
    note: joinParagraphs([
      row.getText('note'),
      ...adjustments.map(({ noteText }) => noteText),
      describeCells(row, noteColumns),
    ]),
  };
  return { value: { ingestion, adjustments } };
}

function createMoodNote(row: SheetRow, columns: readonly SheetColumn[]): string {
  const noteColumns = columns.filter(({ field }) =>
    field === 'dose'
      ? !NO_INGESTION_PATTERN.test(row.getValue('dose'))
      : !MOOD_ROW_FIELDS.includes(field),
  );
  return joinParagraphs([row.getText('note'), describeCells(row, noteColumns)]);
}

/** For a row without an ingestion, returns an error if it has values that nothing would keep. */
function checkUnusedValues(
  row: SheetRow,
  columns: readonly SheetColumn[],
): { error: string } | null {
  const hasSubstances = columns.some(
    ({ field }) => field === 'substance' || field === 'substanceDose',
  );
  const hasDose = hasSubstances && !NO_INGESTION_PATTERN.test(row.getKnownValue('dose'));
  const hasText =
    createMoodNote(row, columns) !== '' ||
    MOOD_DETAIL_FIELDS.some((field) => row.getValue(field) !== '');
  return hasDose || (hasText && row.getKnownValue('mood') === '')
    ? { error: `It has no ${hasSubstances ? 'substance' : 'mood'}.` }
    : null;
}

/** A row holds any number of ingestions and up to one mood. With only a date it holds nothing. */
export function parseRowRecords(
  row: SheetRow,
  rowDate: RowDate,
  context: RowContext,
): ParseResult<RowRecords> {
  const date = context.dateColumn.parseRowDate(row.source);
  if ('error' in date) {
    return date;
  }
  const time = parseRowTime(row, date.value, rowDate, context.timeZone);
  if ('error' in time) {
    return time;
  }
  const isMissed = isMissedDose(row, context.columns);
  const entries = isMissed ? [] : listDoseEntries(row, context.columns);
  const results = entries.map((entry) => parseIngestion(entry, row, time.value, context));
  const failure =
    results.length === 0 && !isMissed
      ? checkUnusedValues(row, context.columns)
      : results.find((result) => 'error' in result);
  if (failure) {
    return failure;
  }
  const mood = parseMoodCells(row, context.hasStatedMoodScale);
  if ('error' in mood) {
    return mood;
  }
  const values = results.filter((result) => 'value' in result).map(({ value }) => value);
  for (const { reason } of values.flatMap(({ adjustments }) => adjustments)) {
    addCount(context.counts, reason);
  }
  if (isMissed) {
    addCount(context.counts, 'missedDose');
  }
  const moodEntry = mood.value && {
    ...mood.value,
    date: date.value,
    note: values.length === 0 ? createMoodNote(row, context.columns) : '',
    sortKey: time.value.timeMs,
  };
  return {
    value: { row: row.source, ingestions: values.map(({ ingestion }) => ingestion), moodEntry },
  };
}
