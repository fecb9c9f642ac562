import { z } from 'zod';
import { createEntryTimeSchema } from '../../../domain/ingestion/entryTime';
import { ingestionSchema, type Ingestion } from '../../../domain/schemas/ingestion';
import { ROUTES, routeSchema } from '../../../domain/schemas/route';
import { toStoredTime } from '../../../domain/time/timeSelection';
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
      time: createEntryTimeSchema(nowMs),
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
