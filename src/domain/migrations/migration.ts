import type { z } from 'zod';
import type { CollectionName } from '../journal/journal';

/** One record of a collection, the settings, or one draft. */
export type ValueKind = CollectionName | 'settings' | 'drafts';

/**
 * Converts the JSON of the previous version, for each kind of value that zod defaults cannot
 * convert. A step is `z.looseObject(…).refine(…).transform(…)`: the fields that it reads, the values
 * that need it, and the conversion. A value that no step matches is not rewritten.
 *
 * A step must be idempotent, because an interrupted migration runs again on its own output.
 */
export type Migration = Partial<Record<ValueKind, readonly z.ZodType[]>>;
