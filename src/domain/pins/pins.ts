import { compareText } from '../../lib/text/compareText';
import { getCustomUnits, type DoseJournal } from '../dose/measures';
import { applyUnitRename, isSameDose } from '../dose/sameDose';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Ingestion } from '../schemas/ingestion';
import { pinnedDoseSchema, type Pin, type PinnedDose } from '../schemas/pin';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { getSubstanceName, type SubstanceCatalog } from '../substances/catalog';

export function sortPins(pins: readonly Pin[]): Pin[] {
  return [...pins].sort(
    (first, second) => first.position - second.position || compareText(first.id, second.id),
  );
}

export function getNextPosition(pins: readonly Pin[]): number {
  return Math.max(0, ...pins.map(({ position }) => position + 1));
}

export function getPinName(
  { name, doses }: Pick<Pin, 'name' | 'doses'>,
  catalog: SubstanceCatalog,
): string {
  return name === ''
    ? [...new Set(doses.map((dose) => getSubstanceName(catalog, dose)))].join(', ')
    : name;
}

export function getFirstDose({ id, doses: [dose] }: Pin): PinnedDose {
  if (dose === undefined) {
    throw new Error(`Pin ${id}: doses.length is 0, expected at least 1`);
  }
  return dose;
}

/** Returns the substance whose color the pin has. */
export function getPinSubstanceKey(pin: Pin): SubstanceKey {
  return toSubstanceKey(getFirstDose(pin).substanceRef);
}

/** Drops the fields that describe one occasion, such as the time and the note. */
export function toPinnedDose(ingestion: PinnedDose): PinnedDose {
  return pinnedDoseSchema.parse(ingestion);
}

export function isDoseOf({ substanceRef }: PinnedDose, substanceKey: SubstanceKey): boolean {
  return toSubstanceKey(substanceRef) === substanceKey;
}

export function hasDoseOf({ doses }: Pin, substanceKey: SubstanceKey): boolean {
  return doses.some((dose) => isDoseOf(dose, substanceKey));
}

/** True for equal doses of one substance. */
export function isSameEntry(journal: DoseJournal, first: PinnedDose, second: PinnedDose): boolean {
  return (
    isDoseOf(first, toSubstanceKey(second.substanceRef)) &&
    isSameDose(first, second, getCustomUnits([first], journal))
  );
}

export function includesEntry(
  journal: DoseJournal,
  doses: readonly PinnedDose[],
  dose: PinnedDose,
): boolean {
  return doses.some((candidate) => isSameEntry(journal, candidate, dose));
}

/** True if a pin logs `dose` and nothing else. */
export function hasOwnPin(journal: JournalSnapshot, dose: PinnedDose): boolean {
  return journal.pins.some(
    ({ doses }) => doses.length === 1 && includesEntry(journal, doses, dose),
  );
}

/** Returns `dose` with the current names of its substance and its unit. Its amount stays. */
export function resolveDose(journal: DoseJournal, dose: PinnedDose): PinnedDose {
  return {
    ...applyUnitRename(dose, getCustomUnits([dose], journal)),
    substanceName: getSubstanceName(journal.catalog, dose),
  };
}

/** Records that `pin` logged `ingestion`, if its dose alone does not show that. */
export function attributeToPin(
  journal: JournalSnapshot,
  ingestion: Ingestion,
  pin: Pin,
): Ingestion {
  const isShared = journal.pins.some(
    ({ id, doses }) => id !== pin.id && includesEntry(journal, doses, ingestion),
  );
  return isShared ? { ...ingestion, pinId: pin.id } : ingestion;
}

/** Returns the ingestions that `pin` logs at the stored instant `time`. */
export function createPinIngestions(
  journal: JournalSnapshot,
  pin: Pin,
  time: string,
  createId: () => string,
): Ingestion[] {
  return pin.doses.map((dose) =>
    attributeToPin(journal, { id: createId(), ...resolveDose(journal, dose), time, note: '' }, pin),
  );
}
