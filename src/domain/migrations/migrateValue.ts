import type { ValueKind } from './migration';
import { VERSION_2_MIGRATION } from './version2';

/** The version of both the storage schema and the backup format. */
export const SCHEMA_VERSION = 2;

const MIGRATIONS = [{ targetVersion: 2, steps: VERSION_2_MIGRATION }];

/** Converts unvalidated JSON of `sourceVersion` to `SCHEMA_VERSION`. */
export function migrateValue(kind: ValueKind, json: unknown, sourceVersion: number): unknown {
  if (sourceVersion === SCHEMA_VERSION) {
    return json;
  }
  return MIGRATIONS.filter(({ targetVersion }) => targetVersion > sourceVersion)
    .flatMap(({ steps }) => steps[kind] ?? [])
    .reduce<unknown>((value, step) => step(value), json);
}
