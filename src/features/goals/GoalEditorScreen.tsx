import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useUndoToast } from '../../components/actions/useUndoToast';
import { DateRow } from '../../components/forms/DateRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { useRequestLapse } from '../../components/streak/useRequestLapse';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import { addDays } from '../../domain/time/localDate';
import type { StackScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { addCountedUnit } from '../../state/customUnitActions';
import { endGoal, saveGoal } from '../../state/goalActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Notice } from '../../ui/feedback/Notice';
import { Row } from '../../ui/layout';
import { Footnote } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { EarlierGoals } from './EarlierGoals';
import type { GoalFormValues } from './goalForm';
import { LimitFields } from './LimitFields';
import { findStopNotice } from './stopNotice';
import { useGoalForm } from './useGoalForm';

const TYPE_OPTIONS = [
  { value: 'stop', label: 'Stop' },
  { value: 'day', label: 'Daily limit' },
  { value: 'week', label: 'Weekly limit' },
] as const;
const MAX_DAYS_UNTIL_STOP = 365;

export function GoalEditorScreen({ route }: StackScreenProps<'GoalEditor'>): ReactNode {
  const { substanceKey } = route.params;
  const store = useStore();
  const today = useStoreState((state) => state.today);
  const name = useStoreState(({ journal }) => resolveSubstanceName(journal, substanceKey));
  const stopNotice = useStoreState(({ journal }) => findStopNotice(journal, substanceKey));
  const closeScreen = useCloseScreen();
  const requestLapse = useRequestLapse();
  const showUndoToast = useUndoToast();
  const { form, goal, measures } = useGoalForm(substanceKey);
  const { control, formState } = form;
  const { releaseGuard } = useDiscardGuard(formState.isDirty);
  const typeField = useController({ control, name: 'type' }).field;
  const dateField = useController({ control, name: 'startDate' }).field;
  const amountMeasures = measures.filter(({ kind }) => kind !== 'useDays');
  const stopDate = goal?.kind === 'stop' ? goal.startDate : null;

  function selectType(type: GoalFormValues['type']): void {
    typeField.onChange(type);
    if (type === 'day' && form.getValues('measure')?.kind === 'useDays') {
      form.setValue('measure', amountMeasures[0] ?? null);
    }
    // A number for a week means something else for a day.
    if (type !== typeField.value && typeField.value !== 'stop') {
      form.setValue('value', '');
    }
  }

  function closeEditor(): void {
    releaseGuard();
    closeScreen();
  }

  const submission = useFormSubmission(form, async (terms) => {
    if (goal === undefined || formState.isDirty) {
      const lapse =
        terms.kind === 'stop'
          ? await requestLapse(stopDate, terms.startDate, (key) => key === substanceKey)
          : {};
      if (lapse === null) {
        return 'canceled';
      }
      const { measure, unitName } = form.getValues();
      if (terms.kind === 'limit' && measure === null) {
        await addCountedUnit(store, substanceKey, unitName.trim());
      }
      showUndoToast('Goal saved', await saveGoal(store, { substanceKey, terms, ...lapse }));
    }
    closeEditor();
    return 'saved';
  });

  const [endCurrentGoal] = useAsyncAction(async () => {
    showUndoToast('Goal ended', await endGoal(store, substanceKey));
    closeEditor();
  });

  return (
    <FormScreen submission={submission} saveLabel="Save goal">
      <Row gap="sm">
        <SubstanceDot substanceKey={substanceKey} size={14} />
        <Text role="heading" variant="title">
          {name}
        </Text>
      </Row>
      <SegmentedControl
        accessibilityLabel="Goal"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={selectType}
      />
      {typeField.value === 'stop' ? (
        <>
          {stopNotice !== null && stopDate === null && (
            <Notice tone="warning" icon={TriangleAlert} message={stopNotice} />
          )}
          <CardList>
            <DateRow
              label="From"
              date={dateField.value}
              maximumDate={addDays(today, MAX_DAYS_UNTIL_STOP)}
              onChange={dateField.onChange}
            />
          </CardList>
          <Footnote>
            Counts your days without it, separately from the sober streak. If you log it, the count
            starts again and the earlier streak is kept.
          </Footnote>
        </>
      ) : (
        <LimitFields
          control={control}
          interval={typeField.value}
          measures={typeField.value === 'week' ? measures : amountMeasures}
        />
      )}
      {goal !== undefined && (
        <Button label="End goal" variant="destructiveText" onPress={endCurrentGoal} />
      )}
      <EarlierGoals substanceKey={substanceKey} />
    </FormScreen>
  );
}
