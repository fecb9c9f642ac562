import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import {
  INCOMPLETE_LIST_MESSAGE,
  SEVERITIES,
  type Severity,
} from '../../domain/combinations/interactions';
import {
  filterBySeverity,
  searchInteractions,
  type InteractionListItem,
} from '../../domain/combinations/listInteractions';
import { getSubstanceKey } from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetListPage } from '../../ui/sheet/SheetListPage';
import { SEVERITY_STYLES } from '../combinations/severityStyles';
import { InteractionRow } from './InteractionRow';

function getItemKey({ name, substance }: InteractionListItem): string {
  return substance === null ? name : getSubstanceKey(substance);
}

const EMPTY_STATE = (
  <EmptyState
    illustration={<IconIllustration icon={SearchX} tone="neutral" />}
    title="Not in this list"
    message="The list is incomplete, so this does not mean safe. A medicine may be under its group, such as SSRIs."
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

  const severityOptions = SEVERITIES.filter(
    (value) => filterBySeverity(items, value).length > 0,
  ).map((value) => ({ value, label: SEVERITY_STYLES[value].label }));
  const isSearching = query !== '';
  const visibleItems = isSearching
    ? searchInteractions(items, catalog, query)
    : filterBySeverity(items, selectedSeverity);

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
        getKey={getItemKey}
        renderRow={(item) => (
          <InteractionRow substanceName={substanceName} item={item} showsSeverity={isSearching} />
        )}
        listFooter={
          visibleItems.length === 0 ? EMPTY_STATE : <Footnote>{INCOMPLETE_LIST_MESSAGE}</Footnote>
        }
      />
    </Sheet>
  );
}
