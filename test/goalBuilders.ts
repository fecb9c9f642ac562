import { createTestId } from './builders';

export const PUFFS = { kind: 'countedUnit', name: 'puff' };

/** Returns a goal to stop nicotine, set at noon on its start date. */
export function buildStopGoal({ startDate = '2026-12-23', ...overrides } = {}) {
  const createdAt = `${startDate}T12:00:00+01:00`;
  return {
    id: createTestId(),
    kind: 'stop',
    substanceKey: 'reference:nicotine',
    startDate,
    endDate: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Returns a limit of 60 puffs of nicotine a day. */
export function buildLimitGoal(overrides = {}) {
  return buildStopGoal({ kind: 'limit', interval: 'day', value: 60, measure: PUFFS, ...overrides });
}
