import { listDoseTimes } from '../../domain/ingestion/initialTime';
import { listRecords, type DatedExperience } from '../../domain/journal/datedRecords';
import { listDraftIngestions } from '../../domain/journal/experienceDraft';
import { findExperience, type JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import type { StoreState } from '../../state/storeState';
import { createSubstanceLog, type SubstanceLog } from './substanceLog';

export function getEditedIngestion(request: IngestionSheetRequest): Ingestion | undefined {
  return request.mode === 'draft' || request.mode === 'edit' ? request.ingestion : undefined;
}

export function getDraft(request: IngestionSheetRequest): ExperienceDraft | undefined {
  return request.mode === 'draft' ? request.draft : undefined;
}

function listExperienceIngestions(
  request: IngestionSheetRequest,
  journal: JournalSnapshot,
  targetExperience: DatedExperience | undefined,
): readonly Ingestion[] {
  if (request.mode === 'draft') {
    return listRecords(listDraftIngestions(journal, request.draft));
  }
  const experience =
    request.mode === 'edit' ? findExperience(journal, request.experienceId) : targetExperience;
  return experience === undefined || experience.record.kind === 'dailyLog'
    ? []
    : experience.record.ingestions;
}

/** Returns the stored times of the other doses in the entry's experience, oldest first. */
export function listOtherDoseTimes(
  request: IngestionSheetRequest,
  journal: JournalSnapshot,
  targetExperience: DatedExperience | undefined,
): string[] {
  const editedId = getEditedIngestion(request)?.id;
  const ingestions = listExperienceIngestions(request, journal, targetExperience);
  return listDoseTimes(ingestions.filter(({ id }) => id !== editedId));
}

export function getSubstanceLog(
  request: IngestionSheetRequest,
  { journal, formatter }: StoreState,
  identity: SubstanceIdentity,
): SubstanceLog {
  return createSubstanceLog(journal, identity, {
    countryCode: formatter.countryCode,
    draft: getDraft(request),
    editedIngestionId: getEditedIngestion(request)?.id,
  });
}
