import { z } from 'zod';
import { unwrapParseResult, type ParseResult } from '../../lib/parseResult';
import { doseSchema } from '../schemas/dose';

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts either separator, unless it could also be the thousands separator. */
export function parseDecimal(text: string, decimalSeparator: string): ParseResult<number> {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { error: 'Enter a plain number, without letters or a unit' };
  }
  const value = Number(trimmedText.replace(',', '.'));
  if (GROUPED_THOUSANDS_PATTERN.test(trimmedText) && !trimmedText.includes(decimalSeparator)) {
    const integerText = trimmedText.replace(/[.,]/, '');
    const decimalText = String(value).replace('.', decimalSeparator);
    return {
      error: `“${trimmedText}” could mean ${integerText} or ${decimalText}. Enter the one you mean.`,
    };
  }
  return { value };
}

export function createDecimalSchema(
  decimalSeparator: string,
  emptyMessage = 'Enter a number',
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .transform((text, context) => unwrapParseResult(parseDecimal(text, decimalSeparator), context));
}

export function validateDose(value: number): ParseResult<number> {
  const rangeIssue = doseSchema.safeParse(value).error?.issues[0];
  return rangeIssue === undefined ? { value } : { error: rangeIssue.message };
}

export function parseDose(text: string, decimalSeparator: string): ParseResult<number> {
  const result = parseDecimal(text, decimalSeparator);
  return 'error' in result ? result : validateDose(result.value);
}
