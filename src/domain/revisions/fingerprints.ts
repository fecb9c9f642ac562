import { computeChecksum } from '../../lib/checksum';
import { memoize } from '../../lib/memoize';
import { foldText } from '../../lib/text/foldText';
import type { Origin } from '../schemas/revisionLog';
import { toSubstanceKey } from '../schemas/substanceRef';
import { MINUTE_MS } from '../time/durations';
import { isEntryItem, type EntryItem, type Item } from './items';

/** Spreads 32-bit checksums over the safe integers, so that adding a minute gives no collision. */
const CHECKSUM_FACTOR = 2 ** 20;

function toMinute(time: string): number {
  return Math.floor(Date.parse(time) / MINUTE_MS);
}

/**
 * Returns a function that computes an entry's fingerprints. Two ingestions share one if they have
 * the same minute, dose and unit, and the same substance or logged name. `listOtherKeys` returns the
 * substances that a name can also mean.
 */
export function createOriginReader(
  listOtherKeys: (substanceName: string) => string[] = () => [],
): (item: EntryItem) => Origin {
  const getChecksum = memoize(computeChecksum);
  const listNames = memoize((name: string) => [foldText(name), ...listOtherKeys(name)]);

  function listTexts({ kind, value }: EntryItem): string[] {
    if (kind === 'timedNote') {
      return [`note ${value.intensity}`];
    }
    // The unit of an unknown dose is only a form default, so it distinguishes nothing.
    const amount = value.dose === null ? 'unknown' : `${value.dose} ${value.unit}`;
    const names = new Set(listNames(value.substanceName)).add(toSubstanceKey(value.substanceRef));
    return [...names].map((name) => `${name} ${amount}`);
  }

  return (item) => {
    const checksums = listTexts(item).map((text) => getChecksum(text) * CHECKSUM_FACTOR);
    const instantMinute = toMinute(item.value.time);
    const clockMinute = toMinute(`${item.value.time.slice(0, 16)}Z`);
    return {
      experienceId: item.experience.id,
      instantFingerprints: checksums.map((checksum) => checksum + instantMinute),
      clockFingerprints: checksums.map((checksum) => checksum + clockMinute),
    };
  };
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
