import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { BaseUnit } from '../../../domain/schemas/dose';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { useFormatter } from '../../../state/StoreContext';
import type { SubstanceLog } from '../substanceLog';
import {
  createCustomUnitFormSchema,
  type CustomUnitFields,
  type CustomUnitFormValues,
} from './customUnitForm';

export type CustomUnitForm = UseFormReturn<CustomUnitFormValues, unknown, CustomUnitFields>;

export interface CustomUnitFormOptions {
  log: SubstanceLog;
  /** The unit in which the strength is measured when the form opens. */
  initialUnit: BaseUnit;
  /** Without it, the form adds a unit. */
  editedUnit?: CustomUnit;
}

export function useCustomUnitForm({
  log,
  initialUnit,
  editedUnit,
}: CustomUnitFormOptions): CustomUnitForm {
  const formatter = useFormatter();
  const otherUnits = log.customUnits.filter(({ id }) => id !== editedUnit?.id);
  const amountPerUnit = editedUnit?.amountPerUnit ?? null;
  return useForm({
    resolver: zodResolver(createCustomUnitFormSchema(otherUnits, formatter.decimalSeparator)),
    defaultValues: {
      name: editedUnit?.name ?? '',
      method: editedUnit === undefined && isMeasuredInEthanol(log.substance) ? 'drink' : 'amount',
      amountPerUnit: amountPerUnit === null ? '' : formatter.formatNumber(amountPerUnit),
      baseUnit: { unit: initialUnit.unit, doseBasis: initialUnit.doseBasis },
      volumeMilliliters: '',
      percentByVolume: '',
    },
  });
}
