import {
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useGuardedPress } from '../controls/DoubleTapGuard';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { useCurrentSheet, useRequestClose } from './sheetContexts';

const OPEN_RETRY_INTERVAL_MS = 500;

/**
 * On Android, a sheet that mounts while JavaScript is busy can miss the reaction that opens it. It
 * would stay off screen, behind a transparent backdrop.
 */
function useOpenRetry(): void {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const { isClosing } = useCurrentSheet();
  useEffect(() => {
    const timer = setInterval(() => {
      if (animatedIndex.get() === -1 && !isClosing) {
        snapToIndex(0);
      } else {
        clearInterval(timer);
      }
    }, OPEN_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [animatedIndex, isClosing, snapToIndex]);
}

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const handlePress = useGuardedPress(useRequestClose());
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  useOpenRetry();

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable tabIndex={-1} onPress={handlePress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.separator },
      ]}
    />
  );
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />;
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    opacity: 0.6,
  },
});
