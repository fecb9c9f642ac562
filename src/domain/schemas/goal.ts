import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from './fields';
import { measureSchema } from './measure';
import { substanceKeySchema } from './substanceRef';

/** An amount, or the number of days with use. */
const limitMeasureSchema = z.union([measureSchema, z.object({ kind: z.literal('useDays') })]);
export type LimitMeasure = z.infer<typeof limitMeasureSchema>;

const limitSchema = z.object({
  kind: z.literal('limit'),
  interval: z.enum(['day', 'week']),
  value: z.number().positive(),
  measure: limitMeasureSchema,
});
export type Limit = z.infer<typeof limitSchema>;

const goalFieldsSchema = z.object({
  id: idSchema,
  substanceKey: substanceKeySchema,
  startDate: localDateSchema,
  /** The first date on which the goal does not apply. Null for at most one goal of a substance. */
  endDate: localDateSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** A change ends one goal and starts another, so the goals of a substance are its history. */
export const goalSchema = z.discriminatedUnion('kind', [
  goalFieldsSchema.extend({ kind: z.literal('stop') }),
  goalFieldsSchema.extend(limitSchema.shape),
]);
export type Goal = z.infer<typeof goalSchema>;
export type LimitGoal = Extract<Goal, Limit>;

/** What the user chooses. A limit starts on the day on which it is set. */
export type GoalTerms = Limit | { kind: 'stop'; startDate: string };
