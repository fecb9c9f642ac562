import { MOOD_LABELS, type MoodLevel, type MoodScale } from '../domain/schemas/moodEntry';

export const SCALE_NAMES: Record<MoodScale, string> = {
  mood: 'Mood',
  sleep: 'Sleep',
  craving: 'Craving',
};

export const LEVEL_LABELS: Record<MoodScale, Record<MoodLevel, string>> = {
  mood: MOOD_LABELS,
  sleep: { 1: 'Awful', 2: 'Poor', 3: 'Okay', 4: 'Good', 5: 'Great' },
  craving: { 1: 'None', 2: 'Slight', 3: 'Medium', 4: 'Strong', 5: 'Intense' },
};
