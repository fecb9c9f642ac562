import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { SUGGESTIONS_TITLE } from '../../../components/substance/matchLabels';
import {
  listCatalogItems,
  searchSubstanceItems,
  type SubstanceMatch,
} from '../../../domain/substances/search';
import { foldText } from '../../../lib/text/foldText';
import type { StackScreenProps } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { TextButton } from '../../../ui/controls/TextButton';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { SectionList } from '../../../ui/lists/SectionList';
import { LargeTitle } from '../../../ui/screen/LargeTitle';
import { LibraryOverview } from './LibraryOverview';
import { renderLibraryRow } from './LibraryRow';

const getKey = ({ substanceKey }: SubstanceMatch): string => substanceKey;

export function SubstanceLibraryScreen({
  navigation,
}: StackScreenProps<'SubstanceLibrary'>): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const isSearching = foldText(query) !== '';
  const matches = useMemo(
    () =>
      isSearching ? searchSubstanceItems(journal, listCatalogItems(journal.catalog), query) : [],
    [journal, query, isSearching],
  );

  useLayoutEffect(() => {
    const renderListButton = (): ReactNode => (
      <TextButton
        label="A–Z"
        accessibilityLabel="All substances, A to Z"
        onPress={() => navigation.navigate('SubstanceList', {})}
      />
    );
    navigation.setOptions({ headerRight: renderListButton });
  }, [navigation]);

  const resultTitle = matches[0]?.isSuggestion
    ? SUGGESTIONS_TITLE
    : formatter.formatCount(matches.length, 'substance');
  const getSectionTitle = useCallback(() => resultTitle, [resultTitle]);

  function addAsCustom(): void {
    navigation.navigate('CustomSubstanceEditor', { name: query.trim() });
  }

  return (
    <SectionList
      items={matches}
      getKey={getKey}
      getSectionTitle={getSectionTitle}
      renderRow={renderLibraryRow}
      header={
        <>
          <LargeTitle title="Library" />
          <SearchField label="Name, brand or street name" value={query} onChangeText={setQuery} />
          {!isSearching && <LibraryOverview />}
          {isSearching && matches.length === 0 && (
            <EmptyState
              illustration={<IconIllustration icon={SearchX} />}
              title="Not in reference"
              message="No name, brand or street name matches your search."
            >
              <Button label="Add as custom" onPress={addAsCustom} />
            </EmptyState>
          )}
        </>
      }
      footer={
        matches[0]?.isSuggestion ? (
          <Button variant="text" label="Add as custom" onPress={addAsCustom} />
        ) : undefined
      }
    />
  );
}
