import { useMemo, type ReactNode } from 'react';
import { EntryList } from '../../../components/experience/EntryList';
import { listJournalEntries } from '../../../domain/journal/journalEntries';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote } from '../../../ui/Section';
import { NoResults } from './emptyStates';
import { searchExperiences } from './searchExperiences';

interface FilteredExperiencesProps {
  query: string;
  isFavoritesOnly: boolean;
  onReset: () => void;
}

export function FilteredExperiences({
  query,
  isFavoritesOnly,
  onReset,
}: FilteredExperiencesProps): ReactNode {
  const formatter = useFormatter();
  const experiences = useStoreState((state) => state.journal.experiences);
  const catalog = useStoreState((state) => state.journal.catalog);
  const results = useMemo(() => {
    const candidates = isFavoritesOnly
      ? experiences.filter(({ record }) => record.isFavorite)
      : experiences;
    return listJournalEntries(searchExperiences(candidates, catalog, query));
  }, [experiences, catalog, query, isFavoritesOnly]);

  if (results.length === 0) {
    return (
      <Screen>
        <NoResults query={query} isFavoritesOnly={isFavoritesOnly} onReset={onReset} />
      </Screen>
    );
  }
  return (
    <EntryList
      entries={results}
      header={
        <Footnote>
          {formatter.formatCount(results.length, isFavoritesOnly ? 'favorite' : 'experience')}
        </Footnote>
      }
    />
  );
}
