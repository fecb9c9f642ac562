import {
  moodLevelSchema,
  type MoodEntry,
  type MoodLevel,
  type MoodScale,
} from '../schemas/moodEntry';
import type { LocalDate } from '../time/localDate';

export interface ScaleSample {
  date: LocalDate;
  level: number;
}

export interface ScaleAverage {
  /** Null if `dayCount` is 0. */
  average: number | null;
  /** The sample size. */
  dayCount: number;
}

/** Returns the level of each entry that has `scale`, in the order of `entries`. */
export function listScaleSamples(entries: readonly MoodEntry[], scale: MoodScale): ScaleSample[] {
  const samples: ScaleSample[] = [];
  entries.forEach(({ date, [scale]: level }) => {
    if (level !== undefined) {
      samples.push({ date, level });
    }
  });
  return samples;
}

export function getScaleAverage(samples: readonly Pick<ScaleSample, 'level'>[]): ScaleAverage {
  const dayCount = samples.length;
  const levelSum = samples.reduce((sum, { level }) => sum + level, 0);
  return { average: dayCount === 0 ? null : levelSum / dayCount, dayCount };
}

/** Rounds half up to one decimal. `toFixed` alone rounds 3.05 down, and 3.25 up. */
export function roundAverage(average: number): number {
  return Math.round(average * 10) / 10;
}

/** Rounds to the displayed decimal first, so that equal figures have equal levels. */
export function roundToLevel(average: number): MoodLevel {
  return moodLevelSchema.parse(Math.round(roundAverage(average)));
}
