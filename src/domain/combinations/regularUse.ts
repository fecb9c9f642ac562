import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import { listIngestionsBetween } from '../journal/sortedRecords';
import { isMedication } from '../substances/usageType';
import { DAY_MS, DAYS_PER_WEEK } from '../time/durations';

/** How long a dose of a daily substance counts, since the next one can be late or not logged. */
export const DAILY_DOSE_DURATION_MS = 3 * DAY_MS;
const MIN_DAILY_DAYS_PER_WEEK = 3;

/** Holds the previous dose of a weekly medicine, also if one dose was not logged. */
export const REGULAR_INTERVAL_MS = 15 * DAY_MS;

/** Counts the other days with a stored dose of the substance in `durationMs` before `ingestion`. */
function countEarlierDays(
  journal: JournalSnapshot,
  { substanceKey, timeMs, date }: DatedIngestion,
  durationMs: number,
): number {
  const dates = listIngestionsBetween(journal, timeMs - durationMs, timeMs)
    .filter((other) => other.substanceKey === substanceKey && other.date !== date)
    .map((other) => other.date);
  return new Set(dates).size;
}

export function isDailyDose(journal: JournalSnapshot, ingestion: DatedIngestion): boolean {
  return (
    countEarlierDays(journal, ingestion, DAYS_PER_WEEK * DAY_MS) + 1 >= MIN_DAILY_DAYS_PER_WEEK
  );
}

/** True for a medication that was also logged on another day within `REGULAR_INTERVAL_MS`. */
export function isRegularMedicineDose(
  journal: JournalSnapshot,
  ingestion: DatedIngestion,
): boolean {
  return (
    isMedication(journal, ingestion.substanceKey) &&
    countEarlierDays(journal, ingestion, REGULAR_INTERVAL_MS) > 0
  );
}
