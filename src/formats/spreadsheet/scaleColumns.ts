import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { getCellText, type CsvRow } from '../csv/csvRows';
import type { SheetColumn } from './columns';
import { findOptionalLevel } from './moodCells';
import { removePlaceholder } from './sheetRow';

function hasInvalidLevel({ field, index }: SheetColumn, rows: readonly CsvRow[]): boolean {
  return (
    (field === 'sleep' || field === 'craving') &&
    rows
      .map((row) => removePlaceholder(getCellText(row, index)))
      .some((text) => text !== '' && findOptionalLevel(field, text) === undefined)
  );
}

/**
 * Moves a sleep or craving column to the notes if any of its values is not a level. The column then
 * has another scale, on which a 4 can be four hours.
 */
export function unassignInvalidScales(
  columns: readonly SheetColumn[],
  rows: readonly CsvRow[],
  counts: ReasonCounts,
): SheetColumn[] {
  const invalidColumns = columns.filter((column) => hasInvalidLevel(column, rows));
  addCount(counts, 'movedScaleColumn', invalidColumns.length);
  return columns.map((column) =>
    invalidColumns.includes(column) ? { ...column, field: 'extra' } : column,
  );
}
