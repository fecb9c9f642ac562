import { getInitialTime } from '../../domain/ingestion/initialTime';
import { listDraftIngestions } from '../../domain/journal/experienceDraft';
import { findExperience } from '../../domain/journal/snapshot';
import {
  findSubstanceIdentity,
  type SubstanceIdentity,
} from '../../domain/journal/substanceIdentity';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import type { StoreState } from '../../state/storeState';
import {
  createIngestionFormValues,
  toIngestionFormValues,
  type IngestionFormValues,
} from './form/ingestionForm';
import { getSubstanceLog } from './request';

export function createEmptyValues(
  request: IngestionSheetRequest,
  state: StoreState,
  identity: SubstanceIdentity,
): IngestionFormValues {
  const { journal } = state;
  const log = getSubstanceLog(request, journal, identity);
  if (request.mode === 'draft') {
    const { draft, date } = request;
    const experience = { id: draft.id, ingestions: listDraftIngestions(journal, draft) };
    return createIngestionFormValues(log, getInitialTime(journal, { experience, date }, state));
  }
  const { experienceId } = request;
  const experience =
    experienceId === undefined ? undefined : findExperience(journal, experienceId)?.record;
  return createIngestionFormValues(log, getInitialTime(journal, { experience }, state));
}

/** Returns undefined if `request` names no substance. */
export function getInitialValues(
  request: IngestionSheetRequest,
  state: StoreState,
): IngestionFormValues | undefined {
  if (request.mode !== 'log') {
    return request.ingestion && toIngestionFormValues(request.ingestion, state.formatter);
  }
  const identity =
    request.substanceKey && findSubstanceIdentity(state.journal, request.substanceKey);
  return identity && createEmptyValues(request, state, identity);
}
