import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormScrollProps } from '../fields/formScroll';
import { Column } from '../layout';
import { KeyboardInsetView } from '../screen/KeyboardInsetView';
import { SPACING } from '../theme/tokens';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

export function SheetFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

interface SheetPageProps extends SheetHeaderProps, FormScrollProps, PropsWithChildren {
  footer?: ReactNode;
}

/** The content of a full-height `Sheet`. The header and `footer` stay while the body scrolls. */
export function SheetPage({ footer, submitCount, children, ...header }: SheetPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardInsetView minInset={insets.bottom}>
      <SheetHeader {...header} />
      <SheetScrollView submitCount={submitCount}>
        <Column gap="md" style={styles.body}>
          {children}
        </Column>
      </SheetScrollView>
      {footer !== undefined && <SheetFooter>{footer}</SheetFooter>}
    </KeyboardInsetView>
  );
}

/**
 * The content of a `Sheet` without `isFullHeight`, which takes its height from this scroll view. It
 * does not avoid the keyboard, so a text input needs a `SheetPage`.
 */
export function FittedSheetPage({
  children,
  ...header
}: PropsWithChildren<SheetHeaderProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <SheetHeader {...header} />
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  body: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
