import { z } from 'zod';
import { addCount, type Reason, type ReasonCounts } from '../domain/import/reasons';
import { requireValidData, unwrapParseResult } from '../lib/parseResult';
import { parseDate } from './fields/date';
import { assertEntryCount } from './limits';

/** Other apps write the same ID as a number or as text. */
export const externalIdSchema = z.union([z.number(), z.string()]).transform(String);

/** A tool that rewrites JSON can put its numbers in quotes. */
export const externalNumberSchema = z.union([
  z.number(),
  z.string().regex(z.regexes.number).transform(Number).pipe(z.number()),
]);

export const externalDateSchema = z
  .string()
  .transform((text, context) => unwrapParseResult(parseDate(text), context));

/** A list whose records are validated one by one, so that a damaged record affects no other. */
export const recordListSchema = z
  .array(z.unknown())
  .nullish()
  .transform((records) => {
    assertEntryCount(records?.length ?? 0);
    return records ?? [];
  });

/** A value that is only counted, so any form will do. */
export const droppedValueSchema = z.unknown().optional();

export function hasKey<Key extends string>(json: unknown, key: Key): json is Record<Key, unknown> {
  return typeof json === 'object' && json !== null && key in json;
}

/** Validates the outer structure of another app's file. */
export function parseStructure<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
  source: string,
): Output {
  return requireValidData(
    schema.safeParse(json),
    ({ path }) => `This ${source} file is damaged: “${path.join('.')}” can’t be read.`,
  );
}

/** Returns `record` as a list of one, or counts it as skipped and returns an empty list. */
export function parseOrSkip<Output>(
  schema: z.ZodType<Output>,
  record: unknown,
  counts: ReasonCounts,
): Output[] {
  const result = schema.safeParse(record);
  if (!result.success) {
    const fieldName = result.error.issues[0]?.path[0];
    addCount(
      counts,
      fieldName === 'date' || fieldName === 'time' ? 'invalidDate' : 'unreadableRecord',
    );
    return [];
  }
  return [result.data];
}

/** Counts a value for which the journal has no field: each item of a list, or any other value once. */
export function countDropped(counts: ReasonCounts, reason: Reason, value: unknown): void {
  if (value) {
    addCount(counts, reason, Array.isArray(value) ? value.length : 1);
  }
}
