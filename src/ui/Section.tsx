import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="subhead"
      weight="semibold"
      color="secondaryText"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <SectionTitle title={title} />
      <Column gap="sm">{children}</Column>
    </View>
  );
}

/** Explanatory text between cards. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="footnote" color="secondaryText" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
