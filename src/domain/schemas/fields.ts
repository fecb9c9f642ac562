import { z } from 'zod';

export const MAX_NOTE_LENGTH = 10_000;

export const idSchema = z.string().min(1);

/** ISO 8601 date and time with an offset. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A calendar date as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

export const dateRangeSchema = z.object({ startDate: localDateSchema, endDate: localDateSchema });

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, 'A note can have up to 10,000 characters');

export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(maxLength, `A name can have up to ${maxLength} characters`);
}
