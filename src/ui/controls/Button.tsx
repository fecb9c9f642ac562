import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../graphics/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '../theme/tokens';
import { Touchable } from './Touchable';

const PROMINENT_HEIGHT = 52;
const PILL_TEXT_PROPS = {
  variant: 'subhead',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent', minHeight: PROMINENT_HEIGHT },
  destructive: { foreground: 'surface', background: 'danger', minHeight: PROMINENT_HEIGHT },
  secondary: { foreground: 'accent', background: 'accentBackground', minHeight: MIN_TOUCH_SIZE },
  text: { foreground: 'accent', background: null, minHeight: MIN_TOUCH_SIZE },
  neutralText: { foreground: 'secondaryText', background: null, minHeight: MIN_TOUCH_SIZE },
  destructiveText: { foreground: 'danger', background: null, minHeight: MIN_TOUCH_SIZE },
} satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null; minHeight: number }
>;

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  /** For the title line of a tab. */
  isPill?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
  isFlexible = false,
  isPill = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background, minHeight } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight },
        background !== null && { backgroundColor: colors[background] },
        isFlexible && styles.flexible,
        isPill && styles.pill,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isPending && icon !== undefined && <Icon icon={icon} color={foreground} size={18} />}
      <Text {...(isPill && PILL_TEXT_PROPS)} color={foreground} weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  flexible: { flexGrow: 1, minWidth: '40%' },
  pill: { borderRadius: RADII.pill },
});
