import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { SPACING } from '../../ui/theme/tokens';

const THICKNESS = 8;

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
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-end">
        <Row isFlexible canWrap align="baseline" style={styles.label}>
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
  label: { columnGap: SPACING.sm },
  bar: { minWidth: THICKNESS, height: THICKNESS, borderRadius: THICKNESS / 2 },
});
