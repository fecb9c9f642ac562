import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import type { SubstanceKey } from '../schemas/substanceRef';
import { MINUTE_MS } from '../time/durations';
import type { ImportedExperience } from './importedJournal';
import type { PlanContext } from './planContext';
import { addCount } from './reasons';
import { toStoredExperience } from './storedExperience';
import { findTimeLimitViolation } from './timeLimits';

function getDuplicateKey(
  substanceKey: SubstanceKey,
  timeMs: number,
  { dose, unit }: Pick<Ingestion, 'dose' | 'unit'>,
): string {
  // The unit of an unknown dose is only a form default, so it distinguishes nothing.
  const amount = dose === null ? 'unknown' : `${dose} ${unit}`;
  return `${Math.floor(timeMs / MINUTE_MS)} ${amount} ${substanceKey}`;
}

function filterByTimeLimits<Item extends { timeMs: number }>(
  items: readonly Item[],
  { nowMs, counts }: PlanContext,
): Item[] {
  return items.filter(({ timeMs }) => {
    const violation = findTimeLimitViolation(timeMs, nowMs);
    if (violation !== null) {
      addCount(counts, violation);
    }
    return violation === null;
  });
}

/** Returns no record if `experience` has nothing new. Adds its ingestions to `knownKeys`. */
function planExperience(
  experience: ImportedExperience,
  knownKeys: Set<string>,
  context: PlanContext,
): Experience[] {
  const candidates = filterByTimeLimits(experience.ingestions, context).map((ingestion) => ({
    ingestion,
    key: getDuplicateKey(
      context.substanceMatcher.resolveName(ingestion.substanceName).key,
      ingestion.timeMs,
      ingestion,
    ),
  }));
  const newCandidates = candidates.filter(({ key }) => !knownKeys.has(key));
  if (newCandidates.length === 0) {
    addCount(context.counts, candidates.length === 0 ? 'emptyExperience' : 'duplicateExperience');
    return [];
  }
  addCount(context.counts, 'duplicateIngestion', candidates.length - newCandidates.length);
  // Added after filtering, because equal doses inside one experience are real repeats.
  newCandidates.forEach(({ key }) => knownKeys.add(key));
  const ingestions = newCandidates.map(({ ingestion }) => ingestion);
  const timedNotes = filterByTimeLimits(experience.timedNotes, context);
  return [toStoredExperience({ ...experience, ingestions, timedNotes }, context)];
}

export function planExperiences(
  experiences: readonly ImportedExperience[],
  context: PlanContext,
  onProgress: ProgressListener,
): Promise<Experience[]> {
  const storedIngestions = experiences.length === 0 ? [] : context.snapshot.ingestions;
  const knownKeys = new Set(
    storedIngestions.map(({ substanceKey, timeMs, record }) =>
      getDuplicateKey(substanceKey, timeMs, record),
    ),
  );
  return flatMapInBatches(
    experiences,
    (experience) => planExperience(experience, knownKeys, context),
    onProgress,
  );
}
