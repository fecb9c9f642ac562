import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { useServices } from '../../services/ServicesContext';
import { useFormatter, useStore } from '../../state/StoreContext';
import type { IngestionFormValues } from './form/ingestionForm';
import { createIngestionFormSchema } from './form/ingestionFormSchema';
import { getInitialValues } from './initialValues';
import { getEditedIngestion } from './request';

export type IngestionForm = UseFormReturn<IngestionFormValues, unknown, Ingestion>;

/** If `request` names no substance, the form has no values until it is reset with one. */
export function useIngestionForm(request: IngestionSheetRequest): {
  form: IngestionForm;
  ingestionId: string;
} {
  const store = useStore();
  const { clock } = useServices();
  const { timeZone, decimalSeparator } = useFormatter();
  const editedIngestion = getEditedIngestion(request);
  const [ingestionId] = useState(() => editedIngestion?.id ?? store.createId());
  const [defaultValues] = useState(() => getInitialValues(request, store.getState()));

  const form: IngestionForm = useForm({
    defaultValues,
    // The schema is created for each validation, so that "Now" is the time of saving.
    resolver: (values, context, options) => {
      const schema = createIngestionFormSchema({
        ingestionId,
        nowMs: clock.getNowMs(),
        timeZone,
        decimalSeparator,
      });
      return zodResolver(schema)(values, context, options);
    },
  });
  return { form, ingestionId };
}
