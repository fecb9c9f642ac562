import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControlBackground } from '../Card';
import { Icon } from '../graphics/Icon';
import { Pulse } from '../motion/Pulse';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { TONES } from '../theme/tones';
import { Touchable } from './Touchable';

const SELECTED_COLORS = {
  radio: { foreground: 'onAccent', background: 'accent' },
  checkbox: TONES.accent,
} as const;

interface ChipProps {
  label: string;
  /** A second line, in small text. */
  description?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  description,
  onPress,
  role = 'button',
  isSelected,
  leading,
  trailing,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  const selectedColors = role !== 'button' && isSelected ? SELECTED_COLORS[role] : null;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: controlBackground }]}
    >
      {role !== 'button' && (
        <Pulse
          trigger={selectedColors !== null}
          style={[
            styles.selection,
            selectedColors && { backgroundColor: colors[selectedColors.background] },
          ]}
        />
      )}
      {role === 'checkbox' && isSelected ? <Icon icon={Check} size={16} /> : leading}
      <View style={styles.text}>
        <Text
          variant="subhead"
          weight="medium"
          color={selectedColors?.foreground}
          numberOfLines={3}
        >
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    // Keeps a long label from filling the screen in a `ChipScrollView`.
    maxWidth: 280,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
  selection: { position: 'absolute', inset: 0, borderRadius: RADII.pill },
});
