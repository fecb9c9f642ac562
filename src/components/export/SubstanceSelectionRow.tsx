import { useMemo, useState, type ReactNode } from 'react';
import type { DatedIngestion } from '../../domain/journal/datedRecords';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { searchSubstanceItems } from '../../domain/substances/search';
import { groupBy } from '../../lib/arrays/groupBy';
import { sortByName } from '../../lib/text/sortByName';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { CheckboxRow } from '../../ui/lists/CheckboxRow';
import { ListRow } from '../../ui/lists/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../ui/sheet/sheetContexts';
import { describeMatch } from '../substance/matchLabels';
import { SubstanceSearchPage } from '../substance/SubstanceSearchPage';
import { isSelected, type SubstanceSelection } from './exportChoices';

interface SubstanceSelectionProps {
  /** Also those without an ingestion in the chosen dates, so a choice outlasts a change of dates. */
  substanceKeys: readonly SubstanceKey[];
  /** Those in the chosen dates. */
  ingestions: readonly DatedIngestion[];
  selection: SubstanceSelection;
  onChange: (selection: SubstanceSelection) => void;
}

function SubstanceSelectionSheet({
  substanceKeys,
  ingestions,
  selection,
  onChange,
}: SubstanceSelectionProps): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const { formatCount } = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const substances = useMemo(() => {
    const ingestionsByKey = groupBy(ingestions, ({ substanceKey }) => substanceKey);
    const items = substanceKeys.map((substanceKey) => ({
      substanceKey,
      name: resolveSubstanceName(journal, substanceKey),
      ingestionCount: ingestionsByKey.get(substanceKey)?.length ?? 0,
    }));
    return sortByName(items).sort(
      (first, second) => Number(first.ingestionCount === 0) - Number(second.ingestionCount === 0),
    );
  }, [journal, substanceKeys, ingestions]);
  const [selectedKeys, setSelectedKeys] = useState<readonly SubstanceKey[]>(
    substanceKeys.filter((key) => isSelected(selection, key)),
  );
  const isAllSelected = selectedKeys.length === substanceKeys.length;

  function toggleKey(key: SubstanceKey, isChecked: boolean): void {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    setSelectedKeys(isChecked ? [...otherKeys, key] : otherKeys);
  }

  function submitSelection(): void {
    onChange(isAllSelected ? 'all' : new Set(selectedKeys));
    closeSheet();
  }

  function describeCount(ingestionCount: number): string {
    return ingestionCount === 0 ? 'None in these dates' : formatCount(ingestionCount, 'ingestion');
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
                onChange={(isChecked) => setSelectedKeys(isChecked ? substanceKeys : [])}
              />
            </CardList>
          )
        }
        items={searchSubstanceItems(journal, substances, query)}
        getKey={({ substanceKey }) => substanceKey}
        renderRow={(substance) => (
          <CheckboxRow
            label={substance.name}
            description={describeMatch(substance) ?? describeCount(substance.ingestionCount)}
            isChecked={selectedKeys.includes(substance.substanceKey)}
            onChange={(isChecked) => toggleKey(substance.substanceKey, isChecked)}
          />
        )}
        footer={<Button label="Done" onPress={submitSelection} />}
      />
    </Sheet>
  );
}

export function SubstanceSelectionRow(props: SubstanceSelectionProps): ReactNode {
  const { ingestions, selection } = props;
  const openSheet = useOpenSheet();
  const { formatInteger } = useFormatter();

  function describeSelection(): string {
    if (selection === 'all') {
      return 'All';
    }
    const keys = [...new Set(ingestions.map(({ substanceKey }) => substanceKey))];
    const selectedCount = keys.filter((key) => selection.has(key)).length;
    return keys.length === 0
      ? 'None in these dates'
      : `${formatInteger(selectedCount)} of ${formatInteger(keys.length)}`;
  }

  return (
    <ListRow
      label="Substances"
      value={describeSelection()}
      onPress={() => openSheet(<SubstanceSelectionSheet {...props} />)}
    />
  );
}
