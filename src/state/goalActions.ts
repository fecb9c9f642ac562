import { planGoalEnd, planGoalSave, type GoalSave } from '../domain/goals/planGoals';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

export function saveGoal(store: Store, save: GoalSave): Promise<Undo> {
  return commitUndoableChange(store, (journal) =>
    planGoalSave(journal, save, {
      id: store.createId(),
      today: store.getState().today,
      timestamp: store.createTimestamp(),
    }),
  );
}

export function endGoal(store: Store, substanceKey: SubstanceKey): Promise<Undo> {
  return commitUndoableChange(store, (journal) =>
    planGoalEnd(journal, substanceKey, {
      today: store.getState().today,
      timestamp: store.createTimestamp(),
    }),
  );
}

export function deleteGoal(store: Store, goalId: string): Promise<Undo> {
  return commitUndoableChange(store, () => ({ deletedIds: { goals: [goalId] } }));
}
