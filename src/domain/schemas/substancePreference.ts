import { z } from 'zod';
import { doseSchema, unitSchema } from './dose';
import { idSchema } from './fields';
import { substanceKeySchema } from './substanceRef';

export const SUBSTANCE_COLOR_COUNT = 10;
export const MAX_CUSTOM_UNIT_NAME_LENGTH = 24;

export const customUnitSchema = z.object({
  id: idSchema,
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(
      MAX_CUSTOM_UNIT_NAME_LENGTH,
      `A name can have up to ${MAX_CUSTOM_UNIT_NAME_LENGTH} characters`,
    ),
  /** The amount of `unit` in one custom unit. Null means unknown strength. */
  amountPerUnit: doseSchema.nullable(),
  unit: unitSchema,
});
export type CustomUnit = z.infer<typeof customUnitSchema>;

/** The user's settings for one reference or custom substance. */
export const substancePreferenceSchema = z.object({
  id: substanceKeySchema,
  colorIndex: z.int().min(0).lt(SUBSTANCE_COLOR_COUNT),
  customUnits: z.array(customUnitSchema),
});
export type SubstancePreference = z.infer<typeof substancePreferenceSchema>;
