import { buildDailyLog, buildFormatter, buildHistory, NOW_MS } from '../../../test/builders';
import { buildLimitGoal, buildStopGoal } from '../../../test/goalBuilders';
import { buildCount, buildEthanol } from '../../../test/ingestionBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { listDisplayedGoals } from '../../domain/goals/goals';
import { countHoursSinceUse, getGoalText } from './goalText';

const MONDAY = 1;

function listLines(goal, experiences = [], journal = {}) {
  const history = buildHistory({ goals: [goal], experiences, ...journal });
  const [displayedGoal] = listDisplayedGoals(history, history.today);
  const hoursSinceUse = countHoursSinceUse(history, displayedGoal, NOW_MS);
  const text = getGoalText(history, displayedGoal, MONDAY, buildFormatter(), hoursSinceUse);
  return [`${text.value} ${text.unit} ${text.suffix}`, text.status, text.previous];
}

const buildPuffs = (date, count) => buildUses('Nicotine', [date], buildCount(count, 'puff'));

describe('a limit of 60 puffs a day', () => {
  const goal = buildLimitGoal();
  const yesterday = buildPuffs('2027-01-07', 55);

  test('shows today beside the limit and yesterday', () => {
    expect(listLines(goal, [...yesterday, ...buildPuffs('2027-01-08', 45)])).toEqual([
      '45 puffs today',
      'Your limit is 60',
      'Yesterday: 55',
    ]);
  });

  test.each([
    [60, 'Your limit is 60'],
    [61, 'Above your limit of 60'],
  ])('at %i puffs reads "%s"', (count, expectedStatus) => {
    expect(listLines(goal, buildPuffs('2027-01-08', count))[1]).toBe(expectedStatus);
  });

  test('does not show doses in another unit as 0 puffs', () => {
    const otherDoses = buildUses('Nicotine', ['2027-01-08', '2027-01-08']);
    expect(listLines(goal, [...yesterday, ...otherDoses])).toEqual([
      '2 doses today',
      'Your limit is 60 puffs',
      'Yesterday: 55 puffs',
    ]);
  });

  test('shows the puffs beside an unknown dose as a lower bound', () => {
    const unknownDose = buildUses('Nicotine', ['2027-01-08'], { dose: null });
    expect(listLines(goal, [...buildPuffs('2027-01-08', 45), ...unknownDose])[0]).toBe(
      '45+ puffs today',
    );
  });

  test('follows a rename of its unit', () => {
    const unit = { id: 'hit', name: 'hit', amountPerUnit: null, unit: 'mg', formerNames: ['puff'] };
    const substancePreferences = [{ id: 'reference:nicotine', color: 'pink', customUnits: [unit] }];
    expect(listLines(goal, buildPuffs('2027-01-08', 45), { substancePreferences })[0]).toBe(
      '45 hits today',
    );
  });

  test('counts a dose before the day start toward the same day', () => {
    const journal = { now: '2027-01-08T03:00:00+01:00', settings: { dayStartHour: 5 } };
    expect(listLines(goal, yesterday, journal)[0]).toBe('55 puffs today');
  });

  test('does not show the day before the substance was tracked as 0', () => {
    const newGoal = buildLimitGoal({ startDate: '2027-01-08' });
    expect(listLines(newGoal, buildUses('Alcohol', ['2026-12-01']))[2]).toBe(
      'Yesterday: not logged',
    );
  });
});

describe('a weekly limit', () => {
  const buildWeeklyGoal = (value, measure) =>
    buildLimitGoal({ substanceKey: 'reference:alcohol', interval: 'week', value, measure });
  const drinkGoal = buildWeeklyGoal(10, { kind: 'standardDrink', standard: 'us' });
  const buildDrinks = (dates, grams = 14) => buildUses('Alcohol', dates, buildEthanol(grams));

  test('divides the drinks at the first day of the week', () => {
    expect(listLines(drinkGoal, buildDrinks(['2026-12-28', '2027-01-03', '2027-01-04']))).toEqual([
      '1 drink this week',
      'Your limit is 10',
      'Last week: 2',
    ]);
  });

  test('of days counts a day with two doses once', () => {
    const experiences = buildDrinks(['2026-12-01', '2027-01-05', '2027-01-05', '2027-01-07']);
    expect(listLines(buildWeeklyGoal(3, { kind: 'useDays' }), experiences)).toEqual([
      '2 days this week',
      'Your limit is 3',
      'Last week: 0',
    ]);
  });

  test('says that a week in which tracking began is partly logged', () => {
    expect(listLines(drinkGoal, buildDrinks(['2027-01-03']))[2]).toBe(
      'Last week: 1, partly logged',
    );
  });

  test('of 10 drinks is not passed by 10.04, which read as 10', () => {
    expect(listLines(drinkGoal, buildDrinks(['2027-01-04'], 140.5))[1]).toBe('Your limit is 10');
  });
});

test('a limit of a mass keeps its unit below a scaled total', () => {
  const measure = { kind: 'baseUnit', unit: 'mg' };
  const goal = buildLimitGoal({ substanceKey: 'reference:caffeine', value: 400, measure });
  expect(
    listLines(goal, buildUses('Caffeine', ['2027-01-08'], { dose: 1200 })).slice(0, 2),
  ).toEqual(['1.2 g today', 'Above your limit of 400 mg']);
});

test('a goal to stop shows its counter beside the last streak', () => {
  expect(listLines(buildStopGoal(), buildPuffs('2027-01-05', 5))).toEqual([
    '3 days without',
    'Last use Jan 5',
    'Last streak: 13 days',
  ]);
});

test.each([
  ['2027-01-08T20:00:00+01:00', '1 hour without'],
  ['2027-01-07T21:42:00+01:00', '23 hours without'],
  ['2027-01-07T21:41:00+01:00', '1 day without'],
])('a goal to stop with a use at %s reads "%s"', (time, expectedText) => {
  const log = buildDailyLog([{ substance: 'Nicotine', time }]);
  expect(listLines(buildStopGoal(), [log])[0]).toBe(expectedText);
});

test('a goal to stop on a later date counts down to it', () => {
  expect(listLines(buildStopGoal({ startDate: '2027-01-15' }))).toEqual([
    '7 days to go',
    'Stopping on Jan 15',
    null,
  ]);
});
