import {
  createFormValues,
  toFormValues,
  type IngestionFormValues,
} from '../../domain/ingestion/ingestionForm';
import { getInitialTime } from '../../domain/ingestion/initialTime';
import {
  createSubstanceLog,
  findSubstanceIdentity,
  type SubstanceIdentity,
  type SubstanceLog,
} from '../../domain/ingestion/substanceLog';
import { listDraftIngestions } from '../../domain/journal/experienceDraft';
import { findExperience, type JournalSnapshot } from '../../domain/journal/snapshot';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import type { StoreState } from '../../state/storeState';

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

export function createEmptyValues(
  request: IngestionSheetRequest,
  { journal, nowMs }: StoreState,
  identity: SubstanceIdentity,
): IngestionFormValues {
  const log = getSubstanceLog(request, journal, identity);
  if (request.mode === 'draft') {
    const { draft, date } = request;
    const experience = { id: draft.id, ingestions: listDraftIngestions(journal, draft) };
    return createFormValues(log, getInitialTime(journal, { experience, date }, nowMs));
  }
  const { experienceId } = request;
  const experience =
    experienceId === undefined ? undefined : findExperience(journal, experienceId)?.record;
  return createFormValues(log, getInitialTime(journal, { experience }, nowMs));
}

/** Returns undefined if `request` names no substance. */
export function getInitialValues(
  request: IngestionSheetRequest,
  state: StoreState,
): IngestionFormValues | undefined {
  if (request.mode !== 'log') {
    return request.ingestion && toFormValues(request.ingestion, state.formatter);
  }
  const identity =
    request.substanceKey && findSubstanceIdentity(state.journal, request.substanceKey);
  return identity && createEmptyValues(request, state, identity);
}
