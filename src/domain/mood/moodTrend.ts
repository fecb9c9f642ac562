import type { JournalSnapshot } from '../journal/snapshot';
import type { MoodLevel } from '../schemas/moodEntry';
import { listUseDates } from '../streak/streak';
import { addDays, listDatesEndingOn, type LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/localTime';
import { indexEntriesByDate } from './moodEntries';

export const TREND_DAY_COUNT = 14;

export interface TrendDay {
  date: LocalDate;
  mood: MoodLevel | null;
  hasUse: boolean;
}

/** Returns today and the 13 days before, oldest first. */
export function getMoodTrend(
  { moodEntries, ingestions, timeZone }: JournalSnapshot,
  nowMs: number,
): TrendDay[] {
  const today = getLocalDate(nowMs, timeZone);
  const startDate = addDays(today, 1 - TREND_DAY_COUNT);
  const entriesByDate = indexEntriesByDate(moodEntries, startDate, today);
  const endIndex = ingestions.findIndex(({ date }) => date < startDate);
  const recentIngestions = endIndex === -1 ? ingestions : ingestions.slice(0, endIndex);
  const useDates = listUseDates(recentIngestions, nowMs, () => true);
  return listDatesEndingOn(today, TREND_DAY_COUNT).map((date) => ({
    date,
    mood: entriesByDate.get(date)?.mood ?? null,
    hasUse: useDates.includes(date),
  }));
}
