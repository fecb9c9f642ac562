import type { MoodEntry, MoodLevel } from '../schemas/moodEntry';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { getMoodAverage, type MoodAverage } from './moodStatistics';

/** The days after use are counted from the latest use, and are subsets of `nonUseDays`. */
export interface MoodByUse {
  useDays: MoodAverage;
  nonUseDays: MoodAverage;
  oneDayAfter: MoodAverage;
  twoDaysAfter: MoodAverage;
  threeDaysAfter: MoodAverage;
  /** The non-use days without a use in the three days before. */
  otherDays: MoodAverage;
}

interface MoodSample {
  mood: MoodLevel;
  /** `Infinity` before the first use. */
  daysSinceUse: number;
}

function listSamples(entries: readonly MoodEntry[], useDates: readonly LocalDate[]): MoodSample[] {
  const earlierUseDates = [...useDates];
  let latestUseDate = earlierUseDates.pop();
  return entries.map(({ date, mood }) => {
    while (latestUseDate !== undefined && latestUseDate > date) {
      latestUseDate = earlierUseDates.pop();
    }
    return {
      mood,
      daysSinceUse: latestUseDate === undefined ? Infinity : countDaysBetween(latestUseDate, date),
    };
  });
}

/** `entries` are sorted newest first, and `useDates` oldest first. */
export function getMoodByUse(
  entries: readonly MoodEntry[],
  useDates: readonly LocalDate[],
): MoodByUse {
  const samples = listSamples(entries, useDates);
  const getAverageBetween = (minDays: number, maxDays: number): MoodAverage =>
    getMoodAverage(
      samples.filter(({ daysSinceUse }) => daysSinceUse >= minDays && daysSinceUse <= maxDays),
    );
  return {
    useDays: getAverageBetween(0, 0),
    nonUseDays: getAverageBetween(1, Infinity),
    oneDayAfter: getAverageBetween(1, 1),
    twoDaysAfter: getAverageBetween(2, 2),
    threeDaysAfter: getAverageBetween(3, 3),
    otherDays: getAverageBetween(4, Infinity),
  };
}
