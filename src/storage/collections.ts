import type { z } from 'zod';
import type { CollectionName, JournalRecords } from '../domain/journal/journal';
import { customSubstanceSchema } from '../domain/schemas/customSubstance';
import { experienceSchema } from '../domain/schemas/experience';
import { moodEntrySchema } from '../domain/schemas/moodEntry';
import { substancePreferenceSchema } from '../domain/schemas/substancePreference';

export type StoredRecord<Name extends CollectionName> = JournalRecords[Name][number];

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<StoredRecord<Name>> } = {
  experiences: experienceSchema,
  moodEntries: moodEntrySchema,
  customSubstances: customSubstanceSchema,
  substancePreferences: substancePreferenceSchema,
};

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'experiences',
  'moodEntries',
  'customSubstances',
  'substancePreferences',
];

/** The IDs that each stored index lists, including those of unreadable records. */
export type Indexes = Readonly<Record<CollectionName, ReadonlySet<string>>>;

export const EMPTY_INDEXES: Indexes = {
  experiences: new Set(),
  moodEntries: new Set(),
  customSubstances: new Set(),
  substancePreferences: new Set(),
};
