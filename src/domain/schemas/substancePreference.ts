import { z } from 'zod';
import { doseSchema, unitSchema } from './dose';
import { createNameSchema, idSchema } from './fields';
import { substanceKeySchema } from './substanceRef';

/** In the order in which new substances get them. */
export const SUBSTANCE_COLORS = [
  'indigo',
  'orange',
  'green',
  'pink',
  'blue',
  'purple',
  'olive',
  'red',
  'teal',
  'brown',
] as const;
export type SubstanceColor = (typeof SUBSTANCE_COLORS)[number];

export const MAX_CUSTOM_UNIT_NAME_LENGTH = 24;

export const customUnitSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_CUSTOM_UNIT_NAME_LENGTH),
  /** The amount of `unit` in one custom unit. Null means unknown strength. */
  amountPerUnit: doseSchema.nullable(),
  unit: unitSchema,
});
export type CustomUnit = z.infer<typeof customUnitSchema>;

/** The user's settings for one reference or custom substance. */
export const substancePreferenceSchema = z.object({
  id: substanceKeySchema,
  color: z.enum(SUBSTANCE_COLORS),
  customUnits: z.array(customUnitSchema),
});
export type SubstancePreference = z.infer<typeof substancePreferenceSchema>;
