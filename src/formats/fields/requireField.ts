import type { ParseResult } from '../../lib/parseResult';
import { truncateText } from '../../lib/text/transformText';
import { UserFacingError } from '../../lib/userFacingError';

const MAX_QUOTED_LENGTH = 40;

export const MISSING_VALUE_MESSAGE = 'This value is missing.';

export function quoteValue(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}

/** Returns the value, or rejects the file with a message such as `Row 3, dose: …`. */
export function requireField<Value>(
  result: ParseResult<Value>,
  recordName: string,
  fieldName: string,
): Value {
  if ('error' in result) {
    throw new UserFacingError(`${recordName}, ${fieldName}: ${result.error}`);
  }
  return result.value;
}
