import { z } from 'zod';
import { customSubstanceSchema } from '../schemas/customSubstance';
import type { Draft } from '../schemas/drafts';
import { experienceSchema } from '../schemas/experience';
import { goalSchema } from '../schemas/goal';
import { moodEntrySchema } from '../schemas/moodEntry';
import { pinSchema } from '../schemas/pin';
import { revisionShardSchema } from '../schemas/revisionLog';
import type { Settings } from '../schemas/settings';
import { substancePreferenceSchema } from '../schemas/substancePreference';
import { REFERENCE } from '../substances/reference';

/** The record schema of each collection. Storage and backups follow this table. */
const collectionsSchema = z.object({
  experiences: experienceSchema,
  moodEntries: moodEntrySchema,
  customSubstances: customSubstanceSchema,
  substancePreferences: substancePreferenceSchema,
  goals: goalSchema,
  pins: pinSchema,
  revisionShards: revisionShardSchema,
});

export type RecordTypes = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof RecordTypes;

export const COLLECTION_NAMES: readonly CollectionName[] = collectionsSchema.keyof().options;

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } =
  collectionsSchema.shape;

export type JournalRecords = { [Name in CollectionName]: readonly RecordTypes[Name][] };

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
  /** Replaces all drafts. */
  drafts?: readonly Draft[];
}

export const DEFAULT_SETTINGS: Settings = {
  ageConfirmed: false,
  disclaimerAcceptedAt: null,
  streakExcluded: [],
  soberSince: null,
  earlierSoberStarts: [],
  markedGaps: [],
  isStreakHidden: false,
  defaultUnit: 'mg',
  appearance: 'system',
  weekStart: 'region',
  dayStartHour: 0,
  substanceFilter: 'allButExcluded',
  seenCombinations: [],
  answeredPrompts: [],
  lastBackupAt: null,
  referenceVersion: REFERENCE.referenceVersion,
};

export const EMPTY_RECORDS: JournalRecords = {
  experiences: [],
  moodEntries: [],
  customSubstances: [],
  substancePreferences: [],
  goals: [],
  pins: [],
  revisionShards: [],
};

export const EMPTY_JOURNAL: Journal = { ...EMPTY_RECORDS, settings: DEFAULT_SETTINGS };

/** Calls `readCollection` for each collection in turn. */
export async function readCollections(
  readCollection: <Name extends CollectionName>(name: Name) => Promise<RecordTypes[Name][]>,
): Promise<JournalRecords> {
  let records = EMPTY_RECORDS;
  for (const name of COLLECTION_NAMES) {
    records = { ...records, [name]: await readCollection(name) };
  }
  return records;
}
