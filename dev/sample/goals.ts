import type { Goal, Limit } from '../../src/domain/schemas/goal';
import type { SubstanceKey } from '../../src/domain/schemas/substanceRef';
import { addDays, type LocalDate } from '../../src/domain/time/localDate';
import { PUFF } from './dailyLogs';

const PUFF_LIMIT = {
  kind: 'limit',
  interval: 'day',
  measure: { kind: 'countedUnit', name: PUFF.name },
} as const;

const DRINK_LIMIT: Limit = {
  kind: 'limit',
  interval: 'week',
  value: 6,
  measure: { kind: 'standardDrink', standard: 'us' },
};

/** Returns a limit for alcohol, and one for nicotine that has been lowered once. */
export function generateGoals(today: LocalDate): Goal[] {
  function createGoal(substanceKey: SubstanceKey, limit: Limit, ageDayCount: number): Goal {
    const startDate = addDays(today, -ageDayCount);
    const createdAt = `${startDate}T12:00:00Z`;
    const id = `goal-${ageDayCount}`;
    return {
      ...limit,
      id,
      substanceKey,
      startDate,
      endDate: null,
      createdAt,
      updatedAt: createdAt,
    };
  }
  const puffGoal = createGoal('reference:nicotine', { ...PUFF_LIMIT, value: 60 }, 45);
  return [
    createGoal('reference:alcohol', DRINK_LIMIT, 120),
    {
      ...createGoal('reference:nicotine', { ...PUFF_LIMIT, value: 75 }, 200),
      endDate: puffGoal.startDate,
    },
    puffGoal,
  ];
}
