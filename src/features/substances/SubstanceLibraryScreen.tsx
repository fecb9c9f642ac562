import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { SUGGESTIONS_TITLE } from '../../components/substance/matchLabels';
import { SubstanceRow } from '../../components/substance/SubstanceRow';
import { searchSubstances, type SubstanceMatch } from '../../domain/substances/search';
import { foldText } from '../../lib/text/foldText';
import { getIndexLetter } from '../../lib/text/sortByName';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { SectionList } from '../../ui/lists/SectionList';
import { ClassFilter } from './ClassFilter';
import { CombinationCheckRow } from './combinationCheck/CombinationCheckRow';
import { listLibraryClasses, type LibraryClass } from './substanceClasses';

const getKey = ({ substanceKey }: SubstanceMatch): string => substanceKey;

export function SubstanceLibraryScreen({
  navigation,
}: StackScreenProps<'SubstanceLibrary'>): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const [query, setQuery] = useState('');
  const [className, setClassName] = useState<LibraryClass | null>(null);

  const allMatches = useMemo(() => searchSubstances(journal, query), [journal, query]);
  const matches = useMemo(
    () =>
      allMatches.filter(
        ({ substance }) => className === null || listLibraryClasses(substance).includes(className),
      ),
    [allMatches, className],
  );

  const isFiltered = foldText(query) !== '' || className !== null;
  const resultTitle = isFiltered ? formatter.formatCount(matches.length, 'substance') : null;
  const getSectionTitle = useCallback(
    ({ name, isSuggestion }: SubstanceMatch) =>
      isSuggestion ? SUGGESTIONS_TITLE : (resultTitle ?? getIndexLetter(name)),
    [resultTitle],
  );
  const renderRow = useCallback(
    (match: SubstanceMatch) => (
      <SubstanceRow
        match={match}
        onPress={() =>
          navigation.navigate('SubstanceReference', { substanceKey: match.substanceKey })
        }
      />
    ),
    [navigation],
  );

  function addAsCustom(): void {
    navigation.navigate('CustomSubstanceEditor', { name: query.trim() });
  }

  const illustration = <IconIllustration icon={SearchX} />;
  const emptyState =
    allMatches.length === 0 ? (
      <EmptyState
        illustration={illustration}
        title="Not in reference"
        message="No name or alias matches your search."
      >
        <Button label="Add as custom" onPress={addAsCustom} />
      </EmptyState>
    ) : (
      <EmptyState
        illustration={illustration}
        title="Not in this class"
        message={`Other classes have ${formatter.formatCount(allMatches.length, 'match', 'matches')}.`}
      >
        <Button label="Search all classes" onPress={() => setClassName(null)} />
      </EmptyState>
    );

  return (
    <SectionList
      items={matches}
      getKey={getKey}
      getSectionTitle={getSectionTitle}
      renderRow={renderRow}
      header={
        <>
          <SearchField label="Search by name or alias" value={query} onChangeText={setQuery} />
          {query === '' && <CombinationCheckRow />}
          <ClassFilter value={className} onChange={setClassName} />
          {matches.length === 0 && emptyState}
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
