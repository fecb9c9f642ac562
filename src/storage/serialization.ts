import { z } from 'zod';
import { countBytes, MAX_RECORD_BYTE_COUNT } from '../domain/journal/limits';
import { UserFacingError } from '../lib/userFacingError';
import type { StorageEntry } from './batches';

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

/** Returns undefined, which no stored schema accepts, if `text` is absent or is not JSON. */
export function parseJson(text: string | null): unknown {
  if (text === null) {
    return undefined;
  }
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
