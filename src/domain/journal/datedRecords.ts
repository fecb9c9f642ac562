import { memoize } from '../../lib/memoize';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey, type SubstanceKey, type SubstanceRef } from '../schemas/substanceRef';
import type { LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/localTime';

/** An ingestion with the values that loops over the journal need, computed once. */
export interface DatedIngestion {
  record: Ingestion;
  experienceId: string;
  substanceKey: SubstanceKey;
  timeMs: number;
  date: LocalDate;
}

export interface DatedExperience {
  record: Experience;
  firstIngestion: DatedIngestion;
  startMs: number;
  startDate: LocalDate;
  /** Oldest first. */
  ingestions: readonly DatedIngestion[];
}

/** Equal keys share one string, so that a lookup in a set or map compares no characters. */
const getSharedSubstanceKey = memoize((kind: SubstanceRef['kind']) =>
  memoize((id: string) => toSubstanceKey({ kind, id })),
);

export function toDatedIngestion(
  record: Ingestion,
  experienceId: string,
  timeZone: string,
): DatedIngestion {
  const timeMs = Date.parse(record.time);
  return {
    record,
    experienceId,
    substanceKey: getSharedSubstanceKey(record.substanceRef.kind)(record.substanceRef.id),
    timeMs,
    date: getLocalDate(timeMs, timeZone),
  };
}

/** Returns the ingestions of an experience or of its draft, oldest first. */
export function toDatedIngestions(
  { id, ingestions }: Pick<Experience, 'id' | 'ingestions'>,
  timeZone: string,
): DatedIngestion[] {
  return ingestions
    .map((ingestion) => toDatedIngestion(ingestion, id, timeZone))
    .sort((first, second) => first.timeMs - second.timeMs);
}

export function toDatedExperience(record: Experience, timeZone: string): DatedExperience {
  const ingestions = toDatedIngestions(record, timeZone);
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
