import type { DatedExperience } from '../journal/datedRecords';
import { findExperience, type JournalSnapshot } from '../journal/snapshot';
import { listIngestionsBetween } from '../journal/sortedRecords';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { listRunningExperiences, listRunningIngestions } from '../timeline/running';

/** How long before the start of a running experience an entry still joins it by default. */
const MAX_LEAD_TIME_MS = 2 * HOUR_MS;

/** Returns the experience that an entry at `timeMs` joins by default. Undefined means a new one. */
export function findDefaultTargetExperience(
  journal: JournalSnapshot,
  timeMs: number,
  nowMs: number,
): DatedExperience | undefined {
  return (
    listRunningExperiences(journal, timeMs)[0] ??
    listRunningExperiences(journal, nowMs).find(
      ({ startMs }) => startMs - MAX_LEAD_TIME_MS <= timeMs && timeMs <= nowMs,
    )
  );
}

/**
 * Returns the experiences that an entry at `timeMs` can join: `explicitExperienceIds`, those running then or
 * now, and those with an ingestion in the 24 hours before it.
 */
export function listTargetExperiences(
  journal: JournalSnapshot,
  timeMs: number,
  nowMs: number,
  explicitExperienceIds: readonly string[],
): DatedExperience[] {
  const nearbyIds = [
    ...listRunningIngestions(journal, timeMs),
    ...listRunningIngestions(journal, nowMs),
    ...listIngestionsBetween(journal, timeMs - DAY_MS, timeMs),
  ].map(({ experienceId }) => experienceId);
  const experienceIds = new Set([...explicitExperienceIds, ...nearbyIds]);
  return [...experienceIds].flatMap((experienceId) => findExperience(journal, experienceId) ?? []);
}
