import { computeChecksum } from '../../lib/checksum';
import { memoize } from '../../lib/memoize';
import { foldText } from '../../lib/text/foldText';
import type { Origin } from '../schemas/revisionLog';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { MINUTE_MS } from '../time/durations';
import { isEntryItem, type EntryItem, type Item } from './items';

/** Spreads 32-bit checksums over the safe integers, so that adding a minute gives no collision. */
const CHECKSUM_FACTOR = 2 ** 20;

export type FingerprintField = 'instantFingerprints' | 'clockFingerprints';

/** Returns the minute that a fingerprint holds: that of the instant `time`, or of its clock time. */
export function getMinute(time: string, field: FingerprintField): number {
  const text = field === 'instantFingerprints' ? time : `${time.slice(0, 16)}Z`;
  return Math.floor(Date.parse(text) / MINUTE_MS);
}

/** Returns the low bits of a minute, or the same bits of a fingerprint that holds that minute. */
export function toMinuteKey(minuteOrFingerprint: number): number {
  return minuteOrFingerprint & (CHECKSUM_FACTOR - 1);
}

/**
 * Returns a function that computes an entry's fingerprints. Two ingestions share one if they have
 * the same minute, dose and unit, and the same substance or logged name. `listOtherKeys` returns the
 * substances that a name can also mean.
 */
export function createFingerprintReader(
  listOtherKeys: (substanceName: string) => string[],
): (item: EntryItem, field: FingerprintField) => number[] {
  const listDoseChecksums = memoize((substanceName: string) =>
    memoize((substanceKey: SubstanceKey) => {
      const names = [
        ...new Set([foldText(substanceName), ...listOtherKeys(substanceName), substanceKey]),
      ];
      return memoize((amount: string) => names.map((name) => computeChecksum(`${name} ${amount}`)));
    }),
  );

  function listChecksums({ kind, value }: EntryItem): number[] {
    if (kind === 'timedNote') {
      return [computeChecksum(`note ${value.intensity}`)];
    }
    // The unit of an unknown dose is only a form default, so it distinguishes nothing.
    const amount = value.dose === null ? 'unknown' : `${value.dose} ${value.unit}`;
    return listDoseChecksums(value.substanceName)(toSubstanceKey(value.substanceRef))(amount);
  }

  return (item, field) => {
    const minute = getMinute(item.value.time, field);
    return listChecksums(item).map((checksum) => checksum * CHECKSUM_FACTOR + minute);
  };
}

export function createOriginReader(): (item: EntryItem) => Origin {
  const readFingerprints = createFingerprintReader(() => []);
  return (item) => ({
    experienceId: item.experience.id,
    instantFingerprints: readFingerprints(item, 'instantFingerprints'),
    clockFingerprints: readFingerprints(item, 'clockFingerprints'),
  });
}

/** Returns the origin of an imported entry, if a file could not be matched with `after` without it. */
export function findLostOrigin(
  before: Item | undefined,
  after: Item | undefined,
  readOrigin: (item: EntryItem) => Origin,
): Origin | undefined {
  if (!isEntryItem(before) || before.experience.importedFrom === null) {
    return undefined;
  }
  const origin = readOrigin(before);
  const isKept =
    isEntryItem(after) &&
    after.experience.id === origin.experienceId &&
    readOrigin(after).instantFingerprints[0] === origin.instantFingerprints[0];
  return isKept ? undefined : origin;
}
