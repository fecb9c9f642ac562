import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TimeField } from '../../../components/forms/TimeField';
import { CardList } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/lists/SwitchRow';
import type { IngestionForm } from '../useIngestionForm';

export function DetailsCard({ control }: Pick<IngestionForm, 'control'>): ReactNode {
  const time = useController({ control, name: 'time' });
  const estimate = useController({ control, name: 'isEstimate' });
  return (
    <CardList>
      <TimeField
        value={time.field.value}
        onChange={time.field.onChange}
        errorMessage={time.fieldState.error?.message}
      />
      <SwitchRow
        icon={EqualApproximately}
        label="Estimate"
        isOn={estimate.field.value}
        onChange={estimate.field.onChange}
      />
    </CardList>
  );
}
