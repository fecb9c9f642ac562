import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { Dot } from './Dot';

/** Names one color of a chart. */
export function LegendItem({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.item}>
      <Dot color={color} />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1 },
});
