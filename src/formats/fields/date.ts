import type { DateFieldOrder } from '../../domain/import/questions';
import { MIN_IMPORT_YEAR } from '../../domain/import/timeLimits';
import { localDateSchema } from '../../domain/schemas/fields';
import type { LocalDate } from '../../domain/time/localDate';
import type { ParseResult } from '../../lib/parseResult';
import { MISSING_VALUE_MESSAGE, quoteValue } from './requireField';

const NUMERIC_DATE = /^(\d{1,4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,4})\.?$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})[-./\s]{0,2}(\p{L}{3,9})[-./,\s]{0,3}(\d{2,4})$/u;
const MONTH_NAME_THEN_DAY = /^(\p{L}{3,9})[-./\s]{1,2}(\d{1,2})[-/,\s]{1,2}(\d{2,4})$/u;
const LEADING_WORD = /^(\p{L}+)\.?,?\s(.+)$/u;
const ORDINAL_DAY = /(\d)(?:st|nd|rd|th)\b(?: of)?/i;
const SPANISH_PREPOSITION = / del? /gi;
const LEAP_YEAR = 2000;

/** English, German, French, Italian and Spanish. */
const MONTH_NAMES = [
  ['january', 'januar', 'janvier', 'gennaio', 'enero'],
  ['february', 'februar', 'février', 'febbraio', 'febrero'],
  ['march', 'märz', 'mrz', 'mars', 'marzo'],
  ['april', 'avril', 'aprile', 'abril'],
  ['may', 'mai', 'maggio', 'mayo'],
  ['june', 'juni', 'juin', 'giugno', 'junio'],
  ['july', 'juli', 'juillet', 'luglio', 'julio'],
  ['august', 'août', 'agosto'],
  ['september', 'septembre', 'settembre', 'septiembre'],
  ['october', 'oktober', 'octobre', 'ottobre', 'octubre'],
  ['november', 'novembre', 'noviembre'],
  ['december', 'dezember', 'décembre', 'dicembre', 'diciembre'],
];

const WEEKDAY_NAMES = `monday tuesday wednesday thursday friday saturday sunday weds
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  lunedì martedì mercoledì giovedì venerdì sabato domenica
  lunes martes miércoles jueves viernes sábado domingo`.split(/\s+/);

export interface DateReading {
  /** Null where the text itself fixes the order, by a leading four-digit year or a month name. */
  order: DateFieldOrder | null;
  date: LocalDate;
}

type DateFields = [order: DateFieldOrder | null, year: string, month: string, day: string];

function listDateFields(text: string): DateFields[] {
  const [, first, second = '', third = ''] = NUMERIC_DATE.exec(text) ?? [];
  if (first?.length === 4) {
    return [[null, first, second, third]];
  }
  if (first !== undefined) {
    return [
      ['dayFirst', third, second, first],
      ['monthFirst', third, first, second],
      ['yearFirst', first, second, third],
    ];
  }
  const dayFirstText = text.replace(MONTH_NAME_THEN_DAY, '$2 $1 $3').toLowerCase();
  const [, day = '', monthPrefix, year = ''] = DAY_THEN_MONTH_NAME.exec(dayFirstText) ?? [];
  if (monthPrefix === undefined) {
    return [];
  }
  return MONTH_NAMES.flatMap((names, index): DateFields[] =>
    names.some((name) => name.startsWith(monthPrefix)) ? [[null, year, `${index + 1}`, day]] : [],
  );
}

/** Also true for an abbreviation, such as `Thurs` or `Mo`. */
export function isWeekdayName(text: string): boolean {
  return WEEKDAY_NAMES.some((name) => name.startsWith(text.toLowerCase()));
}

/** Keeps the month of `Mar 3, 2026`, which also abbreviates `martes`. */
function removeWeekday(text: string): string {
  const [, firstWord, remainder = ''] = LEADING_WORD.exec(text) ?? [];
  return firstWord !== undefined && isWeekdayName(firstWord) && !MONTH_NAME_THEN_DAY.test(text)
    ? remainder
    : text;
}

function expandYear(text: string, latestYear: number | undefined): number {
  const year = Number(text);
  return text.length === 2 && latestYear !== undefined
    ? latestYear - ((latestYear - year) % 100)
    : year;
}

/**
 * Returns each calendar date that `text` can mean. A two-digit year is read only if `latestYear` is
 * given, as the last year up to it that ends in those digits.
 */
export function listDateReadings(text: string, latestYear?: number): DateReading[] {
  const normalizedText = removeWeekday(
    text.trim().replace(ORDINAL_DAY, '$1').replace(SPANISH_PREPOSITION, ' '),
  );
  return listDateFields(normalizedText).flatMap(([order, yearText, month, day]) => {
    const year = expandYear(yearText, latestYear);
    const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return year >= MIN_IMPORT_YEAR && localDateSchema.safeParse(date).success
      ? { order, date }
      : [];
  });
}

/** Returns each date in `LEAP_YEAR` that a `text` without a year can mean: `3-Mar`, `14.3.`. */
export function listMonthDayReadings(text: string): DateReading[] {
  return listDateReadings(`${text.replace(/\.$/, '')}/${LEAP_YEAR}`);
}

/** Accepts only an unambiguous date: `2026-3-4`, `25/03/2026`, `Wed, 4th Mar 2026`. */
export function parseDate(text: string): ParseResult<LocalDate> {
  if (text === '') {
    return { error: MISSING_VALUE_MESSAGE };
  }
  const dates = listDateReadings(text).map(({ date }) => date);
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
