import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  searchInteractions,
  type InteractionListItem,
} from '../../domain/combinations/listInteractions';
import type { Severity } from '../../domain/combinations/rules';
import { useStoreState } from '../../state/StoreContext';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { IconTile } from '../../ui/graphics/IconTile';
import { Column, Row } from '../../ui/layout';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetListPage } from '../../ui/sheet/SheetListPage';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import {
  describeRisk,
  formatSources,
  INCOMPLETE_LIST_MESSAGE,
  SEVERITY_LABELS,
} from '../combinations/noticeText';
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

const EMPTY_STATE = (
  <EmptyState
    illustration={<IconIllustration icon={SearchX} tone="neutral" />}
    title="Not in this list"
    message="The list is incomplete, so this does not mean safe."
  />
);

interface InteractionsSheetProps {
  substanceName: string;
  items: readonly InteractionListItem[];
  initialSeverity: Severity;
}

/** A search covers every severity, so that the selected one cannot hide a notice. */
export function InteractionsSheet({
  substanceName,
  items,
  initialSeverity,
}: InteractionsSheetProps): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const [selectedSeverity, setSelectedSeverity] = useState(initialSeverity);
  const [query, setQuery] = useState('');

  const severities = new Set(items.map(({ interaction }) => interaction.severity));
  const severityOptions = [...severities].map((value) => ({
    value,
    label: SEVERITY_LABELS[value],
  }));
  const isSearching = query !== '';
  const visibleItems = isSearching
    ? searchInteractions(items, catalog, query)
    : items.filter(({ interaction }) => interaction.severity === selectedSeverity);

  return (
    <Sheet isFullHeight>
      <SheetListPage
        title={`With ${substanceName}`}
        isReadOnly
        toolbar={
          <>
            <SearchField label="Search combinations" value={query} onChangeText={setQuery} />
            {!isSearching && (
              <SegmentedControl
                accessibilityLabel="Severity"
                options={severityOptions}
                value={selectedSeverity}
                onChange={setSelectedSeverity}
              />
            )}
          </>
        }
        items={visibleItems}
        getKey={({ id }) => id}
        renderRow={({ name, interaction }) => (
          <View accessible>
            <InteractionRow
              severity={interaction.severity}
              title={isSearching ? `${SEVERITY_LABELS[interaction.severity]}: ${name}` : name}
              risk={describeRisk(interaction)}
              sourceText={formatSources([interaction.source])}
            />
          </View>
        )}
        listFooter={
          visibleItems.length === 0 ? EMPTY_STATE : <Footnote>{INCOMPLETE_LIST_MESSAGE}</Footnote>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
