import type { DatedIngestion } from '../../domain/journal/datedRecords';
import { overlayDraft } from '../../domain/journal/experienceDraft';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import { listIngestionsOnDates } from '../../domain/journal/sortedRecords';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import type { Unit } from '../../domain/schemas/dose';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { CustomUnit } from '../../domain/schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../../domain/schemas/substanceRef';
import { getNameAfterSave } from '../../domain/substances/brandNames';
import { listCustomUnits } from '../../domain/substances/preferences';
import type { Substance } from '../../domain/substances/substance';
import { DAY_MS } from '../../domain/time/durations';
import type { LocalDate } from '../../domain/time/localDate';
import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import { memoize } from '../../lib/memoize';

const MAX_DAY_COUNT = 30;

/** The journal data for the substance of the ingestion being entered. */
export interface SubstanceLog extends SubstanceIdentity {
  substanceKey: SubstanceKey;
  /** Undefined if its ID is no longer in the reference. */
  substance: Substance | undefined;
  /** Those of the latest days with the substance, newest first, without the one being edited. */
  ingestions: readonly DatedIngestion[];
  /** As `ingestions`, for the latest days up to `timeMs`. */
  listIngestionsUntil: (timeMs: number) => readonly DatedIngestion[];
  customUnits: readonly CustomUnit[];
  settingsUnit: Unit;
  countryCode: string;
}

interface SubstanceLogOptions {
  countryCode: string;
  draft?: ExperienceDraft;
  editedIngestionId?: string;
}

/** Reads the last `MAX_DAY_COUNT` days with the substance among `loggedDays` before `endIndex`. */
function listLatestIngestions(
  { loggedDays, ingestions }: JournalSnapshot,
  substanceKey: SubstanceKey,
  endIndex: number,
): DatedIngestion[] {
  const dates: LocalDate[] = [];
  for (let index = endIndex - 1; index >= 0 && dates.length < MAX_DAY_COUNT; index--) {
    const day = loggedDays[index];
    if (day?.substanceKeys.includes(substanceKey)) {
      dates.push(day.date);
    }
  }
  return dates
    .flatMap((date) => listIngestionsOnDates(ingestions, { startDate: date, endDate: date }))
    .filter((ingestion) => ingestion.substanceKey === substanceKey)
    .sort((first, second) => second.timeMs - first.timeMs);
}

export function createSubstanceLog(
  journal: JournalSnapshot,
  { substanceRef, substanceName }: SubstanceIdentity,
  { countryCode, draft, editedIngestionId }: SubstanceLogOptions,
): SubstanceLog {
  const substanceKey = toSubstanceKey(substanceRef);
  const substance = journal.catalog.get(substanceKey);
  const isListed = (ingestion: DatedIngestion): boolean =>
    ingestion.substanceKey === substanceKey && ingestion.record.id !== editedIngestionId;
  const listIngestionsBefore = memoize((endIndex: number) =>
    overlayDraft(journal, listLatestIngestions(journal, substanceKey, endIndex), draft).filter(
      isListed,
    ),
  );
  // In no zone is the journal date of an instant more than one day after its UTC date.
  const countDaysUntil = (timeMs: number): number =>
    findPartitionIndex(journal.loggedDays, ({ date }) => Date.parse(date) <= timeMs + DAY_MS);
  return {
    substanceRef,
    substanceName: getNameAfterSave(journal, { substanceRef, substanceName }),
    substanceKey,
    substance,
    ingestions: listIngestionsBefore(journal.loggedDays.length),
    listIngestionsUntil: (timeMs) => listIngestionsBefore(countDaysUntil(timeMs)),
    customUnits: listCustomUnits(journal, substanceKey),
    settingsUnit: journal.settings.defaultUnit,
    countryCode,
  };
}
