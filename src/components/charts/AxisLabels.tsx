import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { LabelBox } from './labelLayout';

const ROW_HEIGHT = 20;

interface AxisLabelsProps extends PropsWithChildren {
  boxes: readonly LabelBox[];
  fontScale: number;
}

export function AxisLabels({ boxes, fontScale, children }: AxisLabelsProps): ReactNode {
  return (
    <View style={[styles.row, { height: ROW_HEIGHT * fontScale }]}>
      {boxes.map(({ text, left, width }) => (
        <Text
          key={left}
          variant="caption"
          color="secondaryText"
          align="center"
          numberOfLines={1}
          style={[styles.label, { left, width }]}
        >
          {text}
        </Text>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  label: { position: 'absolute' },
});
