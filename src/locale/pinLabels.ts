import { isMedicationDose, type DoseJournal } from '../domain/dose/measures';
import { getFirstDose, resolveDose } from '../domain/pins/pins';
import type { Pin, PinnedDose } from '../domain/schemas/pin';
import { toSubstanceKey } from '../domain/schemas/substanceRef';
import { formatDose } from './doseLabels';
import type { Formatter } from './formatter';

/** Formats `dose` under the current name of its unit. */
export function formatPinnedDose(
  journal: DoseJournal,
  dose: PinnedDose,
  formatter: Formatter,
): string {
  return formatDose(resolveDose(journal, dose), formatter);
}

/** Returns the pin's only dose, or text such as `2 medicines`. */
export function describePin(journal: DoseJournal, pin: Pin, formatter: Formatter): string {
  const { doses } = pin;
  if (doses.length === 1) {
    return formatPinnedDose(journal, getFirstDose(pin), formatter);
  }
  const medicineKeys = doses
    .filter((dose) => isMedicationDose(dose, journal))
    .map(({ substanceRef }) => toSubstanceKey(substanceRef));
  return new Set(medicineKeys).size === doses.length
    ? formatter.formatCount(doses.length, 'medicine')
    : formatter.formatCount(doses.length, 'entry', 'entries');
}
