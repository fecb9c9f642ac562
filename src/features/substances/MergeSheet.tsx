import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { MergeConfirmationPage } from '../../components/customSubstance/MergeConfirmationPage';
import { SubstanceRow } from '../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../components/substance/SubstanceSearchPage';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import {
  listCatalogItems,
  searchSubstanceItems,
  type SubstanceMatch,
} from '../../domain/substances/search';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import type { SubstanceMerge } from '../../domain/substances/substanceUsage';
import { useStoreState } from '../../state/StoreContext';
import { Sheet } from '../../ui/sheet/Sheet';

interface MergeSheetProps {
  source: CustomSubstance;
  onMerged: (merge: SubstanceMerge) => void;
}

function searchTargets(
  journal: JournalSnapshot,
  source: CustomSubstance,
  query: string,
): readonly SubstanceMatch[] {
  const sourceKey = getSubstanceKey(source);
  const otherItems = listCatalogItems(journal.catalog).filter(
    ({ substanceKey }) => substanceKey !== sourceKey,
  );
  return searchSubstanceItems(journal, otherItems, query);
}

export function MergeSheet({ source, onMerged }: MergeSheetProps): ReactNode {
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState(() =>
    searchTargets(journal, source, source.name).some(({ isSuggestion }) => !isSuggestion)
      ? source.name
      : '',
  );
  const [target, setTarget] = useState<Substance | null>(null);
  const matches = useMemo(() => searchTargets(journal, source, query), [journal, source, query]);

  function selectTarget(substance: Substance): void {
    Keyboard.dismiss();
    setTarget(substance);
  }

  return (
    <Sheet isFullHeight>
      {target === null ? (
        <SubstanceSearchPage
          title="Merge into"
          query={query}
          onChangeQuery={setQuery}
          items={matches}
          getKey={({ substanceKey }) => substanceKey}
          renderRow={(match) => <SubstanceRow match={match} onPress={selectTarget} />}
        />
      ) : (
        <MergeConfirmationPage
          source={source}
          target={target}
          onBack={() => setTarget(null)}
          onMerged={onMerged}
        />
      )}
    </Sheet>
  );
}
