import type { DatedExperience, DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import { listPastIngestions } from '../journal/sortedRecords';
import type { SubstanceKey } from '../schemas/substanceRef';
import { listStreaks, listUseDates, summarizeStreaks, type StreakSummary } from '../streak/streak';
import { getLocalDate } from '../time/localTime';

interface SubstanceHistory {
  /** Newest first, with the upcoming ones. */
  experiences: DatedExperience[];
  /** Newest first. */
  pastIngestions: DatedIngestion[];
  /** The gaps between its days with use. Null without a past ingestion. */
  breaks: StreakSummary | null;
}

export function getSubstanceHistory(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  nowMs: number,
): SubstanceHistory {
  const ingestions = journal.ingestions.filter(
    (ingestion) => ingestion.substanceKey === substanceKey,
  );
  const pastIngestions = listPastIngestions(ingestions, nowMs);
  const experienceIds = new Set(ingestions.map(({ experienceId }) => experienceId));
  const useDates = listUseDates(ingestions, nowMs, (key) => key === substanceKey);
  const today = getLocalDate(nowMs, journal.timeZone);
  return {
    experiences: journal.experiences.filter(({ record }) => experienceIds.has(record.id)),
    pastIngestions,
    breaks: summarizeStreaks(listStreaks(useDates, today), pastIngestions[0]?.timeMs ?? null),
  };
}
