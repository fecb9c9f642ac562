import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '../theme/tokens';

/**
 * One line of chips that scrolls to the edges of its screen or card. It uses gesture-handler's
 * scroll view, which also scrolls inside a sheet on Android.
 */
export function ChipScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
