import type { ReactNode } from 'react';
import { MoodPicker } from '../../components/mood/MoodPicker';
import { MOOD_LABELS, type MoodEntry, type MoodLevel } from '../../domain/schemas/moodEntry';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function TodayMoodCard({ savedEntry }: { savedEntry?: MoodEntry }): ReactNode {
  const navigation = useStackNavigation();

  /** The saved face opens its entry. Another face starts a new entry, which can replace it. */
  function openEntry(mood: MoodLevel): void {
    navigation.navigate(
      'MoodEntry',
      mood === savedEntry?.mood ? { moodEntryId: savedEntry.id } : { mood },
    );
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
    </Card>
  );
}
