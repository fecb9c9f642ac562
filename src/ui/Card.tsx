import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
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
  background?: ColorName;
}

export function Card({
  title,
  description,
  accessory,
  background = 'surface',
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IsInCardContext value>
      <View style={[styles.card, styles.padded, { backgroundColor: colors[background] }]}>
        {title !== undefined && (
          <Column gap="xxs">
            <Row gap="sm" justify="space-between">
              <Text role="heading" weight="semibold">
                {title}
              </Text>
              {accessory}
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

/** A card of rows, with a separator between its direct children. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <IsInCardContext value>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
    </IsInCardContext>
  );
}

interface CardListItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive items look like a `CardList`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactNode {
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
      <IsInCardContext value>{children}</IsInCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, paddingHorizontal: SPACING.lg },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md },
  separator: { height: 1 },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
