import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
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
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetListPage } from '../../ui/sheet/SheetListPage';
import {
  describeRisk,
  formatSources,
  INCOMPLETE_LIST_MESSAGE,
  SEVERITY_LABELS,
} from '../combinations/noticeText';
import { InteractionRow } from './InteractionRow';

interface ListItemProps {
  item: InteractionListItem;
  showsSeverity: boolean;
}

function ListItem({ item, showsSeverity }: ListItemProps): ReactNode {
  const { name, interaction } = item;
  const { severity, source } = interaction;
  return (
    <View accessible>
      <InteractionRow
        severity={severity}
        title={showsSeverity ? `${SEVERITY_LABELS[severity]}: ${name}` : name}
        risk={describeRisk(interaction)}
        sourceText={formatSources([source])}
      />
    </View>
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
        renderRow={(item) => <ListItem item={item} showsSeverity={isSearching} />}
        listFooter={
          visibleItems.length === 0 ? EMPTY_STATE : <Footnote>{INCOMPLETE_LIST_MESSAGE}</Footnote>
        }
      />
    </Sheet>
  );
}
