// The records of a `JournalSnapshot` are sorted newest first, so a time range is one slice of them.

import type { DatedIngestion } from '../journal/datedRecords';
import type { LocalDate } from '../time/localDate';
import type { DateRange } from './period';

/** A binary search. All items that match `isLeading` must precede the others. */
function countLeadingItems<Item>(
  items: readonly Item[],
  isLeading: (item: Item) => boolean,
): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && isLeading(item)) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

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
