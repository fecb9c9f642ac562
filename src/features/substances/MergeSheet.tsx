import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SubstanceRow } from '../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../components/substance/SubstanceSearchPage';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import { listCatalogItems, searchItems } from '../../domain/substances/search';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { Sheet } from '../../ui/sheet/Sheet';
import { MergeConfirmationPage } from './MergeConfirmationPage';

interface MergeSheetProps {
  source: CustomSubstance;
  onMerged: () => void;
}

export function MergeSheet({ source, onMerged }: MergeSheetProps): ReactNode {
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const [target, setTarget] = useState<Substance | null>(null);
  const matches = useMemo(() => {
    const otherItems = listCatalogItems(journal.catalog).filter(
      ({ substanceKey }) => substanceKey !== getSubstanceKey(source),
    );
    return searchItems(journal, otherItems, query);
  }, [journal, query, source]);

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
