import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pluralize } from '../../lib/text/transformText';
import { Button } from '../controls/Button';
import { SPACING } from '../theme/tokens';

const INITIAL_ROW_COUNT = 5;
/** The rows are not virtualized, so they are added in pages. */
const PAGE_ROW_COUNT = 25;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** The singular noun for an item, as the button shows it. */
  itemName: string;
  /** Returns an element with a key. */
  renderRow: (item: Item, index: number, visibleItems: Item[]) => ReactNode;
}

export function ExpandableList<Item>({
  items,
  itemName,
  renderRow,
}: ExpandableListProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageCount = Math.min(items.length - rowCount, PAGE_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {nextPageCount > 0 && (
        <View style={styles.button}>
          <Button
            variant="text"
            label={`Show ${nextPageCount} more ${pluralize(nextPageCount, itemName)}`}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: -SPACING.sm },
});
