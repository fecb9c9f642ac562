import { MAX_FUTURE_INGESTION_MS } from '../journal/limits';

/** An earlier date is a typing error or a damaged timestamp. */
export const MIN_IMPORT_YEAR = 1900;

const MIN_IMPORT_TIME_MS = Date.UTC(MIN_IMPORT_YEAR, 0);

/** Returns why a record at `timeMs` cannot be imported, or null if it can. */
export function findTimeLimitViolation(
  timeMs: number,
  nowMs: number,
): 'invalidDate' | 'futureRecord' | null {
  if (timeMs < MIN_IMPORT_TIME_MS) {
    return 'invalidDate';
  }
  return timeMs > nowMs + MAX_FUTURE_INGESTION_MS ? 'futureRecord' : null;
}
