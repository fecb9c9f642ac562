import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

/** Holds the longest word of a label at the default text size. */
const MIN_WIDTH = 76;

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A button with its label below its icon, so that three fit in a wrapping row. */
export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  const minWidth = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, { minWidth, backgroundColor: colors.accentBackground }]}
    >
      <Icon icon={icon} />
      <Text variant="footnote" weight="semibold" color="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
});
