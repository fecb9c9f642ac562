import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinLabelParts } from '../accessibility/joinLabelParts';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

export interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Shown before the label, like `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The layout of every row in a `CardList`. `children` are shown at its end. */
export function RowContent({
  label,
  description,
  value,
  icon,
  leading,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {icon !== undefined && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <Column isFlexible style={styles.text}>
        <Row canWrap justify="space-between" style={styles.labelLine}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {value !== undefined && (
            <Text variant="subhead" color="secondaryText">
              {value}
            </Text>
          )}
        </Row>
        {description !== undefined && (
          <Text variant="footnote" color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

/** A row that opens something. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={joinLabelParts([content.label, content.value, content.description])}
      onPress={() => onPress()}
    >
      <RowContent {...content}>
        <Icon icon={ChevronRight} color="secondaryText" size={18} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  text: { paddingVertical: SPACING.md },
  labelLine: { columnGap: SPACING.md },
});
