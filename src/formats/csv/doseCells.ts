import { parseDecimal, parseDose } from '../../domain/dose/parseDose';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import type { Unit } from '../../domain/schemas/dose';
import type { Ingestion } from '../../domain/schemas/ingestion';
import { customUnitSchema } from '../../domain/schemas/substancePreference';
import type { ParseResult } from '../../lib/parseResult';
import { formatBaseUnit } from '../../locale/unitLabels';
import { quoteValue, requireField } from '../fields/requireField';
import { requireRecord } from '../fields/requireRecord';
import { findBaseUnit, findUnit } from '../fields/unit';
import type { RowFields } from './ingestionColumns';

/** As a spreadsheet writes it: `8.00E+01`. */
const SCIENTIFIC_NUMBER = /^\d(?:[.,]\d+)?e[+-]\d+$/i;
const DOSE_PARTS = /^(~|≈|about|approx\.?|ca\.?)?\s*([\d.,]+)\s*(\p{L}[\p{L} /()]*)?$/iu;

export interface DoseContext {
  headerUnit: Unit | undefined;
  /** If set, `1.500` can mean 1500. */
  usesDecimalComma: boolean;
  counts: ReasonCounts;
}

/** `dose` and `unit` are text for `parseIngestionFields`. */
interface DoseFields extends Pick<Ingestion, 'isEstimate' | 'customUnit'> {
  dose: string;
  unit: string;
}

function normalizeCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(SCIENTIFIC_NUMBER, (text) => String(Number(text.replace(',', '.'))))
    .replace(/(\p{L})\.$/u, '$1');
}

function parseYesOrNo(text: string): ParseResult<boolean> {
  const isYes = /^(?:yes|y|true|1|x)$/i.test(text);
  return isYes || /^(?:no|n|false|0|)$/i.test(text)
    ? { value: isYes }
    : { error: `${quoteValue(text)} isn’t yes or no.` };
}

function checkGrouping(text: string, usesDecimalComma: boolean): ParseResult<string> {
  const isNumberWith = (separator: string): boolean => 'value' in parseDecimal(text, separator);
  const canBeGrouped = isNumberWith('.') !== isNumberWith(',');
  if (canBeGrouped && (usesDecimalComma || text.includes(','))) {
    const integerText = text.replace(/[.,]/, '');
    return {
      error: `${quoteValue(text)} is ambiguous. Write ${integerText} for the whole number, or ${text}0 for the decimal.`,
    };
  }
  return { value: text };
}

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
  return /^[\p{L} ]+$/u.test(text) && !text.endsWith('\u03BCg') && !text.split(' ').some(findUnit);
}

function parseCustomUnit(
  { name, count, amount }: Record<'name' | 'count' | 'amount', string>,
  rowName: string,
): Ingestion['customUnit'] {
  return {
    name: requireRecord(customUnitSchema.shape.name, name, `${rowName}, unit`),
    amountPerUnit: amount === '' ? null : requireField(parseDose(amount, '.'), rowName, 'amount'),
    count: requireField(parseDose(count, '.'), rowName, 'count'),
  };
}

/** Reads doses such as `100`, `~100 mg`, `2 tabs` and `?`. */
export function readDoseFields(row: RowFields, context: DoseContext): DoseFields {
  const { rowName, getValue, getKnownValue } = row;
  const doseCell = normalizeCell(getKnownValue('dose'));
  const [, estimateMark, numberText = doseCell, doseCellUnit = ''] =
    DOSE_PARTS.exec(doseCell) ?? [];
  const dose = requireField(checkGrouping(numberText, context.usesDecimalComma), rowName, 'dose');
  const unitCell = normalizeCell(getKnownValue('unit'));
  const unit =
    requireField(resolveUnitText(doseCellUnit, unitCell), rowName, 'unit') ||
    (context.headerUnit ?? '');
  const isEstimate =
    requireField(parseYesOrNo(getKnownValue('estimate')), rowName, 'estimate') ||
    estimateMark !== undefined;

  if (isCountedUnit(unit)) {
    const customUnit =
      dose === '' ? null : parseCustomUnit({ name: unit, count: dose, amount: '' }, rowName);
    addCount(context.counts, 'countedDose', customUnit === null ? 0 : 1);
    return { dose: '', unit: '', isEstimate, customUnit };
  }
  const name = getValue('customUnit');
  const count = getValue('customUnitCount');
  const amount = getValue('customUnitAmount');
  const customUnit = name === '' ? null : parseCustomUnit({ name, count, amount }, rowName);
  return { dose, unit, isEstimate, customUnit };
}
