// The records of a `JournalSnapshot` are sorted newest first, so a time range is one slice of them.

import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import type { DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';
import type { DatedIngestion } from './datedRecords';
import type { JournalSnapshot } from './snapshot';

export function sliceByDateRange<Item extends { date: LocalDate }>(
  records: readonly Item[],
  { startDate, endDate }: DateRange,
): Item[] {
  return records.slice(
    findPartitionIndex(records, ({ date }) => date > endDate),
    findPartitionIndex(records, ({ date }) => date >= startDate),
  );
}

export function listPastIngestions(
  ingestions: readonly DatedIngestion[],
  nowMs: number,
): DatedIngestion[] {
  return ingestions.slice(findPartitionIndex(ingestions, ({ timeMs }) => timeMs > nowMs));
}

/** Returns the ingestions with `startMs < timeMs <= endMs`, newest first. */
export function listIngestionsBetween(
  { ingestions }: JournalSnapshot,
  startMs: number,
  endMs: number,
): DatedIngestion[] {
  return ingestions.slice(
    findPartitionIndex(ingestions, ({ timeMs }) => timeMs > endMs),
    findPartitionIndex(ingestions, ({ timeMs }) => timeMs > startMs),
  );
}
