import { z } from 'zod';
import { baseUnitSchema } from './dose';
import { customUnitSchema } from './substancePreference';

const drinkStandardSchema = z.enum(['us', 'uk', 'international']);
export type DrinkStandard = z.infer<typeof drinkStandardSchema>;

/** A scale on which the doses of one substance add up to one number. */
export const measureSchema = z.discriminatedUnion('kind', [
  baseUnitSchema.extend({ kind: z.literal('baseUnit') }),
  z.object({ kind: z.literal('countedUnit'), name: customUnitSchema.shape.name }),
  // It names its standard, so that a stored measure keeps its size in another region.
  z.object({ kind: z.literal('standardDrink'), standard: drinkStandardSchema }),
  z.object({ kind: z.literal('doseCount') }),
]);
export type Measure = z.infer<typeof measureSchema>;
