import { parseDose } from '../../domain/dose/parseDose';
import type { ImportedIngestion, ImportedTime } from '../../domain/import/importedJournal';
import { findTimeLimitViolation } from '../../domain/import/timeLimits';
import { MAX_SUBSTANCE_NAME_LENGTH } from '../../domain/schemas/customSubstance';
import type { BaseUnit } from '../../domain/schemas/dose';
import type { ParseResult } from '../../lib/parseResult';
import { MISSING_VALUE_MESSAGE, quoteValue, requireField } from '../fields/requireField';
import { parseRoute } from '../fields/route';
import { parseDateTime } from '../fields/time';
import { parseUnit } from '../fields/unit';
import type { ParseOptions } from '../format';
import { fileIngestionSchema, normalizeIngestionKeys } from './recordSchemas';
import { requireRecord } from './requireRecord';

function parseSubstanceName(text: string): ParseResult<string> {
  if (text.length > MAX_SUBSTANCE_NAME_LENGTH) {
    return { error: `A name can have up to ${MAX_SUBSTANCE_NAME_LENGTH} characters.` };
  }
  return text === '' ? { error: MISSING_VALUE_MESSAGE } : { value: text };
}

function parseDoseText(text: string): ParseResult<number> {
  return /^-?[\d.,]+$/.test(text)
    ? parseDose(text, '.')
    : { error: `${quoteValue(text)} isn’t a plain number. Write it like 2.5, or leave it empty.` };
}

/** A missing unit never defaults to mg, which would multiply a dose in µg by 1,000. */
function parseDoseUnit(unitText: string, doseText: string): ParseResult<BaseUnit> {
  if (unitText !== '') {
    return parseUnit(unitText);
  }
  return doseText === '' ? { value: { unit: 'other' } } : { error: 'A dose needs a unit.' };
}

function parseIngestionTime(
  text: string,
  { nowMs, timeZone }: ParseOptions,
): ParseResult<ImportedTime> {
  const result = parseDateTime(text, timeZone);
  return 'value' in result && findTimeLimitViolation(result.value.timeMs, nowMs) === 'futureRecord'
    ? { error: `${quoteValue(text)} is more than 24 hours in the future.` }
    : result;
}

/** Throws a `UserFacingError` that names `recordName` and its first invalid field. */
export function parseIngestion(
  json: unknown,
  recordName: string,
  options: ParseOptions,
): ImportedIngestion {
  const record = requireRecord(fileIngestionSchema, normalizeIngestionKeys(json), recordName);
  const routeText = record.route?.trim() ?? '';
  const doseText = String(record.dose ?? '').trim();
  const unitText = record.unit?.trim() ?? '';
  return {
    substanceName: requireField(
      parseSubstanceName(record.substance.trim()),
      recordName,
      'substance',
    ),
    route: routeText === '' ? 'other' : requireField(parseRoute(routeText), recordName, 'route'),
    dose: doseText === '' ? null : requireField(parseDoseText(doseText), recordName, 'dose'),
    ...requireField(parseDoseUnit(unitText, doseText), recordName, 'unit'),
    ...requireField(parseIngestionTime(record.time.trim(), options), recordName, 'time'),
    customUnit: null,
    isEstimate: record.isEstimate ?? false,
    note: record.note ?? '',
  };
}
