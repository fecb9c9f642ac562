import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema, noteSchema } from './fields';

export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 24;

export const OPTIONAL_SCALES = ['sleep', 'craving'] as const;
export type OptionalScale = (typeof OPTIONAL_SCALES)[number];

/** The rated fields of an entry. Each takes one of `MOOD_LEVELS`. */
export const MOOD_SCALES = ['mood', ...OPTIONAL_SCALES] as const;
export type MoodScale = (typeof MOOD_SCALES)[number];

export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];

export const moodLevelSchema = z.literal(MOOD_LEVELS, 'Mood must be a whole number from 1 to 5');

const tagSchema = z
  .string()
  .min(1, 'Enter a tag')
  .max(MAX_TAG_LENGTH, `A tag can have up to ${MAX_TAG_LENGTH} characters`);

/** Compiled, because each launch validates every record. */
export const moodEntrySchema = z.compile(
  z.object({
    id: idSchema,
    /** Unique within a journal. */
    date: localDateSchema,
    mood: moodLevelSchema,
    /** The night before `date`. 5 is the best. */
    sleep: z.literal(MOOD_LEVELS, 'Sleep must be a whole number from 1 to 5').optional(),
    /** 1 is none and 5 is the strongest. */
    craving: z.literal(MOOD_LEVELS, 'Craving must be a whole number from 1 to 5').optional(),
    tags: z.array(tagSchema).max(MAX_TAG_COUNT, `An entry can have up to ${MAX_TAG_COUNT} tags`),
    note: noteSchema,
    updatedAt: instantSchema,
  }),
);
export type MoodEntry = z.infer<typeof moodEntrySchema>;
