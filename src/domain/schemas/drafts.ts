import { z } from 'zod';
import { baseUnitSchema } from './dose';
import { entryTargetSchema } from './entryTarget';
import { experienceSchema } from './experience';
import { idSchema, localDateSchema } from './fields';
import { ingestionSchema } from './ingestion';
import { moodLevelSchema } from './moodEntry';
import { routeSchema } from './route';
import { customUnitSchema } from './substancePreference';
import { timedNoteSchema } from './timedNote';
import { timeSelectionSchema } from './timeSelection';

// A draft holds form input that has not been validated, so its text has no length limit. Its `id`
// is that of the record being edited, or the one that a new record will get.

const experienceValuesSchema = z.object({
  title: z.string(),
  notes: z.string(),
  rating: experienceSchema.shape.rating,
  /** Only the added and edited ones, so saving leaves the others as they are stored by then. */
  ingestions: z.array(ingestionSchema),
});

export const experienceDraftSchema = z.object({
  kind: z.literal('experience'),
  id: idSchema,
  ...experienceValuesSchema.shape,
  removedIngestionIds: z.array(idSchema),
  /** The same values before they were edited. Absent for a new experience. */
  original: experienceValuesSchema.optional(),
  /** The day that the user chose for a new experience. */
  date: localDateSchema.optional(),
});
export type ExperienceDraft = z.infer<typeof experienceDraftSchema>;

const ingestionDraftSchema = z.object({
  kind: z.literal('ingestion'),
  id: idSchema,
  /** Where the sheet saves to. The modes are those of `IngestionSheetRequest`. */
  target: z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('log'), entryTarget: entryTargetSchema.optional() }),
    z.object({ mode: z.literal('edit'), experienceId: idSchema }),
    z.object({
      mode: z.literal('draft'),
      experienceId: idSchema,
      date: localDateSchema.optional(),
    }),
  ]),
  values: ingestionSchema
    .pick({ substanceRef: true, substanceName: true, isEstimate: true })
    .extend({
      route: routeSchema.nullable(),
      amount: baseUnitSchema.extend({
        text: z.string(),
        customUnit: customUnitSchema.pick({ name: true, amountPerUnit: true }).nullable(),
      }),
      /** A unit that the user chose stays when the route changes. */
      isUnitChosen: z.boolean(),
      time: timeSelectionSchema,
      note: z.string(),
    }),
});
export type IngestionDraft = z.infer<typeof ingestionDraftSchema>;

const timedNoteDraftSchema = z.object({
  kind: z.literal('timedNote'),
  id: idSchema,
  experienceId: idSchema,
  values: z.object({
    text: z.string(),
    intensity: timedNoteSchema.shape.intensity,
    time: timeSelectionSchema,
  }),
});
export type TimedNoteDraft = z.infer<typeof timedNoteDraftSchema>;

const reflectionValuesSchema = experienceValuesSchema.pick({ notes: true });

const reflectionDraftSchema = z.object({
  kind: z.literal('reflection'),
  /** From `getReflectionDraftId`. */
  id: idSchema,
  experienceId: idSchema,
  original: reflectionValuesSchema,
  edited: reflectionValuesSchema,
});
export type ReflectionDraft = z.infer<typeof reflectionDraftSchema>;

const moodDraftSchema = z.object({
  kind: z.literal('moodEntry'),
  id: idSchema,
  date: localDateSchema,
  mood: moodLevelSchema.nullable(),
  sleep: moodLevelSchema.nullable().default(null),
  craving: moodLevelSchema.nullable().default(null),
  tags: z.array(z.string()),
  note: z.string(),
});
export type MoodDraft = z.infer<typeof moodDraftSchema>;

export const draftsSchema = z.array(
  z.discriminatedUnion('kind', [
    experienceDraftSchema,
    ingestionDraftSchema,
    timedNoteDraftSchema,
    reflectionDraftSchema,
    moodDraftSchema,
  ]),
);
export type Draft = z.infer<typeof draftsSchema>[number];
