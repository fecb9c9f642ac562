import { z } from 'zod';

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
