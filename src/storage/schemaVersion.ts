import { z } from 'zod';
import type { StorageService } from '../services/services';
import { SCHEMA_VERSION_KEY } from './keys';
import { readValue } from './serialization';

export const SCHEMA_VERSION = 1;

export class NewerSchemaVersionError extends Error {}

/** Returns null if no version is stored. Throws if a newer release wrote the data. */
export async function readSchemaVersion(storage: StorageService): Promise<number | null> {
  const { value: version } = await readValue(storage, SCHEMA_VERSION_KEY, z.int());
  if (version !== null && version > SCHEMA_VERSION) {
    throw new NewerSchemaVersionError(
      `schemaVersion is ${version}, expected at most ${SCHEMA_VERSION}`,
    );
  }
  return version;
}
