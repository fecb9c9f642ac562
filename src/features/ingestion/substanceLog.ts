import { type DatedIngestion } from '../../domain/journal/datedRecords';
import { overlayDraft } from '../../domain/journal/experienceDraft';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import type { Unit } from '../../domain/schemas/dose';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { CustomUnit } from '../../domain/schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey } from '../../domain/schemas/substanceRef';
import { getNameAfterSave } from '../../domain/substances/brandNames';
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

export function createSubstanceLog(
  journal: JournalSnapshot,
  { substanceRef, substanceName }: SubstanceIdentity,
  { draft, editedIngestionId }: UnsavedChanges = {},
): SubstanceLog {
  const substanceKey = toSubstanceKey(substanceRef);
  const substance = journal.catalog.get(substanceKey);
  const isListed = (ingestion: DatedIngestion): boolean =>
    ingestion.substanceKey === substanceKey && ingestion.record.id !== editedIngestionId;
  return {
    substanceRef,
    substanceName: getNameAfterSave(journal, { substanceRef, substanceName }),
    substanceKey,
    substance,
    ingestions: overlayDraft(journal, journal.ingestions.filter(isListed), draft).filter(isListed),
    customUnits: getPreference(journal.substancePreferences, substanceKey).customUnits,
    settingsUnit: journal.settings.defaultUnit,
  };
}
