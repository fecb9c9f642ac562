import {
  DATE_FIELD_ORDERS,
  type DateFieldOrder,
  type ImportQuestion,
} from '../../domain/import/questions';
import { getYear, type LocalDate } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/localTime';
import { groupBy } from '../../lib/arrays/groupBy';
import type { ParseResult } from '../../lib/parseResult';
import { listDateReadings, listMonthDayReadings, type DateReading } from '../fields/date';
import { quoteValue } from '../fields/requireField';
import type { ParseOptions } from '../format';
import { describeRow, type CsvRow } from './csvRows';
import { addMissingYears } from './missingYears';

/** One distinct date of a column, as text. */
interface DateText {
  text: string;
  firstRow: CsvRow;
  readings: DateReading[];
}

export interface DateColumn {
  /** `row` is one of the rows that the column was read from. */
  parseRowDate(row: CsvRow): ParseResult<LocalDate>;
  /** Asks for the order of day and month, and for the year, if a date depends on it. */
  questions: ImportQuestion[];
}

function hasOrder({ readings }: DateText, order: DateFieldOrder): boolean {
  return readings.some((reading) => reading.order === order);
}

function isAmbiguous({ readings }: DateText): boolean {
  return readings.some(({ date }) => date !== readings[0]?.date);
}

/** `26/03/25` has its year last, unless it has dashes or its last number varies like a day. */
function canHaveYearFirst(dateTexts: readonly DateText[]): boolean {
  const texts = dateTexts.filter((item) => hasOrder(item, 'yearFirst')).map(({ text }) => text);
  const firstNumbers = new Set(texts.map((text) => text.slice(0, 2)));
  const lastNumbers = new Set(texts.map((text) => text.slice(-2)));
  return lastNumbers.size > firstNumbers.size || texts.some((text) => text.includes('-'));
}

/** Drops the readings that are against convention, unless the column gives a reason for them. */
function applyConventions(dateTexts: readonly DateText[]): DateText[] {
  const allowsYearFirst = canHaveYearFirst(dateTexts);
  const allowsDottedMonthFirst = dateTexts.some(
    (item) =>
      item.text.includes('.') && hasOrder(item, 'monthFirst') && !hasOrder(item, 'dayFirst'),
  );
  return dateTexts.map((item) => {
    const readings = item.readings.filter(
      ({ order }) =>
        (order !== 'yearFirst' || allowsYearFirst) &&
        (order !== 'monthFirst' || allowsDottedMonthFirst || !item.text.includes('.')),
    );
    return { ...item, readings };
  });
}

/** One date such as 25/03/2026 determines the order for its column, unless another contradicts it. */
function inferDateOrder(dateTexts: readonly DateText[]): DateFieldOrder | null {
  const numericTexts = dateTexts.filter(({ readings }) => readings.some(({ order }) => order));
  const [firstOrder = null, ...otherOrders] = DATE_FIELD_ORDERS.filter((order) =>
    numericTexts.every((item) => hasOrder(item, order)),
  );
  return otherOrders.length === 0 ? firstOrder : null;
}

function resolveDate(item: DateText, order: DateFieldOrder | null): ParseResult<LocalDate> {
  const { text, readings } = item;
  const reading = readings.find((other) => other.order === order || !isAmbiguous(item));
  if (reading !== undefined) {
    return { value: reading.date };
  }
  return readings.length === 0
    ? { error: `${quoteValue(text)} isn’t a date with a day, a month and a year.` }
    : { error: `${quoteValue(text)} could be ${readings.map(({ date }) => date).join(' or ')}.` };
}

function createOrderQuestion(
  example: DateText,
  hasYear: boolean,
  answer: DateFieldOrder | null,
): ImportQuestion {
  return {
    kind: 'dateOrder',
    isOpen: answer === null,
    example: { text: example.text, rowText: describeRow(example.firstRow) },
    hasYear,
    readings: example.readings.flatMap(({ order, date }) =>
      order === null ? [] : { answer: order, value: date },
    ),
    answer,
  };
}

/** Reads the dates of `rows` together, because they share one order of day and month. */
export function readDateColumn(
  rows: readonly CsvRow[],
  getDateText: (row: CsvRow) => string,
  { nowMs, timeZone, answers }: ParseOptions,
): DateColumn {
  const today = getLocalDate(nowMs, timeZone);
  const fullDateTexts = [...groupBy(rows, getDateText)]
    .filter(([text]) => text !== '')
    .map(([text, [firstRow]]) => ({
      text,
      firstRow,
      readings: listDateReadings(text, getYear(today) + 1),
    }));
  const hasYear = fullDateTexts.some(({ readings }) => readings.length > 0);
  const dateTexts = applyConventions(
    hasYear
      ? fullDateTexts
      : fullDateTexts.map((item) => ({ ...item, readings: listMonthDayReadings(item.text) })),
  );
  const order = answers.dateOrder ?? inferDateOrder(dateTexts);
  const resultsByText = new Map(dateTexts.map((item) => [item.text, resolveDate(item, order)]));
  const example = dateTexts.find(isAmbiguous);
  const column: DateColumn = {
    parseRowDate: (row) => resultsByText.get(getDateText(row)) ?? { error: 'It has no date.' },
    questions: example === undefined ? [] : [createOrderQuestion(example, hasYear, order)],
  };
  return hasYear ? column : addMissingYears(column, rows, today, answers.firstYear ?? null);
}
