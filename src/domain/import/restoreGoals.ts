import { endSupersededGoals } from '../goals/planGoals';
import type { Goal } from '../schemas/goal';
import { mapSubstanceKey, type SubstanceMapping } from './restoreSubstances';

/** Returns the goals to save: those that the journal lacks, or has in an older version. */
export function listRestoredGoals(
  backupGoals: readonly Goal[],
  storedGoals: readonly Goal[],
  mapping: SubstanceMapping,
): readonly Goal[] {
  const newerGoals = backupGoals
    .filter(({ id, updatedAt }) => {
      const storedGoal = storedGoals.find((goal) => goal.id === id);
      return storedGoal === undefined || Date.parse(storedGoal.updatedAt) < Date.parse(updatedAt);
    })
    .map((goal) => ({ ...goal, substanceKey: mapSubstanceKey(goal.substanceKey, mapping) }));
  return endSupersededGoals(newerGoals, storedGoals);
}
