import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceIdentity } from '../journal/substanceIdentity';
import type { SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey } from '../schemas/substanceRef';
import { getSubstanceName } from './catalog';
import { getLoggedKeys } from './loggedKeys';
import { getPreference } from './preferences';
import { getGenericName } from './referenceEntry';
import { isReferenceSubstance } from './substance';

type NameSource = Pick<JournalSnapshot, 'catalog' | 'loggedDays'>;

/** An entry that is first logged under one of its brands keeps the brand as the user's own name. */
function isNewBrandName(
  { catalog, loggedDays }: NameSource,
  { substanceRef, substanceName }: SubstanceIdentity,
): boolean {
  const substanceKey = toSubstanceKey(substanceRef);
  const substance = catalog.get(substanceKey);
  return (
    isReferenceSubstance(substance) &&
    substance.brands.includes(substanceName) &&
    substance.name === getGenericName(substance) &&
    !getLoggedKeys(loggedDays).has(substanceKey)
  );
}

/** Returns the name that the substance of an unsaved ingestion has once that is saved. */
export function getNameAfterSave(journal: NameSource, identity: SubstanceIdentity): string {
  return isNewBrandName(journal, identity)
    ? identity.substanceName
    : getSubstanceName(journal.catalog, identity);
}

/** Returns the preferences to save with `ingestions`, so that they keep their brand names. */
export function listBrandPreferences(
  journal: JournalSnapshot,
  ingestions: readonly SubstanceIdentity[],
): SubstancePreference[] {
  const preferences: SubstancePreference[] = [];
  for (const identity of ingestions.filter((item) => isNewBrandName(journal, item))) {
    const substanceKey = toSubstanceKey(identity.substanceRef);
    if (!preferences.some(({ id }) => id === substanceKey)) {
      const knownPreferences = [...journal.substancePreferences, ...preferences];
      const preference = getPreference(knownPreferences, substanceKey);
      preferences.push({ ...preference, name: identity.substanceName });
    }
  }
  return preferences;
}
