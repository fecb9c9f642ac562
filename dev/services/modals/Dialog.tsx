import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../src/ui/Card';
import { Column } from '../../../src/ui/layout';
import { useTheme } from '../../../src/ui/theme/ThemeContext';
import { SPACING } from '../../../src/ui/theme/tokens';

export function Dialog({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      role="dialog"
      aria-modal
      aria-label={label}
      justify="center"
      style={[StyleSheet.absoluteFill, { padding: SPACING.xl, backgroundColor: colors.backdrop }]}
    >
      <Card>{children}</Card>
    </Column>
  );
}
