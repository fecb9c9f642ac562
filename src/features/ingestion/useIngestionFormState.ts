import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { Ingestion } from '../../domain/schemas/ingestion';
import { getPreference } from '../../domain/substances/preferences';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import type { IngestionFormValues } from './form/ingestionForm';
import { previewIngestion } from './form/ingestionFormSchema';
import { getSubstanceLog } from './request';
import type { SubstanceLog } from './substanceLog';
import type { IngestionForm } from './useIngestionForm';

export interface IngestionFormStateOptions {
  request: IngestionSheetRequest;
  form: IngestionForm;
  ingestionId: string;
  /** The form started from a stored draft, so it has changes without being touched. */
  isRecovered: boolean;
}

/** The ingestion being entered, as the pages of the sheet read and change it. */
export interface IngestionFormState extends IngestionFormStateOptions {
  values: IngestionFormValues;
  setValues: (values: IngestionFormValues) => void;
  log: SubstanceLog;
  /** What `values` describe so far. It has not been validated. */
  preview: Ingestion;
}

export function useIngestionFormState(options: IngestionFormStateOptions): IngestionFormState {
  const { request, form, ingestionId } = options;
  const store = useStore();
  const preferences = useStoreState((state) => state.journal.substancePreferences);
  const nowMs = useStoreState((state) => state.nowMs);
  const { timeZone, decimalSeparator } = useFormatter();
  const { control } = form;
  const values = useWatch({ control, compute: (current: IngestionFormValues) => current });

  // The log is read once for each substance, so it never counts the ingestion that the sheet saves.
  // The form copies `substanceRef` on each keystroke, so the dependencies are its fields.
  const { kind, id } = values.substanceRef;
  const { substanceName } = values;
  const initialLog = useMemo(
    () =>
      getSubstanceLog(request, store.getState(), {
        substanceRef: { kind, id },
        substanceName,
      }),
    [request, store, kind, id, substanceName],
  );
  const log = useMemo(() => {
    const { customUnits } = getPreference(preferences, initialLog.substanceKey);
    return { ...initialLog, customUnits };
  }, [initialLog, preferences]);

  return {
    ...options,
    values,
    setValues(nextValues) {
      const hasError = form.getFieldState('route').invalid || form.getFieldState('amount').invalid;
      form.setValues(nextValues, { shouldDirty: true, shouldValidate: hasError });
    },
    log,
    preview: previewIngestion(values, { ingestionId, nowMs, timeZone, decimalSeparator }),
  };
}
