import { useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import type { IngestionFormValues } from './form/ingestionForm';
import { previewIngestion } from './form/ingestionFormSchema';
import { getSubstanceLog } from './request';
import type { SubstanceLog } from './substanceLog';
import type { IngestionForm } from './useIngestionForm';

export interface IngestionFormStateOptions {
  request: IngestionSheetRequest;
  form: IngestionForm;
  ingestionId: string;
}

/** The ingestion being entered, as the pages of the sheet read and change it. */
export interface IngestionFormState extends Omit<IngestionFormStateOptions, 'ingestionId'> {
  values: IngestionFormValues;
  setValues: (values: IngestionFormValues) => void;
  log: SubstanceLog;
  /** What `values` describe so far. It has not been validated. */
  preview: Ingestion;
}

export function useIngestionFormState({
  request,
  form,
  ingestionId,
}: IngestionFormStateOptions): IngestionFormState {
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const { timeZone, decimalSeparator } = useFormatter();
  const { control } = form;
  const { isSubmitted } = useFormState({ control });
  const values = useWatch({ control, compute: (current: IngestionFormValues) => current });

  // The form copies `substanceRef` on each keystroke, and creating the log reads the whole journal.
  const { kind, id } = values.substanceRef;
  const { substanceName } = values;
  const log = useMemo(
    () => getSubstanceLog(request, journal, { substanceRef: { kind, id }, substanceName }),
    [request, journal, kind, id, substanceName],
  );

  return {
    request,
    form,
    values,
    setValues: (nextValues) =>
      form.setValues(nextValues, { shouldDirty: true, shouldValidate: isSubmitted }),
    log,
    preview: previewIngestion(values, { ingestionId, nowMs, timeZone, decimalSeparator }),
  };
}
