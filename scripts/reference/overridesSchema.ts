import { z } from 'zod';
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
  searchTerms: namesSchema.default([]),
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

export const overridesSchema = z.strictObject({
  description: z.string().optional(),
  exclusions: z.array(overrideSchema.extend({ names: namesSchema })).default([]),
  /** From the name in the list of medicines or in dose.wiki to the name of our entry. */
  renames: z
    .array(overrideSchema.extend({ names: z.record(z.string(), z.string()) }))
    .default([])
    .transform((renames) => new Map(renames.flatMap(({ names }) => Object.entries(names)))),
  additions: z.array(overrideSchema.extend({ names: namesSchema })).default([]),
  /** The members of each class. A substance gets its classes in the order of the keys. */
  classes: z.record(z.string(), namesSchema).default({}),
  usageTypes: z
    .array(overrideSchema.extend({ names: namesSchema, usageType: usageTypeSchema }))
    .default([]),
  corrections: z.array(correctionSchema).default([]),
  variants: z.array(overrideSchema.extend({ entries: z.array(variantSchema) })).default([]),
  labels: z
    .array(overrideSchema.extend({ labels: namesSchema, replacement: z.string() }))
    .default([]),
});
export type Overrides = z.infer<typeof overridesSchema>;
