import { DAY_MS } from '../time/durations';
import { groupBySubstance, type SubstanceIngestions } from './groupBySubstance';
import type { JournalSnapshot } from './snapshot';
import { listIngestionsBetween } from './sortedRecords';

const MAX_SUBSTANCE_COUNT = 8;

/** Expires the shortcut to a substance that the user has stopped using. */
const MAX_AGE_MS = 90 * DAY_MS;

/** Returns the substances logged lately, and their ingestions, newest first. */
export function listRecentSubstances(
  journal: JournalSnapshot,
  nowMs: number,
): SubstanceIngestions[] {
  const ingestions = listIngestionsBetween(journal, nowMs - MAX_AGE_MS, nowMs);
  return groupBySubstance(ingestions, journal.catalog).slice(0, MAX_SUBSTANCE_COUNT);
}
