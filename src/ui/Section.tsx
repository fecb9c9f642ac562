import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, type TextButtonProps } from './controls/TextButton';
import { Column, Row } from './layout';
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

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A button at the end of the title line. */
  action?: TextButtonProps;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      {action === undefined ? (
        <SectionTitle title={title} />
      ) : (
        <Row justify="space-between">
          <SectionTitle title={title} />
          <View style={styles.action}>
            <TextButton {...action} isSmall />
          </View>
        </Row>
      )}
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
  // Aligns the label of the button, not its touch target.
  action: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs, marginRight: -SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
