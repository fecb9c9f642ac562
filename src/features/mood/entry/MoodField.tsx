import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { MoodPicker } from '../../../components/mood/MoodPicker';
import { Card } from '../../../ui/Card';
import { FieldError } from '../../../ui/fields/FieldError';
import type { MoodFormControl } from './useMoodForm';

export function MoodField({ control }: { control: MoodFormControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'mood' });
  return (
    <Card>
      <MoodPicker optionRole="radio" selectedMood={field.value} onSelect={field.onChange} />
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
    </Card>
  );
}
