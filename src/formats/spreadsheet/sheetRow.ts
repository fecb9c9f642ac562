import type { ColumnField } from '../../domain/import/questions';
import type { Reason } from '../../domain/import/reasons';
import { getCellText, type CsvRow } from '../csv/csvRows';
import { unescapeFormula } from '../csv/formulaEscape';

const PLACEHOLDER = /^(?:[-–—?]+|unknown|#?n\/?a|nan|null|none)$/i;
export const TOTAL_LABEL = /(?:^|\s)(?:(?:sub)?totals?|sum|summe|gesamt|average)\b/i;

export type ColumnIndexes = ReadonlyMap<ColumnField, number>;

/** The cells of one row, by field. A field that has no column reads as empty. */
export interface SheetRow {
  source: CsvRow;
  getValue(field: ColumnField): string;
  /** Reads a placeholder such as `?` or `n/a` as empty. */
  getKnownValue(field: ColumnField): string;
  /** For the user's own words, which keep their outer whitespace in the app's own export. */
  getText(field: ColumnField): string;
  isOwnExport: boolean;
}

/** A value that could not be imported as it is written. `noteText` keeps it. */
export interface Adjustment {
  reason: Reason;
  noteText?: string;
}

export function removePlaceholder(text: string): string {
  return PLACEHOLDER.test(text) ? '' : text;
}

export function toSheetRow(source: CsvRow, columnIndexes: ColumnIndexes): SheetRow {
  const isOwnExport = columnIndexes.has('experienceId');
  const getValue = (field: ColumnField): string =>
    unescapeFormula(getCellText(source, columnIndexes.get(field)));
  const getUntrimmedValue = (field: ColumnField): string =>
    unescapeFormula(source.cells.get(columnIndexes.get(field) ?? -1) ?? '');
  return {
    source,
    getValue,
    getKnownValue: (field) => removePlaceholder(getValue(field)),
    getText: isOwnExport ? getUntrimmedValue : getValue,
    isOwnExport,
  };
}
