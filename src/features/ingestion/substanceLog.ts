import { toDatedIngestions, type DatedIngestion } from '../../domain/journal/datedRecords';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import type { Unit } from '../../domain/schemas/dose';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { CustomUnit } from '../../domain/schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../../domain/schemas/substanceRef';
import { getPreference } from '../../domain/substances/preferences';
import type { Substance } from '../../domain/substances/substance';

/** The journal data for the substance of the ingestion being entered. */
export interface SubstanceLog extends SubstanceIdentity {
  substanceKey: SubstanceKey;
  /** Undefined if its ID is no longer in the reference. */
  substance: Substance | undefined;
  /** Newest first, without the ingestion being edited. */
  ingestions: readonly DatedIngestion[];
  customUnits: readonly CustomUnit[];
  settingsUnit: Unit;
}

interface UnsavedChanges {
  draft?: ExperienceDraft;
  editedIngestionId?: string;
}

function listSubstanceIngestions(
  { ingestions, settings }: JournalSnapshot,
  substanceKey: SubstanceKey,
  draft: ExperienceDraft | undefined,
): DatedIngestion[] {
  const hasSubstance = (ingestion: DatedIngestion): boolean =>
    ingestion.substanceKey === substanceKey;
  const storedIngestions = ingestions.filter(hasSubstance);
  if (draft === undefined) {
    return storedIngestions;
  }
  const draftIds = new Set([...draft.ingestions.map(({ id }) => id), ...draft.removedIngestionIds]);
  return toDatedIngestions(draft, settings.dayStartHour)
    .reverse()
    .filter(hasSubstance)
    .concat(storedIngestions.filter(({ record }) => !draftIds.has(record.id)))
    .sort((first, second) => second.timeMs - first.timeMs);
}

export function createSubstanceLog(
  journal: JournalSnapshot,
  { substanceRef, substanceName }: SubstanceIdentity,
  { draft, editedIngestionId }: UnsavedChanges = {},
): SubstanceLog {
  const substanceKey = toSubstanceKey(substanceRef);
  const substance = journal.catalog.get(substanceKey);
  return {
    substanceRef,
    substanceName: substance?.name ?? substanceName,
    substanceKey,
    substance,
    ingestions: listSubstanceIngestions(journal, substanceKey, draft).filter(
      ({ record }) => record.id !== editedIngestionId,
    ),
    customUnits: getPreference(journal.substancePreferences, substanceKey).customUnits,
    settingsUnit: journal.settings.defaultUnit,
  };
}
