import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { SPACING } from '../../ui/theme/tokens';
import { useFontScale } from '../../ui/useFontScale';

const THICKNESS = 8;
/** With less room, the value moves below the label. */
const MIN_LABEL_WIDTH = 80;

interface LabeledBarProps {
  label: string;
  /** Shown after the label, in small text. */
  detail?: string;
  value: string;
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function LabeledBar({ label, detail, value, fraction, color }: LabeledBarProps): ReactNode {
  const { colors } = useTheme();
  const minWidth = MIN_LABEL_WIDTH * useFontScale();
  return (
    <Column gap="xs">
      <Row canWrap align="flex-end" style={styles.line}>
        <Row isFlexible canWrap align="baseline" style={[styles.line, { minWidth }]}>
          <Text variant="subhead">{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          )}
        </Row>
        <Text variant="subhead" weight="semibold" isTabular>
          {value}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACING.sm },
  bar: { minWidth: THICKNESS, height: THICKNESS, borderRadius: THICKNESS / 2 },
});
