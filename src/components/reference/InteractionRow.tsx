import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../ui/graphics/IconTile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { SEVERITY_STYLES } from '../combinations/severityStyles';
import type { InteractionRowText } from './interactionSummary';

export function InteractionRow({
  severity,
  title,
  risk,
  sourceText,
}: InteractionRowText): ReactNode {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile {...SEVERITY_STYLES[severity]} size={32} />
      <Column isFlexible gap="xxs">
        <Text variant="subhead" weight="semibold">
          {title}
        </Text>
        <Text variant="footnote">{risk}</Text>
        <Text variant="caption" color="secondaryText">
          {sourceText}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
