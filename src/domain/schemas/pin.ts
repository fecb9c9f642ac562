import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { ingestionSchema } from './ingestion';

const MAX_NAME_LENGTH = 24;

/** Like an ingestion, it holds a copy of its custom unit, so an edit of the unit never changes it. */
export const pinnedDoseSchema = ingestionSchema.pick({
  substanceRef: true,
  substanceName: true,
  route: true,
  dose: true,
  unit: true,
  doseBasis: true,
  customUnit: true,
  isEstimate: true,
});
export type PinnedDose = z.infer<typeof pinnedDoseSchema>;

/** One or several doses that a tap on Journal logs. */
export const pinSchema = z.object({
  id: idSchema,
  /** Empty for a pin that is named after its substance. Display it with `getPinName`. */
  name: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters`),
  /** The sort key. Positions need not be consecutive. */
  position: z.int(),
  doses: z.array(pinnedDoseSchema).min(1, 'Add at least one entry'),
  updatedAt: instantSchema,
});
export type Pin = z.infer<typeof pinSchema>;
