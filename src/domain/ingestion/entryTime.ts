import type { z } from 'zod';
import { MAX_FUTURE_INGESTION_MS } from '../journal/limits';
import { timeSelectionSchema, type TimeSelection } from '../schemas/timeSelection';
import { resolveTimeMs } from '../time/timeSelection';

/** Returns the rule for the time field of every form that logs an ingestion. */
export function createEntryTimeSchema(nowMs: number): z.ZodType<TimeSelection, TimeSelection> {
  return timeSelectionSchema.refine(
    (time) => resolveTimeMs(time, nowMs) <= nowMs + MAX_FUTURE_INGESTION_MS,
    'Time can’t be more than 24 hours in the future',
  );
}
