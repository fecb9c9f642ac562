import type { ParseResult } from '../../domain/dose/parseDose';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { parseDate } from '../fields/date';
import { MISSING_VALUE_MESSAGE, quoteValue, requireField } from '../fields/requireField';
import { parseClockTime } from '../fields/time';
import type { RowFields } from './ingestionColumns';

const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})/;
/** A spreadsheet can add it to a cell that holds only a date. */
const TRAILING_MIDNIGHT = /[T\s]0?0:00(?::00)?$/;
const HOUR_WITH_DAY_PERIOD = /^(\d{1,2})\s?([ap]\.?m\.?)$/i;
/** Excludes `0.25`, which is how a spreadsheet stores 06:00. */
const TIME_WITHOUT_COLON = /^([1-9]|\d\d)[.h](\d\d)/;
const UTC_OFFSET = /^(?:UTC|GMT)?(?:([+-])(\d\d?)(?::?(\d\d))?)?$/i;
const DEFAULT_TIME = '12:00';

export type DayMonthOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** A column named Time can hold the date too. */
function getDateText({ getValue }: RowFields): string {
  return getValue('date') || getValue('time');
}

/** One date such as 25/03/2026 settles the order for its column, unless another contradicts it. */
export function detectDayMonthOrder(rows: readonly RowFields[]): DayMonthOrder {
  const matches = rows.map((row) => YEAR_LAST_DATE.exec(getDateText(row)));
  const hasDayFirst = matches.some((match) => Number(match?.[1]) > 12);
  const hasMonthFirst = matches.some((match) => Number(match?.[2]) > 12);
  if (hasDayFirst === hasMonthFirst) {
    return 'unknown';
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

function applyOrder(text: string, order: DayMonthOrder): string {
  return order === 'unknown'
    ? text
    : text.replace(YEAR_LAST_DATE, order === 'dayFirst' ? '$3-$2-$1' : '$3-$1-$2');
}

/** Also accepts `9pm`, `21.30` and `21h30`. */
function normalizeClockText(text: string): ParseResult<string> {
  const value = text.replace(HOUR_WITH_DAY_PERIOD, '$1:00 $2').replace(TIME_WITHOUT_COLON, '$1:$2');
  return parseClockTime(value) === null
    ? { error: `${quoteValue(text)} isn’t a time of day. Write it like 21:30.` }
    : { value };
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
  const dateText = applyOrder(getDateText(row), order);
  if (dateText === '' || parseClockTime(dateText) !== null) {
    return requireField({ error: MISSING_VALUE_MESSAGE }, rowName, 'date');
  }
  const offset = requireField(parseUtcOffset(getValue('timeZone')), rowName, 'time zone');
  const timeText = getValue('date') === '' ? '' : getValue('time');
  if (timeText === '' && dateText.includes(':')) {
    return dateText + offset;
  }
  if (timeText === '') {
    addCount(counts, 'defaultTime');
  }
  const date = requireField(parseDate(dateText.replace(TRAILING_MIDNIGHT, '')), rowName, 'date');
  const clockText = requireField(normalizeClockText(timeText || DEFAULT_TIME), rowName, 'time');
  return `${date} ${clockText}${offset}`;
}
