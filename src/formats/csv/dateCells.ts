import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { listDateReadings, listMonthDayReadings } from '../fields/date';
import { splitDateAndTime } from '../fields/time';

/** Days since `SERIAL_EPOCH_MS`, from 1982 to 2064, with the time of day as a fraction. */
const SERIAL_DATE = /^[345]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Seconds or milliseconds since 1970, from 2001 to 2033. */
const UNIX_TIME = /^(1\d{9})(?:\d{3})?$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/;
const WORD_BEFORE_TIME = /,? (?:at|um|à|@|-) (?=\d)/i;
/** Any year will do for telling a date from other text. */
const PROBE_YEAR = 2099;

/** Converts a spreadsheet's count of days to a local date and time: `2026-03-25T21:00`. */
export function formatSerialNumber(text: string): string {
  const minutes = Math.round((Number(text.replace(',', '.')) * DAY_MS) / MINUTE_MS);
  return new Date(SERIAL_EPOCH_MS + minutes * MINUTE_MS).toISOString().slice(0, 16);
}

/** `timeText` is empty if the cell has no time of day. */
export function splitDateCell(cell: string): { dateText: string; timeText: string } {
  const text = cell
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/\p{Pd}/gu, '-')
    .trim();
  if (SERIAL_DATE.test(text)) {
    const { dateText, timeText } = splitDateAndTime(formatSerialNumber(text));
    return { dateText, timeText: timeText === '00:00' ? '' : timeText };
  }
  const unixSeconds = UNIX_TIME.exec(text)?.[1];
  return splitDateAndTime(
    unixSeconds === undefined
      ? text.replace(COMPACT_DATE, '$1-$2-$3').replace(WORD_BEFORE_TIME, ' ')
      : new Date(Number(unixSeconds) * 1000).toISOString(),
  );
}

/** Without a year a date needs a month name, because `1/2` and `2.5` are also doses. */
export function isDateCell(cell: string): boolean {
  const { dateText } = splitDateCell(cell);
  return (
    listDateReadings(dateText, PROBE_YEAR).length > 0 ||
    listMonthDayReadings(dateText).some(({ order }) => order === null)
  );
}
