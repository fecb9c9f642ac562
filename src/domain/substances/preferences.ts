import type { JournalChange } from '../journal/journal';
import { SUBSTANCE_COLOR_COUNT, type SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';

const COLOR_INDEXES = [...Array(SUBSTANCE_COLOR_COUNT).keys()];

/** Takes the first unused color. Once all are in use, cycles through them. */
function createPreference(
  preferences: readonly SubstancePreference[],
  substanceKey: SubstanceKey,
): SubstancePreference {
  const unusedColorIndex = COLOR_INDEXES.find((index) =>
    preferences.every(({ colorIndex }) => colorIndex !== index),
  );
  return {
    id: substanceKey,
    colorIndex: unusedColorIndex ?? preferences.length % SUBSTANCE_COLOR_COUNT,
    customUnits: [],
  };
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

/** Adds a preference, with its own color, for each substance that `change` logs for the first time. */
export function addMissingPreferences(
  change: JournalChange,
  storedPreferences: readonly SubstancePreference[],
): JournalChange {
  const { experiences = [], substancePreferences = [] } = change.savedRecords ?? {};
  const preferences = [...storedPreferences, ...substancePreferences];
  const knownKeys = new Set(preferences.map(({ id }) => id));
  for (const { substanceRef } of experiences.flatMap(({ ingestions }) => ingestions)) {
    const substanceKey = toSubstanceKey(substanceRef);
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
