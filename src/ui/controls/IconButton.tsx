import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Pulse } from '../motion/Pulse';
import { MIN_TOUCH_SIZE, type ColorName } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Set on a toggle. */
  isFilled?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const glyph = <Icon icon={icon} color={color} size={22} isFilled={isFilled} />;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.button}
    >
      {isFilled === undefined ? glyph : <Pulse trigger={isFilled}>{glyph}</Pulse>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
