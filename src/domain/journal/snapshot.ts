import { updateSortedArray } from '../../lib/arrays/sortedArray';
import { PersistentMap } from '../../lib/persistentMap';
import { compareText } from '../../lib/text/compareText';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Goal } from '../schemas/goal';
import type { MoodEntry } from '../schemas/moodEntry';
import type { Pin } from '../schemas/pin';
import type { RevisionShard } from '../schemas/revisionLog';
import type { Settings } from '../schemas/settings';
import type { SubstancePreference } from '../schemas/substancePreference';
import { createCatalog, hasSameOwnFields, type SubstanceCatalog } from '../substances/catalog';
import { getEnclosingRange } from '../time/dateRange';
import { toDatedExperience, type DatedExperience, type DatedIngestion } from './datedRecords';
import type { Journal, JournalChange } from './journal';
import { updateLoggedDays, type LoggedDay } from './loggedDays';
import { getDateSpan } from './sortedRecords';

/**
 * The immutable in-memory journal, sorted and dated. A field keeps its identity until its records
 * change, so it can be a memoization key.
 */
export interface JournalSnapshot {
  /** Newest first. Includes the records of daily logs, which do not count as experiences. */
  experiences: readonly DatedExperience[];
  experiencesById: PersistentMap<string, DatedExperience>;
  /** The ingestions of all experiences, newest first. Some can be in the future. */
  ingestions: readonly DatedIngestion[];
  /** The days of `ingestions`, oldest first. */
  loggedDays: readonly LoggedDay[];
  /** Newest first. */
  moodEntries: readonly MoodEntry[];
  customSubstances: readonly CustomSubstance[];
  catalog: SubstanceCatalog;
  substancePreferences: readonly SubstancePreference[];
  goals: readonly Goal[];
  /** In no order: see `sortPins`. */
  pins: readonly Pin[];
  revisionShards: readonly RevisionShard[];
  settings: Settings;
}

function getChangedIds(
  savedRecords: readonly { id: string }[] = [],
  deletedIds: readonly string[] = [],
): Set<string> {
  return new Set([...deletedIds, ...savedRecords.map(({ id }) => id)]);
}

/** Returns `records` itself if there is nothing to save or delete. */
function updateRecords<Item extends { id: string }>(
  records: readonly Item[],
  savedRecords: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): readonly Item[] {
  const changedIds = getChangedIds(savedRecords, deletedIds);
  return changedIds.size === 0
    ? records
    : [...records.filter(({ id }) => !changedIds.has(id)), ...savedRecords];
}

/** Faster than `flatMap`, which matters when a launch passes every experience. */
function listIngestions(experiences: readonly DatedExperience[]): DatedIngestion[] {
  const ingestions: DatedIngestion[] = [];
  for (const experience of experiences) {
    ingestions.push(...experience.ingestions);
  }
  return ingestions;
}

function updateExperiences(
  { experiences, experiencesById, ingestions, loggedDays, settings }: JournalSnapshot,
  { savedRecords, deletedIds }: JournalChange,
): Pick<JournalSnapshot, 'experiences' | 'experiencesById' | 'ingestions' | 'loggedDays'> {
  const savedExperiences = (savedRecords?.experiences ?? []).map((record) =>
    toDatedExperience(record, settings.dayStartHour),
  );
  const changesById = new Map<string, DatedExperience | undefined>();
  deletedIds?.experiences?.forEach((id) => changesById.set(id, undefined));
  savedExperiences.forEach((experience) => changesById.set(experience.record.id, experience));
  if (changesById.size === 0) {
    return { experiences, experiencesById, ingestions, loggedDays };
  }
  const removedExperiences = [...changesById.keys()]
    .map((id) => experiencesById.get(id))
    .filter((experience) => experience !== undefined);
  const removedItems = listIngestions(removedExperiences);
  const insertedItems = listIngestions(savedExperiences).reverse();
  const nextIngestions = updateSortedArray(
    ingestions,
    { removedItems, insertedItems },
    (first, second) => second.timeMs - first.timeMs,
  );
  const changedRange =
    ingestions.length === 0
      ? getDateSpan(nextIngestions)
      : getEnclosingRange(insertedItems.concat(removedItems).map(({ date }) => date));
  return {
    experiencesById: experiencesById.withEntries(changesById),
    experiences: updateSortedArray(
      experiences,
      { removedItems: removedExperiences, insertedItems: savedExperiences },
      (first, second) => second.startMs - first.startMs,
    ),
    ingestions: nextIngestions,
    loggedDays: updateLoggedDays(loggedDays, nextIngestions, changedRange),
  };
}

function updateMoodEntries(
  moodEntries: readonly MoodEntry[],
  { savedRecords, deletedIds }: JournalChange,
): readonly MoodEntry[] {
  const changedIds = getChangedIds(savedRecords?.moodEntries, deletedIds?.moodEntries);
  if (changedIds.size === 0) {
    return moodEntries;
  }
  return updateSortedArray(
    moodEntries,
    {
      removedItems: moodEntries.filter(({ id }) => changedIds.has(id)),
      insertedItems: savedRecords?.moodEntries ?? [],
    },
    (first, second) => compareText(second.date, first.date),
  );
}

export function applyChange(snapshot: JournalSnapshot, change: JournalChange): JournalSnapshot {
  const { savedRecords = {}, deletedIds = {} } = change;
  const customSubstances = updateRecords(
    snapshot.customSubstances,
    savedRecords.customSubstances,
    deletedIds.customSubstances,
  );
  const substancePreferences = updateRecords(
    snapshot.substancePreferences,
    savedRecords.substancePreferences,
    deletedIds.substancePreferences,
  );
  const hasSameCatalog =
    customSubstances === snapshot.customSubstances &&
    hasSameOwnFields(substancePreferences, snapshot.substancePreferences);
  const nextSnapshot: JournalSnapshot = {
    ...updateExperiences(snapshot, change),
    moodEntries: updateMoodEntries(snapshot.moodEntries, change),
    customSubstances,
    catalog: hasSameCatalog
      ? snapshot.catalog
      : createCatalog(customSubstances, substancePreferences),
    substancePreferences,
    goals: updateRecords(snapshot.goals, savedRecords.goals, deletedIds.goals),
    pins: updateRecords(snapshot.pins, savedRecords.pins, deletedIds.pins),
    revisionShards: updateRecords(snapshot.revisionShards, savedRecords.revisionShards),
    settings: change.settings ?? snapshot.settings,
  };
  // The date of every ingestion depends on `dayStartHour`.
  return nextSnapshot.settings.dayStartHour === snapshot.settings.dayStartHour
    ? nextSnapshot
    : createSnapshot(toJournal(nextSnapshot));
}

export function createSnapshot({ settings, ...records }: Journal): JournalSnapshot {
  const emptySnapshot: JournalSnapshot = {
    experiences: [],
    experiencesById: new PersistentMap(),
    ingestions: [],
    loggedDays: [],
    moodEntries: [],
    customSubstances: [],
    catalog: createCatalog([]),
    substancePreferences: [],
    goals: [],
    pins: [],
    revisionShards: [],
    settings,
  };
  return applyChange(emptySnapshot, { savedRecords: records });
}

/** Returns the stored form of `snapshot`. */
export function toJournal(snapshot: JournalSnapshot): Journal {
  const {
    experiences,
    moodEntries,
    customSubstances,
    substancePreferences,
    goals,
    pins,
    revisionShards,
    settings,
  } = snapshot;
  return {
    experiences: experiences.map(({ record }) => record),
    moodEntries,
    customSubstances,
    substancePreferences,
    goals,
    pins,
    revisionShards,
    settings,
  };
}

export function findExperience(
  snapshot: JournalSnapshot,
  experienceId: string,
): DatedExperience | undefined {
  return snapshot.experiencesById.get(experienceId);
}

/** Returns the distinct experiences of `ingestions`, in their order. A daily log is not one. */
export function listExperiencesOf(
  snapshot: JournalSnapshot,
  ingestions: readonly DatedIngestion[],
): DatedExperience[] {
  const experienceIds = new Set(
    ingestions.filter(({ isInDailyLog }) => !isInDailyLog).map(({ experienceId }) => experienceId),
  );
  return [...experienceIds].flatMap((experienceId) => findExperience(snapshot, experienceId) ?? []);
}
