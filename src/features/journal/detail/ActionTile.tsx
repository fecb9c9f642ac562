import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A button with its label below its icon, so that three fit in one row. */
export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.accentBackground }]}
    >
      <Icon icon={icon} />
      <Text variant="footnote" weight="semibold" color="accent" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  // Gives the tiles with short labels equal widths.
  label: { minWidth: 60 },
});
