import { updateSortedArray } from '../../lib/arrays/sortedArray';
import { compareText } from '../../lib/text/compareText';
import { isDateInRange, type DateRange } from '../time/dateRange';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../time/localDate';

/** Uses on consecutive days are 1 day apart, with no day without use between them. */
export const MIN_STREAK_DAY_COUNT = 2;

/** It ends on the first day that is not sober, or today. `dayCount` is the dates' difference. */
export interface Streak extends DateRange {
  dayCount: number;
  /** What `startDate` is: a day with use, a start date, or the day after a gap. */
  origin: 'use' | 'startDate' | 'gap';
}

export interface StreakSummary {
  current: Streak;
  /** The ended streaks of at least `MIN_STREAK_DAY_COUNT` days, newest first. */
  pastStreaks: Streak[];
  /** The latest of the longest streaks. Null if none has `MIN_STREAK_DAY_COUNT` days. */
  longest: Streak | null;
}

/** The dates from which the user says that they have stopped. */
export interface StartDates {
  startDate: LocalDate | null;
  /** Each runs from an earlier start date to the lapse that ended it, logged or not. */
  earlierStarts: readonly DateRange[];
}

interface Boundary extends DateRange {
  kind: 'use' | 'startDate' | 'lapse';
}

export function listStartDates({ startDate, earlierStarts }: StartDates): LocalDate[] {
  return earlierStarts.map((range) => range.startDate).concat(startDate ?? []);
}

export function createStreak(
  origin: Streak['origin'],
  startDate: LocalDate,
  endDate: LocalDate,
): Streak {
  return { origin, startDate, endDate, dayCount: countDaysBetween(startDate, endDate) };
}

/** Oldest first. On one date, a use replaces the other kinds, and a lapse precedes a start date. */
function listBoundaries(
  useRanges: readonly DateRange[],
  startDates: StartDates,
): readonly Boundary[] {
  const toBoundaries = (kind: Boundary['kind'], dates: LocalDate[]): Boundary[] =>
    dates
      .filter((date) => !useRanges.some((range) => isDateInRange(date, range)))
      .map((date) => ({ kind, startDate: date, endDate: date }));
  const lapseDates = startDates.earlierStarts.map(({ endDate }) => endDate);
  return updateSortedArray<Boundary>(
    useRanges.map(({ startDate, endDate }) => ({ kind: 'use', startDate, endDate })),
    {
      insertedItems: [
        ...toBoundaries('lapse', lapseDates),
        ...toBoundaries('startDate', listStartDates(startDates)),
      ],
      removedItems: [],
    },
    (first, second) => compareText(first.startDate, second.startDate),
  );
}

/**
 * Divides the time without logged use, oldest first. It is not sober from a use to a start date,
 * or after a lapse that was not logged. `useRanges` is a result of `listUseRanges`.
 */
export function divideTimeWithoutUse(
  useRanges: readonly DateRange[],
  startDates: StartDates,
  today: LocalDate,
): { streaks: Streak[]; rangesBeforeStart: DateRange[] } {
  const streaks: Streak[] = [];
  const ranges: DateRange[] = [];
  const boundaries = listBoundaries(useRanges, startDates);
  boundaries.forEach(({ kind, endDate: startDate }, index) => {
    const next = boundaries[index + 1];
    // After travel west, a use or a start date can be after `today`.
    const endDate = next?.startDate ?? getLaterDate(startDate, today);
    if (kind === 'lapse') {
      ranges.push({ startDate, endDate: addDays(endDate, -1) });
    } else if (kind === 'use' && next?.kind === 'startDate') {
      ranges.push({ startDate: addDays(startDate, 1), endDate: addDays(endDate, -1) });
    } else {
      streaks.push(createStreak(kind, startDate, endDate));
    }
  });
  return { streaks, rangesBeforeStart: ranges.filter((range) => range.startDate <= range.endDate) };
}

function splitStreak(streak: Streak, gap: DateRange): Streak | Streak[] {
  const { origin, startDate, endDate } = streak;
  if (gap.endDate < startDate || gap.startDate > endDate) {
    return streak;
  }
  return [
    createStreak(origin, startDate, getLaterDate(startDate, gap.startDate)),
    createStreak('gap', getEarlierDate(addDays(gap.endDate, 1), endDate), endDate),
  ];
}

/** A gap ends a streak as a use does, and another begins on the day after it. */
export function removeGaps(streaks: Streak[], gaps: readonly DateRange[]): Streak[] {
  return gaps.reduce<Streak[]>(
    (result, gap) => result.flatMap((streak) => splitStreak(streak, gap)),
    streaks,
  );
}

/** `streaks` are oldest first. Returns null if there are none. */
export function summarizeStreaks(streaks: readonly Streak[]): StreakSummary | null {
  const current = streaks.at(-1);
  if (current === undefined) {
    return null;
  }
  const countedStreaks = streaks
    .filter(({ dayCount }) => dayCount >= MIN_STREAK_DAY_COUNT)
    .reverse();
  return {
    current,
    pastStreaks: countedStreaks.filter((streak) => streak !== current),
    longest: countedStreaks.reduce<Streak | null>(
      (longest, streak) => (longest && longest.dayCount >= streak.dayCount ? longest : streak),
      null,
    ),
  };
}

/** Returns the completed days without use in a streak of at least `MIN_STREAK_DAY_COUNT` days. */
export function getSoberRange({ origin, startDate, endDate }: Streak): DateRange {
  return {
    startDate: origin === 'use' ? addDays(startDate, 1) : startDate,
    endDate: addDays(endDate, -1),
  };
}
