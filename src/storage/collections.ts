import type { z } from 'zod';
import type { CollectionName, JournalRecords } from '../domain/journal/journal';
import { customSubstanceSchema } from '../domain/schemas/customSubstance';
import { experienceSchema } from '../domain/schemas/experience';
import { moodEntrySchema } from '../domain/schemas/moodEntry';
import { substancePreferenceSchema } from '../domain/schemas/substancePreference';

export type StoredRecord<Name extends CollectionName> = JournalRecords[Name][number];

interface Collection<Name extends CollectionName> {
  schema: z.ZodType<StoredRecord<Name>>;
  /** Names the records in messages to the user. */
  label: string;
}

export const COLLECTIONS: { [Name in CollectionName]: Collection<Name> } = {
  experiences: { schema: experienceSchema, label: 'experiences' },
  moodEntries: { schema: moodEntrySchema, label: 'mood entries' },
  customSubstances: { schema: customSubstanceSchema, label: 'custom substances' },
  substancePreferences: { schema: substancePreferenceSchema, label: 'substances' },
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
