import { partition } from '../../lib/arrays/partition';
import { listRecords, type DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listIngestionsBetween, listIngestionsOnDates } from '../journal/sortedRecords';
import type { Ingestion } from '../schemas/ingestion';
import type { Pin, PinnedDose } from '../schemas/pin';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { getUsageType, isMedication } from '../substances/usageType';
import { HOUR_MS } from '../time/durations';
import { includesEntry, isDoseOf, isSameEntry, sortPins } from './pins';

/** A medication that was logged this shortly before the day began also counts as already logged. */
const REPEAT_WINDOW_MS = 4 * HOUR_MS;

/** What has been logged today of a pin's doses, by any means. */
export interface PinUse {
  /** How often each dose was logged, in the order of the pin's doses. */
  doseCounts: number[];
  /** The stored time of the latest of them, or null without one. */
  lastTime: string | null;
  /** True if one of the pin's substances was logged in any dose. */
  hasAnyDose: boolean;
}

function listSubstanceKeys({ doses }: Pin): SubstanceKey[] {
  return doses.map(({ substanceRef }) => toSubstanceKey(substanceRef));
}

/** In a set with a medication, an occasional substance such as a sleeping pill counts as one too. */
function listMedicationKeys(history: JournalHistory, pin: Pin): SubstanceKey[] {
  const pinKeys = listSubstanceKeys(pin);
  return pinKeys.some((key) => isMedication(history, key))
    ? pinKeys.filter((key) => getUsageType(history, key) !== 'everyday')
    : [];
}

/**
 * Returns today's ingestions of the pin's substances, and those of its medications within
 * `REPEAT_WINDOW_MS`, oldest first.
 */
function listCurrentIngestions(history: JournalHistory, pin: Pin, nowMs: number): DatedIngestion[] {
  const { pastIngestions, today, endDate } = history;
  const pinKeys = listSubstanceKeys(pin);
  const medicationKeys = listMedicationKeys(history, pin);
  const isOfPin = ({ substanceKey }: DatedIngestion): boolean => pinKeys.includes(substanceKey);
  const todayIngestions = listIngestionsOnDates(pastIngestions, { startDate: today, endDate });
  const recentMedications = listIngestionsBetween(history, nowMs - REPEAT_WINDOW_MS, nowMs).filter(
    ({ substanceKey }) => medicationKeys.includes(substanceKey),
  );
  return [...new Set([...todayIngestions.filter(isOfPin), ...recentMedications])].reverse();
}

/** Gives each medication dose without a `pinId` that of the first named pin that lacks the dose. */
function attributeMedications(
  history: JournalHistory,
  ingestions: readonly DatedIngestion[],
): Ingestion[] {
  const namedPins = sortPins(history.pins).filter(({ name }) => name !== '');
  const records = listRecords(ingestions);
  const lacksDose = ({ id, doses }: Pin, dose: PinnedDose): boolean =>
    includesEntry(history, doses, dose) &&
    !records.some((record) => record.pinId === id && isSameEntry(history, record, dose));
  for (const [index, { record, substanceKey }] of ingestions.entries()) {
    if (record.pinId === undefined && isMedication(history, substanceKey)) {
      records[index] = { ...record, pinId: namedPins.find((pin) => lacksDose(pin, record))?.id };
    }
  }
  return records;
}

/** True if another pin logged `ingestion`, or has its dose while `pin` does not. */
function belongsToOtherPin(history: JournalHistory, pin: Pin, ingestion: Ingestion): boolean {
  const matchingIds = history.pins
    .filter(({ doses }) => includesEntry(history, doses, ingestion))
    .map(({ id }) => id);
  const loggingId = matchingIds.find((id) => id === ingestion.pinId);
  return loggingId === undefined
    ? matchingIds.length > 0 && !matchingIds.includes(pin.id)
    : loggingId !== pin.id;
}

/** In a partly logged set, a medication that was logged in another amount counts as logged once. */
function listDoseCounts(
  history: JournalHistory,
  pin: Pin,
  ingestions: readonly Ingestion[],
): number[] {
  const countEqualDoses = (doses: readonly PinnedDose[], dose: PinnedDose): number =>
    doses.filter((candidate) => isSameEntry(history, dose, candidate)).length;
  const [equalIngestions, otherIngestions] = partition(ingestions, (ingestion) =>
    includesEntry(history, pin.doses, ingestion),
  );
  const changedKeys = listMedicationKeys(history, pin).filter((key) =>
    otherIngestions.some((other) => isDoseOf(other, key) && (other.pinId ?? pin.id) === pin.id),
  );
  return pin.doses.map((dose) => {
    const isChanged = equalIngestions.length > 0 && changedKeys.some((key) => isDoseOf(dose, key));
    // A set can hold one dose twice.
    const equalCount = countEqualDoses(equalIngestions, dose) / countEqualDoses(pin.doses, dose);
    return Math.max(Math.floor(equalCount), isChanged ? 1 : 0);
  });
}

/**
 * A named pin leaves out the doses of other pins, so “Morning” never marks “Evening” as logged. An
 * unnamed one shows the name of its substance, so it leaves out nothing.
 */
export function getPinUse(history: JournalHistory, pin: Pin, nowMs: number): PinUse {
  const ingestions = attributeMedications(
    history,
    listCurrentIngestions(history, pin, nowMs),
  ).filter((ingestion) => pin.name === '' || !belongsToOtherPin(history, pin, ingestion));
  return {
    doseCounts: listDoseCounts(history, pin, ingestions),
    lastTime:
      ingestions.findLast((ingestion) => includesEntry(history, pin.doses, ingestion))?.time ??
      null,
    hasAnyDose: ingestions.length > 0,
  };
}

/** Returns what is already logged of the pin's medications, in any dose, oldest first. */
export function listRepeatedMedications(
  history: JournalHistory,
  pin: Pin,
  nowMs: number,
): DatedIngestion[] {
  const medicationKeys = listMedicationKeys(history, pin);
  return listCurrentIngestions(history, pin, nowMs).filter(({ substanceKey }) =>
    medicationKeys.includes(substanceKey),
  );
}
