// The records of a `JournalSnapshot` are sorted newest first, so a time range is one slice of them.

import type { DatedIngestion } from '../journal/datedRecords';
import { countLeadingItems } from '../sortedArray';
import type { DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';

export function sliceByRange<Item extends { date: LocalDate }>(
  records: readonly Item[],
  { startDate, endDate }: DateRange,
): Item[] {
  return records.slice(
    countLeadingItems(records, ({ date }) => date > endDate),
    countLeadingItems(records, ({ date }) => date >= startDate),
  );
}

export function listPastIngestions(
  ingestions: readonly DatedIngestion[],
  nowMs: number,
): DatedIngestion[] {
  return ingestions.slice(countLeadingItems(ingestions, ({ timeMs }) => timeMs > nowMs));
}
