import { z } from 'zod';
import { unitSchema } from './dose';
import { dateRangeSchema, instantSchema, localDateSchema } from './fields';
import { substanceKeySchema } from './substanceRef';

const gapStatusSchema = z.enum(['notLogged', 'sober']);
export type GapStatus = z.infer<typeof gapStatusSchema>;

export const settingsSchema = z.object({
  ageConfirmed: z.boolean(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  streakExcluded: z.array(substanceKeySchema),
  /** The start date of the sober streak, and its earlier ones: see `StartDates`. */
  soberSince: localDateSchema.nullable(),
  earlierSoberStarts: z.array(dateRangeSchema).default([]),
  /** What the user says about days without logged use. */
  markedGaps: z.array(dateRangeSchema.extend({ status: gapStatusSchema })).default([]),
  isStreakHidden: z.boolean().default(false),
  defaultUnit: unitSchema,
  appearance: z.enum(['system', 'light', 'dark']),
  weekStart: z.enum(['region', 'monday', 'saturday', 'sunday']),
  /** The hour at which a journal day starts. An earlier time belongs to the previous date. */
  dayStartHour: z.int().min(0).max(23).default(0),
  /** The substances that Calendar and Stats show. */
  substanceFilter: z
    .union([z.enum(['all', 'allButExcluded']), substanceKeySchema])
    .default('allButExcluded'),
  /** The serious notices between two medications that were shown in full: see `getSeenKey`. */
  seenCombinations: z.array(z.string()).default([]),
  /** The IDs of the Journal prompts that were answered or dismissed. */
  answeredPrompts: z.array(z.string()).default([]),
  lastBackupAt: instantSchema.nullable(),
  referenceVersion: z.string(),
});
export type Settings = z.infer<typeof settingsSchema>;
