import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SectionListItem } from '../../../ui/lists/SectionListItem';
import { useInsertionPredicate } from '../../../ui/motion/insertion';
import { SPACING } from '../../../ui/theme/tokens';
import type { DetailRow } from './detailRows';

/** Enough rows to fill a tall phone below the shortest header. */
const INITIAL_ROW_COUNT = 8;
const RENDERED_VIEWPORT_COUNT = 7;

interface DetailListProps {
  rows: readonly DetailRow[];
  getSectionTitle: (row: DetailRow) => string;
  renderRow: (row: DetailRow) => ReactNode;
  header: ReactElement;
  footer: ReactElement;
}

/** Uses `FlatList`, which draws the usual few rows in one commit. FlashList first measures itself. */
export function DetailList({
  rows,
  getSectionTitle,
  renderRow,
  header,
  footer,
}: DetailListProps): ReactNode {
  const isInserted = useInsertionPredicate(rows, ({ key }) => key);
  return (
    <FlatList
      data={rows}
      renderItem={({ item, index }) => (
        <SectionListItem
          items={rows}
          item={item}
          index={index}
          isInserted={isInserted(index)}
          getSectionTitle={getSectionTitle}
        >
          {renderRow(item)}
        </SectionListItem>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md },
});
