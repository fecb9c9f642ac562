import { useCallback } from 'react';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getPreference } from '../../domain/substances/preferences';
import { useStoreState } from '../../state/StoreContext';
import { useTheme } from '../../ui/theme/ThemeContext';

/** Returns a function that gives a substance's color in the current theme. */
export function useSubstanceColors(): (substanceKey: SubstanceKey) => string {
  const { substanceColors } = useTheme();
  const preferences = useStoreState((state) => state.journal.substancePreferences);
  return useCallback(
    (substanceKey) => substanceColors[getPreference(preferences, substanceKey).color],
    [preferences, substanceColors],
  );
}
