import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SubstanceRow } from '../../components/substance/SubstanceRow';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import { getMatchKey, searchSubstances } from '../../domain/substances/search';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetListPage } from '../../ui/sheet/SheetListPage';
import { MergeConfirmationPage } from './MergeConfirmationPage';

interface MergeSheetProps {
  source: CustomSubstance;
  onMerged: () => void;
}

export function MergeSheet({ source, onMerged }: MergeSheetProps): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const [query, setQuery] = useState('');
  const [target, setTarget] = useState<Substance | null>(null);
  const matches = useMemo(
    () =>
      searchSubstances(catalog, query).matches.filter(
        (match) => getMatchKey(match) !== getSubstanceKey(source),
      ),
    [catalog, query, source],
  );

  function selectTarget(substance: Substance): void {
    Keyboard.dismiss();
    setTarget(substance);
  }

  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon={SearchX} />}
      title="No matches"
      message="No other substance has this name or alias."
    >
      <Button label="Show all substances" variant="secondary" onPress={() => setQuery('')} />
    </EmptyState>
  );

  return (
    <Sheet isFullHeight>
      {target === null ? (
        <SheetListPage
          title="Merge into"
          toolbar={<SearchField label="Search substances" value={query} onChangeText={setQuery} />}
          items={matches}
          getKey={getMatchKey}
          renderRow={(match) => <SubstanceRow match={match} onPress={selectTarget} />}
          listFooter={matches.length === 0 ? emptyState : undefined}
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
