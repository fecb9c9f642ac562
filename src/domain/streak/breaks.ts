import type { JournalHistory } from '../journal/history';
import { listUseRanges } from '../journal/loggedDays';
import type { SubstanceKey } from '../schemas/substanceRef';
import { getSoberStreak } from './soberStreak';
import { divideTimeWithoutUse, summarizeStreaks, type StreakSummary } from './streak';

/** Returns the known breaks from one substance. Null without a past ingestion of it. */
export function getBreakSummary(
  history: JournalHistory,
  substanceKey: SubstanceKey,
): StreakSummary | null {
  const { streaks } = divideTimeWithoutUse(
    listUseRanges(history.pastDays, (key) => key === substanceKey),
    { startDate: null, earlierStarts: [] },
    history.today,
  );
  return summarizeStreaks(streaks, getSoberStreak(history).gaps);
}
