import { MIN_IMPORT_YEAR } from '../../domain/import/timeLimits';
import { localDateSchema } from '../../domain/schemas/fields';
import type { LocalDate } from '../../domain/time/localDate';
import type { ParseResult } from '../../lib/parseResult';
import { findMonths } from './monthNames';
import { MISSING_VALUE_MESSAGE, quoteValue } from './requireField';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})[-.\s]{1,2}(\p{L}{3,9})[-.,\s]{1,3}(\d{4})$/u;
const MONTH_NAME_THEN_DAY = /^(\p{L}{3,9})[.\s]{1,2}(\d{1,2})[,\s]{1,2}(\d{4})$/u;
const YEAR_LAST_START = /^(\d{1,2})[-/.](\d{1,2})[-/.]\d{4}/;
const TWO_DIGIT_YEAR = /^\d{1,2}[-/.\s](?:\d{1,2}|\p{L}{3,9})[-/.\s]\d\d$/u;
const LEADING_WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}[.,]?\s/i;
const ORDINAL_DAY = /(\d)(?:st|nd|rd|th)\b/i;

export type DayMonthOrder = 'dayFirst' | 'monthFirst' | 'unknown';

interface DateFields {
  year: number;
  month: number;
  day: number;
}

type Capture = string | undefined;

function toDateFields(year: Capture, month: Capture | number, day: Capture): DateFields {
  return { year: Number(year), month: Number(month), day: Number(day) };
}

/** Returns every way to read `text`, including those that are not calendar dates. */
function listInterpretations(text: string, order: DayMonthOrder): DateFields[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst !== null) {
    return [toDateFields(yearFirst[1], yearFirst[2], yearFirst[3])];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast !== null) {
    const [, first, second, year] = yearLast;
    const monthFirst = toDateFields(year, first, second);
    const dayFirst = toDateFields(year, second, first);
    return order === 'unknown' ? [monthFirst, dayFirst] : [{ monthFirst, dayFirst }[order]];
  }
  const dayFirstText = text.replace(MONTH_NAME_THEN_DAY, '$2 $1 $3');
  const [, day, monthName, year] = DAY_THEN_MONTH_NAME.exec(dayFirstText) ?? [];
  return monthName === undefined
    ? []
    : findMonths(monthName).map((month) => toDateFields(year, month, day));
}

function toLocalDate({ year, month, day }: DateFields): LocalDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** One date such as 25/03/2026 settles the order for its column, unless another contradicts it. */
export function detectDayMonthOrder(cells: readonly string[]): DayMonthOrder {
  const matches = cells.map((cell) => YEAR_LAST_START.exec(cell));
  const hasDayFirst = matches.some((match) => Number(match?.[1]) > 12);
  const hasMonthFirst = matches.some((match) => Number(match?.[2]) > 12);
  if (hasDayFirst === hasMonthFirst) {
    return 'unknown';
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Accepts only an unambiguous date: `2026-3-4`, `25/03/2026`, `Wed, 4th Mar 2026`. */
export function parseDate(text: string, order: DayMonthOrder = 'unknown'): ParseResult<LocalDate> {
  if (text === '') {
    return { error: MISSING_VALUE_MESSAGE };
  }
  const normalizedText = text.trim().replace(LEADING_WEEKDAY, '').replace(ORDINAL_DAY, '$1');
  const dates = listInterpretations(normalizedText, order)
    .filter(({ year }) => year >= MIN_IMPORT_YEAR)
    .map(toLocalDate)
    .filter((date) => localDateSchema.safeParse(date).success);
  const date = dates[0];
  if (date === undefined) {
    const problem = TWO_DIGIT_YEAR.test(normalizedText)
      ? 'has no four-digit year'
      : 'isn’t a valid date';
    return { error: `${quoteValue(text)} ${problem}. Write it as YYYY-MM-DD.` };
  }
  if (dates.some((otherDate) => otherDate !== date)) {
    return {
      error: `${quoteValue(text)} is ambiguous: it could be ${dates.join(' or ')}. Write it as YYYY-MM-DD.`,
    };
  }
  return { value: date };
}
