import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

/** Small text that wraps between its phrases first, so that a number stays with its words. */
export function Phrases({ phrases }: { phrases: readonly string[] }): ReactNode {
  return (
    <Row canWrap style={styles.row}>
      {phrases.map((phrase) => (
        <Text key={phrase} variant="footnote" color="secondaryText">
          {phrase}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.xs },
});
