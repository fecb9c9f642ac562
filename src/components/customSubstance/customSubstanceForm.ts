import type { z } from 'zod';
import {
  customSubstanceSchema,
  type CustomSubstanceInput,
} from '../../domain/schemas/customSubstance';
import { usageTypeSchema } from '../../domain/schemas/usageType';
import type { SubstanceCatalog } from '../../domain/substances/catalog';
import { describeNameConflict } from '../../domain/substances/nameConflict';
import type { Formatter } from '../../locale/formatter';
import {
  createDurationSchema,
  toDurationFormValues,
  type DurationFormValues,
} from './durationForm';

export interface CustomSubstanceFormValues extends Omit<CustomSubstanceInput, 'totalDuration'> {
  totalDuration: DurationFormValues;
}

export function toCustomSubstanceFormValues(
  { name, defaultUnit, group, totalDuration }: CustomSubstanceInput,
  formatter: Formatter,
): CustomSubstanceFormValues {
  return {
    name,
    defaultUnit,
    group,
    totalDuration: toDurationFormValues(totalDuration, formatter),
  };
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
    usageType: usageTypeSchema.optional(),
  });
}
