import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme/tokens';

/** Hidden from screen readers, because the label of its chart needs no legend. */
export function Legend({ children }: PropsWithChildren): ReactNode {
  return (
    <Row aria-hidden canWrap style={styles.legend}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
