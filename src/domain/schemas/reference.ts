import { z } from 'zod';
import { durationRangeSchema } from './durationRange';
import { interactionGroupSchema } from './interactionGroup';
import { routeSchema } from './route';
import { usageTypeSchema } from './usageType';

// The reference build and the tests run these schemas. The app imports only their types.

const doseBoundSchema = z.number().nullable();

const phaseSchema = z
  .object({ min: z.number(), max: z.number(), unit: durationRangeSchema.shape.unit })
  .nullable();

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
  onset: phaseSchema,
  comeup: phaseSchema,
  peak: phaseSchema,
  offset: phaseSchema,
  total: phaseSchema,
  afterglow: phaseSchema,
});
export type RouteInfo = z.infer<typeof routeInfoSchema>;

/** Substance IDs and group IDs (see `toGroupId`), by severity. */
const interactionListsSchema = z.object({
  dangerous: z.array(z.string()),
  unsafe: z.array(z.string()),
  uncertain: z.array(z.string()),
});
export type InteractionLists = z.infer<typeof interactionListsSchema>;

const referenceSubstanceSchema = z.object({
  id: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  /** Everyday words that search accepts and import ignores. */
  searchTerms: z.array(z.string()),
  className: z.string().nullable(),
  classNames: z.array(z.string()),
  /** The ingredient that the dose bands measure, such as `THC`. */
  doseBasis: z.string().nullable(),
  /** For a plant or another form, the substance whose classes and lists it shares. */
  parentId: z.string().nullable(),
  /** For a combination product. It has the groups of all its ingredients, and no lists. */
  ingredientIds: z.array(z.string()),
  /** Also true of a supplement. */
  isMedicine: z.boolean(),
  /** The default: see `getUsageType`. */
  usageType: usageTypeSchema,
  groups: z.array(interactionGroupSchema),
  interactions: interactionListsSchema,
  /** How the substance is usually taken, the most common route first. Empty where unknown. */
  usualRoutes: z.array(routeSchema),
  /** The routes that have figures. */
  routes: z.array(routeInfoSchema),
});
export type ReferenceSubstance = z.infer<typeof referenceSubstanceSchema>;

export const referenceFileSchema = z.object({
  referenceVersion: z.string(),
  attribution: z.object({
    sourceName: z.string(),
    sourceUrl: z.string(),
    authors: z.string(),
    licenseName: z.string(),
    licenseUrl: z.string(),
    /** The statement of changes that the license requires. */
    changes: z.string(),
  }),
  /** The lists of the dataset's class pages, which apply to every member of the group. */
  groupInteractions: z.partialRecord(interactionGroupSchema, interactionListsSchema),
  substances: z.array(referenceSubstanceSchema),
});
export type ReferenceFile = z.infer<typeof referenceFileSchema>;
