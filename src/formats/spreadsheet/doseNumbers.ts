import { roundDose } from '../../domain/dose/roundDose';
import type { DecimalSeparator } from '../../domain/import/questions';

const ESTIMATE_MARK = String.raw`~|≈|about|around|approx\.?|ca\.?`;
const NUMBER = String.raw`[\d.,]+(?:e[+-]\d+|[\d.,'’ /]*\d)?`;
const UNIT = String.raw`\p{L}[\p{L} /()]*`;
const DOSE_CELL = new RegExp(`^(${ESTIMATE_MARK})? ?(${NUMBER}) ?(?:[x×] )?(${UNIT})?$`, 'iu');

/** Halves, thirds, quarters and eighths. `5/325` is the strength of a combination product. */
const FRACTION = /^(?:(\d+) )?([1-7])\/([2348])$/;
const DECIMAL_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]\d+)?$/i;
/** `1 000`, `1'000`, `1,000.5` and `1.000,5`. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([ '’.,])\d{3}(?:(?!\1)[.,]\d+)?$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface DoseCell {
  isEstimate: boolean;
  numberText: string;
  unitText: string;
}

/** Converts full-width characters and `1½`, and drops the period of `mg.`. */
export function normalizeCell(cell: string): string {
  return cell
    .replace(/(\d)([¼-¾⅓-⅞])/, '$1 $2')
    .normalize('NFKC')
    .replace('\u2044', '/')
    .replace(/\s+/g, ' ')
    .replace(/(\p{L})\.$/u, '$1');
}

/** Splits `100`, `~100 mg` and `1/2 tab`. Returns null for other text, such as a range. */
export function splitDoseCell(cell: string): DoseCell | null {
  const [, estimateMark, numberText, unitText = ''] = DOSE_CELL.exec(normalizeCell(cell)) ?? [];
  return numberText === undefined
    ? null
    : { isEstimate: estimateMark !== undefined, numberText, unitText };
}

/** `1,500` is 1500 or 1.5. So is `1.500`, in a file that has decimal commas. */
export function isAmbiguousNumber(text: string, usesDecimalComma: boolean): boolean {
  return GROUPED_OR_DECIMAL.test(text) && (usesDecimalComma || text.includes(','));
}

/** Returns NaN if `text` is not one number. `decimalSeparator` matters only if it is ambiguous. */
export function readNumber(text: string, decimalSeparator: DecimalSeparator): number {
  const isGrouped = GROUPED_OR_DECIMAL.test(text)
    ? !text.includes(decimalSeparator)
    : GROUPED_NUMBER.test(text);
  const ungroupedText = isGrouped ? text.replace(/\D/, '') : text;
  if (DECIMAL_NUMBER.test(ungroupedText)) {
    return Number(ungroupedText.replace(',', '.'));
  }
  const [, wholeText = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? roundDose(Number(wholeText) + fraction) : NaN;
}
