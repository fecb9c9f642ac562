import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SubstanceRow } from '../../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../../components/substance/SubstanceSearchPage';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { searchSubstances } from '../../../domain/substances/search';
import { getSubstanceKey, type Substance } from '../../../domain/substances/substance';
import { useStoreState } from '../../../state/StoreContext';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';

const EMPTY_STATE = (
  <EmptyState
    illustration={<IconIllustration icon={SearchX} tone="neutral" />}
    title="Not in reference"
    message="It can’t be checked, which does not mean safe. For a medicine, try its active ingredient."
  />
);

interface AddSubstanceSheetProps {
  onSelect: (substanceKey: SubstanceKey) => void;
}

export function AddSubstanceSheet({ onSelect }: AddSubstanceSheetProps): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchSubstances(journal, query), [journal, query]);

  function selectSubstance(substance: Substance): void {
    Keyboard.dismiss();
    onSelect(getSubstanceKey(substance));
    closeSheet();
  }

  return (
    <Sheet isFullHeight>
      <SubstanceSearchPage
        title="Add to the check"
        query={query}
        onChangeQuery={setQuery}
        items={matches}
        getKey={({ substanceKey }) => substanceKey}
        renderRow={(match) => <SubstanceRow match={match} onPress={selectSubstance} />}
        listFooter={matches.length === 0 ? EMPTY_STATE : undefined}
      />
    </Sheet>
  );
}
