import { z } from 'zod';
import { instantSchema } from './fields';

/** The value of a form's time field. `kind` says which part of `time` the user chose. */
export const timeSelectionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('now') }),
  z.object({ kind: z.literal('shortcut'), time: instantSchema, minutesAgo: z.number() }),
  z.object({ kind: z.enum(['timeOfDay', 'date', 'dateTime']), time: instantSchema }),
]);
export type TimeSelection = z.infer<typeof timeSelectionSchema>;
