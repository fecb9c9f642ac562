import { z } from 'zod';
import { experienceSchema } from './experience';
import { idSchema, localDateSchema } from './fields';
import { ingestionSchema } from './ingestion';
import { moodLevelSchema } from './moodEntry';

// A draft holds form input that has not been validated, so its text has no length limit.

const experienceDraftSchema = z.object({
  /** Null for a new experience. */
  experienceId: idSchema.nullable(),
  title: z.string(),
  notes: z.string(),
  rating: experienceSchema.shape.rating,
  ingestions: z.array(ingestionSchema),
});

const moodEntryDraftSchema = z.object({
  /** Null for a new entry. */
  moodEntryId: idSchema.nullable(),
  date: localDateSchema,
  mood: moodLevelSchema.nullable(),
  tags: z.array(z.string()),
  note: z.string(),
});

export const draftsSchema = z.object({
  experience: experienceDraftSchema.nullable(),
  moodEntry: moodEntryDraftSchema.nullable(),
});
export type Drafts = z.infer<typeof draftsSchema>;

export const EMPTY_DRAFTS: Drafts = { experience: null, moodEntry: null };
