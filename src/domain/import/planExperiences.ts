import { memoize } from '../../lib/memoize';
import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import type { Unit } from '../schemas/dose';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import type { SubstanceKey } from '../schemas/substanceRef';
import { MINUTE_MS } from '../time/durations';
import type { ImportedExperience } from './importedJournal';
import type { PlanContext } from './planContext';
import { addCount } from './reasons';
import { toStoredExperience } from './storedExperience';
import { findTimeLimitViolation } from './timeLimits';

type Amount = Pick<Ingestion, 'dose' | 'unit'>;

/** Returns the minutes at which an amount of a substance is known to have been taken. */
type KnownMinutesLookup = (substanceKey: SubstanceKey, amount: Amount) => Set<number>;

/** Nested lookups are several times faster than a text key for each ingestion. */
function createKnownMinutesLookup(): KnownMinutesLookup {
  const getMinutes: (
    key: SubstanceKey,
  ) => (unit: Unit | null) => (dose: number | null) => Set<number> = memoize(() =>
    memoize(() => memoize(() => new Set())),
  );
  // The unit of an unknown dose is only a form default, so it distinguishes nothing.
  return (substanceKey, { dose, unit }) =>
    getMinutes(substanceKey)(dose === null ? null : unit)(dose);
}

function toMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS);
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

/** Returns no record if `experience` has nothing new. Makes its ingestions known. */
function planExperience(
  experience: ImportedExperience,
  getKnownMinutes: KnownMinutesLookup,
  context: PlanContext,
): Experience[] {
  const { resolveName } = context.substanceMatcher;
  const candidates = filterByTimeLimits(experience.ingestions, context).map((ingestion) => ({
    ingestion,
    minute: toMinute(ingestion.timeMs),
    knownMinutes: getKnownMinutes(resolveName(ingestion.substanceName).key, ingestion),
  }));
  const newCandidates = candidates.filter(({ minute, knownMinutes }) => !knownMinutes.has(minute));
  if (newCandidates.length === 0 && experience.isDailyLog) {
    addCount(context.counts, 'duplicateIngestion', candidates.length);
    return [];
  }
  if (newCandidates.length === 0) {
    addCount(context.counts, candidates.length === 0 ? 'emptyExperience' : 'duplicateExperience');
    return [];
  }
  addCount(context.counts, 'duplicateIngestion', candidates.length - newCandidates.length);
  // Added after filtering, because equal doses inside one experience are real repeats.
  newCandidates.forEach(({ minute, knownMinutes }) => knownMinutes.add(minute));
  const ingestions = newCandidates.map(({ ingestion }) => ingestion);
  const timedNotes = filterByTimeLimits(experience.timedNotes, context);
  return [toStoredExperience({ ...experience, ingestions, timedNotes }, context)];
}

/** Returns the file's experiences in their stored form, without a dose that an earlier one has. */
export function planExperiences(
  experiences: readonly ImportedExperience[],
  context: PlanContext,
  onProgress: ProgressListener,
): Promise<Experience[]> {
  const getKnownMinutes = createKnownMinutesLookup();
  return flatMapInBatches(
    experiences,
    (experience) => planExperience(experience, getKnownMinutes, context),
    onProgress,
  );
}
