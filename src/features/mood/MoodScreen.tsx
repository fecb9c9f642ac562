import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import { useCallback, useMemo, type ReactNode } from 'react';
import { MoodEntryRow } from '../../components/mood/MoodEntryRow';
import type { MoodEntry } from '../../domain/schemas/moodEntry';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { SectionList } from '../../ui/lists/SectionList';
import { Screen } from '../../ui/screen/Screen';
import { TabScreen } from '../../ui/screen/TabScreen';
import { MoodTrendCard } from './MoodTrendCard';
import { TodayMoodCard } from './TodayMoodCard';

const getEntryId = (entry: MoodEntry): string => entry.id;
const renderEntryRow = (entry: MoodEntry): ReactNode => <MoodEntryRow entry={entry} />;

export function MoodScreen({ navigation }: StackScreenProps<'Mood'>): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  const todayEntry = useMemo(
    () => moodEntries.find(({ date }) => date === today),
    [moodEntries, today],
  );
  const getMonthTitle = useCallback(
    ({ date }: MoodEntry) => formatter.formatDate(date, 'longMonthYear'),
    [formatter],
  );

  function openTodayEntry(): void {
    navigation.navigate('MoodEntry', { moodEntryId: todayEntry?.id });
  }

  return (
    <TabScreen
      title="Mood"
      actions={<Button label="Today" variant="secondary" onPress={openTodayEntry} />}
    >
      {moodEntries.length === 0 ? (
        <Screen>
          <TodayMoodCard />
          <EmptyState
            illustration={<IconIllustration icon={FaceSlightlySmiling} />}
            title="No mood entries"
            message="Choose a face above to record today."
          />
        </Screen>
      ) : (
        <SectionList
          items={moodEntries}
          getKey={getEntryId}
          getSectionTitle={getMonthTitle}
          renderRow={renderEntryRow}
          header={
            <>
              <TodayMoodCard savedEntry={todayEntry} />
              <MoodTrendCard />
            </>
          }
        />
      )}
    </TabScreen>
  );
}
