import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import type { MoodEntry } from '../schemas/moodEntry';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { getMoodAverage, type MoodAverage } from './moodStatistics';

export interface MoodByUse {
  useDays: MoodAverage;
  nonUseDays: MoodAverage;
  /** The non-use days that are 1, 2 and 3 days after the latest use. */
  daysAfterUse: [MoodAverage, MoodAverage, MoodAverage];
  /** The non-use days without a use in the three days before. */
  otherDays: MoodAverage;
}

/** Returns `Infinity` for a date before the first use. */
function countDaysSinceUse(date: LocalDate, useDates: readonly LocalDate[]): number {
  const latestUseDate = useDates[findPartitionIndex(useDates, (useDate) => useDate <= date) - 1];
  return latestUseDate === undefined ? Infinity : countDaysBetween(latestUseDate, date);
}

/** `useDates` are sorted oldest first. */
export function getMoodByUse(
  entries: readonly MoodEntry[],
  useDates: readonly LocalDate[],
): MoodByUse {
  const samples = entries.map(({ date, mood }) => ({
    mood,
    daysSinceUse: countDaysSinceUse(date, useDates),
  }));
  const getAverageBetween = (minDays: number, maxDays: number): MoodAverage =>
    getMoodAverage(
      samples.filter(({ daysSinceUse }) => daysSinceUse >= minDays && daysSinceUse <= maxDays),
    );
  return {
    useDays: getAverageBetween(0, 0),
    nonUseDays: getAverageBetween(1, Infinity),
    daysAfterUse: [getAverageBetween(1, 1), getAverageBetween(2, 2), getAverageBetween(3, 3)],
    otherDays: getAverageBetween(4, Infinity),
  };
}
