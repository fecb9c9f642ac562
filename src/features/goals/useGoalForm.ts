import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createResolver } from '../../components/forms/createResolver';
import { listCurrentGoals } from '../../domain/goals/goals';
import type { Goal, GoalTerms, LimitMeasure } from '../../domain/schemas/goal';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { useFormatter, useStore } from '../../state/StoreContext';
import { createGoalFormSchema, type GoalFormValues } from './goalForm';
import { listLimitMeasures } from './limitMeasures';

interface GoalForm {
  form: UseFormReturn<GoalFormValues, unknown, GoalTerms>;
  /** The goal as the form opened it. */
  goal: Goal | undefined;
  measures: LimitMeasure[];
}

/** The limit starts empty unless it is the user's own: the app never suggests a figure. */
export function useGoalForm(substanceKey: SubstanceKey): GoalForm {
  const store = useStore();
  const formatter = useFormatter();
  // Read once, so that the form stays intact while the screen closes after a save.
  const [{ goals, measures, today }] = useState(() => {
    const { journal, ...state } = store.getState();
    return {
      today: state.today,
      goals: listCurrentGoals(journal, substanceKey, state.today),
      measures: listLimitMeasures(journal, substanceKey, formatter.countryCode),
    };
  });
  const stop = goals.find((goal) => goal.kind === 'stop');
  const limit = goals.find((goal) => goal.kind === 'limit');

  const form = useForm<GoalFormValues, unknown, GoalTerms>({
    resolver: createResolver((values) => createGoalFormSchema(values, formatter.decimalSeparator)),
    defaultValues: {
      type: stop?.kind ?? limit?.interval ?? 'stop',
      startDate: stop?.startDate ?? today,
      measure: measures[0],
      unitName: '',
      value: limit === undefined ? '' : formatter.formatNumber(limit.value),
    },
  });
  return { form, goal: stop ?? limit, measures };
}
