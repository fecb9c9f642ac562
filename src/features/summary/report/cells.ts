import { countDaysInRange, isDateInRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import type { Cell, Column, TextStyle } from '../../../formats/pdf/report';
import type { Formatter } from '../../../locale/formatter';
import type { Summary } from '../model/summary';

/** In a range of at most this length, no month and day occurs twice. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 365;

/** All tables share these, so that their columns and charts line up. */
export const COLUMN_FRACTIONS = { name: 0.205, days: 0.127, amount: 0.223, chart: 0.445 };

export function createChartColumns(
  titles: Record<keyof typeof COLUMN_FRACTIONS, string>,
): Column[] {
  return [
    { title: titles.name, widthFraction: COLUMN_FRACTIONS.name },
    { title: titles.days, widthFraction: COLUMN_FRACTIONS.days },
    { title: titles.amount, widthFraction: COLUMN_FRACTIONS.amount },
    { title: titles.chart, widthFraction: COLUMN_FRACTIONS.chart, hasTimeAxis: true },
  ];
}

/** A cell of one main line, with details below it. It leaves out a detail that is not a string. */
export function createCell(
  style: TextStyle,
  text: string,
  ...details: (string | false | null)[]
): Cell {
  const detailTexts = details.filter((detail) => typeof detail === 'string');
  return [
    { text, style },
    ...detailTexts.map((detail) => ({ text: detail, style: 'detail' as const })),
  ];
}

/** Leaves out the year where the summary's dates imply it. */
export function formatSummaryDate(
  date: LocalDate,
  { range }: Summary,
  formatter: Formatter,
): string {
  const isYearImplied =
    isDateInRange(date, range) && countDaysInRange(range) <= MAX_DAY_COUNT_WITHOUT_YEAR;
  return formatter.formatDate(date, isYearImplied ? 'noBreakMonthDay' : 'noBreakMonthDayYear');
}

export function formatDayRatio(
  dayCount: number,
  totalDayCount: number,
  { formatInteger }: Formatter,
): string {
  return `${formatInteger(dayCount)} of ${formatInteger(totalDayCount)}`;
}

export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
