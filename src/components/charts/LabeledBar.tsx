import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { HorizontalBar } from './HorizontalBar';

interface LabeledBarProps {
  label: string;
  value: string;
  fraction: number;
  color: string;
}

export function LabeledBar({ label, value, fraction, color }: LabeledBarProps): ReactNode {
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-end">
        <Text variant="subhead" isFlexible>
          {label}
        </Text>
        <Text variant="subhead" weight="semibold" isTabular>
          {value}
        </Text>
      </Row>
      <HorizontalBar fraction={fraction} color={color} />
    </Column>
  );
}
