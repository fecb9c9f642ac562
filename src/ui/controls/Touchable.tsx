import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { useGuardedPress } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Set on a stepper or a key, where each quick tap counts. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
  style?: ViewProps['style'];
}

/** The base of every control. It shows the pressed and the disabled state. */
export function Touchable({
  role = 'button',
  onPress,
  isRepeatable = false,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const handleGuardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
