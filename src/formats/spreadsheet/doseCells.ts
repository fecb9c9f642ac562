import type { ImportedDose } from '../../domain/import/importedJournal';
import type {
  ColumnField,
  ImportAnswers,
  ImportQuestion,
  UnitlessDoses,
} from '../../domain/import/questions';
import { MAX_DOSE } from '../../domain/schemas/dose';
import { ingestionSchema, type Ingestion } from '../../domain/schemas/ingestion';
import { MAX_CUSTOM_UNIT_NAME_LENGTH } from '../../domain/schemas/substancePreference';
import type { ParseResult } from '../../lib/parseResult';
import { formatBaseUnit } from '../../locale/unitLabels';
import { describeRow } from '../csv/csvRows';
import { quoteValue } from '../fields/requireField';
import { findBaseUnit, findUnit } from '../fields/unit';
import { isAmbiguousNumber, normalizeCell, readNumber, splitDoseCell } from './doseNumbers';
import type { Adjustment, SheetRow } from './sheetRow';

const SAMPLE_VALUE_COUNT = 3;

export const YES_PATTERN = /^(?:yes|y|true|1|x|~|✓|✔)$/i;
export const NO_PATTERN = /^(?:no|n|false|0|)$/i;

/** One substance of a row, with its dose as written. */
export interface DoseEntry {
  substanceName: string;
  doseText: string;
  /** The unit that the title of the dose's column names, if any. */
  titleUnitText: string;
}

/** The last two fields accumulate the ambiguous values of all rows. */
export interface DoseContext {
  answers: ImportAnswers;
  usesDecimalComma: boolean;
  ambiguousExample?: ImportQuestion<'decimalSeparator'>['example'];
  /** By lower-case name. */
  unitlessDoses: Map<string, UnitlessDoses>;
}

type ParsedDose = ImportedDose & { adjustment?: Adjustment };

function normalizeUnitText(text: string): string {
  const baseUnit = findBaseUnit(text);
  return baseUnit === undefined ? text : formatBaseUnit(baseUnit);
}

/** `5 mg` agrees with a unit cell that also says what it measures, such as `mg THC`. */
function resolveUnitText(doseCellUnit: string, unitCell: string): ParseResult<string> {
  const [first = '', second = first] = [doseCellUnit, unitCell]
    .filter(Boolean)
    .map(normalizeUnitText);
  if (first === second || findBaseUnit(first)?.unit === second) {
    return { value: first };
  }
  return findBaseUnit(second)?.unit === first
    ? { value: second }
    : { error: `The dose says ${quoteValue(first)}, but the unit says ${quoteValue(second)}.` };
}

/** True for `tabs` and `cups of tea`. False for `mg/kg`, and for `µg` garbled into `Âµg`. */
function isCountedUnit(text: string): boolean {
  return (
    /^[\p{L} ]+$/u.test(text) &&
    text.length <= MAX_CUSTOM_UNIT_NAME_LENGTH &&
    !text.endsWith('\u03BCg') &&
    !text.split(' ').some(findUnit)
  );
}

function resolveNumber(text: string, row: SheetRow, context: DoseContext): ParseResult<number> {
  if (!isAmbiguousNumber(text, context.usesDecimalComma)) {
    return { value: readNumber(text, '.') };
  }
  context.ambiguousExample ??= { text, rowText: describeRow(row.source) };
  const { decimalSeparator } = context.answers;
  return decimalSeparator === undefined
    ? { error: `${quoteValue(text)} could be a decimal or a whole number.` }
    : { value: readNumber(text, decimalSeparator) };
}

/** A missing unit never defaults to mg, which would multiply a dose in µg by 1,000. */
function resolveMissingUnit({ substanceName, doseText }: DoseEntry, context: DoseContext): string {
  const key = substanceName.toLowerCase();
  const doses = context.unitlessDoses.get(key) ?? {
    substanceName,
    sampleValues: [doseText],
    unit: context.answers.doseUnits?.get(substanceName) ?? null,
  };
  context.unitlessDoses.set(key, doses);
  if (doses.sampleValues.length < SAMPLE_VALUE_COUNT && !doses.sampleValues.includes(doseText)) {
    doses.sampleValues.push(doseText);
  }
  return doses.unit ?? '';
}

function createDose(dose: number | null, unitText: string): ImportedDose {
  const { unit = 'other', doseBasis } = findBaseUnit(unitText) ?? {};
  return { dose, unit, doseBasis, customUnit: null, isEstimate: false };
}

/** Returns null if `amount` is out of range or NaN, or `unitText` is no unit. */
function toParsedDose(amount: number, unitText: string): ParsedDose | null {
  if (!(amount <= MAX_DOSE)) {
    return null;
  }
  if (findBaseUnit(unitText) !== undefined) {
    return createDose(amount, unitText);
  }
  const customUnit = { name: unitText, amountPerUnit: null, count: amount };
  return isCountedUnit(unitText)
    ? { ...createDose(null, ''), customUnit, adjustment: { reason: 'countedDose' } }
    : null;
}

/** Text that is not one amount, such as `30-40 mg`, gives an unknown dose and goes to the note. */
function parseDoseEntry(
  entry: DoseEntry,
  row: SheetRow,
  context: DoseContext,
): ParseResult<ParsedDose> {
  const {
    numberText = '',
    unitText = '',
    isEstimate = false,
  } = splitDoseCell(entry.doseText) ?? {};
  const unitCell = normalizeCell(row.getKnownValue('unit'));
  const writtenUnit = resolveUnitText(unitText, unitCell);
  if ('error' in writtenUnit) {
    return writtenUnit;
  }
  const unit = writtenUnit.value || entry.titleUnitText;
  if (entry.doseText === '') {
    const isUnknownUnit = unitCell !== '' && findBaseUnit(unitCell) === undefined;
    const adjustment: Adjustment = { reason: 'movedUnit', noteText: `Unit: ${unitCell}` };
    return { value: { ...createDose(null, unit), ...(isUnknownUnit && { adjustment }) } };
  }
  const amount = resolveNumber(numberText, row, context);
  if ('error' in amount) {
    return amount;
  }
  if (amount.value === 0) {
    return { error: 'Its dose is 0.' };
  }
  const needsUnit = unit === '' && !Number.isNaN(amount.value);
  const dose = toParsedDose(amount.value, needsUnit ? resolveMissingUnit(entry, context) : unit);
  if (dose !== null) {
    return { value: { ...dose, isEstimate } };
  }
  const noteText = `Dose: ${entry.doseText} ${/\d$/.test(entry.doseText) ? unit : ''}`.trim();
  return {
    value: { ...createDose(null, unit), adjustment: { reason: 'movedDoseText', noteText } },
  };
}

function parseOptionalNumber(
  field: ColumnField,
  row: SheetRow,
  context: DoseContext,
): ParseResult<number | null> {
  const text = normalizeCell(row.getKnownValue(field));
  return text === '' ? { value: null } : resolveNumber(text, row, context);
}

/** Reads the three columns in which the app's own export writes a custom unit. */
function parseCustomUnit(
  row: SheetRow,
  context: DoseContext,
): ParseResult<Ingestion['customUnit']> {
  const name = row.getValue('customUnit');
  if (name === '') {
    return { value: null };
  }
  const amountPerUnit = parseOptionalNumber('customUnitAmount', row, context);
  if ('error' in amountPerUnit) {
    return amountPerUnit;
  }
  const count = parseOptionalNumber('customUnitCount', row, context);
  if ('error' in count) {
    return count;
  }
  const result = ingestionSchema.shape.customUnit.safeParse({
    name,
    amountPerUnit: amountPerUnit.value,
    count: count.value,
  });
  return result.success
    ? { value: result.data }
    : { error: `The count or amount of the unit ${quoteValue(name)} can’t be read.` };
}

export function parseDoseCells(
  entry: DoseEntry,
  row: SheetRow,
  context: DoseContext,
): ParseResult<ParsedDose> {
  const estimateCell = row.getKnownValue('estimate');
  if (!YES_PATTERN.test(estimateCell) && !NO_PATTERN.test(estimateCell)) {
    return { error: `The estimate ${quoteValue(estimateCell)} isn’t yes or no.` };
  }
  const customUnit = parseCustomUnit(row, context);
  if ('error' in customUnit) {
    return customUnit;
  }
  const dose = parseDoseEntry(entry, row, context);
  if ('error' in dose) {
    return dose;
  }
  return {
    value: {
      ...dose.value,
      customUnit: dose.value.customUnit ?? customUnit.value,
      isEstimate: dose.value.isEstimate || YES_PATTERN.test(estimateCell),
    },
  };
}

/** Returns the questions about the doses that have been parsed with `context`. */
export function listDoseQuestions(context: DoseContext): ImportQuestion[] {
  const { answers, ambiguousExample: example } = context;
  const questions: ImportQuestion[] = [];
  if (example !== undefined) {
    const answer = answers.decimalSeparator ?? null;
    const readings = (['.', ','] as const).map((separator) => ({
      answer: separator,
      value: readNumber(example.text, separator),
    }));
    questions.push({
      kind: 'decimalSeparator',
      isOpen: answer === null,
      example,
      readings,
      answer,
    });
  }
  const substances = [...context.unitlessDoses.values()];
  if (substances.length > 0) {
    const isOpen = substances.some(({ substanceName }) => !answers.doseUnits?.has(substanceName));
    questions.push({ kind: 'doseUnits', isOpen, substances });
  }
  return questions;
}
