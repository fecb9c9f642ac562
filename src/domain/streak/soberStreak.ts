import memoizeOne from 'memoize-one';
import { memoize } from '../../lib/memoize';
import { compareText } from '../../lib/text/compareText';
import type { JournalHistory } from '../journal/history';
import type { JournalChange } from '../journal/journal';
import { listUseRanges, type LoggedDay, type SubstancePredicate } from '../journal/loggedDays';
import type { JournalSnapshot } from '../journal/snapshot';
import type { GapStatus, Settings } from '../schemas/settings';
import type { SubstanceKey } from '../schemas/substanceRef';
import { isDateInRange, type DateRange } from '../time/dateRange';
import { addDays, getEarlierDate, type LocalDate } from '../time/localDate';
import { listImportGaps } from './importGaps';
import {
  divideTimeWithoutUse,
  listStartDates,
  removeGaps,
  summarizeStreaks,
  type StartDates,
  type StreakSummary,
} from './streak';

/** Days without logged use that are not counted as sober. */
export interface Gap extends DateRange {
  /** `afterImport` is a gap of `listImportGaps` about which the user has not answered. */
  reason: 'notLogged' | 'beforeStart' | 'afterImport';
}

interface SoberStreak {
  /** Null if no ingestion counts toward the streak and no start date is set. */
  summary: StreakSummary | null;
  /** Newest first. */
  gaps: Gap[];
}

/** The predicate is true for a substance that counts toward the streak. */
export function createStreakPredicate(streakExcluded: readonly SubstanceKey[]): SubstancePredicate {
  const excludedKeys = new Set(streakExcluded);
  return (substanceKey) => !excludedKeys.has(substanceKey);
}

/** A start date that was moved back overrides what the earlier ones say about the days after it. */
export function getSoberStartDates({ soberSince, earlierSoberStarts }: Settings): StartDates {
  if (soberSince === null) {
    return { startDate: null, earlierStarts: [] };
  }
  const earlierStarts = earlierSoberStarts
    .filter(({ startDate }) => startDate < soberSince)
    .map((range) => ({ ...range, endDate: getEarlierDate(range.endDate, soberSince) }));
  return { startDate: soberSince, earlierStarts };
}

/** A start date inside a gap says that the days from then on were sober. */
function endAtStartDate(gap: DateRange, startDates: readonly LocalDate[]): DateRange {
  const startDate = startDates.find((date) => gap.startDate < date && date <= gap.endDate);
  return startDate === undefined ? gap : { ...gap, endDate: addDays(startDate, -1) };
}

function toGaps(ranges: readonly DateRange[], reason: Gap['reason']): Gap[] {
  return ranges.map(({ startDate, endDate }) => ({ startDate, endDate, reason }));
}

/** Memoized, because it reads every day, and many saves change none. */
const divideSoberTime = memoizeOne(
  (days: readonly LoggedDay[], settings: Settings, today: LocalDate) => {
    const useRanges = listUseRanges(days, createStreakPredicate(settings.streakExcluded));
    return divideTimeWithoutUse(useRanges, getSoberStartDates(settings), today);
  },
);

function deriveSoberStreak(history: JournalHistory): SoberStreak {
  const { pastDays, settings, today } = history;
  const { streaks, rangesBeforeStart } = divideSoberTime(pastDays, settings, today);

  const statedDates = listStartDates(getSoberStartDates(settings));
  const unloggedRanges = settings.markedGaps
    .filter(({ status }) => status === 'notLogged')
    .map((gap) => endAtStartDate(gap, statedDates))
    .filter((gap) => !rangesBeforeStart.some(({ startDate }) => startDate === gap.startDate));
  const unansweredRanges = listImportGaps(history).filter(({ startDate }) => {
    const statedStreaks = streaks.filter((streak) => statedDates.includes(streak.startDate));
    const answeredRanges = [...settings.markedGaps, ...rangesBeforeStart, ...statedStreaks];
    return !answeredRanges.some((range) => isDateInRange(startDate, range));
  });
  return {
    summary: summarizeStreaks(removeGaps(streaks, [...unloggedRanges, ...unansweredRanges])),
    gaps: [
      ...toGaps(rangesBeforeStart, 'beforeStart'),
      ...toGaps(unloggedRanges, 'notLogged'),
      ...toGaps(unansweredRanges, 'afterImport'),
    ].sort((first, second) => compareText(second.startDate, first.startDate)),
  };
}

export const getSoberStreak = memoize(deriveSoberStreak, new WeakMap());

/** Stores what the user says about the days of `range`, in place of an earlier answer. */
export function planGapStatus(
  { settings }: JournalSnapshot,
  { startDate, endDate }: DateRange,
  status: GapStatus,
): JournalChange {
  const otherGaps = settings.markedGaps.filter((gap) => gap.startDate !== startDate);
  return { settings: { ...settings, markedGaps: [...otherGaps, { startDate, endDate, status }] } };
}
