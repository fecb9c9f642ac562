import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme/ThemeContext';

const THICKNESS = 8;

/** Decorative: the text beside it gives the value. `fraction` is from 0 to 1. */
export function HorizontalBar({ fraction, color }: { fraction: number; color: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: THICKNESS, height: THICKNESS, borderRadius: THICKNESS / 2 },
});
