import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import type { UsageType } from '../schemas/usageType';
import { isReferenceSubstance } from './substance';

type UsageSource = Pick<JournalSnapshot, 'substancePreferences' | 'catalog'>;

/** Returns the user's choice, else the reference's default, else `occasional`. */
export function getUsageType(
  { substancePreferences, catalog }: UsageSource,
  substanceKey: SubstanceKey,
): UsageType {
  const substance = catalog.get(substanceKey);
  const defaultUsageType = isReferenceSubstance(substance) ? substance.usageType : 'occasional';
  return substancePreferences.find(({ id }) => id === substanceKey)?.usageType ?? defaultUsageType;
}

/** True for an everyday substance or a medication, whose quick entries go into the daily log. */
export function isRoutineSubstance(journal: UsageSource, substanceKey: SubstanceKey): boolean {
  return getUsageType(journal, substanceKey) !== 'occasional';
}

/**
 * Returns `change` with a streak exclusion for each of the reference's medications that
 * `newIngestions` log for the first time. A type that the user chose has already had its effect.
 */
export function excludeNewMedications(
  change: JournalChange,
  journal: JournalSnapshot,
  newIngestions: readonly Ingestion[],
): JournalChange {
  const settings = change.settings ?? journal.settings;
  const loggedKeys = new Set(newIngestions.map(({ substanceRef }) => toSubstanceKey(substanceRef)));
  const newKeys = [...loggedKeys].filter(
    (key) =>
      getUsageType(journal, key) === 'medication' &&
      !settings.streakExcluded.includes(key) &&
      !journal.substancePreferences.some(({ id, usageType }) => id === key && usageType) &&
      !journal.ingestions.some(({ substanceKey }) => substanceKey === key),
  );
  const streakExcluded = [...settings.streakExcluded, ...newKeys];
  return newKeys.length === 0 ? change : { ...change, settings: { ...settings, streakExcluded } };
}
