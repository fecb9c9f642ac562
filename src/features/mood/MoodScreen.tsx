import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { MoodEntryRow } from '../../components/mood/MoodEntryRow';
import { TabSearchButton, TabSearchField, useTabSearch } from '../../components/TabSearch';
import type { MoodEntry } from '../../domain/schemas/moodEntry';
import { formatEntryCount } from '../../locale/averageLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Row } from '../../ui/layout';
import { SectionList } from '../../ui/lists/SectionList';
import { Screen } from '../../ui/screen/Screen';
import { TabScreen } from '../../ui/screen/TabScreen';
import { Footnote } from '../../ui/Section';
import { MoodTrendCard } from './MoodTrendCard';
import { getNoteExcerpt, prepareSearch, searchMoodEntries } from './searchMoodEntries';
import { TodayMoodCard } from './TodayMoodCard';

const getEntryId = (entry: MoodEntry): string => entry.id;
const renderEntryRow = (entry: MoodEntry): ReactNode => <MoodEntryRow entry={entry} />;

interface MoodListProps {
  entries: readonly MoodEntry[];
  renderRow: (entry: MoodEntry) => ReactNode;
  header: ReactElement;
  scrollResetKey?: string;
}

function MoodList({ entries, ...listProps }: MoodListProps): ReactNode {
  const formatter = useFormatter();
  const getMonthTitle = useCallback(
    ({ date }: MoodEntry) => formatter.formatDate(date, 'longMonthYear'),
    [formatter],
  );
  return (
    <SectionList
      items={entries}
      getKey={getEntryId}
      getSectionTitle={getMonthTitle}
      {...listProps}
    />
  );
}

function MoodOverview({ todayEntry }: { todayEntry: MoodEntry | undefined }): ReactNode {
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  if (moodEntries.length === 0) {
    return (
      <Screen>
        <TodayMoodCard />
        <EmptyState
          illustration={<IconIllustration icon={FaceSlightlySmiling} />}
          title="No mood entries"
          message="Choose a face above to record today."
        />
      </Screen>
    );
  }
  return (
    <MoodList
      entries={moodEntries}
      renderRow={renderEntryRow}
      header={
        <>
          <TodayMoodCard savedEntry={todayEntry} />
          <MoodTrendCard />
        </>
      }
    />
  );
}

function SearchResults({ query, onReset }: { query: string; onReset: () => void }): ReactNode {
  const formatter = useFormatter();
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  const results = useMemo(() => searchMoodEntries(moodEntries, query), [moodEntries, query]);
  const renderResultRow = useCallback(
    (entry: MoodEntry) => (
      <MoodEntryRow entry={entry} noteText={getNoteExcerpt(entry.note, query)} />
    ),
    [query],
  );
  if (results.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration={<IconIllustration icon={SearchX} />}
          title="No results"
          message={`No entry has “${query}” in its note or tags.`}
        >
          <Button label="Show all entries" variant="secondary" onPress={onReset} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <MoodList
      entries={results}
      renderRow={renderResultRow}
      scrollResetKey={query}
      header={<Footnote>{formatEntryCount(results.length, formatter)}</Footnote>}
    />
  );
}

export function MoodScreen({ navigation }: StackScreenProps<'Mood'>): ReactNode {
  const today = useStoreState((state) => state.today);
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  const search = useTabSearch(() => void prepareSearch(moodEntries));
  const todayEntry = useMemo(
    () => moodEntries.find(({ date }) => date === today),
    [moodEntries, today],
  );

  function openTodayEntry(): void {
    navigation.navigate('MoodEntry', { moodEntryId: todayEntry?.id });
  }

  return (
    <TabScreen
      title="Mood"
      actions={
        <Row gap="xs">
          <TabSearchButton search={search} hasItems={moodEntries.length > 0} />
          <Button label="Today" isPill variant="secondary" onPress={openTodayEntry} />
        </Row>
      }
    >
      <TabSearchField search={search} label="Note or tag" />
      {search.query === '' ? (
        <MoodOverview todayEntry={todayEntry} />
      ) : (
        <SearchResults query={search.query} onReset={search.closeSearch} />
      )}
    </TabScreen>
  );
}
