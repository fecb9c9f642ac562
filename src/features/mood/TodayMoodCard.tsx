import type { ReactNode } from 'react';
import { MoodPicker } from '../../components/MoodPicker';
import { MOOD_LABELS, type MoodLevel } from '../../domain/schemas/moodEntry';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** A face starts a new entry for today, also when today already has one. */
export function TodayMoodCard({ savedMood }: { savedMood: MoodLevel | null }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card
      title="How was today?"
      accessory={
        savedMood !== null && (
          <Text variant="caption" color="secondaryText">
            Saved as {MOOD_LABELS[savedMood]}
          </Text>
        )
      }
    >
      <MoodPicker
        optionRole="button"
        selectedMood={savedMood}
        onSelect={(mood) => navigation.navigate('MoodEntry', { mood })}
      />
    </Card>
  );
}
