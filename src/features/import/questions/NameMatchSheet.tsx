import { useMemo, useState, type ReactNode } from 'react';
import { SubstanceRow } from '../../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../../components/substance/SubstanceSearchPage';
import type { NameMatch } from '../../../domain/import/questions';
import { searchSubstances } from '../../../domain/substances/search';
import type { Substance } from '../../../domain/substances/substance';
import { useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';

interface NameMatchSheetProps {
  match: NameMatch;
  /** Null keeps the name as a custom substance. */
  onSelect: (substance: Substance | null) => void;
}

export function NameMatchSheet({ match, onSelect }: NameMatchSheetProps): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState(match.name);
  const matches = useMemo(() => searchSubstances(journal, query), [journal, query]);

  function selectSubstance(substance: Substance | null): void {
    onSelect(substance);
    closeSheet();
  }

  return (
    <Sheet isFullHeight>
      <SubstanceSearchPage
        title={`Import “${match.name}” as`}
        query={query}
        onChangeQuery={setQuery}
        items={matches}
        getKey={({ substanceKey }) => substanceKey}
        renderRow={(item) => <SubstanceRow match={item} onPress={selectSubstance} />}
        footer={
          match.exactMatch === null ? (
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
