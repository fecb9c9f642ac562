import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useInsertionPredicate } from '../motion/insertion';
import { KEYBOARD_SCROLL_PROPS } from '../screen/keyboardScrollProps';
import { SPACING } from '../theme/tokens';
import { SectionListItem } from './SectionListItem';

/**
 * A layout event can arrive after its cell was recycled or unmounted. FlashList's earlier
 * `onLayout` throws "index out of bounds" if the list has shrunk, so only the latest is called.
 */
function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

interface SectionListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Consecutive items with the same title share a card. Called only for rows near the viewport. */
  getSectionTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** A row is recycled only for one of the same type. */
  getRowType?: (item: Item) => string;
  /** The list returns to the top whenever this changes. */
  scrollResetKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
  bottomPadding?: number;
}

/** A virtualized list of titled cards. Pass stable callbacks, or every row renders again. */
export function SectionList<Item>({
  items,
  getKey,
  getSectionTitle,
  renderRow,
  getRowType,
  scrollResetKey,
  header,
  footer,
  bottomPadding = SPACING.xs,
}: SectionListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [scrollResetKey]);

  const isInserted = useInsertionPredicate(items, getKey);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <SectionListItem
        items={items}
        item={item}
        index={index}
        isInserted={isInserted(index)}
        getSectionTitle={getSectionTitle}
      >
        {renderRow(item)}
      </SectionListItem>
    ),
    [items, isInserted, getSectionTitle, renderRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      getItemType={getRowType}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      // Enabled by default, it would keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
