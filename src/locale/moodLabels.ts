import type { MoodLevel, MoodScale } from '../domain/schemas/moodEntry';

export const SCALE_NAMES: Record<MoodScale, string> = {
  mood: 'Mood',
  sleep: 'Sleep',
  craving: 'Craving',
};

export const MOOD_LABELS: Record<MoodLevel, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const LEVEL_LABELS: Record<MoodScale, Record<MoodLevel, string>> = {
  mood: MOOD_LABELS,
  sleep: { 1: 'Awful', 2: 'Poor', 3: 'Okay', 4: 'Good', 5: 'Great' },
  craving: { 1: 'None', 2: 'Slight', 3: 'Medium', 4: 'Strong', 5: 'Intense' },
};

/** Returns `Good mood`, `Poor sleep` or `No craving`. */
export function describeLevel(scale: MoodScale, level: MoodLevel): string {
  return scale === 'craving' && level === 1
    ? 'No craving'
    : `${LEVEL_LABELS[scale][level]} ${scale}`;
}
