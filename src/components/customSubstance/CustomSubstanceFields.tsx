import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { UNITS } from '../../domain/schemas/dose';
import { Chip } from '../../ui/Chip';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { DurationField } from './DurationField';
import { GroupField } from './GroupField';
import type { CustomSubstanceForm } from './useCustomSubstanceForm';

export function CustomSubstanceFields({
  control,
}: Pick<CustomSubstanceForm, 'control'>): ReactNode {
  const unitField = useController({ control, name: 'defaultUnit' }).field;
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCorrect={false} />
      <Section title="Default unit">
        <Row role="radiogroup" aria-label="Default unit" gap="sm" canWrap>
          {UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={unit}
              isSelected={unit === unitField.value}
              onPress={() => unitField.onChange(unit)}
            />
          ))}
        </Row>
      </Section>
      <GroupField control={control} />
      <DurationField control={control} />
    </>
  );
}
