import { buildHistory, NOW } from '../../../test/builders';
import { buildStopGoal } from '../../../test/goalBuilders';
import { buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';
import { getStopSummary } from './stopStreaks';

function getSummary(goals, useDates = [], settings = {}) {
  const experiences = [...buildUses('Nicotine', useDates), ...buildUses('Alcohol', ['2027-01-07'])];
  return getStopSummary(buildHistory({ goals, experiences, settings }), 'reference:nicotine');
}

test('counts from its start date, whatever else is logged', () => {
  expect(getSummary([buildStopGoal()]).current.dayCount).toBe(16);
});

test('does not count the time between the last use and its start date', () => {
  expect(getSummary([buildStopGoal()], ['2025-03-08']).longest.dayCount).toBe(16);
});

test('a use restarts the counter, also of a substance that the sober streak excludes', () => {
  const settings = { streakExcluded: ['reference:nicotine'] };
  expect(getSummary([buildStopGoal()], ['2027-01-05'], settings)).toMatchObject({
    current: { dayCount: 3 },
    pastStreaks: [{ startDate: '2026-12-23', dayCount: 13 }],
  });
});

test('keeps the streak of an earlier goal, without the time between the two', () => {
  const goals = [
    buildStopGoal({ startDate: '2026-06-01', endDate: '2026-07-01' }),
    buildStopGoal(),
  ];
  expect(getSummary(goals, ['2026-08-01', '2026-12-01']).pastStreaks).toMatchObject([
    { startDate: '2026-06-01', dayCount: 30 },
  ]);
});

test('has no counter before its start date', () => {
  expect(getSummary([buildStopGoal({ startDate: '2027-01-09' })])).toBeNull();
});

describe('a gap that is marked as not logged', () => {
  const markedGaps = [buildUnloggedGap('2026-12-28', '2027-01-04')];

  test('restarts the counter', () => {
    expect(getSummary([buildStopGoal()], [], { markedGaps }).current.dayCount).toBe(3);
  });

  test('does not shorten a goal that was set after it', () => {
    const goals = [buildStopGoal({ createdAt: NOW })];
    expect(getSummary(goals, [], { markedGaps }).current.dayCount).toBe(16);
  });
});
