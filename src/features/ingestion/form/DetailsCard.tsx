import BookOpen from 'lucide-react-native/icons/book-open';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TimeField } from '../../../components/forms/TimeField';
import { useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/lists/ListRow';
import { SwitchRow } from '../../../ui/lists/SwitchRow';
import { listOtherDoseTimes } from '../request';
import type { TargetChoice } from '../save/useTargetChoice';
import type { IngestionFormState } from '../useIngestionFormState';

interface TimeRowProps {
  formState: IngestionFormState;
  targetChoice: TargetChoice;
}

function TimeRow({ formState: { request, form }, targetChoice }: TimeRowProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'time' });
  const journal = useStoreState((state) => state.journal);
  const doseTimes = useMemo(
    () => listOtherDoseTimes(request, journal, targetChoice.experience),
    [request, journal, targetChoice.experience],
  );
  return (
    <TimeField
      value={field.value}
      onChange={field.onChange}
      doseTimes={doseTimes}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function DetailsCard({
  formState,
  targetChoice,
  onChangeTarget,
}: TimeRowProps & { onChangeTarget: () => void }): ReactNode {
  const { request, values, setValues } = formState;
  return (
    <CardList>
      {request.mode !== 'pin' && <TimeRow formState={formState} targetChoice={targetChoice} />}
      <SwitchRow
        icon={EqualApproximately}
        label="Estimate"
        isOn={values.isEstimate}
        onChange={(isEstimate) => setValues({ ...values, isEstimate })}
      />
      {request.mode === 'log' && (
        <ListRow
          icon={BookOpen}
          label="Save to"
          value={targetChoice.targetName}
          onPress={onChangeTarget}
        />
      )}
    </CardList>
  );
}
