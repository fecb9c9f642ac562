import memoizeOne from 'memoize-one';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { SubstanceKey } from '../schemas/substanceRef';
import { getLoggedKeys } from './loggedKeys';
import { findReferenceEntry } from './referenceEntry';
import { getSubstanceKey, type Substance } from './substance';

export type ShadowingSource = Pick<JournalSnapshot, 'customSubstances' | 'loggedDays'>;

/**
 * A custom substance shadows its reference entry while that has no ingestion: new doses go to the
 * custom substance, so that its history never splits. Returns them by the key of the entry.
 */
export const getShadowingSubstances = memoizeOne(
  ({
    customSubstances,
    loggedDays,
  }: ShadowingSource): ReadonlyMap<SubstanceKey, CustomSubstance> => {
    const substancesByEntryKey = new Map<SubstanceKey, CustomSubstance>();
    for (const substance of customSubstances) {
      const entry = findReferenceEntry(substance);
      if (entry !== undefined && !getLoggedKeys(loggedDays).has(getSubstanceKey(entry))) {
        substancesByEntryKey.set(getSubstanceKey(entry), substance);
      }
    }
    return substancesByEntryKey;
  },
);

/** Returns the item of the catalog under which doses of `substance` are logged. */
export function resolveShadowing(journal: JournalSnapshot, substance: Substance): Substance {
  const substanceKey = getSubstanceKey(substance);
  return (
    getShadowingSubstances(journal).get(substanceKey) ??
    journal.catalog.get(substanceKey) ??
    substance
  );
}
