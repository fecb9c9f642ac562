import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/useAsyncAction';
import { useConfirm } from '../../../components/useConfirm';
import type { CustomUnitFields } from '../../../domain/dose/customUnitForm';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { deleteCustomUnit, saveCustomUnit } from '../../../state/customUnitActions';
import { useStore } from '../../../state/StoreContext';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { AmountFields, DrinkFields } from './strengthFields';
import { useCustomUnitForm, type CustomUnitFormOptions } from './useCustomUnitForm';

const METHODS = [
  { value: 'drink', label: 'From a drink' },
  { value: 'amount', label: 'Enter amount' },
];

const DELETE_CONFIRMATION = {
  title: 'Delete this unit?',
  message: 'Entries that you logged with it stay as they are.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
  isDestructive: true,
};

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
  const confirm = useConfirm();
  const { close } = useCurrentSheet();
  const form = useCustomUnitForm(options);
  const { control } = form;
  const method = useController({ control, name: 'method' }).field;
  const isAlcohol = isMeasuredInEthanol(substance);
  const StrengthFields = method.value === 'drink' ? DrinkFields : AmountFields;

  async function saveUnit(fields: CustomUnitFields): Promise<void> {
    const savedUnit = { id: editedUnit?.id ?? store.createId(), ...fields };
    await saveCustomUnit(store, substanceKey, savedUnit);
    onSaved(savedUnit);
  }

  const deleteUnit = useAsyncAction(async (customUnitId: string) => {
    if (await confirm(DELETE_CONFIRMATION)) {
      await deleteCustomUnit(store, substanceKey, customUnitId);
      onDeleted?.();
      close();
    }
  }, DELETE_FAILURE_MESSAGE);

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
          value={method.value}
          onChange={method.onChange}
        />
      )}
      <StrengthFields control={control} substance={substance} />
      {editedUnit !== undefined && (
        <>
          <Notice message="Entries that you already logged keep their amounts." />
          <Button
            variant="destructiveText"
            icon={Trash}
            label="Delete unit"
            onPress={() => deleteUnit.run(editedUnit.id)}
          />
        </>
      )}
    </FormSheet>
  );
}
