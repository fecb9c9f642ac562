import type { ImportQuestion } from '../../domain/import/questions';
import { localDateSchema } from '../../domain/schemas/fields';
import { countDaysBetween, getYear, type LocalDate } from '../../domain/time/localDate';
import type { ParseResult } from '../../lib/parseResult';
import { UserFacingError } from '../../lib/userFacingError';
import { describeRow, type CsvRow } from './csvRows';
import type { DateColumn } from './dateColumn';

const DAYS_PER_LEAP_YEAR = 366;
/** A row can be this many days out of order without starting another year. */
const MAX_BACKWARD_DAY_COUNT = 31;
/** Also the longest span: rows that seem to cover more are not in date order. */
const OFFERED_YEAR_COUNT = 10;

interface DatedRow {
  row: CsvRow;
  /** Only its month and day are from the file. */
  date: LocalDate;
}

interface SequencedRow extends DatedRow {
  /** The number of years after that of the oldest row. */
  yearOffset: number;
}

/** True if most dates are nearer before than after the one above, also across New Year. */
function isNewestFirst(rows: readonly DatedRow[]): boolean {
  const forwardDayCounts = rows
    .map(({ date }, index) => countDaysBetween(rows[index - 1]?.date ?? date, date))
    .filter((dayCount) => dayCount !== 0)
    .map((dayCount) => (dayCount + DAYS_PER_LEAP_YEAR) % DAYS_PER_LEAP_YEAR);
  const backwardSteps = forwardDayCounts.filter((dayCount) => dayCount > DAYS_PER_LEAP_YEAR / 2);
  return backwardSteps.length > forwardDayCounts.length / 2;
}

/** Returns `rows` oldest first. */
function sequenceRows(rows: readonly DatedRow[]): SequencedRow[] {
  const orderedRows = isNewestFirst(rows) ? rows.toReversed() : rows;
  let yearOffset = 0;
  return orderedRows.map(({ row, date }, index) => {
    const dayCount = countDaysBetween(orderedRows[index - 1]?.date ?? date, date);
    if (dayCount < -MAX_BACKWARD_DAY_COUNT) {
      yearOffset += 1;
    } else if (dayCount >= DAYS_PER_LEAP_YEAR - MAX_BACKWARD_DAY_COUNT) {
      yearOffset -= 1;
    }
    return { row, date, yearOffset };
  });
}

function applyYear({ date, yearOffset }: SequencedRow, firstYear: number): ParseResult<LocalDate> {
  const year = firstYear + yearOffset;
  const result = localDateSchema.safeParse(`${year}${date.slice(4)}`);
  return result.success ? { value: result.data } : { error: `${year} has no February 29.` };
}

/** Asks for the first year of `column`, whose dates are all in one placeholder leap year. */
export function addMissingYears(
  column: DateColumn,
  rows: readonly CsvRow[],
  today: LocalDate,
  answer: number | null,
): DateColumn {
  const sequencedRows = sequenceRows(
    rows.flatMap((row) => {
      const date = column.parseRowDate(row);
      return 'error' in date ? [] : { row, date: date.value };
    }),
  );
  const firstRow = sequencedRows.at(0);
  const lastRow = sequencedRows.at(-1);
  if (firstRow === undefined || lastRow === undefined) {
    return column;
  }
  if (lastRow.yearOffset >= OFFERED_YEAR_COUNT) {
    throw new UserFacingError(
      'This file’s dates have no year and aren’t in order. Add the year, or sort the rows by date.',
    );
  }
  const latestYear = getYear(today) - lastRow.yearOffset;
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => latestYear - index);
  const question: ImportQuestion = {
    kind: 'firstYear',
    isOpen: answer === null,
    example: { rowText: describeRow(firstRow.row) },
    readings: years.flatMap((year) => {
      const start = applyYear(firstRow, year);
      const end = applyYear(lastRow, year);
      return 'error' in start || 'error' in end || start.value > today
        ? []
        : { answer: year, value: { startDate: start.value, endDate: end.value } };
    }),
    answer,
  };
  const sequencedRowsByRow = new Map(sequencedRows.map((item) => [item.row, item]));
  return {
    parseRowDate(row) {
      const sequencedRow = sequencedRowsByRow.get(row);
      if (sequencedRow === undefined) {
        return column.parseRowDate(row);
      }
      return answer === null ? { error: 'Its date has no year.' } : applyYear(sequencedRow, answer);
    },
    questions: [...column.questions, question],
  };
}
