import type { CustomSubstance } from '../schemas/customSubstance';
import type { Experience } from '../schemas/experience';
import type { MoodEntry } from '../schemas/moodEntry';
import type { Settings } from '../schemas/settings';
import type { SubstancePreference } from '../schemas/substancePreference';
import { REFERENCE } from '../substances/reference';

export interface JournalRecords {
  experiences: readonly Experience[];
  moodEntries: readonly MoodEntry[];
  customSubstances: readonly CustomSubstance[];
  substancePreferences: readonly SubstancePreference[];
}

export type CollectionName = keyof JournalRecords;

/** Everything that is stored and backed up, except the app lock and the drafts. */
export interface Journal extends JournalRecords {
  settings: Settings;
}

/** One atomic write. */
export interface JournalChange {
  /** Records to insert, or to replace by ID. */
  savedRecords?: Partial<JournalRecords>;
  deletedIds?: Partial<Record<CollectionName, readonly string[]>>;
  settings?: Settings;
}

export const DEFAULT_SETTINGS: Settings = {
  ageConfirmed: false,
  disclaimerAcceptedAt: null,
  streakExcluded: [],
  soberSince: null,
  defaultUnit: 'mg',
  appearance: 'system',
  weekStart: 'region',
  lastBackupAt: null,
  referenceVersion: REFERENCE.referenceVersion,
};

export const EMPTY_JOURNAL: Journal = {
  experiences: [],
  moodEntries: [],
  customSubstances: [],
  substancePreferences: [],
  settings: DEFAULT_SETTINGS,
};
