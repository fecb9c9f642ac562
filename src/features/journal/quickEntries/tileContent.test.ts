import { buildDailyLog, buildFormatter, buildHistory, NOW } from '../../../../test/builders';
import { buildPin, FIVE_PUFFS, LEVOTHYROXINE, SERTRALINE } from '../../../../test/pinBuilders';
import { getTileContent } from './tileContent';

const VAPE = buildPin({ name: 'Vape', doses: [FIVE_PUFFS] });
const MORNING = buildPin({ name: 'Morning', doses: [SERTRALINE, LEVOTHYROXINE] });
const EVENING = buildPin({ name: 'Evening', doses: [SERTRALINE] });

/** The ingestions default to 07:30 today. */
function describeUse(pin, ingestions, { now = NOW, ...journal } = {}) {
  const log = buildDailyLog(
    ingestions.map((item) => ({ time: '2027-01-08T07:30:00+01:00', ...item })),
  );
  const history = buildHistory({ experiences: [log], pins: [pin], now, ...journal });
  const state = { journal: history, nowMs: Date.parse(now), today: history.today };
  return getTileContent({ ...state, formatter: buildFormatter() }, pin).statusText;
}

test.each([
  [1, 'Logged 7:30 AM'],
  [2, 'Twice today'],
  [9, '9 times today'],
])('describes %i equal doses as "%s"', (count, expectedText) => {
  expect(describeUse(VAPE, Array(count).fill(FIVE_PUFFS))).toBe(expectedText);
});

test.each([
  ['from yesterday', '2027-01-07T23:59:00+01:00'],
  ['that is upcoming', '2027-01-08T23:00:00+01:00'],
])('does not count a dose %s', (_title, time) => {
  expect(describeUse(VAPE, [{ ...FIVE_PUFFS, time }])).toBe('Not logged today');
});

test.each([
  ['03:49', 'Logged 11:50 PM'],
  ['03:50', 'Not logged today'],
])('at %s, a medication from 23:50 reads "%s"', (clockTime, expectedText) => {
  const ingestions = [{ ...SERTRALINE, time: '2027-01-07T23:50:00+01:00' }];
  const now = `2027-01-08T${clockTime}:00+01:00`;
  expect(describeUse(EVENING, ingestions, { now })).toBe(expectedText);
});

test('counts from the day start', () => {
  expect(describeUse(VAPE, [FIVE_PUFFS], { settings: { dayStartHour: 8 } })).toBe(
    'Not logged today',
  );
});

test('states that another dose of the substance was logged', () => {
  expect(describeUse(EVENING, [{ ...SERTRALINE, dose: 25 }])).toBe('Other dose today');
});

test('states how much of a set is logged', () => {
  expect(describeUse(MORNING, [SERTRALINE])).toBe('1 of 2 logged');
});

test('counts a medication of a set that was logged in another amount', () => {
  expect(describeUse(MORNING, [{ ...SERTRALINE, dose: 100 }, LEVOTHYROXINE])).toBe(
    'Logged 7:30 AM',
  );
});

test('does not count another amount that another pin logged', () => {
  const eveningDose = { ...SERTRALINE, dose: 100, pinId: EVENING.id };
  expect(describeUse(MORNING, [eveningDose, LEVOTHYROXINE], { pins: [MORNING, EVENING] })).toBe(
    '1 of 2 logged',
  );
});

test('does not count another amount of an everyday substance', () => {
  const pin = buildPin({ doses: [SERTRALINE, { dose: 95 }] });
  expect(describeUse(pin, [SERTRALINE, { dose: 40 }])).toBe('1 of 2 logged');
});

test('counts the sleeping pill of a bedtime set after midnight', () => {
  const doses = [SERTRALINE, { substance: 'Zopiclone', dose: 7.5 }];
  const ingestions = doses.map((dose) => ({ ...dose, time: '2027-01-07T23:30:00+01:00' }));
  expect(describeUse(buildPin({ doses }), ingestions, { now: '2027-01-08T00:30:00+01:00' })).toBe(
    'Logged 11:30 PM',
  );
});

test('counts a set that holds one dose twice once', () => {
  const doses = [SERTRALINE, SERTRALINE];
  expect(describeUse(buildPin({ doses }), doses)).toBe('Logged 7:30 AM');
});

test('gives a set the time of its last dose', () => {
  const lateDose = { ...LEVOTHYROXINE, time: '2027-01-08T09:00:00+01:00' };
  expect(describeUse(MORNING, [SERTRALINE, lateDose])).toBe('Logged 9:00 AM');
});

describe('a dose that “Morning” logged', () => {
  const ingestions = [{ ...SERTRALINE, pinId: MORNING.id }];

  test('does not count for “Evening”', () => {
    expect(describeUse(EVENING, ingestions, { pins: [MORNING, EVENING] })).toBe('Not logged today');
  });

  test('counts for a pin that is named after its substance', () => {
    const pin = buildPin({ doses: [SERTRALINE] });
    expect(describeUse(pin, ingestions, { pins: [MORNING, pin] })).toBe('Logged 7:30 AM');
  });

  test('counts for “Evening” once “Morning” is removed', () => {
    expect(describeUse(EVENING, ingestions)).toBe('Logged 7:30 AM');
  });
});

describe('a twice-daily medication that no pin logged', () => {
  const pins = [
    { ...MORNING, position: 0 },
    { ...EVENING, position: 1 },
  ];
  const eveningDose = { ...SERTRALINE, time: '2027-01-08T21:00:00+01:00' };
  const describeUses = (ingestions) => pins.map((pin) => describeUse(pin, ingestions, { pins }));

  test('counts for the first pin only', () => {
    expect(describeUses([SERTRALINE])).toEqual(['1 of 2 logged', 'Not logged today']);
  });

  test('counts for the second pin once the first has its dose', () => {
    expect(
      describeUses([{ ...SERTRALINE, pinId: MORNING.id }, LEVOTHYROXINE, eveningDose]),
    ).toEqual(['Logged 7:30 AM', 'Logged 9:00 PM']);
  });
});

test('a coffee is not another dose of tea', () => {
  const tea = buildPin({ name: 'Tea', doses: [{ dose: 40 }] });
  const pins = [tea, buildPin({ name: 'Coffee', doses: [{ dose: 95 }] })];
  expect(describeUse(tea, [{ dose: 95 }], { pins })).toBe('Not logged today');
});
