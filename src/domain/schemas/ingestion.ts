import { z } from 'zod';
import { baseUnitSchema, doseSchema } from './dose';
import { idSchema, instantSchema, noteSchema } from './fields';
import { routeSchema } from './route';
import { customUnitSchema } from './substancePreference';
import { substanceRefSchema } from './substanceRef';

/** A copy of the custom unit as it was when logged, so editing the unit never changes history. */
const loggedCustomUnitSchema = customUnitSchema.pick({ name: true, amountPerUnit: true }).extend({
  /** Null means unknown. */
  count: doseSchema.nullable(),
});

export const ingestionSchema = z.object({
  id: idSchema,
  substanceRef: substanceRefSchema,
  /** The name when logged. Shown when `substanceRef` no longer resolves. */
  substanceName: z.string().min(1),
  route: routeSchema,
  /** The total amount in `unit`, also when `customUnit` is set. Null means unknown. */
  dose: doseSchema.nullable(),
  ...baseUnitSchema.shape,
  customUnit: loggedCustomUnitSchema.nullable(),
  isEstimate: z.boolean(),
  time: instantSchema,
  note: noteSchema,
  /** The pin that logged it. Set only if another pin has the same dose. */
  pinId: idSchema.optional(),
});
export type Ingestion = z.infer<typeof ingestionSchema>;
