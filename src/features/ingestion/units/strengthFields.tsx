import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Substance } from '../../../domain/substances/substance';
import { formatAmount } from '../../../locale/doseLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Notice } from '../../../ui/feedback/Notice';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Column, Row } from '../../../ui/layout';
import { previewEthanolGrams, type CustomUnitFormValues } from './customUnitForm';
import { UnitChips } from './UnitChips';
import type { CustomUnitForm } from './useCustomUnitForm';

interface StrengthFieldsProps extends Pick<CustomUnitForm, 'control'> {
  substance: Substance | undefined;
}

export function AmountFields({ control, substance }: StrengthFieldsProps): ReactNode {
  const unitField = useController({ control, name: 'unit' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="amountPerUnit"
        label="Amount in one"
        placeholder="Unknown"
        hint="Leave empty if you don’t know the strength."
        keyboardType="decimal-pad"
      />
      <UnitChips
        label="Measured in"
        substance={substance}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </>
  );
}

export function DrinkFields({ control, substance }: StrengthFieldsProps): ReactNode {
  const formatter = useFormatter();
  const grams = useWatch({
    control,
    compute: (values: CustomUnitFormValues) =>
      previewEthanolGrams(values, formatter.decimalSeparator),
  });
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField
            control={control}
            name="volumeMilliliters"
            label="Volume (mL)"
            keyboardType="decimal-pad"
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="percentByVolume"
            label="Strength (%)"
            keyboardType="decimal-pad"
          />
        </Column>
      </Row>
      {grams === null ? (
        <Notice icon={Calculator} message="Strength is the alcohol by volume on the label." />
      ) : (
        <Notice
          tone="accent"
          icon={Calculator}
          title={`${formatAmount({ dose: grams, unit: 'g' }, substance, formatter)} in one`}
        />
      )}
    </>
  );
}
