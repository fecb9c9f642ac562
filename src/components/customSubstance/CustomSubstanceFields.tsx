import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CardList } from '../../ui/Card';
import { FormTextField } from '../../ui/fields/FormTextField';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/Section';
import { OptionRow } from '../forms/OptionRow';
import { UNIT_OPTIONS } from '../substance/unitOptions';
import { DurationField } from './DurationField';
import { GROUP_OPTIONS } from './groupOptions';
import type { CustomSubstanceForm } from './useCustomSubstanceForm';

export function CustomSubstanceFields({
  control,
}: Pick<CustomSubstanceForm, 'control'>): ReactNode {
  const unitField = useController({ control, name: 'defaultUnit' }).field;
  const groupField = useController({ control, name: 'group' }).field;
  const duration = useController({ control, name: 'totalDuration' });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCorrect={false} />
      <Column gap="sm">
        <CardList>
          <OptionRow
            icon={Ruler}
            title="Default unit"
            options={UNIT_OPTIONS}
            value={unitField.value}
            onSave={unitField.onChange}
          />
          <OptionRow
            icon={Tag}
            title="Group"
            options={GROUP_OPTIONS}
            value={groupField.value}
            onSave={groupField.onChange}
          />
        </CardList>
        <Footnote>
          Combination notices need a group, or a name or brand that is in the reference.
        </Footnote>
      </Column>
      <DurationField
        title="Total duration (optional)"
        value={duration.field.value}
        onChange={duration.field.onChange}
        errorMessage={duration.fieldState.error?.message}
      />
    </>
  );
}
