import { useMemo, type ReactNode } from 'react';
import { EntryList } from '../../../components/experience/EntryList';
import { isExperience } from '../../../domain/journal/journalEntries';
import { formatEntryCounts } from '../../../locale/experienceTitle';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote } from '../../../ui/Section';
import { NoResults } from './emptyStates';
import { searchJournal } from './searchJournal';

interface FilteredEntriesProps {
  query: string;
  isFavoritesOnly: boolean;
  onReset: () => void;
}

export function FilteredEntries({
  query,
  isFavoritesOnly,
  onReset,
}: FilteredEntriesProps): ReactNode {
  const formatter = useFormatter();
  const experiences = useStoreState((state) => state.journal.experiences);
  const catalog = useStoreState((state) => state.journal.catalog);
  const results = useMemo(() => {
    const candidates = isFavoritesOnly
      ? experiences.filter(({ record }) => record.isFavorite)
      : experiences;
    return searchJournal({ experiences: candidates, catalog }, formatter, query);
  }, [experiences, catalog, formatter, query, isFavoritesOnly]);

  if (results.length === 0) {
    return (
      <Screen>
        <NoResults query={query} isFavoritesOnly={isFavoritesOnly} onReset={onReset} />
      </Screen>
    );
  }
  const experienceCount = results.filter(isExperience).length;
  const dailyLogCount = results.length - experienceCount;
  return (
    <EntryList
      entries={results}
      scrollResetKey={`${isFavoritesOnly} ${query}`}
      header={
        <Footnote>
          {isFavoritesOnly
            ? formatter.formatCount(experienceCount, 'favorite')
            : formatEntryCounts({ experienceCount, dailyLogCount }, formatter)}
        </Footnote>
      }
    />
  );
}
