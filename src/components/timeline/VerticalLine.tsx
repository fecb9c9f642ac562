import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme/ThemeContext';
import type { ColorName } from '../../ui/theme/tokens';

interface VerticalLineProps {
  x: number;
  width: number;
  color: ColorName;
}

/** Spans the height of its parent. It is a view, so moving it redraws no SVG. */
export function VerticalLine({ x, width, color }: VerticalLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { left: x - width / 2, width, backgroundColor: colors[color] }]} />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0 },
});
