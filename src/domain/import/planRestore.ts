import { groupBy } from '../../lib/arrays/groupBy';
import type { Journal } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Experience } from '../schemas/experience';
import type { MoodEntry } from '../schemas/moodEntry';
import type { Settings } from '../schemas/settings';
import { toSubstanceKey } from '../schemas/substanceRef';
import { isSingleSubstance } from '../statistics/substanceFilter';
import { summarizePlan, type ImportPlan } from './importPlan';
import { assertWithinLimits } from './planLimits';
import { addCount, type ReasonCounts } from './reasons';
import { listRestoredGoals } from './restoreGoals';
import { listRestoredPins } from './restorePins';
import {
  listRestoredPreferences,
  mapSubstanceKey,
  matchSubstances,
  type SubstanceMapping,
} from './restoreSubstances';

function listNewExperiences(
  backup: Journal,
  snapshot: JournalSnapshot,
  mapping: SubstanceMapping,
): Experience[] {
  return backup.experiences
    .filter(({ id }) => !snapshot.experiencesById.has(id))
    .map((experience) => ({
      ...experience,
      ingestions: experience.ingestions.map((ingestion) => {
        const substanceRef = mapping.get(toSubstanceKey(ingestion.substanceRef));
        return substanceRef === undefined ? ingestion : { ...ingestion, substanceRef };
      }),
    }));
}

/** An entry gets a new ID if a stored entry has its ID, which happens after a change of date. */
function listNewMoodEntries(
  backup: Journal,
  snapshot: JournalSnapshot,
  createId: () => string,
): MoodEntry[] {
  const storedDates = new Set(snapshot.moodEntries.map(({ date }) => date));
  const storedIds = new Set(snapshot.moodEntries.map(({ id }) => id));
  return [...groupBy(backup.moodEntries, ({ date }) => date).values()]
    .map(([firstEntry]) => firstEntry)
    .filter(({ date }) => !storedDates.has(date))
    .map((entry) => (storedIds.has(entry.id) ? { ...entry, id: createId() } : entry));
}

/** Returns undefined unless the journal is empty and its settings differ from the backup's. */
function getRestoredSettings(
  backup: Journal,
  { experiences, moodEntries, settings }: JournalSnapshot,
  mapping: SubstanceMapping,
): Settings | undefined {
  if (experiences.length > 0 || moodEntries.length > 0) {
    return undefined;
  }
  const { substanceFilter } = backup.settings;
  const restoredSettings: Settings = {
    ...settings,
    ...backup.settings,
    streakExcluded: backup.settings.streakExcluded.map((key) => mapSubstanceKey(key, mapping)),
    substanceFilter: isSingleSubstance(substanceFilter)
      ? mapSubstanceKey(substanceFilter, mapping)
      : substanceFilter,
    // The user entered this date, so it is kept like a record.
    soberSince: settings.soberSince ?? backup.settings.soberSince,
    // These two describe the installation, not the journal.
    ageConfirmed: settings.ageConfirmed,
    referenceVersion: settings.referenceVersion,
  };
  const isUnchanged = JSON.stringify(restoredSettings) === JSON.stringify(settings);
  return isUnchanged ? undefined : restoredSettings;
}

/** Matches by ID, and moods by date. The duplicate, alias and future-time rules do not apply. */
export function planRestore(
  backup: Journal,
  snapshot: JournalSnapshot,
  createId: () => string,
): ImportPlan {
  const { newSubstances, mapping, preferences } = matchSubstances(backup, snapshot);
  const experiences = listNewExperiences(backup, snapshot, mapping);
  const moodEntries = listNewMoodEntries(backup, snapshot, createId);
  const savedRecords = {
    experiences,
    moodEntries,
    customSubstances: newSubstances,
    substancePreferences: listRestoredPreferences(
      preferences,
      snapshot.substancePreferences,
      mapping,
    ),
    goals: listRestoredGoals(backup.goals, snapshot.goals, mapping),
    pins: listRestoredPins(backup.pins, snapshot.pins, mapping),
  };
  assertWithinLimits(savedRecords, snapshot);
  const counts: ReasonCounts = {};
  addCount(counts, 'existingExperience', backup.experiences.length - experiences.length);
  addCount(counts, 'existingMoodDate', backup.moodEntries.length - moodEntries.length);
  return {
    kind: 'restore',
    source: 'Backup',
    change: { savedRecords, settings: getRestoredSettings(backup, snapshot, mapping) },
    ...summarizePlan(savedRecords, counts),
    questions: [],
  };
}
