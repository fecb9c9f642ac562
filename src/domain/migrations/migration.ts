import { z } from 'zod';
import type { CollectionName } from '../journal/journal';

/** One record of a collection, the settings, or one draft. */
export type ValueKind = CollectionName | 'settings' | 'drafts';

type MigrationStep = (json: unknown) => unknown;

/** The steps that convert the JSON of the previous version, where zod defaults cannot. */
export type Migration = Partial<Record<ValueKind, readonly MigrationStep[]>>;

/**
 * `schema` describes only the fields that `convertValue` reads, and a value that does not match it
 * stays as it is. `convertValue` receives the whole value. Returning that same object is fastest.
 * It must be idempotent, because an interrupted migration runs again on its own output.
 */
export function createStep<Value>(
  schema: z.ZodType<Value, Value>,
  convertValue: (value: Value) => unknown,
): MigrationStep {
  let compiledSchema: typeof schema | undefined;
  return (json) => {
    compiledSchema ??= z.compile(schema);
    return z.validate(compiledSchema, json) ? convertValue(json) : json;
  };
}
