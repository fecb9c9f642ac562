import { applyChangedFields, type Edit } from '../../lib/changedFields';
import type { Ingestion } from '../schemas/ingestion';

interface IngestionParts extends Pick<Ingestion, 'time' | 'note'> {
  dosage: Omit<Ingestion, 'time' | 'note'>;
}

function splitIngestion({ time, note, ...dosage }: Ingestion): IngestionParts {
  return { time, note, dosage };
}

/**
 * Returns `stored` with only what the edit changed. The substance, route, dose and unit change as one
 * value, because the dose of one edit with the unit of another is an amount that nobody entered.
 */
export function applyIngestionEdit(
  stored: Ingestion,
  { original, edited }: Edit<Ingestion>,
): Ingestion {
  const { dosage, time, note } = applyChangedFields(splitIngestion(stored), {
    original: splitIngestion(original),
    edited: splitIngestion(edited),
  });
  return { ...dosage, time, note };
}
