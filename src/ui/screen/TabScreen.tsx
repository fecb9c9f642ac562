import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** The first screen of a tab: a large title above a `Screen` or a list. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      <Row canWrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Row>{actions}</Row>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
