import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './Text';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns the device's font scale, limited as `Text` limits it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** With large text, what shares a row needs a row each. */
export function useHasLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
