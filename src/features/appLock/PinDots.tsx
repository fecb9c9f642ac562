import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { PIN_LENGTH } from '../../domain/appLock/pin';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../ui/theme/tokens';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP = { duration: 55 };

interface PinDotsProps {
  digitCount: number;
  hasError: boolean;
}

export function PinDots({ digitCount, hasError }: PinDotsProps): ReactNode {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (hasError) {
      offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, SHAKE_STEP))));
    }
  }, [hasError, offset]);

  const filledStyle = { borderColor: colors.accent, backgroundColor: colors.accent };
  const emptyStyle = { borderColor: hasError ? colors.danger : colors.controlBorder };
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount ? filledStyle : emptyStyle]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.sm },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADII.pill },
});
