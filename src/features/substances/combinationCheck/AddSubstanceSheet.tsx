import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SubstanceRow } from '../../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../../components/substance/SubstanceSearchPage';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { searchSubstances, type SubstanceMatch } from '../../../domain/substances/search';
import {
  getSubstanceKey,
  getWellKnownRank,
  type Substance,
} from '../../../domain/substances/substance';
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

/** Before a search, the best-known substances come first. */
function listMatches(journal: JournalSnapshot, query: string): readonly SubstanceMatch[] {
  const matches = searchSubstances(journal, query);
  return query === ''
    ? [...matches].sort(
        (first, second) => getWellKnownRank(first.substance) - getWellKnownRank(second.substance),
      )
    : matches;
}

interface AddSubstanceSheetProps {
  onSelect: (substanceKey: SubstanceKey) => void;
}

export function AddSubstanceSheet({ onSelect }: AddSubstanceSheetProps): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => listMatches(journal, query), [journal, query]);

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
