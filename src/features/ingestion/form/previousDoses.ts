import { isSameDoseUnit } from '../../../domain/dose/doseUnit';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { hasAmount } from './doseInput';

const MAX_ENTRY_COUNT = 5;

function isSameDose(first: Ingestion, second: Ingestion): boolean {
  return (
    first.dose === second.dose &&
    first.route === second.route &&
    first.customUnit?.count === second.customUnit?.count &&
    isSameDoseUnit(first, second)
  );
}

/** Returns the first ingestion of each distinct amount and route, in the order of `ingestions`. */
export function listDoseHistory(ingestions: readonly DatedIngestion[]): Ingestion[] {
  const entries: Ingestion[] = [];
  for (const { record } of ingestions) {
    if (hasAmount(record) && !entries.some((entry) => isSameDose(entry, record))) {
      entries.push(record);
    }
    if (entries.length === MAX_ENTRY_COUNT) {
      break;
    }
  }
  return entries;
}
