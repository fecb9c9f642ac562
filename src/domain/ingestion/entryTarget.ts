import type { DatedExperience, DatedIngestion } from '../journal/datedRecords';
import { findExperience, listExperiencesOf, type JournalSnapshot } from '../journal/snapshot';
import { listIngestionsBetween } from '../journal/sortedRecords';
import type { EntryTarget } from '../schemas/entryTarget';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { isRoutineSubstance } from '../substances/usageType';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { listRunningIngestions } from '../timeline/running';
import { getTimeline } from '../timeline/timeline';

/** An experience that began this long ago takes no further entry by default. */
const MAX_EXPERIENCE_AGE_MS = DAY_MS;

/** How long a dose keeps its experience open once its timeline has ended, or if it has none. */
const MAX_DOSE_INTERVAL_MS = 3 * HOUR_MS;

/** How long before the start of an experience an entry still joins it. */
const MAX_LEAD_TIME_MS = 2 * HOUR_MS;

/** True if an occasional entry at `timeMs` continues the experience. */
export function isJoinable(
  { startMs, ingestions }: Pick<DatedExperience, 'startMs' | 'ingestions'>,
  catalog: SubstanceCatalog,
  timeMs: number,
): boolean {
  const isRecentOrRunning = (ingestion: DatedIngestion): boolean =>
    timeMs - ingestion.timeMs <= MAX_DOSE_INTERVAL_MS ||
    timeMs < (getTimeline(ingestion, catalog)?.latestEndMs ?? ingestion.timeMs);
  return (
    timeMs - startMs < MAX_EXPERIENCE_AGE_MS &&
    ingestions.some((ingestion) => ingestion.timeMs <= timeMs && isRecentOrRunning(ingestion))
  );
}

/** Prefers the experience with the latest dose before `timeMs` to one that starts after it. */
function findJoinableExperience(
  journal: JournalSnapshot,
  timeMs: number,
): DatedExperience | undefined {
  const listExperiences = (startMs: number, endMs: number): DatedExperience[] =>
    listExperiencesOf(journal, listIngestionsBetween(journal, startMs, endMs));
  return (
    listExperiences(timeMs - MAX_EXPERIENCE_AGE_MS, timeMs).find((experience) =>
      isJoinable(experience, journal.catalog, timeMs),
    ) ?? listExperiences(timeMs, timeMs + MAX_LEAD_TIME_MS).find(({ startMs }) => startMs > timeMs)
  );
}

/** Returns where a quick entry is stored unless the user chooses a target. */
export function getDefaultTarget(
  journal: JournalSnapshot,
  { substanceRef, time }: Pick<Ingestion, 'substanceRef' | 'time'>,
): EntryTarget {
  if (isRoutineSubstance(journal, toSubstanceKey(substanceRef))) {
    return { kind: 'dailyLog' };
  }
  const experience = findJoinableExperience(journal, Date.parse(time));
  return experience === undefined
    ? { kind: 'newExperience' }
    : { kind: 'experience', experienceId: experience.record.id };
}

/** Returns the stored experience that `target` names, if it names one. */
export function findTargetExperience(
  journal: JournalSnapshot,
  target: EntryTarget | undefined,
): DatedExperience | undefined {
  return target?.kind === 'experience' ? findExperience(journal, target.experienceId) : undefined;
}

/**
 * Returns the experiences to offer for an entry at `timeMs`: those of `explicitTargets`, those running
 * then or now, and those with an ingestion within 24 hours of it.
 */
export function listTargetExperiences(
  journal: JournalSnapshot,
  timeMs: number,
  nowMs: number,
  explicitTargets: readonly (EntryTarget | undefined)[],
): DatedExperience[] {
  const nearbyExperiences = listExperiencesOf(journal, [
    ...listRunningIngestions(journal, timeMs),
    ...listRunningIngestions(journal, nowMs),
    ...listIngestionsBetween(journal, timeMs - DAY_MS, timeMs + DAY_MS),
  ]);
  const explicitExperiences = explicitTargets.flatMap(
    (target) => findTargetExperience(journal, target) ?? [],
  );
  return [...new Set([...explicitExperiences, ...nearbyExperiences])];
}
