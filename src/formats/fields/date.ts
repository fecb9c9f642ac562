import type { ParseResult } from '../../domain/dose/parseDose';
import { MIN_IMPORT_YEAR } from '../../domain/import/timeRange';
import { localDateSchema } from '../../domain/schemas/fields';
import type { LocalDate } from '../../domain/time/localDate';
import { quoteValue } from './requireField';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})[-.\s]{1,2}(\p{L}{3,9})[-.,\s]{1,3}(\d{4})$/u;
const MONTH_NAME_THEN_DAY = /^(\p{L}{3,9})[.\s]{1,2}(\d{1,2})[,\s]{1,2}(\d{4})$/u;

/** English, German, French and Italian. */
const MONTH_NAMES = [
  ['january', 'januar', 'janvier', 'gennaio'],
  ['february', 'februar', 'février', 'febbraio'],
  ['march', 'märz', 'mars', 'marzo'],
  ['april', 'april', 'avril', 'aprile'],
  ['may', 'mai', 'mai', 'maggio'],
  ['june', 'juni', 'juin', 'giugno'],
  ['july', 'juli', 'juillet', 'luglio'],
  ['august', 'august', 'août', 'agosto'],
  ['september', 'september', 'septembre', 'settembre'],
  ['october', 'oktober', 'octobre', 'ottobre'],
  ['november', 'november', 'novembre', 'novembre'],
  ['december', 'dezember', 'décembre', 'dicembre'],
];

interface DateFields {
  year: number;
  month: number;
  day: number;
}

type Capture = string | undefined;

function toDateFields(year: Capture, month: Capture | number, day: Capture): DateFields {
  return { year: Number(year), month: Number(month), day: Number(day) };
}

/** Returns the numbers of the months that have a name starting with `prefix`. */
function findMonths(prefix: string): number[] {
  return MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(prefix.toLowerCase())) ? index + 1 : [],
  );
}

/** Returns every way to read `text`, including those that are not calendar dates. */
function listInterpretations(text: string): DateFields[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst !== null) {
    return [toDateFields(yearFirst[1], yearFirst[2], yearFirst[3])];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast !== null) {
    const [, first, second, year] = yearLast;
    return [toDateFields(year, first, second), toDateFields(year, second, first)];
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

/** Accepts a date with exactly one interpretation: `2026-3-4`, `25/03/2026`, `4 Mar 2026`. */
export function parseDate(text: string): ParseResult<LocalDate> {
  const dates = listInterpretations(text.trim())
    .filter(({ year }) => year >= MIN_IMPORT_YEAR)
    .map(toLocalDate)
    .filter((date) => localDateSchema.safeParse(date).success);
  const date = dates[0];
  if (date === undefined) {
    return { error: `${quoteValue(text)} isn’t a valid date. Write it as YYYY-MM-DD.` };
  }
  if (dates.some((otherDate) => otherDate !== date)) {
    return {
      error: `${quoteValue(text)} is ambiguous: it could be ${dates.join(' or ')}. Write it as YYYY-MM-DD.`,
    };
  }
  return { value: date };
}
