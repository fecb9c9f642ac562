import { z } from 'zod';
import { unitSchema } from '../../src/domain/schemas/dose';
import { interactionGroupSchema } from '../../src/domain/schemas/interactionGroup';
import { routeSchema } from '../../src/domain/schemas/route';
import { usageTypeSchema } from '../../src/domain/schemas/usageType';

const DOSE_FIELDS = ['threshold', 'light', 'common', 'strong', 'heavy'] as const;
const DURATION_FIELDS = ['onset', 'comeup', 'peak', 'offset', 'total', 'afterglow'] as const;

const namesSchema = z.array(z.string());
const overrideSchema = z.strictObject({ reason: z.string().min(1) });

/** No field takes a number, so a correction cannot invent a figure. */
const correctionSchema = overrideSchema.extend({
  names: namesSchema,
  /** Replaces the psychoactive classes. The first one labels the substance. */
  classNames: namesSchema.optional(),
  addGroups: z.array(interactionGroupSchema).default([]),
  addAliases: namesSchema.default([]),
  removeAliases: namesSchema.default([]),
  doseBasis: z.string().optional(),
  isMedicine: z.boolean().optional(),
  removeFigures: z
    .strictObject({
      route: routeSchema,
      fields: z.array(z.enum([...DOSE_FIELDS, ...DURATION_FIELDS])),
    })
    .optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

/** An entry that takes its name and `aliases` from `parent` and shares its classes and lists. */
const variantSchema = z.strictObject({
  name: z.string(),
  parent: z.string(),
  aliases: namesSchema.default([]),
});
export type Variant = z.infer<typeof variantSchema>;

/** Figures to take from the reviewed dose.wiki record of `name`. */
const figureSelectionSchema = z.strictObject({
  name: z.string(),
  route: routeSchema,
  /** The source's label of the route in lower case, where it differs from `route`. */
  sourceRoute: z.string().optional(),
  take: z.enum(['doses', 'durations', 'dosesAndDurations']),
});
export type FigureSelection = z.infer<typeof figureSelectionSchema>;

/** A route that takes the durations of another route, or of the same route of another entry. */
const sharedDurationsSchema = z.strictObject({
  name: z.string(),
  route: routeSchema,
  fromName: z.string().optional(),
  fromRoute: routeSchema.optional(),
});
export type SharedDurations = z.infer<typeof sharedDurationsSchema>;

/** A section whose entries are grouped by reason. It parses to a flat list of the entries. */
function createSectionSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(overrideSchema.extend({ entries: z.array(entrySchema) }))
    .transform((overrides) => overrides.flatMap(({ entries }) => entries))
    .default([]);
}

const namesByKeySchema = z.record(z.string(), namesSchema).default({});

/** `overrides.json`, with `classes.json` as `classes` and `searchTerms.json` as `searchTerms`. */
export const overridesSchema = z.strictObject({
  description: z.string().optional(),
  exclusions: z.array(overrideSchema.extend({ names: namesSchema })).default([]),
  /** From the name in the list of medicines or in dose.wiki to the name of our entry. */
  renames: z
    .array(overrideSchema.extend({ names: z.record(z.string(), z.string()) }))
    .default([])
    .transform((renames) => new Map(renames.flatMap(({ names }) => Object.entries(names)))),
  additions: z.array(overrideSchema.extend({ names: namesSchema })).default([]),
  corrections: z.array(correctionSchema).default([]),
  figures: createSectionSchema(figureSelectionSchema),
  sharedDurations: createSectionSchema(sharedDurationsSchema),
  variants: createSectionSchema(variantSchema),
  /** By substance name, the brands that the list of medicines lacks. */
  extendedReleaseBrands: namesByKeySchema,
  usualRoutes: z
    .array(z.strictObject({ names: namesSchema, routes: z.array(routeSchema) }))
    .default([]),
  defaultUnits: z.array(z.strictObject({ names: namesSchema, unit: unitSchema })).default([]),
  usageTypes: z
    .array(overrideSchema.extend({ names: namesSchema, usageType: usageTypeSchema }))
    .default([]),
  labels: z
    .array(overrideSchema.extend({ labels: namesSchema, replacement: z.string() }))
    .default([]),
  /** The members of each class. A substance gets its classes in the order of the keys. */
  classes: namesByKeySchema,
  searchTerms: z
    .strictObject({
      /** The best-known substance first. */
      wellKnown: namesSchema.default([]),
      bySubstance: namesByKeySchema,
      byClass: namesByKeySchema,
    })
    .prefault({}),
});
export type Overrides = z.infer<typeof overridesSchema>;

export function isExcluded(name: string, { exclusions }: Overrides): boolean {
  return exclusions.some(({ names }) => names.includes(name));
}
