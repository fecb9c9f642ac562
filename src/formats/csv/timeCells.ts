import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import type { LocalDate } from '../../domain/time/localDate';
import type { ParseResult } from '../../lib/parseResult';
import { parseDate, type DayMonthOrder } from '../fields/date';
import { MISSING_VALUE_MESSAGE, quoteValue, requireField } from '../fields/requireField';
import { parseClockTime, splitDateAndTime } from '../fields/time';
import type { RowFields } from './ingestionColumns';

const UTC_OFFSET = /^(?:UTC|GMT)?(?:([+-])(\d\d?)(?::?(\d\d))?)?$/i;
const DEFAULT_TIME = '12:00';

/** A column named Time can hold the date too. */
export function getDateCell({ getValue }: RowFields): string {
  return getValue('date') || getValue('time');
}

function getTimeCell({ getValue, getKnownValue }: RowFields): string {
  const timeCell = getValue('date') === '' ? '' : getKnownValue('time');
  return timeCell === '' ? '' : `${timeCell} ${getValue('dayPeriod')}`.trim();
}

function isMidnight(text: string): boolean {
  const clockTime = parseClockTime(text);
  return clockTime?.hour === 0 && clockTime.minute === 0;
}

/** A spreadsheet can add midnight to a cell that holds only a date, so that is no second time. */
function resolveTimeText(timeCell: string, dateCellTime: string): ParseResult<string> {
  if (timeCell === '') {
    return { value: dateCellTime };
  }
  if (dateCellTime !== '' && !isMidnight(dateCellTime)) {
    return { error: `The date has a time too, ${quoteValue(dateCellTime)}. Keep only one.` };
  }
  return parseClockTime(timeCell) === null
    ? { error: `${quoteValue(timeCell)} isn’t a time of day. Write it like 21:30.` }
    : { value: timeCell };
}

/** Where the Date cell is empty, `text` is the Time cell, which can hold only a time of day. */
function parseDateText(text: string, order: DayMonthOrder): ParseResult<LocalDate> {
  return parseClockTime(text) === null ? parseDate(text, order) : { error: MISSING_VALUE_MESSAGE };
}

/** Converts `UTC+1` to `+01:00`. */
function parseUtcOffset(text: string): ParseResult<string> {
  const match = UTC_OFFSET.exec(text);
  if (match === null) {
    return { error: `${quoteValue(text)} isn’t an offset. Write it like UTC+01:00.` };
  }
  const [, sign = '+', hours = '0', minutes = '00'] = match;
  return { value: text === '' ? '' : `${sign}${hours.padStart(2, '0')}:${minutes}` };
}

/** Joins the date, time and time zone cells into the text that `parseTimeMs` reads. */
export function readTimeText(row: RowFields, order: DayMonthOrder, counts: ReasonCounts): string {
  const { rowName, getValue } = row;
  const { dateText, timeText } = splitDateAndTime(getDateCell(row));
  const date = requireField(parseDateText(dateText, order), rowName, 'date');
  const time = requireField(resolveTimeText(getTimeCell(row), timeText), rowName, 'time');
  const offset = requireField(parseUtcOffset(getValue('timeZone')), rowName, 'time zone');
  if (time === '') {
    addCount(counts, 'defaultTime');
  }
  return `${date} ${time || DEFAULT_TIME}${offset}`;
}
