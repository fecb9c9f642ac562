import {
  Children,
  createContext,
  isValidElement,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, type TextButtonProps } from './controls/TextButton';
import { Column, Row } from './layout';
import { InsertionHighlight, useInsertionPredicate } from './motion/insertion';
import { Text } from './Text';
import { useTheme } from './theme/ThemeContext';
import { RADII, SPACING, type ColorName } from './theme/tokens';

const IsInCardContext = createContext(false);

/** Returns the fill that sets a control apart from the card or screen beneath it. */
export function useControlBackground(): string {
  const { colors } = useTheme();
  return useContext(IsInCardContext) ? colors.controlBackground : colors.surface;
}

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown below the title. */
  description?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** A button at the end of the title row. */
  action?: TextButtonProps;
  background?: ColorName;
}

export function Card({
  title,
  description,
  accessory,
  action,
  background = 'surface',
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IsInCardContext value>
      <View style={[styles.card, { backgroundColor: colors[background] }]}>
        {title !== undefined && (
          <Column gap="xxs">
            <Row gap="sm" justify="space-between" canWrap>
              <Text role="heading" weight="semibold">
                {title}
              </Text>
              {accessory}
              {action !== undefined && (
                <View style={styles.action}>
                  <TextButton {...action} isSmall />
                </View>
              )}
            </Row>
            {description !== undefined && (
              <Text variant="subhead" color="secondaryText">
                {description}
              </Text>
            )}
          </Column>
        )}
        {children}
      </View>
    </IsInCardContext>
  );
}

export function Separator(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

interface CardListItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  isInserted?: boolean;
}

/** One row of a card. Consecutive items look like one card, also in a virtualized list. */
export function CardListItem({
  isFirst,
  isLast,
  isInserted = false,
  children,
}: CardListItemProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Separator />}
      {isInserted && <InsertionHighlight />}
      <IsInCardContext value>{children}</IsInCardContext>
    </View>
  );
}

/** A card with a row for each direct child. Renders nothing without one. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  const isInserted = useInsertionPredicate(rows, ({ key }) => key);
  return (
    rows.length > 0 && (
      <View>
        {rows.map((row, index) => (
          <CardListItem
            key={row.key}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            isInserted={isInserted(index)}
          >
            {row}
          </CardListItem>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  // Aligns the label of the button, not its touch target.
  action: { margin: -SPACING.md },
  separator: { height: 1 },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
