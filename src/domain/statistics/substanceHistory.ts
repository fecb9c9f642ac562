import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listEntriesOf, type JournalEntry } from '../journal/journalEntries';
import type { SubstanceKey } from '../schemas/substanceRef';
import { getBreakSummary } from '../streak/breaks';
import type { StreakSummary } from '../streak/streak';

interface SubstanceHistory {
  /** Newest first, with the upcoming ones. */
  entries: JournalEntry[];
  /** Newest first. */
  pastIngestions: DatedIngestion[];
  /** The gaps between its days with use. Null without a past ingestion. */
  breaks: StreakSummary | null;
}

export function getSubstanceHistory(
  history: JournalHistory,
  substanceKey: SubstanceKey,
): SubstanceHistory {
  const hasSubstance = (ingestion: DatedIngestion): boolean =>
    ingestion.substanceKey === substanceKey;
  const pastIngestions = history.pastIngestions.filter(hasSubstance);
  return {
    entries: listEntriesOf(history, history.ingestions.filter(hasSubstance)),
    pastIngestions,
    breaks: getBreakSummary(history, substanceKey),
  };
}
