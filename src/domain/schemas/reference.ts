import { z } from 'zod';
import { durationRangeSchema } from './durationRange';
import { idSchema } from './fields';
import { routeSchema } from './route';

const doseBoundSchema = z.number().positive().nullable();

const routeInfoSchema = z.object({
  route: routeSchema,
  /** Usually a `Unit`; other text, such as `seeds`, matches no entry. Empty without dose bands. */
  doseUnit: z.string(),
  threshold: doseBoundSchema,
  lightMin: doseBoundSchema,
  commonMin: doseBoundSchema,
  strongMin: doseBoundSchema,
  heavy: doseBoundSchema,
  /** The maximum of the highest listed band, where `heavy` is unknown. */
  lastBandMax: doseBoundSchema,
  onset: durationRangeSchema.nullable(),
  comeup: durationRangeSchema.nullable(),
  peak: durationRangeSchema.nullable(),
  offset: durationRangeSchema.nullable(),
  total: durationRangeSchema.nullable(),
  afterglow: durationRangeSchema.nullable(),
});
export type RouteInfo = z.infer<typeof routeInfoSchema>;

const referenceSubstanceSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  aliases: z.array(z.string()),
  /** Everyday words that search accepts and import ignores. */
  searchTerms: z.array(z.string()),
  className: z.string().nullable(),
  classNames: z.array(z.string()),
  /** The ingredient that the dose bands measure, such as `THC`. */
  doseBasis: z.string().nullable(),
  routes: z.array(routeInfoSchema),
});
export type ReferenceSubstance = z.infer<typeof referenceSubstanceSchema>;

export const referenceFileSchema = z.object({
  referenceVersion: z.string(),
  substances: z.array(referenceSubstanceSchema),
});
