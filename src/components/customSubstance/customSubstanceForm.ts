import { z } from 'zod';
import { parseDecimal } from '../../domain/dose/parseDose';
import {
  customSubstanceSchema,
  type CustomSubstanceInput,
} from '../../domain/schemas/customSubstance';
import { durationRangeSchema, type DurationRange } from '../../domain/schemas/durationRange';
import type { SubstanceCatalog } from '../../domain/substances/catalog';
import { describeNameConflict } from '../../domain/substances/nameConflict';
import { DAY_MS } from '../../domain/time/durations';
import { toRangeMs } from '../../domain/timeline/timeline';
import type { Formatter } from '../../locale/formatter';

const MAX_DURATION_DAYS = 90;

interface DurationFormValues {
  min: string;
  max: string;
  unit: DurationRange['unit'];
}

export interface CustomSubstanceFormValues extends Omit<CustomSubstanceInput, 'totalDuration'> {
  totalDuration: DurationFormValues;
}

export function toCustomSubstanceFormValues(
  { name, defaultUnit, group, totalDuration }: CustomSubstanceInput,
  { formatNumber }: Formatter,
): CustomSubstanceFormValues {
  if (totalDuration === null) {
    return { name, defaultUnit, group, totalDuration: { min: '', max: '', unit: 'hours' } };
  }
  const { min, max, unit } = totalDuration;
  return {
    name,
    defaultUnit,
    group,
    totalDuration: { min: formatNumber(min), max: formatNumber(max), unit },
  };
}

/** Two empty bounds mean no duration. A single bound is both the minimum and the maximum. */
function createDurationSchema(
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

/** `id` is that of the substance being edited, if any. */
export function createCustomSubstanceFormSchema(
  catalog: SubstanceCatalog,
  decimalSeparator: string,
  id?: string,
): z.ZodType<CustomSubstanceInput, CustomSubstanceFormValues> {
  return customSubstanceSchema.pick({ defaultUnit: true, group: true }).extend({
    name: customSubstanceSchema.shape.name.superRefine((name, context) => {
      const conflict = describeNameConflict(catalog, { id, name });
      if (conflict !== null) {
        context.addIssue(conflict);
      }
    }),
    totalDuration: createDurationSchema(decimalSeparator),
  });
}
