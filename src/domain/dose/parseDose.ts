import { doseSchema } from '../schemas/dose';

type ParseResult = { value: number } | { error: string };

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts either separator, unless it could also be the thousands separator. */
export function parseDecimal(text: string, decimalSeparator: string): ParseResult {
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

export function parseDose(text: string, decimalSeparator: string): ParseResult {
  const result = parseDecimal(text, decimalSeparator);
  if ('error' in result) {
    return result;
  }
  const rangeIssue = doseSchema.safeParse(result.value).error?.issues[0];
  return rangeIssue === undefined ? result : { error: rangeIssue.message };
}
