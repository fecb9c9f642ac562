import { z } from 'zod';
import type { ImportedIngestion } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount } from '../../domain/import/reasons';
import { MINUTE_MS } from '../../domain/time/durations';
import { formatDuration } from '../../locale/duration';
import { findRoute } from '../fields/route';
import {
  countDropped,
  droppedValueSchema,
  externalIdSchema,
  externalNumberSchema,
  parseOrSkip,
} from '../jsonRecords';
import { assertEntryCount } from '../limits';
import { convertCustomUnitDose, convertDose, type FileContext, type SubstanceDose } from './doses';

/** A smaller timestamp is a placeholder or a count of seconds, not a day in early 1970. */
const MIN_TIMESTAMP_MAGNITUDE = 1e10;

const recordSchema = z.compile(
  z.object({
    substanceName: z.string().nullish(),
    time: externalNumberSchema,
    /** The end of the consumption, not of the effects. */
    endTime: externalNumberSchema.nullish(),
    administrationRoute: z.string().nullish(),
    /** With `customUnitId`, a count of that unit, whatever `units` says. */
    dose: externalNumberSchema.nullish(),
    units: z.string().nullish(),
    customUnitId: externalIdSchema.nullish(),
    isDoseAnEstimate: z.boolean().nullish(),
    estimatedDoseStandardDeviation: externalNumberSchema.nullish(),
    notes: z.string().nullish(),
    stomachFullness: droppedValueSchema,
    consumerName: z.string().nullish(),
    isUnconfirmed: z.boolean().nullish(),
    // The Journal Plus fork writes these two in place of the previous two.
    profileId: externalIdSchema.nullish(),
    isConfirmed: z.boolean().nullish(),
  }),
);
type IngestionRecord = z.infer<typeof recordSchema>;

function findSkipReason(
  record: IngestionRecord,
): 'otherPersonIngestion' | 'unconfirmedIngestion' | 'invalidDate' | null {
  if (record.consumerName?.trim() || (record.profileId && record.profileId !== 'self')) {
    return 'otherPersonIngestion';
  }
  if (record.isUnconfirmed === true || record.isConfirmed === false) {
    return 'unconfirmedIngestion';
  }
  return Math.abs(record.time) < MIN_TIMESTAMP_MAGNITUDE ? 'invalidDate' : null;
}

function listDoses(record: IngestionRecord, context: FileContext): SubstanceDose[] {
  const substanceName = record.substanceName?.trim() ?? '';
  const amount = record.dose ?? null;
  const doses = record.customUnitId
    ? convertCustomUnitDose(substanceName, amount, record.customUnitId, context)
    : [convertDose(substanceName, amount, record.units ?? '', context.counts)];
  context.ingestionCount += doses.length;
  assertEntryCount(context.ingestionCount);
  const namedDoses = doses.filter((dose) => dose.substanceName !== '');
  addCount(context.counts, 'unnamedIngestion', doses.length - namedDoses.length);
  return namedDoses;
}

/** The deviation has the scale of `record.dose`, so with a custom unit it is a count too. */
function describeDeviation(record: IngestionRecord, context: FileContext): string | null {
  const { estimatedDoseStandardDeviation: deviation, customUnitId, units } = record;
  if (!deviation) {
    return null;
  }
  const unitText = customUnitId ? context.definitionsById.get(customUnitId)?.unit : units;
  return `Estimated to ±${deviation} ${unitText ?? ''}`.trim();
}

function describeConsumption({ time, endTime }: IngestionRecord): string | null {
  const durationMs = (endTime ?? time) - time;
  return durationMs < MINUTE_MS ? null : `Taken over ${formatDuration(durationMs)}`;
}

/** Returns one ingestion per substance taken: none if it is skipped, several for a mixture. */
export function parseIngestion(json: unknown, context: FileContext): ImportedIngestion[] {
  const record = parseOrSkip(recordSchema, json, context.counts)[0];
  if (record === undefined) {
    return [];
  }
  const skipReason = findSkipReason(record);
  if (skipReason !== null) {
    addCount(context.counts, skipReason);
    return [];
  }
  countDropped(context.counts, 'stomachFullness', record.stomachFullness);
  const routeText = record.administrationRoute || 'other';
  const route = findRoute(routeText);
  if (route === undefined) {
    addCount(context.counts, 'movedRoute');
  }
  return listDoses(record, context).map((dose) => ({
    substanceName: dose.substanceName,
    route: route ?? 'other',
    dose: dose.dose,
    unit: dose.unit,
    doseBasis: dose.doseBasis,
    customUnit: dose.customUnit,
    isEstimate: dose.isEstimate || record.isDoseAnEstimate === true,
    timeMs: Math.trunc(record.time),
    note: joinParagraphs([
      record.notes,
      dose.note,
      describeDeviation(record, context),
      describeConsumption(record),
      route === undefined ? `Route: ${routeText}` : null,
    ]),
  }));
}
