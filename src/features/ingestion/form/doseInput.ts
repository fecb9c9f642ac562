import type { DoseUnit } from '../../../domain/dose/doseUnit';
import { parseDose, validateDose } from '../../../domain/dose/parseDose';
import { roundDose } from '../../../domain/dose/roundDose';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { ParseResult } from '../../../lib/parseResult';
import type { Formatter } from '../../../locale/formatter';

type LoggedDose = Pick<Ingestion, 'dose' | 'unit' | 'customUnit'>;

/** A dose as the user enters it. */
export interface DoseInput extends DoseUnit {
  text: string;
}

/** A count of a custom unit of unknown strength is an amount, though its dose is unknown. */
export function hasAmount({ dose, customUnit }: LoggedDose): boolean {
  return dose !== null || customUnit !== null;
}

export function toDoseInput(
  { dose, unit, customUnit }: LoggedDose,
  formatter: Formatter,
): DoseInput {
  if (customUnit === null) {
    return { text: dose === null ? '' : formatter.formatNumber(dose), unit, customUnit };
  }
  const { count, ...definition } = customUnit;
  return { text: formatter.formatNumber(count), unit, customUnit: definition };
}

/** Blank text is an unknown dose. So is a count of a custom unit of unknown strength. */
export function parseDoseInput(
  { text, unit, customUnit }: DoseInput,
  decimalSeparator: string,
): ParseResult<LoggedDose> {
  if (text.trim() === '') {
    return { value: { dose: null, unit, customUnit: null } };
  }
  const countResult = parseDose(text, decimalSeparator);
  if ('error' in countResult) {
    return countResult;
  }
  if (customUnit === null) {
    return { value: { dose: countResult.value, unit, customUnit } };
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
      unit,
      customUnit: { ...customUnit, count: countResult.value },
    },
  };
}
