import type { ImportedTime } from '../../domain/import/importedJournal';
import type { LocalDate } from '../../domain/time/localDate';
import { memoize } from '../../lib/memoize';
import type { ParseResult } from '../../lib/parseResult';
import { getCellText, type CsvRow } from '../csv/csvRows';
import { formatSerialNumber, isDateCell, splitDateCell } from '../csv/dateCells';
import { quoteValue } from '../fields/requireField';
import { parseClockTime, parseOffsetZone, parseTimeOnDate } from '../fields/time';
import type { Adjustment, ColumnIndexes, SheetRow } from './sheetRow';

const DEFAULT_TIME = '12:00';
/** An empty cell or a ditto mark. */
const REPEATED_DATE = /^(?:|"|''|”|〃|ditto)$/i;
const ESTIMATE_MARK = /^(?:~|about|around|at|ca\.?) ?/i;
/** The fraction of a day that a spreadsheet stores. `0.30` could also be half past midnight. */
const SERIAL_TIME = /^0[.,](?![0-5]\d$)\d+$/;
const TIME_WITHOUT_SEPARATOR = /^(\d{1,2})(\d\d)$/;

export interface RowDate {
  dateText: string;
  /** The time of day that the date's own cell has, if any. */
  timeText: string;
}

export type RowTime = ImportedTime & { adjustment?: Adjustment };

/** Returns the date of each of `rows`. An empty one repeats the date above it. */
export function readRowDates(
  rows: readonly CsvRow[],
  columnIndexes: ColumnIndexes,
): (row: CsvRow) => RowDate {
  const splitCell = memoize(splitDateCell);
  const getDateCell = (row: CsvRow): string => getCellText(row, columnIndexes.get('date'));
  const filledDates = new Map<CsvRow, RowDate>();
  let latestCell = '';
  for (const row of rows) {
    if (REPEATED_DATE.test(getDateCell(row))) {
      const timeCell = getCellText(row, columnIndexes.get('time'));
      latestCell = isDateCell(timeCell) ? timeCell : latestCell;
      filledDates.set(row, { dateText: splitCell(latestCell).dateText, timeText: '' });
    } else {
      latestCell = getDateCell(row);
    }
  }
  return (row) => filledDates.get(row) ?? splitCell(getDateCell(row));
}

function readTimeCell({ getValue, getKnownValue }: SheetRow): string {
  const cell = getKnownValue('time');
  if (SERIAL_TIME.test(cell)) {
    return splitDateCell(formatSerialNumber(cell)).timeText;
  }
  const timeText = cell
    .normalize('NFKC')
    .replace(ESTIMATE_MARK, '')
    .replace(/ uhr$/i, '')
    .replace(TIME_WITHOUT_SEPARATOR, '$1:$2');
  return timeText === '' ? '' : `${timeText} ${getValue('dayPeriod')}`.trim();
}

/** A spreadsheet can add midnight to a cell that holds only a date, so that is no second time. */
function hasOtherTime(dateCellTime: string, timeText: string): boolean {
  const { hour = 0, minute = 0 } = parseClockTime(dateCellTime) ?? {};
  const time = parseClockTime(timeText);
  return (hour !== 0 || minute !== 0) && (hour !== time?.hour || minute !== time.minute);
}

/** Returns the time of day as text. Without a readable one it is noon. */
function resolveTimeText(
  row: SheetRow,
  dateCellTime: string,
): ParseResult<{ text: string; adjustment?: Adjustment }> {
  const cellText = readTimeCell(row);
  // A spreadsheet can also add a date to a cell that holds only a time.
  const text = parseClockTime(cellText) === null ? splitDateCell(cellText).timeText : cellText;
  if (text !== '') {
    return dateCellTime !== '' && hasOtherTime(dateCellTime, text)
      ? { error: `It has two times, ${quoteValue(dateCellTime)} and ${quoteValue(text)}.` }
      : { value: { text } };
  }
  if (cellText !== '') {
    const adjustment: Adjustment = {
      reason: 'movedTime',
      noteText: `Time: ${row.getValue('time')}`,
    };
    return { value: { text: dateCellTime || DEFAULT_TIME, adjustment } };
  }
  return dateCellTime === ''
    ? { value: { text: DEFAULT_TIME, adjustment: { reason: 'defaultTime' } } }
    : { value: { text: dateCellTime } };
}

/** Combines `date` with the row's time of day and time zone. */
export function parseRowTime(
  row: SheetRow,
  { date, timeText }: { date: LocalDate; timeText: string },
  defaultZone: string,
): ParseResult<RowTime> {
  const zoneCell = row.getKnownValue('timeZone');
  const timeZone = zoneCell === '' ? undefined : parseOffsetZone(zoneCell);
  if (timeZone === null) {
    return { error: `The time zone ${quoteValue(zoneCell)} isn’t an offset such as UTC+01:00.` };
  }
  const result = resolveTimeText(row, timeText);
  if ('error' in result) {
    return result;
  }
  const { text, adjustment } = result.value;
  const time = parseTimeOnDate(date, text, timeZone ?? defaultZone);
  if (time === null) {
    return { error: `${quoteValue(text)} isn’t a time of day.` };
  }
  const isFloating = time.isFloating && timeZone === undefined;
  return {
    value: { timeMs: time.timeMs, timeZone: time.timeZone ?? timeZone, isFloating, adjustment },
  };
}
