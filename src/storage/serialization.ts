import { z } from 'zod';
import { countBytes, MAX_RECORD_BYTE_COUNT } from '../domain/journal/limits';
import { UserFacingError } from '../lib/userFacingError';
import type { StorageService } from '../services/services';
import { readValues, type StorageEntry } from './batches';

/** Validates `record` first, so that nothing is written that a later launch could not read. */
export function serializeRecord(key: string, record: unknown, schema: z.ZodType): StorageEntry {
  const result = schema.safeParse(record);
  if (!result.success) {
    throw new Error(`Record ${key} is invalid: ${z.prettifyError(result.error)}`);
  }
  const value = JSON.stringify(result.data);
  if (countBytes(value) > MAX_RECORD_BYTE_COUNT) {
    throw new UserFacingError('An entry is larger than the limit of 1 MB, so nothing was saved.');
  }
  return [key, value];
}

/** Returns null if `value` is absent, is not JSON, or does not match `schema`. */
export function parseValue<Value>(value: string | null, schema: z.ZodType<Value>): Value | null {
  if (value === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}

export interface ReadResult<Value> {
  key: string;
  /** Null if the key is absent or corrupt. */
  value: Value | null;
  isCorrupt: boolean;
}

export async function readValue<Value>(
  storage: StorageService,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>> {
  const [storedValue = null] = await readValues(storage, [key]);
  const value = parseValue(storedValue, schema);
  return { key, value, isCorrupt: storedValue !== null && value === null };
}
