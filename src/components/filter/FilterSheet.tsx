import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { isSingleSubstance, type SubstanceFilter } from '../../domain/statistics/substanceFilter';
import { foldText } from '../../lib/text/foldText';
import { updateSettings } from '../../state/settingsActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { RadioRow } from '../../ui/lists/RadioRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetListPage } from '../../ui/sheet/SheetListPage';
import { useAsyncAction } from '../actions/useAsyncAction';
import { listFilterOptions, type FilterOption } from './filterOptions';

const EMPTY_STATE = (
  <EmptyState
    illustration={<IconIllustration icon={SearchX} />}
    title="No matches"
    message="No logged substance has this name."
  />
);

function getSectionTitle({ value }: FilterOption): string {
  return isSingleSubstance(value) ? 'One substance' : 'Several substances';
}

export function FilterSheet(): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const options = useMemo(() => listFilterOptions(journal), [journal]);
  const foldedQuery = foldText(query);
  const matches = options.filter(({ label }) => foldText(label).includes(foldedQuery));
  const [saveFilter] = useAsyncAction(async (substanceFilter: SubstanceFilter) => {
    await updateSettings(store, { substanceFilter });
    closeSheet();
  });

  function renderOption({ value, label, description }: FilterOption): ReactNode {
    return (
      <RadioRow
        label={label}
        description={description}
        leading={isSingleSubstance(value) && <SubstanceDot substanceKey={value} />}
        isSelected={value === journal.settings.substanceFilter}
        onPress={() => saveFilter(value)}
      />
    );
  }

  return (
    <Sheet isFullHeight>
      <SheetListPage
        title="Filter"
        toolbar={<SearchField label="Search substances" value={query} onChangeText={setQuery} />}
        items={matches}
        getKey={({ value }) => value}
        getSectionTitle={getSectionTitle}
        renderRow={renderOption}
        listFooter={matches.length === 0 ? EMPTY_STATE : undefined}
      />
    </Sheet>
  );
}
