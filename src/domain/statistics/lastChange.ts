import type { JournalSnapshot } from '../journal/snapshot';
import { getLocalDate, toInstantMs } from '../time/localTime';

/**
 * Returns when the clock last changed a statistic: at midnight, or when an ingestion became past.
 * It gives the same statistics as `nowMs` and changes rarely, so it is a memoization key.
 */
export function getLastChangeMs({ ingestions, timeZone }: JournalSnapshot, nowMs: number): number {
  const dayStartMs = toInstantMs(getLocalDate(nowMs, timeZone), { hour: 0, minute: 0 }, timeZone);
  const latestIngestion = ingestions.find(({ timeMs }) => timeMs <= nowMs);
  return Math.max(dayStartMs, latestIngestion?.timeMs ?? dayStartMs);
}
