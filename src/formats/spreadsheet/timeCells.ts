import type { ImportedTime } from '../../domain/import/importedJournal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { addDays, type LocalDate } from '../../domain/time/localDate';
import { MAX_INFERENCE_DISTANCE_MS } from '../../domain/time/timeSelection';
import { memoize } from '../../lib/memoize';
import type { ParseResult } from '../../lib/parseResult';
import { getCellText, type CsvRow } from '../csv/csvRows';
import { formatSerialNumber, isDateCell, splitDateCell } from '../csv/dateCells';
import { quoteValue } from '../fields/requireField';
import { parseClockTime, parseOffsetZone, parseTimeOnDate } from '../fields/time';
import { toSheetRow, type Adjustment, type ColumnIndexes, type SheetRow } from './sheetRow';

const DEFAULT_TIME = '12:00';
const AFTER_MIDNIGHT: Adjustment = { reason: 'afterMidnight' };
/** An empty cell or a ditto mark. */
const REPEATED_DATE = /^(?:|"|''|”|〃|ditto)$/i;
const ESTIMATE_MARK = /^(?:~|about|around|at|ca\.?) ?/i;
/** The fraction of a day that a spreadsheet stores. `0.30` could also be half past midnight. */
const SERIAL_TIME = /^0[.,](?![0-5]\d$)\d+$/;
const TIME_WITHOUT_SEPARATOR = /^(\d{1,2})(\d\d)$/;
/** `8 Uhr` and `22h`. */
const FULL_HOUR = /^(\d{1,2}) ?(?:uhr|h)$/i;
/** `EST` or `CEST`. It gives no offset: `CST` names three zones. */
const ZONE_NAME = / (?!GMT)[A-Z]{1,3}T$/;

export interface RowDate {
  dateText: string;
  /** The time of day that the date's own cell has, if any. */
  timeText: string;
  /** True if the rows under `dateText` have passed midnight. */
  isNextDay?: boolean;
}

export type RowTime = ImportedTime & { adjustment?: Adjustment };

/** Returns the milliseconds since midnight, or null if `row` has no readable time. */
function readTimeOfDayMs(row: SheetRow): number | null {
  const time = parseClockTime(readTimeCell(row) || splitDateCell(row.getValue('date')).timeText);
  return time && time.hour * HOUR_MS + time.minute * MINUTE_MS;
}

/** True for 01:15 under 23:45, but not for 08:00 under 22:00, which can be a descending order. */
function passesMidnight(previousRow: SheetRow, row: SheetRow): boolean {
  const previousMs = readTimeOfDayMs(previousRow);
  const currentMs = readTimeOfDayMs(row);
  return (
    previousMs !== null &&
    currentMs !== null &&
    currentMs + DAY_MS - previousMs <= MAX_INFERENCE_DISTANCE_MS
  );
}

/** Returns the date of each of `rows`. An empty one repeats the date above it. */
export function readRowDates(
  rows: readonly CsvRow[],
  columnIndexes: ColumnIndexes,
): (row: CsvRow) => RowDate {
  const splitCell = memoize(splitDateCell);
  const getDateCell = (row: CsvRow): string => getCellText(row, columnIndexes.get('date'));
  const filledDates = new Map<CsvRow, RowDate>();
  let latestCell = '';
  let isNextDay = false;
  let previousRow: CsvRow | undefined;
  for (const row of rows) {
    if (REPEATED_DATE.test(getDateCell(row))) {
      const timeCell = getCellText(row, columnIndexes.get('time'));
      if (isDateCell(timeCell)) {
        latestCell = timeCell;
        isNextDay = false;
      }
      isNextDay ||=
        previousRow !== undefined &&
        passesMidnight(toSheetRow(previousRow, columnIndexes), toSheetRow(row, columnIndexes));
      filledDates.set(row, { dateText: splitCell(latestCell).dateText, timeText: '', isNextDay });
    } else {
      latestCell = getDateCell(row);
      isNextDay = false;
    }
    previousRow = row;
  }
  return (row) => filledDates.get(row) ?? splitCell(getDateCell(row));
}

/** Rewrites `~9 PM`, `noon`, `8:15a`, `22h` and `2130` for `parseClockTime`. */
function normalizeTimeCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(ESTIMATE_MARK, '')
    .replace(/^(?:noon|midday)$/i, '12:00')
    .replace(/^midnight$/i, '00:00')
    .replace(/(\d ?[ap])$/i, '$1m')
    .replace(FULL_HOUR, '$1:00')
    .replace(/ uhr$/i, '')
    .replace(TIME_WITHOUT_SEPARATOR, '$1:$2');
}

function readTimeCell({ getValue, getKnownValue }: SheetRow): string {
  const cell = getKnownValue('time');
  if (SERIAL_TIME.test(cell)) {
    return splitDateCell(formatSerialNumber(cell)).timeText;
  }
  const timeText = normalizeTimeCell(cell);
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
  if (dateCellTime === '') {
    return { value: { text: DEFAULT_TIME, adjustment: { reason: 'defaultTime' } } };
  }
  return ZONE_NAME.test(dateCellTime)
    ? {
        value: {
          text: dateCellTime.replace(ZONE_NAME, ''),
          adjustment: { reason: 'ignoredZoneName' },
        },
      }
    : { value: { text: dateCellTime } };
}

/** Combines `date` with the row's time of day and time zone. */
export function parseRowTime(
  row: SheetRow,
  date: LocalDate,
  { timeText, isNextDay }: RowDate,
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
  const { text, adjustment = isNextDay ? AFTER_MIDNIGHT : undefined } = result.value;
  const time = parseTimeOnDate(isNextDay ? addDays(date, 1) : date, text, timeZone ?? defaultZone);
  if (time === null) {
    return { error: `${quoteValue(text)} isn’t a time of day.` };
  }
  const isFloating = time.isFloating && timeZone === undefined;
  return {
    value: { timeMs: time.timeMs, timeZone: time.timeZone ?? timeZone, isFloating, adjustment },
  };
}
