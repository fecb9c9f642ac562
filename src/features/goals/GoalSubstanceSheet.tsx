import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SubstanceRow } from '../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../components/substance/SubstanceSearchPage';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { searchSubstances, type SubstanceMatch } from '../../domain/substances/search';
import {
  getSubstanceKey,
  getWellKnownRank,
  isReferenceSubstance,
} from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';

interface SubstanceOption extends SubstanceMatch {
  sectionTitle: string;
}

/** Returns the results for `query`, or without one the user's substances and well-known ones. */
function listOptions(journal: JournalSnapshot, query: string): SubstanceOption[] {
  const matches = searchSubstances(journal, query);
  if (query !== '') {
    return matches.map((match) => ({ ...match, sectionTitle: 'Results' }));
  }
  const ownKeys = new Set([
    ...journal.substancePreferences.map(({ id }) => id),
    ...journal.customSubstances.map(getSubstanceKey),
  ]);
  const ownOptions = matches
    .filter(({ substanceKey }) => ownKeys.has(substanceKey))
    .map((match) => ({ ...match, sectionTitle: 'Your substances' }));
  const wellKnownOptions = matches
    .filter(({ substanceKey }) => !ownKeys.has(substanceKey))
    .filter(({ substance }) => isReferenceSubstance(substance) && substance.wellKnownRank !== null)
    .sort((first, second) => getWellKnownRank(first.substance) - getWellKnownRank(second.substance))
    .map((match) => ({ ...match, sectionTitle: 'Widely known' }));
  return [...ownOptions, ...wellKnownOptions];
}

interface GoalSubstanceSheetProps {
  onSelect: (substanceKey: SubstanceKey) => void;
  onAddCustom: (name: string) => void;
}

export function GoalSubstanceSheet({ onSelect, onAddCustom }: GoalSubstanceSheetProps): ReactNode {
  const journal = useStoreState((state) => state.journal);
  const { closeSheet } = useCurrentSheet();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const items = useMemo(() => listOptions(journal, query), [journal, query]);

  function replaceSheet(openScreen: () => void): void {
    Keyboard.dismiss();
    closeSheet();
    openScreen();
  }

  const addButton = (
    <Button
      label="Add custom substance"
      variant="secondary"
      onPress={() => replaceSheet(() => onAddCustom(query))}
    />
  );
  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon={SearchX} />}
      title="No matches"
      message="Add it as a custom substance, then set its goal."
    >
      {addButton}
    </EmptyState>
  );

  return (
    <Sheet isFullHeight>
      <SubstanceSearchPage
        title="Choose substance"
        query={searchText}
        onChangeQuery={setSearchText}
        items={items}
        getKey={({ substanceKey }) => substanceKey}
        getSectionTitle={({ sectionTitle }) => sectionTitle}
        renderRow={(match) => (
          <SubstanceRow
            match={match}
            onPress={() => replaceSheet(() => onSelect(match.substanceKey))}
          />
        )}
        listFooter={items.length === 0 ? emptyState : addButton}
      />
    </Sheet>
  );
}
