import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

interface KeyboardInsetViewProps extends PropsWithChildren {
  /** The bottom padding while the keyboard is closed. */
  minInset?: number;
}

/** Fills its parent above the keyboard. The parent must reach the bottom of the window. */
export function KeyboardInsetView({ minInset = 0, children }: KeyboardInsetViewProps): ReactNode {
  // The library reports the height as a translation, so it is negative.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(minInset, -keyboardOffset.get()),
  }));
  return <Animated.View style={[styles.view, insetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
