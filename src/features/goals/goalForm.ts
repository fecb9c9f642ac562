import { z } from 'zod';
import { isSameUnitName } from '../../domain/dose/doseUnit';
import { createDecimalSchema } from '../../domain/dose/parseDose';
import { MAX_DOSE, UNITS } from '../../domain/schemas/dose';
import type { GoalTerms, Limit, LimitMeasure } from '../../domain/schemas/goal';
import { customUnitSchema } from '../../domain/schemas/substancePreference';
import { DAYS_PER_WEEK } from '../../domain/time/durations';
import type { LocalDate } from '../../domain/time/localDate';

export interface GoalFormValues {
  type: 'stop' | Limit['interval'];
  startDate: LocalDate;
  /** Null for a new counted unit, which `unitName` names. */
  measure: LimitMeasure | null;
  unitName: string;
  value: string;
}

const DAYS_MESSAGE = `Enter a whole number of days, up to ${DAYS_PER_WEEK}`;

const unitNameSchema = customUnitSchema.shape.name.refine(
  (name) => !UNITS.some((unit) => isSameUnitName(unit, name)),
  'Enter something that you count, not a standard unit',
);

function createValueSchema(
  measure: LimitMeasure | null,
  decimalSeparator: string,
): z.ZodType<number, string> {
  const positiveSchema = z.number().positive('Enter a number above 0, or choose Stop');
  return createDecimalSchema(decimalSeparator, 'Enter your limit').pipe(
    measure?.kind === 'useDays'
      ? positiveSchema.int(DAYS_MESSAGE).max(DAYS_PER_WEEK, DAYS_MESSAGE)
      : positiveSchema.max(MAX_DOSE, 'Enter 100,000 or less'),
  );
}

/** Returns the schema for the fields that `type` and `measure` show. */
export function createGoalFormSchema(
  { type, startDate, measure }: GoalFormValues,
  decimalSeparator: string,
): z.ZodType<GoalTerms, GoalFormValues> {
  const valuesSchema = z.custom<GoalFormValues>();
  if (type === 'stop') {
    return valuesSchema.transform((): GoalTerms => ({ kind: 'stop', startDate }));
  }
  return valuesSchema
    .transform(({ value, unitName }) => ({ value, unitName }))
    .pipe(
      z.object({
        value: createValueSchema(measure, decimalSeparator),
        unitName: measure === null ? unitNameSchema : z.string(),
      }),
    )
    .transform(({ value, unitName }): GoalTerms => ({
      kind: 'limit',
      interval: type,
      value,
      measure: measure ?? { kind: 'countedUnit', name: unitName },
    }));
}
