import { Keyboard, type ScrollViewProps } from 'react-native';

/**
 * A tap reaches its control while the keyboard is open. Only a drag dismisses the keyboard,
 * never a scroll that typing causes, such as the jump to the first search result.
 */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
} satisfies ScrollViewProps;
