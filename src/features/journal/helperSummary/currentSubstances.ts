import {
  groupBySubstance,
  type SubstanceIngestions,
} from '../../../domain/journal/groupBySubstance';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { DAY_MS } from '../../../domain/time/durations';
import { getRunningEndMs, listOverlapCandidates } from '../../../domain/timeline/running';

/**
 * Returns what was taken in the last 24 hours or may still be active, in any experience. Substances
 * and their ingestions are newest first.
 */
export function listCurrentSubstances(
  journal: JournalSnapshot,
  nowMs: number,
): SubstanceIngestions[] {
  const ingestions = listOverlapCandidates(journal, nowMs, nowMs).filter(
    (ingestion) =>
      nowMs - ingestion.timeMs < DAY_MS || nowMs < getRunningEndMs(ingestion, journal.catalog),
  );
  return groupBySubstance(ingestions, journal.catalog);
}
