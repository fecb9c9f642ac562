import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListItem } from '../Card';
import { SectionTitle } from '../Section';
import { SPACING } from '../theme/tokens';

interface SectionListItemProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  item: Item;
  index: number;
  isInserted?: boolean;
  /** Without it, all items share one untitled card. */
  getSectionTitle?: (item: Item) => string;
}

/** One row of a virtualized list, which starts or ends a card where its section does. */
export function SectionListItem<Item>({
  items,
  item,
  index,
  isInserted,
  getSectionTitle,
  children,
}: SectionListItemProps<Item>): ReactNode {
  const title = getSectionTitle?.(item);
  const isOutsideSection = (neighbor: Item | undefined): boolean =>
    neighbor === undefined || getSectionTitle?.(neighbor) !== title;
  const isFirst = isOutsideSection(items[index - 1]);
  const isLast = isOutsideSection(items[index + 1]);
  return (
    <View style={isLast && styles.lastRow}>
      {isFirst && title !== undefined && <SectionTitle title={title} />}
      <CardListItem isFirst={isFirst} isLast={isLast} isInserted={isInserted}>
        {children}
      </CardListItem>
    </View>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: SPACING.md },
});
