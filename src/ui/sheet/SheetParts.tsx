import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useGuardedPress } from '../controls/DoubleTapGuard';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { useRequestClose } from './sheetContexts';

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const handlePress = useGuardedPress(useRequestClose());
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));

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
