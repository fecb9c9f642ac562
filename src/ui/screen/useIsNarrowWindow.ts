import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 375;

/** In a narrow window, controls that share a row need shorter lines. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
