import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout';
import { SPACING } from '../theme/tokens';

export function SheetFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
