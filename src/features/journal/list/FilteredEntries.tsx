import { useMemo, type ReactNode } from 'react';
import { isExperience } from '../../../domain/journal/journalEntries';
import { formatEntryCounts } from '../../../locale/experienceTitle';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote } from '../../../ui/Section';
import { NoResults } from './emptyStates';
import { EntryList } from './EntryList';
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
  const journal = useStoreState((state) => state.journal);
  const results = useMemo(() => {
    const matches = searchJournal(journal, formatter, query);
    return isFavoritesOnly
      ? matches.filter((entry) => isExperience(entry) && entry.record.isFavorite)
      : matches;
  }, [journal, formatter, query, isFavoritesOnly]);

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
