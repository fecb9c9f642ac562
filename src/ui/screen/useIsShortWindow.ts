import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 760;

/** In a short window, an illustration would push a screen's text or controls out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
