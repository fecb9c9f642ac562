import type { JournalHistory } from '../journal/history';
import { listUseRanges } from '../journal/loggedDays';
import type { Goal } from '../schemas/goal';
import type { SubstanceKey } from '../schemas/substanceRef';
import {
  divideTimeWithoutUse,
  removeGaps,
  summarizeStreaks,
  type Streak,
  type StreakSummary,
} from '../streak/streak';
import { getJournalDate } from '../time/journalDate';
import { getEarlierDate, getLaterDate } from '../time/localDate';
import { listGoals } from './goals';

/** Returns the streaks of a goal to stop, oldest first. */
export function listStopStreaks(
  { pastDays, settings, today }: JournalHistory,
  { substanceKey, startDate, endDate, createdAt }: Goal,
): Streak[] {
  const days = pastDays.filter(
    ({ date }) => startDate <= date && (endDate === null || date <= endDate),
  );
  const useRanges = listUseRanges(days, (key) => key === substanceKey);
  const startDates = { startDate, earlierStarts: [] };
  const { streaks } = divideTimeWithoutUse(useRanges, startDates, endDate ?? today);
  // By setting the goal, the user has said what happened up to that day.
  const creationDate = getJournalDate(createdAt, settings.dayStartHour);
  const gaps = settings.markedGaps
    .filter((gap) => gap.status === 'notLogged' && gap.endDate >= creationDate)
    .map((gap) => ({ ...gap, startDate: getLaterDate(gap.startDate, creationDate) }));
  return removeGaps(streaks, gaps);
}

/** Covers the earlier goals to stop too. Null unless such a goal applies today. */
export function getStopSummary(
  history: JournalHistory,
  substanceKey: SubstanceKey,
): StreakSummary | null {
  const stopGoals = listGoals(history, substanceKey).filter(({ kind }) => kind === 'stop');
  const currentGoal = stopGoals.find(({ endDate }) => endDate === null);
  if (currentGoal === undefined || currentGoal.startDate > history.today) {
    return null;
  }
  const earlierStreaks = stopGoals.flatMap((goal) =>
    goal.endDate === null
      ? []
      : listStopStreaks(history, {
          ...goal,
          endDate: getEarlierDate(goal.endDate, currentGoal.startDate),
        }),
  );
  return summarizeStreaks([...earlierStreaks, ...listStopStreaks(history, currentGoal)]);
}
