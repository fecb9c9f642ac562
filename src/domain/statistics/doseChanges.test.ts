import { buildStatistics, buildUses } from '../../../test/statisticsBuilders';
import { addDays } from '../time/localDate';

const MISSED = [];

function repeatDose(dose, dayCount) {
  return Array(dayCount).fill(dose);
}

/** `doses` has the dose or the list of doses of each day from December 1 on. Null is unknown. */
function getDosage(doses, { substance = 'Sertraline', startDate = '2026-12-01', ...options } = {}) {
  const experiences = doses.flatMap((dayDoses, index) =>
    [dayDoses]
      .flat()
      .flatMap((dose) => buildUses(substance, [addDays(startDate, index)], { dose })),
  );
  return buildStatistics({ experiences }, { period: 'all', ...options }).substances[0].dosage;
}

test('a new daily total that lasts four days is a change on its first day', () => {
  expect(getDosage([...repeatDose(50, 10), ...repeatDose(100, 4)])).toMatchObject({
    value: 100,
    changes: [{ date: '2026-12-11', previousValue: 50, value: 100 }],
  });
});

test.each([
  ['a missed day', [MISSED]],
  ['a missed week', repeatDose(MISSED, 7)],
  ['a doubled day', [200]],
  ['a missed and a doubled day', [MISSED, 200]],
  ['a half-logged day', [50]],
  ['six half-logged days', repeatDose(50, 6)],
  ['a day with an unknown dose', [null]],
])('%s is no change', (_, doses) => {
  expect(getDosage([...repeatDose(100, 10), ...doses, ...repeatDose(100, 10)]).changes).toEqual([]);
});

test('three days at a new total are no change yet', () => {
  expect(getDosage([...repeatDose(100, 10), ...repeatDose(50, 3)]).changes).toEqual([]);
});

describe('one of two daily doses', () => {
  const FULL_DAYS = repeatDose([50, 50], 20);

  test.each([
    ['last', [...FULL_DAYS, ...repeatDose(50, 6)]],
    ['first', [...repeatDose(50, 6), ...FULL_DAYS]],
  ])('on the %s six days is no change', (_, doses) => {
    expect(getDosage(doses)).toMatchObject({ value: 100, changes: [] });
  });

  test('for a week is a change', () => {
    expect(getDosage([...FULL_DAYS, ...repeatDose(50, 7)]).value).toBe(50);
  });
});

test('four days at a lower total are no change once the earlier one returns', () => {
  expect(getDosage([...repeatDose(100, 10), ...repeatDose(50, 4), 100]).changes).toEqual([]);
});

test('today is unfinished, so it does not complete a change', () => {
  expect(getDosage([...repeatDose(100, 35), ...repeatDose(50, 4)]).changes).toEqual([]);
});

test('a half-logged day does not delay the date of a change', () => {
  const { changes } = getDosage([...repeatDose(50, 10), 100, 100, 50, ...repeatDose(100, 5)]);
  expect(changes).toEqual([{ date: '2026-12-11', previousValue: 50, value: 100 }]);
});

test('a week at another total is a change, and so is the return', () => {
  const doses = [...repeatDose(50, 10), ...repeatDose(100, 7), ...repeatDose(50, 10)];
  expect(getDosage(doses).changes.map(({ date }) => date)).toEqual(['2026-12-11', '2026-12-18']);
});

test('each step of a titration is a change', () => {
  const doses = [...repeatDose(25, 4), ...repeatDose(50, 4), ...repeatDose(100, 4)];
  expect(getDosage(doses).changes.map(({ value }) => value)).toEqual([50, 100]);
});

test('a weekly dose has changes, and is not daily', () => {
  const doses = [...repeatDose(10, 4), ...repeatDose(15, 4)].flatMap((dose) => [
    dose,
    ...repeatDose(MISSED, 6),
  ]);
  expect(getDosage(doses, { startDate: '2026-11-01' })).toMatchObject({
    isDaily: false,
    changes: [{ date: '2026-11-29', value: 15 }],
  });
});

test.each([
  [8, []],
  [9, ['2026-12-10']],
])(
  'a period from December 10 has, after %i days at the old dose, the changes %j',
  (count, dates) => {
    const { changes } = getDosage([...repeatDose(50, count), ...repeatDose(100, 20)], {
      period: 30,
    });
    expect(changes.map(({ date }) => date)).toEqual(dates);
  },
);

test('a medication that is taken as needed has no fixed dose', () => {
  expect(getDosage([400, 400, 400, 400, 200, 800, 600, 200, 1200, 800, 800, 800, 800])).toBeNull();
});

test('a substance that is no medication has no fixed dose', () => {
  expect(getDosage(repeatDose(100, 10), { substance: 'Caffeine' })).toBeNull();
});
