import { z } from 'zod';
import { parseDecimal } from '../../domain/dose/parseDose';
import { durationRangeSchema, type DurationRange } from '../../domain/schemas/durationRange';
import { DAY_MS } from '../../domain/time/durations';
import { toRangeMs } from '../../domain/timeline/timeline';
import type { Formatter } from '../../locale/formatter';

const MAX_DURATION_DAYS = 90;

export interface DurationFormValues {
  min: string;
  max: string;
  unit: DurationRange['unit'];
}

export function toDurationFormValues(
  range: DurationRange | null,
  { formatNumber }: Formatter,
): DurationFormValues {
  return range === null
    ? { min: '', max: '', unit: 'hours' }
    : { min: formatNumber(range.min), max: formatNumber(range.max), unit: range.unit };
}

/** Two empty bounds mean no duration. A single bound is both the minimum and the maximum. */
export function createDurationSchema(
  decimalSeparator: string,
): z.ZodType<DurationRange | null, DurationFormValues> {
  return z
    .object({
      min: z.string().trim(),
      max: z.string().trim(),
      unit: durationRangeSchema.shape.unit,
    })
    .transform(({ min, max, unit }, context) => {
      function parseBound(text: string): number {
        const result = parseDecimal(text, decimalSeparator);
        if ('value' in result && result.value > 0) {
          return result.value;
        }
        context.addIssue('error' in result ? result.error : 'A duration must be greater than 0');
        return z.NEVER;
      }
      const isEmpty = min === '' && max === '';
      return isEmpty ? null : { min: parseBound(min || max), max: parseBound(max || min), unit };
    })
    .pipe(
      durationRangeSchema
        .refine(
          (range) => toRangeMs(range).max <= MAX_DURATION_DAYS * DAY_MS,
          `A duration can be up to ${MAX_DURATION_DAYS} days`,
        )
        .nullable(),
    );
}
