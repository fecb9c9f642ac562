import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { TYPOGRAPHY } from './theme/tokens';

/** The main number of a screen, with its unit. */
export function Headline({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <Text variant="display" isTabular>
      {value}
      <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.unit}>
        {' '}
        {unit}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  // On Android, the line height of nested text applies to the whole line.
  unit: { lineHeight: TYPOGRAPHY.display.lineHeight, letterSpacing: 0 },
});
