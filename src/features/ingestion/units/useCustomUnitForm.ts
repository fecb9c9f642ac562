import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { BaseUnit } from '../../../domain/schemas/dose';
import { useFormatter } from '../../../state/StoreContext';
import type { SubstanceLog } from '../substanceLog';
import type { CountedUnit } from './countedUnits';
import {
  createCustomUnitFormSchema,
  type CustomUnitFields,
  type CustomUnitFormValues,
} from './customUnitForm';
import { getVolumeUnit } from './usualDrinks';

export type CustomUnitForm = UseFormReturn<CustomUnitFormValues, unknown, CustomUnitFields>;

export interface CustomUnitFormOptions {
  log: SubstanceLog;
  /** The unit in which the strength is measured when the form opens. */
  initialUnit: BaseUnit;
  /** Without it, the form adds a unit. */
  editedUnit?: CountedUnit;
}

export function useCustomUnitForm({
  log,
  initialUnit,
  editedUnit,
}: CustomUnitFormOptions): CustomUnitForm {
  const formatter = useFormatter();
  const otherUnits = log.customUnits.filter(({ id }) => id !== editedUnit?.id);
  const drink = editedUnit?.drink;
  const isDrink =
    editedUnit === undefined ? isMeasuredInEthanol(log.substance) : drink !== undefined;
  const formatInput = (value: number | null = null): string =>
    value === null ? '' : formatter.formatNumber(value);
  return useForm({
    resolver: zodResolver(createCustomUnitFormSchema(otherUnits, formatter.decimalSeparator)),
    defaultValues: {
      name: editedUnit?.name ?? '',
      method: isDrink ? 'drink' : 'amount',
      amountPerUnit: formatInput(editedUnit?.amountPerUnit),
      baseUnit: { unit: initialUnit.unit, doseBasis: initialUnit.doseBasis },
      volume: formatInput(drink?.volume),
      volumeUnit: drink?.volumeUnit ?? getVolumeUnit(log.countryCode),
      percentByVolume: formatInput(drink?.percentByVolume),
    },
  });
}
