import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from './theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...props
}: ColumnProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends ColumnProps {
  canWrap?: boolean;
}

export function Row({ align = 'center', canWrap = false, style, ...props }: RowProps): ReactNode {
  return (
    <Column align={align} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
