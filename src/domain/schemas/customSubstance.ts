import { z } from 'zod';
import { unitSchema } from './dose';
import { durationRangeSchema } from './durationRange';
import { createNameSchema, idSchema, instantSchema } from './fields';
import type { UsageType } from './usageType';

export const MAX_SUBSTANCE_NAME_LENGTH = 60;

/** The groups through which a custom substance takes part in combination notices. */
export const SUBSTANCE_GROUPS = [
  'ssri',
  'snri',
  'maoi',
  'tricyclic',
  'lithium',
  'antipsychotic',
  'antihistamine',
  'benzodiazepine',
  'gabapentinoid',
  'opioid',
  'depressant',
  'stimulant',
  'dissociative',
  'psychedelic',
] as const;
export type SubstanceGroup = (typeof SUBSTANCE_GROUPS)[number];

export const customSubstanceSchema = z.object({
  id: idSchema,
  /** Unique within a journal, ignoring case. */
  name: createNameSchema(MAX_SUBSTANCE_NAME_LENGTH),
  defaultUnit: unitSchema,
  group: z.enum(SUBSTANCE_GROUPS).nullable(),
  /** The user's own figure, for every route. */
  totalDuration: durationRangeSchema.nullable(),
  createdAt: instantSchema,
});
export type CustomSubstance = z.infer<typeof customSubstanceSchema>;

export interface CustomSubstanceInput extends Omit<CustomSubstance, 'id' | 'createdAt'> {
  /** Asked for a new substance, and stored in its preference. */
  usageType?: UsageType;
}
