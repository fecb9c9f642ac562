import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from './theme/ThemeContext';
import { FONT_WEIGHTS, TYPOGRAPHY, type ColorName } from './theme/tokens';

export const MAX_FONT_SCALE = 2;

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'center' | 'right';
  /** Gives all digits one width, for numbers that change or line up. */
  isTabular?: boolean;
  /** Takes the free space of a row. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  isFlexible = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight !== undefined && { fontWeight: FONT_WEIGHTS[weight] },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
