import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from './theme/ThemeContext';
import { FONT_WEIGHTS, TYPOGRAPHY, type ColorName } from './theme/tokens';

export const MAX_FONT_SCALE = 2;

/** For text that is large already, or in a bar that cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

/** As in the system's own text styles, the larger sizes grow less. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: MAX_COMPACT_FONT_SCALE,
  largeTitle: MAX_COMPACT_FONT_SCALE,
  title: 1.5,
  heading: 1.75,
};

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'center' | 'right';
  /** Gives all digits one width, for numbers that change or line up. */
  isTabular?: boolean;
  /** Takes the free space of a row. */
  isFlexible?: boolean;
  /** Shrinks to one line, for changing text that must not move what is below it. */
  fitsOneLine?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  isFlexible = false,
  fitsOneLine = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      numberOfLines={fitsOneLine ? 1 : undefined}
      adjustsFontSizeToFit={fitsOneLine}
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
