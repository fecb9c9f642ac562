import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { Dot, type DotProps } from './Dot';

/** Names one color of a chart. */
export function LegendItem({ label, ...dotProps }: DotProps & { label: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.item}>
      <Dot {...dotProps} />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1 },
});
