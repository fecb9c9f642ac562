import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import {
  SUBSTANCE_COLORS,
  type CustomUnit,
  type SubstanceColor,
  type SubstancePreference,
} from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';

function findLeastUsedColor(preferences: readonly SubstancePreference[]): SubstanceColor {
  const countUses = (color: SubstanceColor): number =>
    preferences.filter((preference) => preference.color === color).length;
  return SUBSTANCE_COLORS.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** The new color differs from those of the last nine `preferences`. */
function createPreference(
  preferences: readonly SubstancePreference[],
  substanceKey: SubstanceKey,
): SubstancePreference {
  const latestPreferences = preferences.slice(1 - SUBSTANCE_COLORS.length);
  return { id: substanceKey, color: findLeastUsedColor(latestPreferences), customUnits: [] };
}

/** Returns the stored preference, or the one that the substance gets when it is first logged. */
export function getPreference(
  preferences: readonly SubstancePreference[],
  substanceKey: SubstanceKey,
): SubstancePreference {
  return (
    preferences.find(({ id }) => id === substanceKey) ?? createPreference(preferences, substanceKey)
  );
}

export function listCustomUnits(
  { substancePreferences }: Pick<JournalSnapshot, 'substancePreferences'>,
  substanceKey: SubstanceKey,
): CustomUnit[] {
  return getPreference(substancePreferences, substanceKey).customUnits;
}

/** Adds a preference for each substance that `change` logs, pins or sets a goal for. */
export function addMissingPreferences(
  change: JournalChange,
  storedPreferences: readonly SubstancePreference[],
): JournalChange {
  const {
    experiences = [],
    goals = [],
    pins = [],
    substancePreferences = [],
  } = change.savedRecords ?? {};
  const preferences = [...storedPreferences, ...substancePreferences];
  const knownKeys = new Set(preferences.map(({ id }) => id));
  const substanceKeys = experiences
    .flatMap(({ ingestions }) => ingestions.map(({ substanceRef }) => toSubstanceKey(substanceRef)))
    .concat(pins.flatMap(({ doses }) => doses.map((dose) => toSubstanceKey(dose.substanceRef))))
    .concat(goals.map(({ substanceKey }) => substanceKey));
  for (const substanceKey of substanceKeys) {
    if (!knownKeys.has(substanceKey)) {
      knownKeys.add(substanceKey);
      preferences.push(createPreference(preferences, substanceKey));
    }
  }
  const savedPreferences = preferences.slice(storedPreferences.length);
  return {
    ...change,
    savedRecords: { ...change.savedRecords, substancePreferences: savedPreferences },
  };
}
