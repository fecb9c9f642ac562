import type { Amount, DoseTotal } from '../domain/dose/doseTotal';
import type { Unit } from '../domain/schemas/dose';
import type { Ingestion } from '../domain/schemas/ingestion';
import { isReferenceSubstance, type Substance } from '../domain/substances/substance';
import type { Formatter } from './formatter';

const SINGULAR_UNITS: Partial<Record<Unit, string>> = { drops: 'drop', units: 'unit' };

/** Adds the measured ingredient to the unit of the substance's bands: `mg THC`. */
export function formatUnit(unit: string, substance: Substance | undefined): string {
  const hasDoseBasis =
    isReferenceSubstance(substance) &&
    substance.doseBasis !== null &&
    substance.routes.some(({ doseUnit }) => doseUnit === unit);
  return hasDoseBasis ? `${unit} ${substance.doseBasis}` : unit;
}

export function formatAmount(
  { dose, unit }: Amount,
  substance: Substance | undefined,
  formatter: Formatter,
): string {
  const singularUnit = dose === 1 ? SINGULAR_UNITS[unit] : undefined;
  return `${formatter.formatNumber(dose)} ${singularUnit ?? formatUnit(unit, substance)}`;
}

/** Returns text such as `~95 mg`, `1.5 × pill (30 mg)` or `Unknown dose`. */
export function formatDose(
  {
    dose,
    unit,
    customUnit,
    isEstimate,
  }: Pick<Ingestion, 'dose' | 'unit' | 'customUnit' | 'isEstimate'>,
  substance: Substance | undefined,
  formatter: Formatter,
): string {
  const prefix = isEstimate ? '~' : '';
  const amountText = dose === null ? null : formatAmount({ dose, unit }, substance, formatter);
  if (customUnit === null) {
    return amountText === null ? 'Unknown dose' : prefix + amountText;
  }
  const countText = `${formatter.formatNumber(customUnit.count)} × ${customUnit.name}`;
  return amountText === null ? prefix + countText : `${countText} (${prefix}${amountText})`;
}

/** Returns text such as `~155 mg` or `100 mg + 1 unknown`. */
export function formatDoseTotal(
  { amounts, unknownCount }: Omit<DoseTotal, 'bandLabel'>,
  substance: Substance | undefined,
  formatter: Formatter,
): string {
  if (amounts.length === 0) {
    return formatter.formatCount(unknownCount, 'unknown dose');
  }
  const knownText = amounts
    .map((amount) => (amount.isEstimate ? '~' : '') + formatAmount(amount, substance, formatter))
    .join(' + ');
  return unknownCount === 0 ? knownText : `${knownText} + ${unknownCount} unknown`;
}
