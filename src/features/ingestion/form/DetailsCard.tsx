import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TimeField } from '../../../components/forms/TimeField';
import { CardList } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/lists/SwitchRow';
import type { IngestionForm } from '../useIngestionForm';

interface DetailsCardProps extends Pick<IngestionForm, 'control'> {
  doseTimes: readonly string[];
}

export function DetailsCard({ control, doseTimes }: DetailsCardProps): ReactNode {
  const timeController = useController({ control, name: 'time' });
  const estimateController = useController({ control, name: 'isEstimate' });
  return (
    <CardList>
      <TimeField
        value={timeController.field.value}
        onChange={timeController.field.onChange}
        doseTimes={doseTimes}
        errorMessage={timeController.fieldState.error?.message}
      />
      <SwitchRow
        icon={EqualApproximately}
        label="Estimate"
        isOn={estimateController.field.value}
        onChange={estimateController.field.onChange}
      />
    </CardList>
  );
}
