import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { UsageType } from '../schemas/usageType';
import { isReferenceSubstance } from './substance';

/** Returns the user's choice, else the reference's default, else `occasional`. */
export function getUsageType(
  { substancePreferences, catalog }: Pick<JournalSnapshot, 'substancePreferences' | 'catalog'>,
  substanceKey: SubstanceKey,
): UsageType {
  const substance = catalog.get(substanceKey);
  const defaultUsageType = isReferenceSubstance(substance) ? substance.usageType : 'occasional';
  return substancePreferences.find(({ id }) => id === substanceKey)?.usageType ?? defaultUsageType;
}
