import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodPicker } from '../../components/mood/MoodPicker';
import { findLatestMissingDate } from '../../domain/mood/moodEntries';
import type { MoodEntry, MoodLevel } from '../../domain/schemas/moodEntry';
import { MOOD_LABELS } from '../../locale/moodLabels';
import { useStackNavigation } from '../../navigation/routes';
import { useStore } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

export function TodayMoodCard({ savedEntry }: { savedEntry?: MoodEntry }): ReactNode {
  const store = useStore();
  const navigation = useStackNavigation();

  /** The saved face opens its entry. Another face starts a new entry, which can replace it. */
  function openEntry(mood: MoodLevel): void {
    navigation.navigate(
      'MoodEntry',
      mood === savedEntry?.mood ? { moodEntryId: savedEntry.id } : { mood },
    );
  }

  function addEarlierDay(): void {
    const { journal, today } = store.getState();
    navigation.navigate('MoodEntry', { date: findLatestMissingDate(journal.moodEntries, today) });
  }

  return (
    <Card
      title="How was today?"
      accessory={
        savedEntry !== undefined && (
          <Text variant="caption" color="secondaryText">
            Saved as {MOOD_LABELS[savedEntry.mood]}
          </Text>
        )
      }
    >
      <MoodPicker
        optionRole="button"
        selectedMood={savedEntry?.mood ?? null}
        onSelect={openEntry}
      />
      <View style={styles.action}>
        <Button
          label="Add another day"
          icon={CalendarPlus}
          variant="text"
          onPress={addEarlierDay}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the padding of the card.
  action: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
