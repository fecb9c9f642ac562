import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { DurationRange } from '../../domain/schemas/durationRange';
import type { Substance } from '../../domain/substances/substance';
import { useFormatter, useStore } from '../../state/StoreContext';
import { saveOwnDuration } from '../../state/substanceActions';
import { showToast } from '../../ui/feedback/toast';
import { Footnote } from '../../ui/Section';
import { FormSheet } from '../forms/FormSheet';
import { DurationField } from './DurationField';
import { createDurationSchema, toDurationFormValues } from './durationForm';

export function OwnDurationSheet({ substance }: { substance: Substance }): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const storedDuration = substance.totalDuration ?? null;
  const durationSchema = createDurationSchema(formatter.decimalSeparator).refine(
    (duration) => duration !== null || storedDuration !== null,
    'Enter a duration',
  );
  const form = useForm({
    resolver: zodResolver(z.object({ duration: durationSchema })),
    defaultValues: { duration: toDurationFormValues(storedDuration, formatter) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'duration' });

  async function saveDuration({ duration }: { duration: DurationRange | null }): Promise<void> {
    await saveOwnDuration(store, substance, duration);
    showToast(duration === null ? 'Duration removed' : 'Duration saved');
  }

  return (
    <FormSheet title="Your own duration" form={form} saveLabel="Save" onSave={saveDuration}>
      <DurationField
        title={substance.name}
        value={field.value}
        onChange={field.onChange}
        errorMessage={fieldState.error?.message}
      />
      <Footnote>
        Earlier doses without a timeline get it too.
        {storedDuration !== null && ' To remove it, empty both fields.'}
      </Footnote>
    </FormSheet>
  );
}
