import { z } from 'zod';
import { routeSchema } from '../../src/domain/schemas/route';

/** The export writes an empty list as null. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullable()
    .transform((items) => items ?? []);
}

const rangeSchema = z.object({ min: z.number().nullable(), max: z.number().nullable() });

const phaseSchema = rangeSchema.extend({ units: z.string() }).nullish();
export type WikiPhase = z.infer<typeof phaseSchema>;

const wikiRouteSchema = z.object({
  name: routeSchema,
  dose: z
    .object({
      units: z.string(),
      threshold: z.number().nullish(),
      light: rangeSchema.nullish(),
      common: rangeSchema.nullish(),
      strong: rangeSchema.nullish(),
      heavy: z.number().nullish(),
    })
    .nullish(),
  duration: z
    .object({
      onset: phaseSchema,
      comeup: phaseSchema,
      peak: phaseSchema,
      offset: phaseSchema,
      total: phaseSchema,
      afterglow: phaseSchema,
    })
    .nullish(),
});
export type WikiRoute = z.infer<typeof wikiRouteSchema>;

const namesSchema = createListSchema(z.string());
const labelsSchema = createListSchema(z.object({ name: z.string() }).transform(({ name }) => name));

const entrySchema = z.object({
  name: z.string(),
  commonNames: namesSchema,
  class: z.object({ chemical: namesSchema, psychoactive: namesSchema }).nullable(),
  roas: createListSchema(wikiRouteSchema),
  dangerousInteractions: labelsSchema,
  unsafeInteractions: labelsSchema,
  uncertainInteractions: labelsSchema,
});
export type WikiEntry = z.infer<typeof entrySchema>;

/** The fields that the build reads from an export of the PsychonautWiki API. */
export const psychonautWikiSchema = z.object({ substances: z.array(entrySchema) });
