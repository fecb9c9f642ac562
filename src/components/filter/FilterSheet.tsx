import { useMemo, useState, type ReactNode } from 'react';
import { isSingleSubstance, type SubstanceFilter } from '../../domain/statistics/substanceFilter';
import { updateSettings } from '../../state/settingsActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { RadioRow } from '../../ui/lists/RadioRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { useAsyncAction } from '../actions/useAsyncAction';
import { SubstanceDot } from '../substance/SubstanceDot';
import { SubstanceSearchPage } from '../substance/SubstanceSearchPage';
import { listFilterOptions, listFilterSubstances, type FilterOption } from './filterOptions';

function getSectionTitle({ value }: FilterOption): string {
  return isSingleSubstance(value) ? 'One substance' : 'Several substances';
}

export function FilterSheet(): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const substances = useMemo(() => listFilterSubstances(journal), [journal]);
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
      <SubstanceSearchPage
        title="Filter"
        query={query}
        onChangeQuery={setQuery}
        items={listFilterOptions(journal, substances, query)}
        getKey={({ value }) => value}
        getSectionTitle={getSectionTitle}
        renderRow={renderOption}
      />
    </Sheet>
  );
}
