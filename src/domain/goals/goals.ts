import { compareText } from '../../lib/text/compareText';
import { resolveMeasure } from '../dose/measures';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Goal, LimitGoal } from '../schemas/goal';
import type { SubstanceKey } from '../schemas/substanceRef';
import { listCustomUnits } from '../substances/preferences';
import type { LocalDate } from '../time/localDate';

/** Returns the goals of a substance by start date. A limit follows a rename of its unit. */
export function listGoals(journal: JournalSnapshot, substanceKey: SubstanceKey): Goal[] {
  const customUnits = listCustomUnits(journal, substanceKey);
  return journal.goals
    .filter((goal) => goal.substanceKey === substanceKey)
    .map((goal) =>
      goal.kind === 'limit' && goal.measure.kind !== 'useDays'
        ? { ...goal, measure: resolveMeasure(goal.measure, customUnits) }
        : goal,
    )
    .sort((first, second) => compareText(first.startDate, second.startDate));
}

export function hasGoalEnded({ endDate }: Goal, date: LocalDate): boolean {
  return endDate !== null && endDate <= date;
}

/** Returns the goal that applies on `today`, followed by one that starts later. */
export function listCurrentGoals(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  today: LocalDate,
): Goal[] {
  return listGoals(journal, substanceKey).filter((goal) => !hasGoalEnded(goal, today));
}

/** Returns one current goal for each substance, in an order that changing a goal keeps. */
export function listDisplayedGoals(journal: JournalSnapshot, today: LocalDate): Goal[] {
  const substanceKeys = new Set(journal.goals.map(({ substanceKey }) => substanceKey));
  return [...substanceKeys].sort().flatMap((key) => listCurrentGoals(journal, key, today)[0] ?? []);
}

export function listLimits(journal: JournalSnapshot, substanceKey: SubstanceKey): LimitGoal[] {
  return listGoals(journal, substanceKey).filter((goal) => goal.kind === 'limit');
}

export function findLimitOnDate(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  date: LocalDate,
): LimitGoal | undefined {
  return listLimits(journal, substanceKey).findLast(
    (goal) => goal.startDate <= date && !hasGoalEnded(goal, date),
  );
}
