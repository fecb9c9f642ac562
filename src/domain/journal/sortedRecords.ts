// The records of a `JournalSnapshot` are sorted newest first, so a time range is one slice of them.
// A date range is not: after travel, the dates of ingestions are only approximately in order.

import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import { getEnclosingRange, type DateRange } from '../time/dateRange';
import { DAY_MS } from '../time/durations';
import { toEpochDay, type LocalDate } from '../time/localDate';
import type { DatedIngestion } from './datedRecords';
import type { JournalSnapshot } from './snapshot';

/**
 * An upper bound on the distance between an instant and the UTC midnight of its journal date. The
 * offset, the day start and the time since the day start each add less than one day.
 */
const MAX_DATE_DISTANCE_MS = 3 * DAY_MS;

/** `items` are sorted by date, newest first. */
export function sliceByDateRange<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { startDate, endDate }: DateRange,
): Item[] {
  return items.slice(
    findPartitionIndex(items, ({ date }) => date > endDate),
    findPartitionIndex(items, ({ date }) => date >= startDate),
  );
}

export function countUpcomingIngestions(
  ingestions: readonly DatedIngestion[],
  nowMs: number,
): number {
  return findPartitionIndex(ingestions, ({ timeMs }) => timeMs > nowMs);
}

/** Returns the ingestions with `startMs < timeMs <= endMs`, newest first. */
export function listIngestionsBetween(
  { ingestions }: Pick<JournalSnapshot, 'ingestions'>,
  startMs: number,
  endMs: number,
): DatedIngestion[] {
  return ingestions.slice(
    findPartitionIndex(ingestions, ({ timeMs }) => timeMs > endMs),
    findPartitionIndex(ingestions, ({ timeMs }) => timeMs > startMs),
  );
}

/** Returns the ingestions whose journal date is in `range`, newest first. */
export function listIngestionsOnDates(
  ingestions: readonly DatedIngestion[],
  range: DateRange,
): DatedIngestion[] {
  const listMatches = (startMs: number, endMs: number): DatedIngestion[] =>
    listIngestionsBetween({ ingestions }, startMs, endMs).filter(
      ({ date }) => range.startDate <= date && date <= range.endDate,
    );
  const outerStartMs = toEpochDay(range.startDate) * DAY_MS - MAX_DATE_DISTANCE_MS;
  const outerEndMs = toEpochDay(range.endDate) * DAY_MS + MAX_DATE_DISTANCE_MS;
  // Between these two times, every date is in the range.
  const innerStartMs = outerStartMs + 2 * MAX_DATE_DISTANCE_MS;
  const innerEndMs = outerEndMs - 2 * MAX_DATE_DISTANCE_MS;
  return innerStartMs >= innerEndMs
    ? listMatches(outerStartMs, outerEndMs)
    : listMatches(innerEndMs, outerEndMs).concat(
        listIngestionsBetween({ ingestions }, innerStartMs, innerEndMs),
        listMatches(outerStartMs, innerStartMs),
      );
}

/** Returns the range from the earliest journal date to the latest, or null without an ingestion. */
export function getDateSpan(ingestions: readonly DatedIngestion[]): DateRange | null {
  // Only the ingestions near the newest and the oldest one can have a later or earlier date.
  const outerDates = [...ingestions.slice(0, 1), ...ingestions.slice(-1)]
    .flatMap(({ date }) =>
      listIngestionsBetween(
        { ingestions },
        Date.parse(date) - MAX_DATE_DISTANCE_MS,
        Date.parse(date) + MAX_DATE_DISTANCE_MS,
      ),
    )
    .map(({ date }) => date);
  return getEnclosingRange(outerDates);
}
