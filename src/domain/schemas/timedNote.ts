import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from './fields';

/** Felt intensity, from none to very strong. */
export const INTENSITIES = [0, 1, 2, 3, 4, 5] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const timedNoteSchema = z.object({
  id: idSchema,
  time: instantSchema,
  /** Empty when the note records only an intensity. */
  text: noteSchema,
  intensity: z.literal(INTENSITIES).nullable(),
});
export type TimedNote = z.infer<typeof timedNoteSchema>;
