import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeInteraction, SEVERITIES, type Severity } from '../../domain/interactions';
import { searchInteractions, type InteractionListItem } from '../../domain/listInteractions';
import { getSubstanceKey } from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { EmptyState } from '../../ui/EmptyState';
import { IconIllustration } from '../../ui/IconIllustration';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetListPage } from '../../ui/sheet/SheetListPage';
import { IncompleteListFootnote } from '../combinations/IncompleteListFootnote';
import { SEVERITY_STYLES } from '../combinations/severityStyles';

function getItemKey({ name, substance }: InteractionListItem): string {
  return substance === null ? name : getSubstanceKey(substance);
}

function renderRow({ name, interaction }: InteractionListItem): ReactNode {
  const { label, icon, tone } = SEVERITY_STYLES[interaction.severity];
  return (
    <View accessible>
      <RowContent
        leading={<IconTile icon={icon} tone={tone} size={32} />}
        label={name}
        value={label}
        description={describeInteraction(interaction)}
      />
    </View>
  );
}

const NO_RESULT = (
  <EmptyState
    illustration={<IconIllustration icon={SearchX} tone="neutral" />}
    title="Not in this list"
    message="The list is incomplete, so this does not mean that the combination is safe."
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
  const { close } = useCurrentSheet();
  const catalog = useStoreState((state) => state.journal.catalog);
  const [selectedSeverity, setSelectedSeverity] = useState(initialSeverity);
  const [query, setQuery] = useState('');

  const filterBySeverity = (severity: Severity): InteractionListItem[] =>
    items.filter(({ interaction }) => interaction.severity === severity);
  const severityOptions = SEVERITIES.filter((value) => filterBySeverity(value).length > 0).map(
    (value) => ({ value, label: SEVERITY_STYLES[value].label }),
  );
  const visibleItems =
    query === '' ? filterBySeverity(selectedSeverity) : searchInteractions(items, catalog, query);

  return (
    <Sheet isFullHeight>
      <SheetListPage
        title={`With ${substanceName}`}
        onBack={close}
        toolbar={
          <>
            <SearchField label="Search combinations" value={query} onChangeText={setQuery} />
            {query === '' && (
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
        renderRow={renderRow}
        listFooter={visibleItems.length === 0 ? NO_RESULT : <IncompleteListFootnote />}
      />
    </Sheet>
  );
}
