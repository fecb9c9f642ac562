import { z } from 'zod';
import { idSchema } from './fields';

const substanceKindSchema = z.enum(['reference', 'custom']);

export const substanceRefSchema = z.object({ kind: substanceKindSchema, id: idSchema });
export type SubstanceRef = z.infer<typeof substanceRefSchema>;

/** A `SubstanceRef` as one string, for map keys, settings and route parameters. */
export const substanceKeySchema = z.templateLiteral([substanceKindSchema, ':', idSchema]);
export type SubstanceKey = z.infer<typeof substanceKeySchema>;

export function toSubstanceKey({ kind, id }: SubstanceRef): SubstanceKey {
  return `${kind}:${id}`;
}
