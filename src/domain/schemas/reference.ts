import { z } from 'zod';
import { unitSchema } from './dose';
import { durationRangeSchema } from './durationRange';
import { interactionGroupSchema } from './interactionGroup';
import { routeSchema } from './route';
import { usageTypeSchema } from './usageType';

// The reference build and the tests run these schemas. The app imports only their types.

const doseBoundSchema = z.number().nullable();

const phaseSchema = z
  .object({ min: z.number(), max: z.number(), unit: durationRangeSchema.shape.unit })
  .nullable();

const figureSourceSchema = z.enum(['psychonautwiki', 'dosewiki']);
export type FigureSource = z.infer<typeof figureSourceSchema>;

const dosesSchema = z.object({
  /** Usually a `Unit`; other text, such as `seeds`, matches no entry. Empty without dose bands. */
  doseUnit: z.string(),
  threshold: doseBoundSchema,
  lightMin: doseBoundSchema,
  commonMin: doseBoundSchema,
  strongMin: doseBoundSchema,
  heavy: doseBoundSchema,
  /** The maximum of the highest listed band, where `heavy` is unknown. */
  lastBandMax: doseBoundSchema,
  /** Null without dose bands. */
  doseSource: figureSourceSchema.nullable(),
});
export type Doses = z.infer<typeof dosesSchema>;

const durationsSchema = z.object({
  onset: phaseSchema,
  comeup: phaseSchema,
  peak: phaseSchema,
  offset: phaseSchema,
  total: phaseSchema,
  afterglow: phaseSchema,
  /** Null without durations. */
  durationSource: figureSourceSchema.nullable(),
});
export type Durations = z.infer<typeof durationsSchema>;

const routeInfoSchema = z.object({
  route: routeSchema,
  ...dosesSchema.shape,
  ...durationsSchema.shape,
  /** Present where the source lists the durations for another substance or route. */
  durationOrigin: z.object({ name: z.string(), route: routeSchema }).optional(),
  /** Present where the midpoints of the four phases add up to an end outside `total`. */
  curveFit: z.enum(['fittedToTotal', 'longerThanTotal']).optional(),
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
  /** The aliases that are a medicine's brands or other generic names, the best-known first. */
  brands: z.array(z.string()),
  /** Street names, products and translations, which search accepts and import never applies. */
  searchTerms: z.array(z.string()),
  /** The index among the well-known substances, 0 for the best-known. Null for any other. */
  wellKnownRank: z.number().nullable(),
  className: z.string().nullable(),
  classNames: z.array(z.string()),
  /** The ingredient that the dose bands measure, such as `THC`. */
  doseBasis: z.string().nullable(),
  /** For a substance that has no dose bands, and is not measured in mg. */
  defaultUnit: unitSchema.nullable(),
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

const sourceSchema = z.object({
  name: z.string(),
  credit: z.string(),
  licenseName: z.string(),
});

export const referenceFileSchema = z.object({
  referenceVersion: z.string(),
  attribution: z.object({
    figureSources: z.record(figureSourceSchema, sourceSchema),
    medicineSources: z.array(sourceSchema),
    /** The statement of changes that the license requires. */
    changes: z.string(),
  }),
  /** The lists of the dataset's class pages, which apply to every member of the group. */
  groupInteractions: z.partialRecord(interactionGroupSchema, interactionListsSchema),
  /** Other words for a class, such as `benzo`, by class name. */
  classSearchTerms: z.record(z.string(), z.array(z.string())),
  substances: z.array(referenceSubstanceSchema),
});
export type ReferenceFile = z.infer<typeof referenceFileSchema>;
