import { getPeriodRange, type Period } from '../../domain/statistics/period';
import type { DateRange } from '../../domain/time/dateRange';
import type { LocalDate } from '../../domain/time/localDate';

export type ExportPeriod = Period | DateRange;

/** `records` are newest first. All time includes upcoming records. */
export function getExportRange(
  period: ExportPeriod,
  records: readonly { date: LocalDate }[],
  today: LocalDate,
): DateRange {
  if (typeof period === 'object') {
    return period;
  }
  const range = getPeriodRange(period, records, today);
  const latestDate = records[0]?.date ?? today;
  return period === 'all' && latestDate > today ? { ...range, endDate: latestDate } : range;
}

/** Sets one end of `range`. The other end follows if it would be on the wrong side. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: LocalDate): DateRange {
  const movedRange = { ...range, [end]: date };
  return movedRange.startDate <= movedRange.endDate
    ? movedRange
    : { startDate: date, endDate: date };
}
