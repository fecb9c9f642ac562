import { listDistinctDoses } from '../../../domain/dose/sameDose';
import { listRecords } from '../../../domain/journal/datedRecords';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { SubstanceLog } from '../substanceLog';
import { hasAmount } from './doseInput';

const MAX_ENTRY_COUNT = 5;

/** Returns the latest ingestion of each distinct amount and route, newest first. */
export function listDoseHistory({ ingestions, customUnits }: SubstanceLog): Ingestion[] {
  return listDistinctDoses(listRecords(ingestions).filter(hasAmount), customUnits, MAX_ENTRY_COUNT);
}
