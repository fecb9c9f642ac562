import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Separator } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { MAX_FONT_SCALE, Text } from '../../../ui/Text';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';

const ROW_HEIGHT = TYPOGRAPHY.caption.lineHeight * MAX_FONT_SCALE;

interface GridLineProps {
  y: number;
  label: string;
  labelWidth: number;
}

/** A horizontal line across a plot, with its value at the end. */
export function GridLine({ y, label, labelWidth }: GridLineProps): ReactNode {
  return (
    <Row style={[styles.row, { top: y - ROW_HEIGHT / 2 }]}>
      <Column isFlexible>
        <Separator />
      </Column>
      <Text
        variant="caption"
        color="secondaryText"
        align="right"
        isTabular
        style={{ minWidth: labelWidth }}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT },
});
