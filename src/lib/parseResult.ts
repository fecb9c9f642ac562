import { z } from 'zod';
import { UserFacingError } from './userFacingError';

export type ParseResult<Value> = { value: Value } | { error: string };

/** For a zod transform: returns the value of `result`, or reports its error as an issue. */
export function unwrapParseResult<Value>(
  result: ParseResult<Value>,
  context: z.RefinementCtx,
): Value {
  if ('error' in result) {
    context.addIssue(result.error);
    return z.NEVER;
  }
  return result.value;
}

/** Returns the data of a zod result, or throws its first issue as a `UserFacingError`. */
export function requireValidData<Output>(
  result: z.ZodSafeParseResult<Output>,
  describeIssue: (issue: z.core.$ZodIssue) => string,
): Output {
  if (result.success) {
    return result.data;
  }
  const [firstMessage] = result.error.issues.map(describeIssue);
  throw new UserFacingError(firstMessage);
}
