import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorViewsContext, useFormScroll, type FormScrollProps } from '../fields/formScroll';
import { Column } from '../layout';
import { useTheme } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { useLayoutSize } from '../useLayoutSize';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';

interface ScreenProps extends FormScrollProps, PropsWithChildren {
  /** Stays at the bottom, and above the keyboard. It holds the primary action. */
  footer?: ReactNode;
}

/** The scrolling body of a screen, below its header. */
export function Screen({ footer, submitCount, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const distanceToWindowBottom = useContext(TabBarLayoutContext)?.height ?? insets.bottom;
  const footerLayout = useLayoutSize();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const { contentRef, errorViews, onViewportLayout } = useFormScroll(submitCount, (y) =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );
  return (
    <Column isFlexible>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        onLayout={onViewportLayout}
        bottomOffset={footerLayout.height + SPACING.xxl}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.contentContainer}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: distanceToWindowBottom }}>
          <Column
            gap="sm"
            onLayout={footerLayout.onLayout}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

/** A `Screen` outside the navigators, which must apply the safe areas itself. */
export function StandaloneScreen({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.standalone, { backgroundColor: colors.background }]}>
      <Screen>{children}</Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  contentContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  standalone: { flex: 1 },
});
