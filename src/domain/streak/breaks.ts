import { listGoals } from '../goals/goals';
import type { JournalHistory } from '../journal/history';
import { listUseRanges } from '../journal/loggedDays';
import type { SubstanceKey } from '../schemas/substanceRef';
import { addDays } from '../time/localDate';
import { getSoberStreak } from './soberStreak';
import { divideTimeWithoutUse, removeGaps, summarizeStreaks, type StreakSummary } from './streak';

/** Returns the known breaks from one substance. Null without a past ingestion of it. */
export function getBreakSummary(
  history: JournalHistory,
  substanceKey: SubstanceKey,
): StreakSummary | null {
  const { pastDays, today } = history;
  const useRanges = listUseRanges(pastDays, (key) => key === substanceKey);
  const rangesBeforeStop = listGoals(history, substanceKey)
    .filter(({ kind, startDate }) => kind === 'stop' && startDate <= today)
    .flatMap(({ startDate }) => {
      const lastUseDate = useRanges.findLast((range) => range.startDate <= startDate)?.endDate;
      const endDate = addDays(startDate, -1);
      return lastUseDate !== undefined && lastUseDate < endDate
        ? { startDate: addDays(lastUseDate, 1), endDate }
        : [];
    });
  const { streaks } = divideTimeWithoutUse(
    useRanges,
    { startDate: null, earlierStarts: [] },
    today,
  );
  const gaps = [...getSoberStreak(history).gaps, ...rangesBeforeStop];
  return summarizeStreaks(removeGaps(streaks, gaps));
}
