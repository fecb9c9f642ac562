import type { DoseUnit } from '../../../domain/dose/doseUnit';
import { parseDose, validateDose } from '../../../domain/dose/parseDose';
import { roundDose } from '../../../domain/dose/roundDose';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { ParseResult } from '../../../lib/parseResult';
import { formatExactAmount, formatStandardDrinks } from '../../../locale/amountLabels';
import type { Formatter } from '../../../locale/formatter';

const MIN_STEPPED_COUNT = 0.5;

type LoggedDose = Pick<Ingestion, 'dose' | 'unit' | 'doseBasis' | 'customUnit'>;

/** A dose as the user enters it. */
export interface DoseInput extends DoseUnit {
  text: string;
}

/** A count of a custom unit of unknown strength is an amount, though its dose is unknown. */
export function hasAmount({ dose, customUnit }: LoggedDose): boolean {
  return (customUnit?.count ?? dose) !== null;
}

export function toDoseInput(
  { dose, unit, doseBasis, customUnit }: LoggedDose,
  formatter: Formatter,
): DoseInput {
  const enteredNumber = customUnit?.count ?? dose;
  const text = enteredNumber === null ? '' : formatter.formatNumber(enteredNumber);
  // An imported dose can name a custom unit without a count. Its number is then the amount.
  if (customUnit === null || (customUnit.count === null && dose !== null)) {
    return { text, unit, doseBasis, customUnit: null };
  }
  const { count, ...definition } = customUnit;
  return { text, unit, doseBasis, customUnit: definition };
}

/** An unknown dose keeps its custom unit, which still says what was taken. */
export function toUnknownDose({ unit, doseBasis, customUnit }: DoseUnit): LoggedDose {
  return { dose: null, unit, doseBasis, customUnit: customUnit && { ...customUnit, count: null } };
}

/** Blank text is an unknown dose. So is a count of a custom unit of unknown strength. */
export function parseDoseInput(
  input: DoseInput,
  decimalSeparator: string,
): ParseResult<LoggedDose> {
  const { text, customUnit, ...baseUnit } = input;
  if (text.trim() === '') {
    return { value: toUnknownDose(input) };
  }
  const countResult = parseDose(text, decimalSeparator);
  if ('error' in countResult) {
    return countResult;
  }
  if (customUnit === null) {
    return { value: { dose: countResult.value, ...baseUnit, customUnit } };
  }
  const totalResult =
    customUnit.amountPerUnit === null
      ? { value: null }
      : validateDose(roundDose(countResult.value * customUnit.amountPerUnit));
  if ('error' in totalResult) {
    return totalResult;
  }
  return {
    value: {
      dose: totalResult.value,
      ...baseUnit,
      customUnit: { ...customUnit, count: countResult.value },
    },
  };
}

export function incrementCount(count: number): number {
  return Math.floor(count) + 1;
}

/** Returns the next lower whole number, a half below 1, or null if `count` is at most a half. */
export function decrementCount(count: number): number | null {
  return count > MIN_STEPPED_COUNT ? Math.max(Math.ceil(count) - 1, MIN_STEPPED_COUNT) : null;
}

/** Returns what the entered number amounts to, or null if it needs no explanation. */
export function describeEquivalents(loggedDose: LoggedDose, formatter: Formatter): string | null {
  const { dose, customUnit } = loggedDose;
  const drinksText = dose === null ? null : formatStandardDrinks(dose, loggedDose, formatter);
  if (customUnit === null) {
    return drinksText;
  }
  if (dose === null) {
    return customUnit.count === null ? 'Unknown amount' : 'Unknown strength';
  }
  const amountText = formatExactAmount(dose, loggedDose, formatter);
  return drinksText === null ? amountText : `${amountText} · ${drinksText}`;
}
