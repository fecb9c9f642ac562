import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SUBSTANCE_GROUP_LABELS } from '../../domain/combinations/groups';
import { SUBSTANCE_GROUPS, type SubstanceGroup } from '../../domain/schemas/customSubstance';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { findEntryByName } from '../../domain/substances/referenceEntry';
import { CardList } from '../../ui/Card';
import { FormTextField } from '../../ui/fields/FormTextField';
import { Column } from '../../ui/layout';
import { Footnote, Section } from '../../ui/Section';
import { OptionRow } from '../forms/OptionRow';
import { UNIT_OPTIONS } from '../substance/unitOptions';
import { UsageTypeRow } from '../usageType/UsageTypeButton';
import { USAGE_TYPE_TITLE, UsageTypeOptions } from '../usageType/UsageTypeOptions';
import { DurationField } from './DurationField';
import type { CustomSubstanceForm } from './useCustomSubstanceForm';

/** Few people know the group of their prescription. */
const GROUP_EXAMPLES: Record<SubstanceGroup, string> = {
  ssri: 'Sertraline, fluoxetine, escitalopram',
  snri: 'Venlafaxine, duloxetine',
  maoi: 'Moclobemide, phenelzine',
  tricyclic: 'Amitriptyline, clomipramine',
  lithium: 'Lithium carbonate, lithium citrate',
  antipsychotic: 'Olanzapine, aripiprazole',
  antihistamine: 'Doxylamine, hydroxyzine',
  benzodiazepine: 'Oxazepam, bromazolam',
  gabapentinoid: 'Pregabalin, gabapentin',
  opioid: 'Tilidine, nitazenes',
  depressant: 'Zaleplon, xylazine',
  stimulant: 'Dexmethylphenidate, khat',
  dissociative: 'Esketamine, tiletamine',
  psychedelic: 'Analogs of LSD or psilocin',
};

const GROUP_OPTIONS = [
  { value: null, label: 'None' },
  ...SUBSTANCE_GROUPS.map((group) => ({
    value: group,
    label: SUBSTANCE_GROUP_LABELS[group],
    description: GROUP_EXAMPLES[group],
  })),
];

type FormProps = Pick<CustomSubstanceForm, 'control'>;

/** Until the user chooses, it shows the default for the name. */
function UsageTypeField({ control }: FormProps): ReactNode {
  const { field } = useController({ control, name: 'usageType' });
  const name = useWatch({ control, name: 'name' });
  return (
    <Section title={USAGE_TYPE_TITLE}>
      <UsageTypeOptions
        value={field.value ?? findEntryByName(name)?.usageType ?? 'occasional'}
        onChange={field.onChange}
      />
    </Section>
  );
}

interface CustomSubstanceFieldsProps extends FormProps {
  /** Absent for a new substance. */
  substanceKey?: SubstanceKey;
}

export function CustomSubstanceFields({
  control,
  substanceKey,
}: CustomSubstanceFieldsProps): ReactNode {
  const unitField = useController({ control, name: 'defaultUnit' }).field;
  const groupField = useController({ control, name: 'group' }).field;
  const duration = useController({ control, name: 'totalDuration' });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCorrect={false} />
      {substanceKey === undefined ? (
        <UsageTypeField control={control} />
      ) : (
        <CardList>
          <UsageTypeRow substanceKey={substanceKey} />
        </CardList>
      )}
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
