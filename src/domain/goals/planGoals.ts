import { groupBy } from '../../lib/arrays/groupBy';
import { upsertById } from '../journal/formSave';
import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Goal, GoalTerms } from '../schemas/goal';
import type { SubstanceKey } from '../schemas/substanceRef';
import { getLaterDate, type LocalDate } from '../time/localDate';
import { listCurrentGoals } from './goals';

export interface GoalSave {
  substanceKey: SubstanceKey;
  terms: GoalTerms;
  /** Ends the current goal to stop. Without it, a new date corrects that goal's start date. */
  lapseDate?: LocalDate;
}

interface SaveTime {
  today: LocalDate;
  timestamp: string;
}

/** A goal that ends before it has applied for a day leaves no history. */
function planGoalChange(
  endedGoals: readonly Goal[],
  newGoals: readonly Goal[] = [],
): JournalChange {
  const isEmpty = ({ startDate, endDate }: Goal): boolean =>
    endDate !== null && endDate <= startDate;
  return {
    savedRecords: { goals: [...endedGoals.filter((goal) => !isEmpty(goal)), ...newGoals] },
    deletedIds: { goals: endedGoals.filter(isEmpty).map(({ id }) => id) },
  };
}

export function planGoalEnd(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  { today, timestamp }: SaveTime,
): JournalChange {
  const goals = listCurrentGoals(journal, substanceKey, today);
  return planGoalChange(goals.map((goal) => ({ ...goal, endDate: today, updatedAt: timestamp })));
}

/** The current goal applies until today, or until a stop that starts later. */
export function planGoalSave(
  journal: JournalSnapshot,
  { substanceKey, terms, lapseDate }: GoalSave,
  { id, today, timestamp }: SaveTime & { id: string },
): JournalChange {
  const currentGoals = listCurrentGoals(journal, substanceKey, today);
  const correctedGoal =
    terms.kind === 'stop' && lapseDate === undefined
      ? currentGoals.find(({ kind }) => kind === 'stop')
      : undefined;
  const savedGoal: Goal = {
    id: correctedGoal?.id ?? id,
    substanceKey,
    startDate: today,
    endDate: null,
    createdAt: correctedGoal?.createdAt ?? timestamp,
    updatedAt: timestamp,
    ...terms,
  };
  const endDate = lapseDate ?? getLaterDate(today, savedGoal.startDate);
  const endedGoals = currentGoals
    .filter((goal) => goal !== correctedGoal)
    .map((goal) => ({ ...goal, endDate, updatedAt: timestamp }));
  return planGoalChange(endedGoals, [savedGoal]);
}

/**
 * A merge or a restore can give a substance two goals without an end. Returns `savedGoals` together
 * with the older goal, ended on the day on which the newer one was set.
 */
export function endSupersededGoals(
  savedGoals: readonly Goal[],
  storedGoals: readonly Goal[],
): readonly Goal[] {
  const openGoals = savedGoals
    .reduce(upsertById, storedGoals)
    .filter(({ endDate }) => endDate === null)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return [...groupBy(openGoals, ({ substanceKey }) => substanceKey).values()]
    .flatMap(([newestGoal, ...olderGoals]) =>
      olderGoals.map((goal): Goal => ({ ...goal, endDate: newestGoal.createdAt.slice(0, 10) })),
    )
    .reduce(upsertById, savedGoals);
}
