import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../layout';
import { SectionListItem } from '../lists/SectionListItem';
import { KeyboardInsetView } from '../screen/KeyboardInsetView';
import { KEYBOARD_SCROLL_PROPS } from '../screen/keyboardScrollProps';
import { SPACING } from '../theme/tokens';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetFooter } from './SheetPage';

/** Enough rows to fill a tall phone. */
const INITIAL_ROW_COUNT = 14;
const RENDERED_VIEWPORT_COUNT = 7;

export interface SheetListPageProps<Item> extends SheetHeaderProps {
  /** Stays above the list. */
  toolbar: ReactNode;
  items: readonly Item[];
  getKey: (item: Item) => string;
  getSectionTitle?: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  listFooter?: ReactElement;
  /** Stays below the list. */
  footer?: ReactNode;
}

/** The content of a full-height `Sheet`, with a virtualized list as its body. */
export function SheetListPage<Item>({
  toolbar,
  items,
  getKey,
  getSectionTitle,
  renderRow,
  listFooter,
  footer,
  ...header
}: SheetListPageProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  // Without a footer, the list scrolls under the home indicator.
  const footerInset = footer === undefined ? 0 : insets.bottom;
  const listInset = insets.bottom - footerInset;
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  // The toolbar can change the results while the list is scrolled past the best match.
  const [firstItem] = items;
  const firstKey = firstItem === undefined ? null : getKey(firstItem);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstKey, items.length]);

  return (
    <KeyboardInsetView minInset={footerInset}>
      <SheetHeader {...header} />
      <Column gap="md" style={styles.toolbar}>
        {toolbar}
      </Column>
      <BottomSheetFlatList<Item>
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <SectionListItem
            items={items}
            item={item}
            index={index}
            getSectionTitle={getSectionTitle}
          >
            {renderRow(item)}
          </SectionListItem>
        )}
        ListFooterComponent={listFooter}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_VIEWPORT_COUNT}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={[styles.list, { paddingBottom: listInset + SPACING.lg }]}
      />
      {footer !== undefined && <SheetFooter>{footer}</SheetFooter>}
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
