import type { ScrollViewProps } from 'react-native';

/** A tap reaches its control while the keyboard is open, and a drag dismisses the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} satisfies ScrollViewProps;
