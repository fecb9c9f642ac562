import { z } from 'zod';

export const durationRangeSchema = z
  .object({
    min: z.number().nonnegative(),
    max: z.number().nonnegative(),
    unit: z.enum(['minutes', 'hours']),
  })
  .refine(({ min, max }) => min <= max, 'The shortest duration can’t be above the longest');
export type DurationRange = z.infer<typeof durationRangeSchema>;
