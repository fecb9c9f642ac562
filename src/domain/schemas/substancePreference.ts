import { z } from 'zod';
import { MAX_SUBSTANCE_NAME_LENGTH, SUBSTANCE_GROUPS } from './customSubstance';
import { baseUnitSchema, doseSchema } from './dose';
import { durationRangeSchema } from './durationRange';
import { createNameSchema, idSchema } from './fields';
import { substanceKeySchema } from './substanceRef';
import { usageTypeSchema } from './usageType';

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

/** Keeps the ethanol in one drink below `MAX_DOSE` grams, in either unit of volume. */
const MAX_DRINK_VOLUME = 4000;

export const drinkSchema = z.object({
  volume: z
    .number()
    .positive('Volume must be greater than 0')
    .max(MAX_DRINK_VOLUME, 'Volume must be 4,000 or less'),
  /** `oz` is the US fluid ounce. */
  volumeUnit: z.enum(['mL', 'oz']),
  percentByVolume: z
    .number()
    .positive('Strength must be greater than 0')
    .max(100, 'Strength must be 100% or less'),
});
export type Drink = z.infer<typeof drinkSchema>;

export const customUnitSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_CUSTOM_UNIT_NAME_LENGTH),
  /** The amount of `unit` in one custom unit. Null means unknown strength. */
  amountPerUnit: doseSchema.nullable(),
  ...baseUnitSchema.shape,
  /** What `amountPerUnit` was calculated from. */
  drink: drinkSchema.optional(),
  /** Links the unit to the ingestions that were logged before it was renamed. */
  formerNames: z.array(z.string()).optional(),
});
export type CustomUnit = z.infer<typeof customUnitSchema>;

/** The user's settings for one reference or custom substance. */
export const substancePreferenceSchema = z.object({
  id: substanceKeySchema,
  color: z.enum(SUBSTANCE_COLORS),
  customUnits: z.array(customUnitSchema),
  /** The user's own name for a reference substance, such as a brand. */
  name: createNameSchema(MAX_SUBSTANCE_NAME_LENGTH).optional(),
  /** The user's own group for a reference substance that has none. */
  group: z.enum(SUBSTANCE_GROUPS).optional(),
  /** The user's own figure for a reference substance, on each route without timeline data. */
  totalDuration: durationRangeSchema.optional(),
  /** Absent until the user chooses one: see `getUsageType`. */
  usageType: usageTypeSchema.optional(),
});
export type SubstancePreference = z.infer<typeof substancePreferenceSchema>;
