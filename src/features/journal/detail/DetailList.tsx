import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { listTimelineNotes } from '../../../components/reference/figureNotes';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { groupBySubstance } from '../../../domain/journal/groupBySubstance';
import { findRouteInfo } from '../../../domain/substances/substance';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { SectionListItem } from '../../../ui/lists/SectionListItem';
import { useInsertionPredicate } from '../../../ui/motion/insertion';
import { Footnote } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme/tokens';
import type { DetailRow } from './detailRows';

/** Enough rows to fill a tall phone below the shortest header. */
const INITIAL_ROW_COUNT = 8;
const RENDERED_VIEWPORT_COUNT = 7;

/** States once for each substance and route how its timeline differs from the source's figures. */
function TimelineNotes({ ingestions }: Pick<DetailListProps, 'ingestions'>): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const lines = groupBySubstance(ingestions, catalog).flatMap((group) =>
    [...new Set(group.ingestions.map(({ record }) => record.route))]
      .flatMap((route) => findRouteInfo(catalog.get(group.substanceKey), route) ?? [])
      .flatMap((routeInfo) => listTimelineNotes(routeInfo, formatter))
      .map((note) => `${group.name} timeline: ${note}`),
  );
  return lines.length > 0 && <Footnote>{[...new Set(lines)].join('\n')}</Footnote>;
}

interface DetailListProps {
  ingestions: readonly DatedIngestion[];
  rows: readonly DetailRow[];
  getSectionTitle: (row: DetailRow) => string;
  renderRow: (row: DetailRow) => ReactNode;
  header: ReactElement;
  footer: ReactElement;
}

/** Uses `FlatList`, which draws the usual few rows in one commit. FlashList first measures itself. */
export function DetailList({
  ingestions,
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
      ListFooterComponent={
        <>
          <TimelineNotes ingestions={ingestions} />
          {footer}
        </>
      }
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
