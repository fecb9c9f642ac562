// A file has none of our IDs, so its entries are recognized by time, substance and amount. Of an
// imported entry that was corrected or deleted, only the original time is stored: substances and
// amounts are so few that even a checksum would reveal them by trial.

import { memoize } from '../../lib/memoize';
import { foldText } from '../../lib/text/foldText';
import { listEarlierMatches } from '../import/referenceTerms';
import type { Origin } from '../schemas/revisionLog';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { MINUTE_MS } from '../time/durations';
import { isEntryItem, type EntryItem, type Item } from './items';

/** `clock` disregards the offset of a time. */
export type TimeBasis = 'instant' | 'clock';

export function getMinute(time: string, timeBasis: TimeBasis): number {
  const text = timeBasis === 'instant' ? time : `${time.slice(0, 16)}Z`;
  return Math.floor(Date.parse(text) / MINUTE_MS);
}

/** An undefined field is a wildcard, which matches any value. */
export interface Fingerprint {
  minute: number;
  /** The logged name, and the key of each substance that it can mean. */
  substances?: readonly string[];
  amount?: string;
}

/** Returns how many wildcards two fingerprints of one minute need to match, or null if they differ. */
export function countWildcards(first: Fingerprint, second: Fingerprint): number | null {
  const { substances } = second;
  const hasSameSubstance =
    substances && first.substances?.some((name) => substances.includes(name));
  const hasSameAmount = first.amount && second.amount && first.amount === second.amount;
  return hasSameSubstance === false || hasSameAmount === false
    ? null
    : Number(hasSameSubstance === undefined) + Number(hasSameAmount === undefined);
}

function getAmount({ kind, value }: EntryItem): string {
  if (kind === 'timedNote') {
    return String(value.intensity);
  }
  // The unit of an unknown dose is only a form default, so it distinguishes nothing.
  return value.dose === null ? 'unknown' : `${value.dose} ${value.unit}`;
}

export function createFingerprintReader(timeBasis: TimeBasis): (item: EntryItem) => Fingerprint {
  const listSubstances = memoize((name: string) =>
    memoize((key: SubstanceKey) => [foldText(name), ...listEarlierMatches(name), key]),
  );
  return (item) => ({
    minute: getMinute(item.value.time, timeBasis),
    substances:
      item.kind === 'ingestion'
        ? listSubstances(item.value.substanceName)(toSubstanceKey(item.value.substanceRef))
        : undefined,
    amount: getAmount(item),
  });
}

/** Returns what is known of an entry as it was imported. A deleted one has no `fingerprint`. */
export function getOriginFingerprint(
  origin: Origin,
  timeBasis: TimeBasis,
  fingerprint?: Fingerprint,
): Fingerprint {
  return {
    minute: getMinute(origin.time, timeBasis),
    substances: origin.isSubstanceCorrected ? undefined : fingerprint?.substances,
    amount: origin.isAmountCorrected ? undefined : fingerprint?.amount,
  };
}

function getLoggedName({ kind, value }: EntryItem): string | undefined {
  return kind === 'ingestion' ? value.substanceName : undefined;
}

/** Returns the origin of an entry after a change. It needs none as long as its file matches it. */
export function updateOrigin(
  origin: Origin | undefined,
  before: Item | undefined,
  after: Item | undefined,
): Origin | undefined {
  if (!isEntryItem(before) || (origin === undefined && before.experience.importedFrom === null)) {
    return origin;
  }
  const baseOrigin = origin ?? { experienceId: before.experience.id, time: before.value.time };
  if (!isEntryItem(after)) {
    return baseOrigin;
  }
  const isSubstanceCorrected = getLoggedName(after) !== getLoggedName(before);
  const isAmountCorrected = getAmount(after) !== getAmount(before);
  const isMoved =
    after.experience.id !== before.experience.id || after.value.time !== before.value.time;
  if (!isSubstanceCorrected && !isAmountCorrected && !isMoved) {
    return origin;
  }
  return {
    ...baseOrigin,
    isSubstanceCorrected: isSubstanceCorrected || baseOrigin.isSubstanceCorrected,
    isAmountCorrected: isAmountCorrected || baseOrigin.isAmountCorrected,
  };
}
