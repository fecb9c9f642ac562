import { z } from 'zod';
import { experienceSchema } from './experience';
import { idSchema, localDateSchema } from './fields';
import { ingestionSchema } from './ingestion';
import { moodLevelSchema } from './moodEntry';

// A draft holds form input that has not been validated, so its text has no length limit.

export const experienceDraftSchema = z.object({
  kind: z.literal('experience'),
  /** The ID of the experience being edited, or the one that a new experience will get. */
  id: idSchema,
  title: z.string(),
  notes: z.string(),
  rating: experienceSchema.shape.rating,
  /** Only the added and edited ones, so saving leaves the others as they are stored by then. */
  ingestions: z.array(ingestionSchema),
  removedIngestionIds: z.array(idSchema),
});
export type ExperienceDraft = z.infer<typeof experienceDraftSchema>;

const moodEntryDraftSchema = z.object({
  kind: z.literal('moodEntry'),
  /** The ID of the entry being edited, or the one that a new entry will get. */
  id: idSchema,
  date: localDateSchema,
  mood: moodLevelSchema.nullable(),
  tags: z.array(z.string()),
  note: z.string(),
});

export const draftsSchema = z.array(
  z.discriminatedUnion('kind', [experienceDraftSchema, moodEntryDraftSchema]),
);
export type Draft = z.infer<typeof draftsSchema>[number];
