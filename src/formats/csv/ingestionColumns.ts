import type { Unit } from '../../domain/schemas/dose';
import { findUnit } from '../fields/unit';
import type { CsvRow } from './csvTable';
import { unescapeFormula } from './formulaEscape';

/** The headers of each field, as lower-case letters and digits. An earlier one takes precedence. */
const HEADERS = {
  date: ['date', 'datetime', 'dateandtime', 'datetaken', 'timestamp', 'takenat', 'when', 'day'],
  time: ['time', 'timetaken', 'timeofday', 'time24h'],
  dayPeriod: ['ampm'],
  timeZone: ['timezone', 'utcoffset'],
  substance: [
    'substance',
    'substancename',
    'drug',
    'drugname',
    'medication',
    'medicine',
    'compound',
  ],
  dose: ['dose', 'dosage', 'amount', 'quantity', 'qty'],
  unit: ['unit', 'units', 'doseunit', 'doseunits', 'dosageunit'],
  route: ['route', 'roa', 'routeofadministration', 'administrationroute', 'method'],
  estimate: ['estimate', 'estimated', 'isestimate'],
  customUnit: ['customunit'],
  customUnitCount: ['customunitcount'],
  customUnitAmount: ['customunitamount'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks'],
  title: ['title', 'experiencetitle', 'session', 'occasion', 'event'],
  experienceNotes: ['experiencenotes'],
  experienceId: ['experienceid'],
};
type FieldName = keyof typeof HEADERS;

/** Matches `Dose (mg)` and `Amount in g`. */
const DOSE_HEADER_WITH_UNIT = new RegExp(`^(?:${HEADERS.dose.join('|')})(?:in)?(.+)$`);

const PLACEHOLDER = /^(?:[-–—?]+|unknown|n\/?a|null)$/i;

export interface ColumnLayout {
  /** A field that has no column maps to undefined. */
  columnsByField: Partial<Record<FieldName, string>>;
  /** The unit that the dose column's header names. */
  headerUnit: Unit | undefined;
}

/** The cells of one row, by field. An absent column reads as empty. */
export interface RowFields {
  /** Names the row in an error message. */
  rowName: string;
  getValue(fieldName: FieldName): string;
  /** Reads a placeholder such as `?` or `n/a` as empty. */
  getKnownValue(fieldName: FieldName): string;
  /** For the user's own words, which keep their outer whitespace in the app's own export. */
  getText(fieldName: FieldName): string;
}

function foldHeader(columnName: string): string {
  return columnName.replace(/[^\p{L}\d]/gu, '');
}

function findHeaderUnit(columnName: string): Unit | undefined {
  const header = foldHeader(columnName);
  const unitText = DOSE_HEADER_WITH_UNIT.exec(header)?.[1];
  return unitText === undefined || HEADERS.unit.includes(header) ? undefined : findUnit(unitText);
}

export function findColumnLayout(columnNames: readonly string[]): ColumnLayout {
  const columnsByHeader = new Map(columnNames.map((name) => [foldHeader(name), name]));
  const columnsByField: ColumnLayout['columnsByField'] = Object.fromEntries(
    Object.entries(HEADERS).map(([fieldName, headers]) => [
      fieldName,
      headers.map((header) => columnsByHeader.get(header)).find(Boolean),
    ]),
  );
  // Beside `Dose (mg)`, a `Quantity` column counts pills.
  columnsByField.dose =
    columnsByHeader.get('dose') ?? columnNames.find(findHeaderUnit) ?? columnsByField.dose;
  return { columnsByField, headerUnit: findHeaderUnit(columnsByField.dose ?? '') };
}

export function readRowFields(row: CsvRow, { columnsByField }: ColumnLayout): RowFields {
  const isOwnExport = columnsByField.experienceId !== undefined;
  function getCell(cells: CsvRow['cells'], fieldName: FieldName): string {
    const columnName = columnsByField[fieldName];
    return columnName === undefined ? '' : unescapeFormula(cells[columnName] ?? '');
  }
  return {
    rowName: `Row ${row.rowNumber}`,
    getValue: (fieldName) => getCell(row.cells, fieldName),
    getKnownValue: (fieldName) => getCell(row.cells, fieldName).replace(PLACEHOLDER, ''),
    getText: (fieldName) => getCell(isOwnExport ? row.untrimmedCells : row.cells, fieldName),
  };
}
