import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ConfirmedDeleteButton } from '../../../components/actions/ConfirmedDeleteButton';
import { FormSheet } from '../../../components/forms/FormSheet';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { deleteCustomUnit, saveCustomUnit } from '../../../state/customUnitActions';
import { useStore } from '../../../state/StoreContext';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Notice } from '../../../ui/feedback/Notice';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import type { CustomUnitFields } from './customUnitForm';
import { AmountFields, DrinkFields } from './strengthFields';
import { useCustomUnitForm, type CustomUnitFormOptions } from './useCustomUnitForm';

const METHODS = [
  { value: 'drink', label: 'From a drink' },
  { value: 'amount', label: 'Enter amount' },
];

interface CustomUnitSheetProps extends CustomUnitFormOptions {
  onSaved: (customUnit: CustomUnit) => void;
  onDeleted?: () => void;
}

export function CustomUnitSheet({
  onSaved,
  onDeleted,
  ...options
}: CustomUnitSheetProps): ReactNode {
  const { editedUnit } = options;
  const { substance, substanceKey } = options.log;
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const form = useCustomUnitForm(options);
  const { control } = form;
  const methodField = useController({ control, name: 'method' }).field;
  const isAlcohol = isMeasuredInEthanol(substance);
  const StrengthFields = methodField.value === 'drink' ? DrinkFields : AmountFields;

  async function saveUnit(fields: CustomUnitFields): Promise<void> {
    const savedUnit = { id: editedUnit?.id ?? store.createId(), ...fields };
    await saveCustomUnit(store, substanceKey, { original: editedUnit, edited: savedUnit });
    onSaved(savedUnit);
  }

  async function deleteUnit(customUnitId: string): Promise<void> {
    await deleteCustomUnit(store, substanceKey, customUnitId);
    onDeleted?.();
    closeSheet();
  }

  return (
    <FormSheet
      title={editedUnit === undefined ? 'New unit' : 'Edit unit'}
      form={form}
      saveLabel="Save unit"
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
      {editedUnit !== undefined && (
        <>
          <Notice message="Entries that you already logged keep their amounts. If you only rename the unit, totals count them under the new name." />
          <ConfirmedDeleteButton
            label="Delete unit"
            confirmTitle="Delete this unit?"
            onDelete={() => deleteUnit(editedUnit.id)}
          />
        </>
      )}
    </FormSheet>
  );
}
