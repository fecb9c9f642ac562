import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { ConfirmedDeleteButton } from '../../../components/actions/ConfirmedDeleteButton';
import { FormSheet } from '../../../components/forms/FormSheet';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { BaseUnit } from '../../../domain/schemas/dose';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { deleteCustomUnit, saveCustomUnit } from '../../../state/customUnitActions';
import { useFormatter, useStore } from '../../../state/StoreContext';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Notice } from '../../../ui/feedback/Notice';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import type { SubstanceLog } from '../substanceLog';
import type { CountedUnit } from './countedUnits';
import {
  createCustomUnitFormSchema,
  type CustomUnitFields,
  type CustomUnitFormValues,
} from './customUnitForm';
import { AmountFields, DrinkFields } from './strengthFields';
import { getVolumeUnit } from './usualDrinks';

const METHODS = [
  { value: 'drink', label: 'From a drink' },
  { value: 'amount', label: 'Enter amount' },
];

interface CustomUnitFormOptions {
  log: SubstanceLog;
  /** The unit in which the strength is measured when the form opens. */
  initialUnit: BaseUnit;
  /** Without it, the form adds a unit. */
  editedUnit?: CountedUnit;
}

function useCustomUnitForm({
  log,
  initialUnit,
  editedUnit,
}: CustomUnitFormOptions): UseFormReturn<CustomUnitFormValues, unknown, CustomUnitFields> {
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

interface CustomUnitSheetProps extends CustomUnitFormOptions {
  onSaved: (customUnit: CustomUnit) => void;
  onDeleted: (customUnit: CustomUnit) => void;
}

export function CustomUnitSheet({
  onSaved,
  onDeleted,
  ...options
}: CustomUnitSheetProps): ReactNode {
  const { editedUnit } = options;
  const { substance, substanceKey, customUnits } = options.log;
  const storedUnit = customUnits.find(({ id }) => id === editedUnit?.id);
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const form = useCustomUnitForm(options);
  const { control } = form;
  const methodField = useController({ control, name: 'method' }).field;
  const isAlcohol = isMeasuredInEthanol(substance);
  const noun = isAlcohol ? 'drink' : 'unit';
  const StrengthFields = methodField.value === 'drink' ? DrinkFields : AmountFields;

  async function saveUnit(fields: CustomUnitFields): Promise<void> {
    const savedUnit = { id: storedUnit?.id ?? store.createId(), ...fields };
    await saveCustomUnit(store, substanceKey, { original: storedUnit, edited: savedUnit });
    onSaved(savedUnit);
  }

  async function deleteUnit(customUnit: CustomUnit): Promise<void> {
    await deleteCustomUnit(store, substanceKey, customUnit.id);
    onDeleted(customUnit);
    closeSheet();
  }

  return (
    <FormSheet
      title={editedUnit === undefined ? `New ${noun}` : `Edit ${noun}`}
      form={form}
      saveLabel={`Save ${noun}`}
      onSave={saveUnit}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={isAlcohol ? 'Such as bottle or glass' : 'Such as pill, cup or puff'}
        autoCapitalize="none"
      />
      {isAlcohol && (
        <SegmentedControl
          accessibilityLabel="How to set the amount"
          options={METHODS}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      )}
      <StrengthFields control={control} substance={substance} />
      {storedUnit !== undefined && (
        <>
          <Notice message="Entries that you already logged keep their amounts. If you only change the name, totals count them under the new name." />
          <ConfirmedDeleteButton
            label={`Delete ${noun}`}
            confirmTitle={`Delete this ${noun}?`}
            onDelete={() => deleteUnit(storedUnit)}
          />
        </>
      )}
    </FormSheet>
  );
}
