import type { GapStatus } from '../domain/schemas/settings';
import { getSoberStartDates, planGapStatus } from '../domain/streak/soberStreak';
import type { DateRange } from '../domain/time/dateRange';
import { addDays, type LocalDate } from '../domain/time/localDate';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

/** With a `lapseDate`, the streaks up to it are kept. Without one, the old date was a mistake. */
export function setSoberSince(
  store: Store,
  soberSince: LocalDate,
  lapseDate?: LocalDate,
): Promise<Undo> {
  return commitUndoableChange(store, ({ settings }) => {
    const { startDate, earlierStarts } = getSoberStartDates(settings);
    const earlierSoberStarts =
      startDate !== null && lapseDate !== undefined && startDate < lapseDate
        ? [...earlierStarts, { startDate, endDate: lapseDate }]
        : settings.earlierSoberStarts;
    // The date replaces an earlier answer about the days that follow it.
    const firstDates = [soberSince, addDays(soberSince, 1)];
    const markedGaps = settings.markedGaps.filter(
      (gap) => gap.status === 'sober' || !firstDates.includes(gap.startDate),
    );
    return { settings: { ...settings, soberSince, earlierSoberStarts, markedGaps } };
  });
}

export function clearSoberSince(store: Store): Promise<Undo> {
  return commitUndoableChange(store, ({ settings }) => ({
    settings: { ...settings, soberSince: null, earlierSoberStarts: [] },
  }));
}

export function setGapStatus(store: Store, range: DateRange, status: GapStatus): Promise<Undo> {
  return commitUndoableChange(store, (journal) => planGapStatus(journal, range, status));
}
