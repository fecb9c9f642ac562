import { z } from 'zod';
import { MAX_FUTURE_INGESTION_MS } from '../../../domain/journal/limits';
import { ingestionSchema, type Ingestion } from '../../../domain/schemas/ingestion';
import { ROUTES, routeSchema } from '../../../domain/schemas/route';
import type { TimeSelection } from '../../../domain/schemas/timeSelection';
import { resolveTimeMs, toStoredTime } from '../../../domain/time/timeSelection';
import { unwrapParseResult } from '../../../lib/parseResult';
import { parseDoseInput, toUnknownDose, type DoseInput } from './doseInput';
import type { IngestionFormValues } from './ingestionForm';

interface IngestionFormOptions {
  ingestionId: string;
  nowMs: number;
  timeZone: string;
  decimalSeparator: string;
}

export function createIngestionFormSchema(
  options: IngestionFormOptions,
): z.ZodType<Ingestion, IngestionFormValues> {
  const { ingestionId, nowMs, decimalSeparator } = options;
  return ingestionSchema
    .pick({ substanceRef: true, substanceName: true, isEstimate: true, note: true })
    .extend({
      route: routeSchema.nullable().pipe(z.enum(ROUTES, 'Choose a route')),
      amount: z
        .custom<DoseInput>()
        .transform((input, context) =>
          unwrapParseResult(parseDoseInput(input, decimalSeparator), context),
        ),
      isUnitChosen: z.boolean(),
      time: z
        .custom<TimeSelection>()
        .refine(
          (time) => resolveTimeMs(time, nowMs) <= nowMs + MAX_FUTURE_INGESTION_MS,
          'Time can’t be more than 24 hours in the future',
        ),
    })
    .transform(({ amount, isUnitChosen, time, note, ...fields }) => ({
      id: ingestionId,
      ...fields,
      ...amount,
      time: toStoredTime(time, options),
      note: note.trim(),
    }));
}

/**
 * Returns the ingestion that an incomplete form describes, for totals and combination notices. An
 * invalid dose counts as unknown, and a missing route as one without timeline data.
 */
export function previewIngestion(
  { route, amount, isUnitChosen, time, ...fields }: IngestionFormValues,
  options: IngestionFormOptions,
): Ingestion {
  const result = parseDoseInput(amount, options.decimalSeparator);
  return {
    id: options.ingestionId,
    ...fields,
    ...('value' in result ? result.value : toUnknownDose(amount)),
    route: route ?? 'other',
    time: toStoredTime(time, options),
  };
}
