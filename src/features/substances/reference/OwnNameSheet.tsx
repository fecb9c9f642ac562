import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../components/forms/FormSheet';
import { customSubstanceSchema } from '../../../domain/schemas/customSubstance';
import type { ReferenceSubstance } from '../../../domain/schemas/reference';
import { describeOwnNameConflict } from '../../../domain/substances/nameConflict';
import { getGenericName } from '../../../domain/substances/referenceEntry';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { saveOwnName } from '../../../state/substanceActions';
import { Chip } from '../../../ui/controls/Chip';
import { showToast } from '../../../ui/feedback/toast';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Row } from '../../../ui/layout';
import { Footnote } from '../../../ui/Section';

export function OwnNameSheet({ substance }: { substance: ReferenceSubstance }): ReactNode {
  const store = useStore();
  const catalog = useStoreState((state) => state.journal.catalog);
  const nameSchema = customSubstanceSchema.shape.name.superRefine((name, context) => {
    const conflict = describeOwnNameConflict(catalog, substance, name);
    if (conflict !== null) {
      context.addIssue(conflict);
    }
  });
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: substance.name },
  });
  const { field } = useController({ control: form.control, name: 'name' });
  const genericName = getGenericName(substance);

  async function saveName({ name }: { name: string }): Promise<void> {
    await saveOwnName(store, substance, name);
    showToast('Name saved');
  }

  return (
    <FormSheet title="Rename" form={form} saveLabel="Save" onSave={saveName}>
      <FormTextField control={form.control} name="name" label="Name" autoCorrect={false} />
      <Row role="radiogroup" aria-label="Names in the reference" gap="sm" canWrap>
        {[genericName, ...substance.brands].map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === field.value}
            onPress={() => field.onChange(name)}
          />
        ))}
      </Row>
      <Footnote>
        {`All your entries show this name. “Show to a helper” and exports also give “${genericName}”.`}
      </Footnote>
    </FormSheet>
  );
}
