import { useMemo, useState, type ReactNode } from 'react';
import { describeMatch } from '../../components/substance/matchLabels';
import { SubstanceSearchPage } from '../../components/substance/SubstanceSearchPage';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { searchItems } from '../../domain/substances/search';
import { sortByName } from '../../lib/text/sortByName';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { CheckboxRow } from '../../ui/lists/CheckboxRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';

export type SubstanceSelection = ReadonlySet<SubstanceKey> | 'all';

interface SubstanceSelectionSheetProps {
  initialSelection: SubstanceSelection;
  onSubmit: (selection: SubstanceSelection) => void;
}

export function SubstanceSelectionSheet({
  initialSelection,
  onSubmit,
}: SubstanceSelectionSheetProps): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const { formatCount } = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const { ingestions, catalog } = journal;
  const [query, setQuery] = useState('');
  const substances = useMemo(
    () => sortByName(groupBySubstance(ingestions, catalog)),
    [ingestions, catalog],
  );
  const allKeys = substances.map(({ substanceKey }) => substanceKey);
  const [selectedKeys, setSelectedKeys] = useState(
    allKeys.filter((key) => initialSelection === 'all' || initialSelection.has(key)),
  );
  const isAllSelected = selectedKeys.length === allKeys.length;

  function toggleKey(key: SubstanceKey, isChecked: boolean): void {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    setSelectedKeys(isChecked ? [...otherKeys, key] : otherKeys);
  }

  function submitSelection(): void {
    onSubmit(isAllSelected ? 'all' : new Set(selectedKeys));
    closeSheet();
  }

  return (
    <Sheet isFullHeight>
      <SubstanceSearchPage
        title="Substances"
        query={query}
        onChangeQuery={setQuery}
        toolbar={
          query === '' && (
            <CardList>
              <CheckboxRow
                label="All substances"
                isChecked={isAllSelected}
                onChange={(isChecked) => setSelectedKeys(isChecked ? allKeys : [])}
              />
            </CardList>
          )
        }
        items={searchItems(journal, substances, query)}
        getKey={({ substanceKey }) => substanceKey}
        renderRow={(substance) => (
          <CheckboxRow
            label={substance.name}
            description={
              describeMatch(substance) ?? formatCount(substance.ingestions.length, 'ingestion')
            }
            isChecked={selectedKeys.includes(substance.substanceKey)}
            onChange={(isChecked) => toggleKey(substance.substanceKey, isChecked)}
          />
        )}
        footer={
          <Button label="Done" isDisabled={selectedKeys.length === 0} onPress={submitSelection} />
        }
      />
    </Sheet>
  );
}
