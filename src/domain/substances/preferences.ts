import { SUBSTANCE_COLOR_COUNT, type SubstancePreference } from '../schemas/substancePreference';
import type { SubstanceKey } from '../schemas/substanceRef';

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

/** Returns a new preference, with its own color, for each of `substanceKeys` that has none. */
export function createMissingPreferences(
  preferences: readonly SubstancePreference[],
  substanceKeys: readonly SubstanceKey[],
): SubstancePreference[] {
  const existingKeys = new Set(preferences.map(({ id }) => id));
  const allPreferences = [...preferences];
  for (const substanceKey of new Set(substanceKeys)) {
    if (!existingKeys.has(substanceKey)) {
      allPreferences.push(createPreference(allPreferences, substanceKey));
    }
  }
  return allPreferences.slice(preferences.length);
}
