import { toDatedIngestions } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import type { TimeSelection } from '../schemas/timeSelection';
import { getToday } from '../time/journalDate';
import type { LocalDate } from '../time/localDate';
import type { DeviceTime } from '../time/localTime';
import { selectDate } from '../time/timeSelection';
import { haveAllEnded } from '../timeline/running';
import { isJoinable } from './entryTarget';

interface EntryContext {
  /** The stored experience or the draft that the entry is added to. */
  experience?: Pick<Experience, 'id' | 'ingestions'>;
  /** The day that the user chose for a new experience. */
  date?: LocalDate;
}

/** Returns the stored times of `ingestions`, oldest first. */
export function listDoseTimes(ingestions: readonly Ingestion[]): string[] {
  return ingestions
    .map(({ time }) => time)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
}

/**
 * Returns the time at which a new entry opens: now, unless it belongs to a past day or to a finished
 * experience. Then it continues from the last dose.
 */
export function getInitialTime(
  { catalog, settings: { dayStartHour } }: JournalSnapshot,
  { experience, date }: EntryContext,
  { nowMs, timeZone }: DeviceTime,
): TimeSelection {
  const nowSelection: TimeSelection = { kind: 'now' };
  const isPastDay = date !== undefined && date < getToday({ nowMs, timeZone }, dayStartHour);
  const ingestions = experience === undefined ? [] : toDatedIngestions(experience, dayStartHour);
  const [firstIngestion] = ingestions;
  const lastIngestion = ingestions.at(-1);
  if (firstIngestion === undefined || lastIngestion === undefined) {
    return isPastDay
      ? selectDate(nowSelection, date, { nowMs, timeZone, dayStartHour })
      : nowSelection;
  }
  const { time } = lastIngestion.record;
  const isFinished =
    haveAllEnded(ingestions, catalog, nowMs) &&
    !isJoinable({ startMs: firstIngestion.timeMs, ingestions }, catalog, nowMs);
  return isFinished || isPastDay ? { kind: 'dateTime', time } : nowSelection;
}
