import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { createSubstanceLog, type SubstanceLog } from './substanceLog';

export function getEditedIngestion(request: IngestionSheetRequest): Ingestion | undefined {
  return request.mode === 'log' ? undefined : request.ingestion;
}

export function getDraft(request: IngestionSheetRequest): ExperienceDraft | undefined {
  return request.mode === 'draft' ? request.draft : undefined;
}

export function getSubstanceLog(
  request: IngestionSheetRequest,
  journal: JournalSnapshot,
  identity: SubstanceIdentity,
): SubstanceLog {
  return createSubstanceLog(journal, identity, {
    draft: getDraft(request),
    editedIngestionId: getEditedIngestion(request)?.id,
  });
}
