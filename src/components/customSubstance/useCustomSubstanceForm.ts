import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { CustomSubstanceInput, CustomSubstance } from '../../domain/schemas/customSubstance';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import {
  createCustomSubstanceFormSchema,
  toCustomSubstanceFormValues,
  type CustomSubstanceFormValues,
} from './customSubstanceForm';

export type CustomSubstanceForm = UseFormReturn<
  CustomSubstanceFormValues,
  unknown,
  CustomSubstanceInput
>;

/** `initialValues` is a stored substance, or the fields that are known of a new one. */
export function useCustomSubstanceForm(
  initialValues: Partial<CustomSubstance>,
): CustomSubstanceForm {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const defaultUnit = useStoreState((state) => state.journal.settings.defaultUnit);
  return useForm({
    resolver: zodResolver(
      createCustomSubstanceFormSchema(catalog, formatter.decimalSeparator, initialValues.id),
    ),
    defaultValues: toCustomSubstanceFormValues(
      { name: '', defaultUnit, group: null, totalDuration: null, ...initialValues },
      formatter,
    ),
  });
}
