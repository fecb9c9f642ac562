import type { CustomSubstance } from '../schemas/customSubstance';
import type { MoodEntry } from '../schemas/moodEntry';
import type { Settings } from '../schemas/settings';
import type { SubstancePreference } from '../schemas/substancePreference';
import { createCatalog, type SubstanceCatalog } from '../substances/catalog';
import { toDatedExperience, type DatedExperience, type DatedIngestion } from './datedRecords';
import type { Journal, JournalChange } from './journal';

/**
 * The immutable in-memory journal, sorted and dated in one time zone. A field keeps its identity
 * until its records change, so it can be a memoization key.
 */
export interface JournalSnapshot {
  timeZone: string;
  /** Newest first. */
  experiences: readonly DatedExperience[];
  /** The ingestions of all experiences, newest first. Some can be in the future. */
  ingestions: readonly DatedIngestion[];
  /** Newest first. */
  moodEntries: readonly MoodEntry[];
  customSubstances: readonly CustomSubstance[];
  catalog: SubstanceCatalog;
  substancePreferences: readonly SubstancePreference[];
  settings: Settings;
}

/** Returns the updated records, or null if there is nothing to save or delete. */
function updateRecords<Item extends { id: string }>(
  records: readonly Item[],
  savedRecords: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): Item[] | null {
  const changedIds = new Set([...deletedIds, ...savedRecords.map(({ id }) => id)]);
  return changedIds.size === 0
    ? null
    : [...records.filter(({ id }) => !changedIds.has(id)), ...savedRecords];
}

function updateExperiences(
  { experiences, ingestions, timeZone }: JournalSnapshot,
  { savedRecords, deletedIds }: JournalChange,
): Pick<JournalSnapshot, 'experiences' | 'ingestions'> {
  const savedExperiences = (savedRecords?.experiences ?? []).map((record) =>
    toDatedExperience(record, timeZone),
  );
  const changedIds = new Set([
    ...(deletedIds?.experiences ?? []),
    ...savedExperiences.map(({ record }) => record.id),
  ]);
  if (changedIds.size === 0) {
    return { experiences, ingestions };
  }
  return {
    experiences: savedExperiences
      .concat(experiences.filter(({ record }) => !changedIds.has(record.id)))
      .sort((first, second) => second.startMs - first.startMs),
    ingestions: savedExperiences
      .flatMap((experience) => experience.ingestions)
      .reverse()
      .concat(ingestions.filter(({ experienceId }) => !changedIds.has(experienceId)))
      .sort((first, second) => second.timeMs - first.timeMs),
  };
}

export function applyChange(snapshot: JournalSnapshot, change: JournalChange): JournalSnapshot {
  const { savedRecords = {}, deletedIds = {} } = change;
  const moodEntries = updateRecords(
    snapshot.moodEntries,
    savedRecords.moodEntries,
    deletedIds.moodEntries,
  );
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
  return {
    timeZone: snapshot.timeZone,
    ...updateExperiences(snapshot, change),
    moodEntries:
      moodEntries?.sort((first, second) => (first.date < second.date ? 1 : -1)) ??
      snapshot.moodEntries,
    customSubstances: customSubstances ?? snapshot.customSubstances,
    catalog: customSubstances === null ? snapshot.catalog : createCatalog(customSubstances),
    substancePreferences: substancePreferences ?? snapshot.substancePreferences,
    settings: change.settings ?? snapshot.settings,
  };
}

export function createSnapshot(
  { settings, ...records }: Journal,
  timeZone: string,
): JournalSnapshot {
  const emptySnapshot: JournalSnapshot = {
    timeZone,
    experiences: [],
    ingestions: [],
    moodEntries: [],
    customSubstances: [],
    catalog: createCatalog([]),
    substancePreferences: [],
    settings,
  };
  return applyChange(emptySnapshot, { savedRecords: records });
}

/** Returns the stored form of `snapshot`. */
export function toJournal(snapshot: JournalSnapshot): Journal {
  const { experiences, moodEntries, customSubstances, substancePreferences, settings } = snapshot;
  return {
    experiences: experiences.map(({ record }) => record),
    moodEntries,
    customSubstances,
    substancePreferences,
    settings,
  };
}

export function findExperience(
  snapshot: JournalSnapshot,
  experienceId: string,
): DatedExperience | undefined {
  return snapshot.experiences.find(({ record }) => record.id === experienceId);
}
