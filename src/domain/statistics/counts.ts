import type { DatedIngestion } from '../journal/datedRecords';
import { groupBySubstance } from '../journal/groupBySubstance';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { listWeekdays } from '../time/firstWeekday';
import { getWeekday, type LocalDate } from '../time/localDate';

export interface Totals {
  experienceCount: number;
  ingestionCount: number;
  useDayCount: number;
}

export interface SubstanceCount {
  substanceKey: SubstanceKey;
  name: string;
  count: number;
}

export interface WeekdayCount {
  /** 0 for Sunday to 6 for Saturday. */
  weekday: number;
  count: number;
}

export function countTotals(ingestions: readonly DatedIngestion[]): Totals {
  const experienceIds = new Set<string>();
  const useDates = new Set<LocalDate>();
  for (const { experienceId, isInDailyLog, date } of ingestions) {
    if (!isInDailyLog) {
      experienceIds.add(experienceId);
    }
    useDates.add(date);
  }
  return {
    experienceCount: experienceIds.size,
    ingestionCount: ingestions.length,
    useDayCount: useDates.size,
  };
}

export function countBySubstance(
  ingestions: readonly DatedIngestion[],
  catalog: SubstanceCatalog,
): SubstanceCount[] {
  return groupBySubstance(ingestions, catalog).map((group) => ({
    substanceKey: group.substanceKey,
    name: group.name,
    count: group.ingestions.length,
  }));
}

/** Adds up the counts of each substance, and sorts them largest first. */
export function mergeSubstanceCounts(counts: readonly SubstanceCount[]): SubstanceCount[] {
  const sums = new Map<SubstanceKey, SubstanceCount>();
  for (const { substanceKey, name, count } of counts) {
    const previousCount = sums.get(substanceKey)?.count ?? 0;
    sums.set(substanceKey, { substanceKey, name, count: previousCount + count });
  }
  return [...sums.values()].sort((first, second) => second.count - first.count);
}

/** Returns the number of `dates` on each weekday, starting with `firstWeekday`. */
export function countByWeekday(dates: readonly LocalDate[], firstWeekday: number): WeekdayCount[] {
  const weekdays = dates.map(getWeekday);
  return listWeekdays(firstWeekday).map((weekday) => ({
    weekday,
    count: weekdays.filter((candidate) => candidate === weekday).length,
  }));
}

export function sumCounts(items: readonly { count: number }[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}

/** Returns the item with the largest count, or undefined if several share it. */
export function findMostFrequent<Item extends { count: number }>(
  items: readonly Item[],
): Item | undefined {
  return items.find((item) => items.every((other) => other === item || other.count < item.count));
}
