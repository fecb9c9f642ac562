import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ETHANOL_GRAMS } from '../../../domain/dose/ethanol';
import type { Substance } from '../../../domain/substances/substance';
import { formatExactAmount, formatStandardDrinks } from '../../../locale/amountLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { Notice } from '../../../ui/feedback/Notice';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Column, Row } from '../../../ui/layout';
import { useFontScale } from '../../../ui/useFontScale';
import { BaseUnitChips } from './BaseUnitChips';
import {
  previewEthanolGrams,
  type CustomUnitFields,
  type CustomUnitFormValues,
} from './customUnitForm';

const MIN_FIELD_WIDTH = 100;

const VOLUME_UNITS = [
  { value: 'mL', label: 'mL' },
  { value: 'oz', label: 'US fl oz' },
];

interface StrengthFieldsProps {
  control: Control<CustomUnitFormValues, unknown, CustomUnitFields>;
  substance: Substance | undefined;
}

export function AmountFields({ control, substance }: StrengthFieldsProps): ReactNode {
  const unitField = useController({ control, name: 'baseUnit' }).field;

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
      <BaseUnitChips substance={substance} value={unitField.value} onChange={unitField.onChange} />
    </>
  );
}

export function DrinkFields({ control }: StrengthFieldsProps): ReactNode {
  const formatter = useFormatter();
  const unitField = useController({ control, name: 'volumeUnit' }).field;
  const fieldStyle = { minWidth: MIN_FIELD_WIDTH * useFontScale() };
  const grams = useWatch({
    control,
    compute: (values: CustomUnitFormValues) =>
      previewEthanolGrams(values, formatter.decimalSeparator),
  });
  return (
    <>
      <Row gap="md" align="flex-start" canWrap>
        <Column isFlexible style={fieldStyle}>
          <FormTextField
            control={control}
            name="volume"
            label={`Volume (${unitField.value})`}
            keyboardType="decimal-pad"
          />
        </Column>
        <Column isFlexible style={fieldStyle}>
          <FormTextField
            control={control}
            name="percentByVolume"
            label="Strength (%)"
            keyboardType="decimal-pad"
          />
        </Column>
      </Row>
      <Row role="radiogroup" aria-label="Unit of volume" gap="sm">
        {VOLUME_UNITS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === unitField.value}
            onPress={() => unitField.onChange(value)}
          />
        ))}
      </Row>
      {grams === null ? (
        <Notice icon={Calculator} message="Strength is the alcohol by volume on the label." />
      ) : (
        <Notice
          tone="accent"
          icon={Calculator}
          title={`${formatExactAmount(grams, ETHANOL_GRAMS, formatter)} in one`}
          message={formatStandardDrinks(grams, ETHANOL_GRAMS, formatter) ?? undefined}
        />
      )}
    </>
  );
}
