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
export type DatasetPhase = z.infer<typeof phaseSchema>;

const datasetRouteSchema = z.object({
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
export type DatasetRoute = z.infer<typeof datasetRouteSchema>;

const namesSchema = createListSchema(z.string());
const labelsSchema = createListSchema(z.object({ name: z.string() }).transform(({ name }) => name));

const datasetEntrySchema = z.object({
  name: z.string(),
  commonNames: namesSchema,
  class: z.object({ chemical: namesSchema, psychoactive: namesSchema }).nullable(),
  roas: createListSchema(datasetRouteSchema),
  dangerousInteractions: labelsSchema,
  unsafeInteractions: labelsSchema,
  uncertainInteractions: labelsSchema,
});
export type DatasetEntry = z.infer<typeof datasetEntrySchema>;

/** The fields that the build reads from an export of the PsychonautWiki API. */
export const datasetSchema = z.object({ substances: z.array(datasetEntrySchema) });
