import { useMemo, useState, type ReactNode } from 'react';
import { SubstanceRow } from '../../../components/substance/SubstanceRow';
import type { NameMatch } from '../../../domain/import/questions';
import { getMatchKey, searchSubstances } from '../../../domain/substances/search';
import type { Substance } from '../../../domain/substances/substance';
import { useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { SearchField } from '../../../ui/fields/SearchField';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { SheetListPage } from '../../../ui/sheet/SheetListPage';

interface NameMatchSheetProps {
  match: NameMatch;
  /** Null keeps the name as a custom substance. */
  onSelect: (substance: Substance | null) => void;
}

export function NameMatchSheet({ match, onSelect }: NameMatchSheetProps): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const catalog = useStoreState((state) => state.journal.catalog);
  const [query, setQuery] = useState(match.name);
  const { matches } = useMemo(() => searchSubstances(catalog, query), [catalog, query]);

  function selectSubstance(substance: Substance | null): void {
    onSelect(substance);
    closeSheet();
  }

  return (
    <Sheet isFullHeight>
      <SheetListPage
        title={`Import “${match.name}” as`}
        toolbar={<SearchField label="Search substances" value={query} onChangeText={setQuery} />}
        items={matches}
        getKey={getMatchKey}
        renderRow={(item) => <SubstanceRow match={item} onPress={selectSubstance} />}
        footer={
          match.canBeCustom ? (
            <Button
              label="Keep as a custom substance"
              variant="secondary"
              onPress={() => selectSubstance(null)}
            />
          ) : undefined
        }
      />
    </Sheet>
  );
}
