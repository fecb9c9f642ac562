import { groupBy } from '../../lib/arrays/groupBy';
import { getTagKey } from '../mood/tags';
import { MOOD_LEVELS, moodLevelSchema, type MoodEntry, type MoodLevel } from '../schemas/moodEntry';

export interface MoodAverage {
  /** Null if `dayCount` is 0. */
  average: number | null;
  /** The sample size. */
  dayCount: number;
}

export interface MoodCount {
  mood: MoodLevel;
  count: number;
}

export interface TagMood extends MoodAverage {
  tag: string;
}

export function getMoodAverage(entries: readonly Pick<MoodEntry, 'mood'>[]): MoodAverage {
  const dayCount = entries.length;
  const moodSum = entries.reduce((sum, { mood }) => sum + mood, 0);
  return { average: dayCount === 0 ? null : moodSum / dayCount, dayCount };
}

/** Rounds half up to one decimal. `toFixed` alone rounds 3.05 down, and 3.25 up. */
export function roundAverage(average: number): number {
  return Math.round(average * 10) / 10;
}

/** Rounds to the displayed decimal first, so that equal figures have equal levels. */
export function roundToMoodLevel(average: number): MoodLevel {
  return moodLevelSchema.parse(Math.round(roundAverage(average)));
}

export function countByMood(entries: readonly MoodEntry[]): MoodCount[] {
  return MOOD_LEVELS.map((mood) => ({
    mood,
    count: entries.filter((entry) => entry.mood === mood).length,
  }));
}

/** Returns the average mood of each tag, largest sample first. */
export function getMoodByTag(entries: readonly MoodEntry[]): TagMood[] {
  const samples = entries.flatMap(({ mood, tags }) => tags.map((tag) => ({ tag, mood })));
  return [...groupBy(samples, ({ tag }) => getTagKey(tag)).values()]
    .map((tagSamples) => ({ tag: tagSamples[0].tag, ...getMoodAverage(tagSamples) }))
    .sort((first, second) => second.dayCount - first.dayCount);
}
