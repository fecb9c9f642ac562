import { z } from 'zod';
import type { TimedNoteDraft } from '../../../domain/schemas/drafts';
import { timedNoteSchema, type TimedNote } from '../../../domain/schemas/timedNote';
import type { TimeSelection } from '../../../domain/schemas/timeSelection';
import { resolveTimeMs, toStoredTime } from '../../../domain/time/timeSelection';

export type TimedNoteFields = Omit<TimedNote, 'id'>;

export type TimedNoteFormValues = TimedNoteDraft['values'];

export function createTimedNoteFormSchema(
  nowMs: number,
  timeZone: string,
): z.ZodType<TimedNoteFields, TimedNoteFormValues> {
  return timedNoteSchema
    .pick({ intensity: true })
    .extend({
      text: z.string().trim().pipe(timedNoteSchema.shape.text),
      time: z
        .custom<TimeSelection>()
        .refine((time) => resolveTimeMs(time, nowMs) <= nowMs, 'A note can’t be in the future')
        .transform((time) => toStoredTime(time, { nowMs, timeZone })),
    })
    .refine(({ text, intensity }) => text !== '' || intensity !== null, {
      path: ['text'],
      error: 'Write a note or choose an intensity',
    });
}
