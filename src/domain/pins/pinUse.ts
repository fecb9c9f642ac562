import { isMedication } from '../combinations/regularUse';
import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listIngestionsBetween, listIngestionsOnDates } from '../journal/sortedRecords';
import type { Ingestion } from '../schemas/ingestion';
import type { Pin, PinnedDose } from '../schemas/pin';
import { HOUR_MS } from '../time/durations';
import { hasDoseOf, includesEntry, isSameEntry } from './pins';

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

/** Newest first. */
function listTodaysIngestions({
  pastIngestions,
  today,
  endDate,
}: JournalHistory): DatedIngestion[] {
  return listIngestionsOnDates(pastIngestions, { startDate: today, endDate });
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

/**
 * A named pin leaves out the doses of other pins, so “Morning” never marks “Evening” as logged. An
 * unnamed one shows the name of its substance, so it leaves out nothing.
 */
export function getPinUse(history: JournalHistory, pin: Pin): PinUse {
  const ingestions = listTodaysIngestions(history)
    .filter(({ substanceKey }) => hasDoseOf(pin, substanceKey))
    .map(({ record }) => record)
    .filter((ingestion) => pin.name === '' || !belongsToOtherPin(history, pin, ingestion));
  const countEqualDoses = (doses: readonly PinnedDose[], dose: PinnedDose): number =>
    doses.filter((candidate) => isSameEntry(history, dose, candidate)).length;
  return {
    // A set can hold one dose twice.
    doseCounts: pin.doses.map((dose) =>
      Math.floor(countEqualDoses(ingestions, dose) / countEqualDoses(pin.doses, dose)),
    ),
    lastTime:
      ingestions.find((ingestion) => includesEntry(history, pin.doses, ingestion))?.time ?? null,
    hasAnyDose: ingestions.length > 0,
  };
}

/** Returns what is already logged of the pin's medications, in any dose, oldest first. */
export function listRepeatedMedications(
  history: JournalHistory,
  pin: Pin,
  nowMs: number,
): DatedIngestion[] {
  const ingestions = new Set([
    ...listTodaysIngestions(history),
    ...listIngestionsBetween(history, nowMs - REPEAT_WINDOW_MS, nowMs),
  ]);
  return [...ingestions]
    .filter(
      ({ substanceKey }) => hasDoseOf(pin, substanceKey) && isMedication(history, substanceKey),
    )
    .reverse();
}
