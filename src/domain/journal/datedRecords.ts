import { memoize } from '../../lib/memoize';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey, type SubstanceKey, type SubstanceRef } from '../schemas/substanceRef';
import { DAY_MS } from '../time/durations';
import { getJournalDate, getStoredHour } from '../time/journalDate';
import type { LocalDate } from '../time/localDate';
import { getDurationMs, type TimeRange } from '../time/timeRange';

const LONG_EXPERIENCE_MS = 3 * DAY_MS;

/** An ingestion with the values that loops over the journal need, computed once. */
export interface DatedIngestion {
  record: Ingestion;
  /** The ID of the record that stores the ingestion, which can be a daily log's. */
  experienceId: string;
  isInDailyLog: boolean;
  substanceKey: SubstanceKey;
  timeMs: number;
  /** The journal date. After travel, a later ingestion can have an earlier date. */
  date: LocalDate;
  /** The clock hour at which it was logged. */
  hour: number;
}

export interface DatedExperience {
  record: Experience;
  firstIngestion: DatedIngestion;
  startMs: number;
  startDate: LocalDate;
  /** Oldest first. */
  ingestions: readonly DatedIngestion[];
}

// Equal keys and dates share one string, so that a comparison or a lookup reads no characters.
const SHARED_KEY_GETTERS: Record<SubstanceRef['kind'], (id: string) => SubstanceKey> = {
  reference: memoize((id) => toSubstanceKey({ kind: 'reference', id })),
  custom: memoize((id) => toSubstanceKey({ kind: 'custom', id })),
};
const getSharedDate = memoize((date: LocalDate) => date);

export function toDatedIngestion(
  record: Ingestion,
  experienceId: string,
  dayStartHour: number,
  isInDailyLog = false,
): DatedIngestion {
  const { substanceRef, time } = record;
  return {
    record,
    experienceId,
    isInDailyLog,
    substanceKey: SHARED_KEY_GETTERS[substanceRef.kind](substanceRef.id),
    timeMs: Date.parse(time),
    date: getSharedDate(getJournalDate(time, dayStartHour)),
    hour: getStoredHour(time),
  };
}

/** Returns the ingestions of an experience or of its draft, oldest first. */
export function toDatedIngestions(
  { id, kind, ingestions }: Pick<Experience, 'id' | 'kind' | 'ingestions'>,
  dayStartHour: number,
): DatedIngestion[] {
  return ingestions
    .map((ingestion) => toDatedIngestion(ingestion, id, dayStartHour, kind === 'dailyLog'))
    .sort((first, second) => first.timeMs - second.timeMs);
}

export function toDatedExperience(record: Experience, dayStartHour: number): DatedExperience {
  const ingestions = toDatedIngestions(record, dayStartHour);
  const firstIngestion = ingestions[0];
  if (firstIngestion === undefined) {
    throw new Error(`Experience ${record.id}: ingestions.length is 0, expected at least 1`);
  }
  return {
    record,
    firstIngestion,
    startMs: firstIngestion.timeMs,
    startDate: firstIngestion.date,
    ingestions,
  };
}

export function listRecords(ingestions: readonly DatedIngestion[]): Ingestion[] {
  return ingestions.map(({ record }) => record);
}

/** Returns the range from the first ingestion to the last. */
export function getIngestionSpan({ startMs, ingestions }: DatedExperience): TimeRange {
  return { startMs, endMs: ingestions.at(-1)?.timeMs ?? startMs };
}

/** True if the ingestions are too far apart for a small chart, and are probably several occasions. */
export function isLongExperience(experience: DatedExperience): boolean {
  return getDurationMs(getIngestionSpan(experience)) >= LONG_EXPERIENCE_MS;
}
