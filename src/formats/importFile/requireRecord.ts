import type { z } from 'zod';
import { requireValidData } from '../../lib/parseResult';
import { MISSING_VALUE_MESSAGE } from '../fields/requireField';

const TYPE_MESSAGES: Partial<Record<string, string>> = {
  string: 'This must be text in quotes.',
  boolean: 'This must be true or false.',
  array: 'This must be a list in square brackets.',
  object: 'This must be a set of fields in curly brackets.',
};

/** Returns undefined where the schema has its own message. */
function describeTypeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'invalid_type') {
    return undefined;
  }
  const isMissing = issue.input === undefined || issue.input === null;
  return isMissing ? MISSING_VALUE_MESSAGE : TYPE_MESSAGES[issue.expected];
}

/** Returns the validated record, or rejects the file with `recordName` and the invalid field. */
export function requireRecord<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
  recordName: string,
): Output {
  return requireValidData(
    schema.safeParse(json, { error: describeTypeIssue }),
    ({ path, message }) => `${[recordName, ...path.slice(0, 1)].join(', ')}: ${message}`,
  );
}
