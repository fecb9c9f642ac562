import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  /** For the title line of a section. Otherwise it suits a screen's header. */
  isSmall?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  isSmall = false,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text
        color="accent"
        variant={isSmall ? 'subhead' : 'body'}
        weight={isSmall ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={isSmall ? MAX_FONT_SCALE : MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
