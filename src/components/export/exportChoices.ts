import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getPeriodRange, type Period } from '../../domain/statistics/period';
import type { DateRange } from '../../domain/time/dateRange';
import { getLaterDate, type LocalDate } from '../../domain/time/localDate';

/** The choice of substances does not filter the user's own words. */
export const NOTES_WARNING = 'Can mention other substances';

export type ExportPeriod = Period | DateRange;
export type SubstanceSelection = ReadonlySet<SubstanceKey> | 'all';

export function isSelected(selection: SubstanceSelection, substanceKey: SubstanceKey): boolean {
  return selection === 'all' || selection.has(substanceKey);
}

/** `dateSpan` covers the dates of all records. All time includes the upcoming ones. */
export function getExportRange(
  period: ExportPeriod,
  dateSpan: DateRange,
  endDate: LocalDate,
): DateRange {
  if (typeof period === 'object') {
    return period;
  }
  const periodEndDate = period === 'all' ? getLaterDate(endDate, dateSpan.endDate) : endDate;
  return getPeriodRange(period, dateSpan.startDate, periodEndDate);
}

/** Sets one end of `range`. The other end follows if it would be on the wrong side. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: LocalDate): DateRange {
  const movedRange = { ...range, [end]: date };
  return movedRange.startDate <= movedRange.endDate
    ? movedRange
    : { startDate: date, endDate: date };
}
