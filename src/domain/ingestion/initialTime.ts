import { toDatedIngestions } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Experience } from '../schemas/experience';
import { DAY_MS } from '../time/durations';
import type { LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/localTime';
import { selectDate, type TimeSelection } from '../time/timeSelection';
import { getRunningEndMs } from '../timeline/running';

interface EntryContext {
  /** The stored experience or the draft that the entry is added to. */
  experience?: Pick<Experience, 'id' | 'ingestions'>;
  /** The day that the user chose for a new experience. */
  date?: LocalDate;
}

/**
 * Returns the time at which a new entry opens: now, unless it belongs to a past day or to an
 * experience that is over and more than 24 hours old. Then it continues from the last ingestion.
 */
export function getInitialTime(
  { catalog, timeZone }: JournalSnapshot,
  { experience, date }: EntryContext,
  nowMs: number,
): TimeSelection {
  const nowSelection: TimeSelection = { kind: 'now' };
  const isPastDay = date !== undefined && date < getLocalDate(nowMs, timeZone);
  if (experience === undefined || experience.ingestions.length === 0) {
    return isPastDay ? selectDate(nowSelection, date, nowMs, timeZone) : nowSelection;
  }
  const ingestions = toDatedIngestions(experience, timeZone);
  const lastTimeMs = Math.max(...ingestions.map(({ timeMs }) => timeMs));
  const isCurrent =
    nowMs - lastTimeMs < DAY_MS ||
    ingestions.some((ingestion) => nowMs < getRunningEndMs(ingestion, catalog));
  return isCurrent && !isPastDay ? nowSelection : { kind: 'dateTime', timeMs: lastTimeMs };
}
