import { groupBy } from '../../lib/arrays/groupBy';
import type { JournalHistory } from '../journal/history';
import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Settings } from '../schemas/settings';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { UsageType } from '../schemas/usageType';
import { addDays } from '../time/localDate';
import { getLoggedKeys } from './loggedKeys';
import { getPreference } from './preferences';
import { findReferenceEntry } from './referenceEntry';

export const FREQUENT_USE_DAY_COUNT = 14;

type UsageSource = Pick<JournalSnapshot, 'substancePreferences' | 'catalog'>;

function findChosenType(
  { substancePreferences }: UsageSource,
  substanceKey: SubstanceKey,
): UsageType | undefined {
  return substancePreferences.find(({ id }) => id === substanceKey)?.usageType;
}

/** Returns the user's choice, else the default of the reference entry, else `occasional`. */
export function getUsageType(journal: UsageSource, substanceKey: SubstanceKey): UsageType {
  const substance = journal.catalog.get(substanceKey);
  const entry = substance && findReferenceEntry(substance);
  return findChosenType(journal, substanceKey) ?? entry?.usageType ?? 'occasional';
}

export function isMedication(journal: UsageSource, substanceKey: SubstanceKey): boolean {
  return getUsageType(journal, substanceKey) === 'medication';
}

/** True for an everyday substance or a medication, whose quick entries go into the daily log. */
export function isRoutineSubstance(journal: UsageSource, substanceKey: SubstanceKey): boolean {
  return getUsageType(journal, substanceKey) !== 'occasional';
}

/**
 * Returns `change` with a streak exclusion for each medication among `savedKeys` that has no
 * ingestion yet. A type that the user chose has already had its effect: see `planUsageType`.
 */
export function excludeNewMedications(
  change: JournalChange,
  journal: JournalSnapshot,
  savedKeys: readonly SubstanceKey[],
): JournalChange {
  const settings = change.settings ?? journal.settings;
  const newKeys = [...new Set(savedKeys)].filter(
    (key) =>
      isMedication(journal, key) &&
      !settings.streakExcluded.includes(key) &&
      findChosenType(journal, key) === undefined &&
      !getLoggedKeys(journal.loggedDays).has(key),
  );
  const streakExcluded = [...settings.streakExcluded, ...newKeys];
  return newKeys.length === 0 ? change : { ...change, settings: { ...settings, streakExcluded } };
}

/** Becoming a medication excludes the substance from the streak, and ceasing to be one includes it. */
export function planUsageType(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  usageType: UsageType,
): JournalChange {
  const { settings, substancePreferences } = journal;
  const previousType = getUsageType(journal, substanceKey);
  if (usageType === previousType) {
    return {};
  }
  const preference = { ...getPreference(substancePreferences, substanceKey), usageType };
  const affectsStreak = [previousType, usageType].includes('medication');
  return {
    savedRecords: { substancePreferences: [preference] },
    settings: affectsStreak
      ? applyStreakExclusion(settings, substanceKey, usageType === 'medication')
      : undefined,
  };
}

export function applyStreakExclusion(
  settings: Settings,
  substanceKey: SubstanceKey,
  isExcluded: boolean,
): Settings {
  const otherKeys = settings.streakExcluded.filter((key) => key !== substanceKey);
  return { ...settings, streakExcluded: isExcluded ? [...otherKeys, substanceKey] : otherKeys };
}

/** Returns the substances that are occasional by default, but were logged on most recent days. */
export function listFrequentSubstances(
  history: JournalHistory,
): { substanceKey: SubstanceKey; dayCount: number }[] {
  const startDate = addDays(history.today, 1 - FREQUENT_USE_DAY_COUNT);
  const loggedKeys = history.pastDays
    .slice(-FREQUENT_USE_DAY_COUNT)
    .filter(({ date }) => date >= startDate)
    .flatMap(({ substanceKeys }) => substanceKeys);
  return [...groupBy(loggedKeys, (key) => key)]
    .map(([substanceKey, { length }]) => ({ substanceKey, dayCount: length }))
    .filter(
      ({ substanceKey, dayCount }) =>
        dayCount > FREQUENT_USE_DAY_COUNT / 2 &&
        !isRoutineSubstance(history, substanceKey) &&
        findChosenType(history, substanceKey) === undefined,
    );
}
