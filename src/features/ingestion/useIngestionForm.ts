import { useCallback, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createResolver } from '../../components/forms/createResolver';
import { findTargetExperience } from '../../domain/ingestion/entryTarget';
import { getInitialTime } from '../../domain/ingestion/initialTime';
import { listRecords } from '../../domain/journal/datedRecords';
import { listDraftIngestions } from '../../domain/journal/experienceDraft';
import {
  findSubstanceIdentity,
  type SubstanceIdentity,
} from '../../domain/journal/substanceIdentity';
import { getFirstDose, resolveDose } from '../../domain/pins/pins';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { useServices } from '../../services/ServicesContext';
import { findDraft } from '../../state/draftActions';
import type { Store } from '../../state/store';
import { useFormatter, useStore } from '../../state/StoreContext';
import type { StoreState } from '../../state/storeState';
import {
  createIngestionFormValues,
  toDoseFormValues,
  toIngestionFormValues,
  type IngestionFormValues,
} from './form/ingestionForm';
import { createIngestionFormSchema } from './form/ingestionFormSchema';
import { getEditedIngestion, getSubstanceLog } from './request';

function createEmptyValues(
  request: IngestionSheetRequest,
  state: StoreState,
  identity: SubstanceIdentity,
): IngestionFormValues {
  const { journal } = state;
  const log = getSubstanceLog(request, state, identity);
  if (request.mode === 'draft') {
    const { draft } = request;
    const { date } = draft;
    const experience = {
      id: draft.id,
      ingestions: listRecords(listDraftIngestions(journal, draft)),
    };
    return createIngestionFormValues(log, getInitialTime(journal, { experience, date }, state));
  }
  const { entryTarget, date } = request.mode === 'log' ? request : {};
  const experience = findTargetExperience(journal, entryTarget)?.record;
  return createIngestionFormValues(log, getInitialTime(journal, { experience, date }, state));
}

/** Returns undefined if `request` names no substance. */
function getRequestedValues(
  request: IngestionSheetRequest,
  state: StoreState,
): IngestionFormValues | undefined {
  if (request.mode === 'draft' || request.mode === 'edit') {
    return request.ingestion && toIngestionFormValues(request.ingestion, state.formatter);
  }
  const pinnedDose =
    request.mode === 'pin' ? request.dose : request.pin && getFirstDose(request.pin);
  if (pinnedDose !== undefined) {
    return toDoseFormValues(resolveDose(state.journal, pinnedDose), state.formatter);
  }
  const substanceKey = request.mode === 'log' ? request.substanceKey : undefined;
  const identity = substanceKey && findSubstanceIdentity(state.journal, substanceKey);
  return identity && createEmptyValues(request, state, identity);
}

interface InitialState {
  ingestionId: string;
  defaultValues: IngestionFormValues | undefined;
  isRecovered: boolean;
}

function getInitialState(request: IngestionSheetRequest, store: Store): InitialState {
  const draftId = 'ingestionDraftId' in request ? request.ingestionDraftId : undefined;
  const ingestionId = draftId ?? getEditedIngestion(request)?.id ?? store.createId();
  const storedDraft = findDraft(store, 'ingestion', ingestionId);
  return {
    ingestionId,
    defaultValues: storedDraft?.values ?? getRequestedValues(request, store.getState()),
    isRecovered: storedDraft !== undefined,
  };
}

export type IngestionForm = UseFormReturn<IngestionFormValues, unknown, Ingestion>;

interface IngestionFormResult {
  form: IngestionForm;
  ingestionId: string;
  isRecovered: boolean;
  hasChanges: boolean;
  /** While false, the form has no values. */
  hasSubstance: boolean;
  selectFirstSubstance: (identity: SubstanceIdentity) => void;
}

export function useIngestionForm(request: IngestionSheetRequest): IngestionFormResult {
  const store = useStore();
  const { clock } = useServices();
  const { timeZone, decimalSeparator } = useFormatter();
  const [{ ingestionId, defaultValues, isRecovered }] = useState(() =>
    getInitialState(request, store),
  );

  const form: IngestionForm = useForm({
    defaultValues,
    resolver: createResolver(() =>
      createIngestionFormSchema({
        ingestionId,
        nowMs: clock.getNowMs(),
        timeZone,
        decimalSeparator,
      }),
    ),
  });
  const selectFirstSubstance = useCallback(
    (identity: SubstanceIdentity) =>
      form.reset(createEmptyValues(request, store.getState(), identity)),
    [form, request, store],
  );
  return {
    form,
    ingestionId,
    isRecovered,
    hasChanges: form.formState.isDirty || isRecovered,
    hasSubstance: form.formState.defaultValues?.substanceRef !== undefined,
    selectFirstSubstance,
  };
}
