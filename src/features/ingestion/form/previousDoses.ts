import { getCountedName } from '../../../domain/dose/customUnits';
import { isSameDoseUnit } from '../../../domain/dose/doseUnit';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import type { SubstanceLog } from '../substanceLog';
import { hasAmount } from './doseInput';

const MAX_ENTRY_COUNT = 5;
/** Bounds the search in a history that repeats one dose. */
const MAX_SEARCHED_COUNT = 500;

function isSameDose(first: Ingestion, second: Ingestion): boolean {
  return (
    first.dose === second.dose &&
    first.route === second.route &&
    first.customUnit?.count === second.customUnit?.count &&
    isSameDoseUnit(first, second)
  );
}

function applyUnitRename(record: Ingestion, customUnits: readonly CustomUnit[]): Ingestion {
  const { customUnit } = record;
  return customUnit === null
    ? record
    : { ...record, customUnit: { ...customUnit, name: getCountedName(customUnit, customUnits) } };
}

/** Returns the latest ingestion of each distinct amount and route, newest first. */
export function listDoseHistory({ ingestions, customUnits }: SubstanceLog): Ingestion[] {
  const entries: Ingestion[] = [];
  for (const ingestion of ingestions.slice(0, MAX_SEARCHED_COUNT)) {
    const record = applyUnitRename(ingestion.record, customUnits);
    if (hasAmount(record) && !entries.some((entry) => isSameDose(entry, record))) {
      entries.push(record);
    }
    if (entries.length === MAX_ENTRY_COUNT) {
      break;
    }
  }
  return entries;
}
