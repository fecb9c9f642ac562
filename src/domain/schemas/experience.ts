import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from './fields';
import { ingestionSchema } from './ingestion';
import { timedNoteSchema } from './timedNote';

export const MAX_TITLE_LENGTH = 80;

export const NO_INGESTION_MESSAGE = 'Add at least one ingestion';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

/** Compiled, because each launch validates every record. */
export const experienceSchema = z.compile(
  z.object({
    id: idSchema,
    /** Absent for an experience. A `dailyLog` record has no title, notes or rating: see dailyLog.ts. */
    kind: z.literal('dailyLog').optional(),
    /** Empty for an untitled experience. Display it with `getExperienceTitle`. */
    title: z
      .string()
      .max(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters`),
    notes: noteSchema,
    rating: z.literal(RATINGS).nullable(),
    isFavorite: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    /** The time of the last edit by version 1, which recorded no revisions. */
    version1UpdatedAt: instantSchema.optional(),
    /** The name of the app whose file the experience came from. */
    importedFrom: z.string().nullable(),
    ingestions: z.array(ingestionSchema).min(1, NO_INGESTION_MESSAGE),
    timedNotes: z.array(timedNoteSchema),
  }),
);
export type Experience = z.infer<typeof experienceSchema>;
