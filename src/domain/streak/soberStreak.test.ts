import { buildExperience, buildHistory, NOW } from '../../../test/builders';
import { buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';
import { getSoberStreak } from './soberStreak';

function getSummary({ useTimes, ...journal }) {
  const experiences = useTimes.map((time) =>
    buildExperience({ ingestions: [{ substance: 'Caffeine', time }] }),
  );
  return getSoberStreak(buildHistory({ experiences, ...journal })).summary;
}

function getStreak(useDates, settings = {}) {
  return getSoberStreak(buildHistory({ experiences: buildUses('Alcohol', useDates), settings }));
}

test.each([
  ['on the same day', '2027-03-01T00:00:00+01:00', '2027-03-01T23:59:00+01:00', 0],
  ['over midnight', '2027-03-01T23:50:00+01:00', '2027-03-02T00:10:00+01:00', 1],
  ['in under 72 hours', '2027-03-01T23:00:00+01:00', '2027-03-04T08:00:00+01:00', 3],
  ['when daylight saving starts', '2027-03-28T00:10:00+01:00', '2027-03-29T00:05:00+02:00', 1],
  ['when daylight saving ends', '2026-10-25T00:10:00+02:00', '2026-10-25T23:55:00+01:00', 0],
  ['over 29 February', '2028-02-28T12:00:00+01:00', '2028-03-01T12:00:00+01:00', 2],
])('counts calendar days %s', (_description, useTime, now, expectedDayCount) => {
  expect(getSummary({ useTimes: [useTime], now }).current.dayCount).toBe(expectedDayCount);
});

test.each(['America/New_York', 'Europe/London'])(
  'a use on Monday evening in New York is 4 days before Friday in %s',
  (timeZone) => {
    const useTimes = ['2027-01-04T21:00:00-05:00'];
    expect(getSummary({ useTimes, timeZone }).current.dayCount).toBe(4);
  },
);

test('a past use that is dated after today gives 0 days', () => {
  expect(getSummary({ useTimes: ['2027-01-09T01:00:00+09:00'] }).current.dayCount).toBe(0);
});

test('orders the days with use by date, where travel reverses their times', () => {
  const useTimes = ['2027-01-02T01:00:00+09:00', '2027-01-01T20:00:00-10:00'];
  expect(getSummary({ useTimes }).current).toMatchObject({ startDate: '2027-01-02', dayCount: 6 });
});

test.each([
  ['2027-01-08T04:59:00+01:00', 0],
  ['2027-01-08T05:00:00+01:00', 1],
])('with a day start of 05:00, a use at 01:00 is at %s %i days ago', (now, expectedDayCount) => {
  const useTimes = ['2027-01-08T01:00:00+01:00'];
  const summary = getSummary({ useTimes, now, settings: { dayStartHour: 5 } });
  expect(summary.current.dayCount).toBe(expectedDayCount);
});

test('ignores a future ingestion', () => {
  const useTimes = ['2027-01-05T12:00:00+01:00', '2027-01-08T23:00:00+01:00'];
  expect(getSummary({ useTimes }).current.dayCount).toBe(3);
});

test('an empty journal has no streak', () => {
  expect(getSummary({ useTimes: [] })).toBeNull();
});

test('has no streak when the only ingestion is of an excluded substance', () => {
  expect(
    getSummary({ useTimes: [NOW], settings: { streakExcluded: ['reference:caffeine'] } }),
  ).toBeNull();
});

test('the longest streak is the largest gap between days with use', () => {
  const useTimes = ['2026-12-01T12:00:00+01:00', '2026-12-31T12:00:00+01:00'];
  expect(getSummary({ useTimes }).longest.dayCount).toBe(30);
});

test('the current streak can be the longest', () => {
  const useTimes = ['2026-12-29T12:00:00+01:00', '2026-12-31T12:00:00+01:00'];
  expect(getSummary({ useTimes }).longest.dayCount).toBe(8);
});

test('of equal streaks, the latest is the longest', () => {
  const useTimes = ['2027-01-02T12:00:00+01:00', '2027-01-05T12:00:00+01:00'];
  expect(getSummary({ useTimes }).longest).toMatchObject({
    startDate: '2027-01-05',
    endDate: '2027-01-08',
    dayCount: 3,
  });
});

test('lists the ended streaks with their dates, newest first', () => {
  expect(getStreak(['2026-10-01', '2026-12-30', '2027-01-05']).summary.pastStreaks).toMatchObject([
    { startDate: '2026-12-30', endDate: '2027-01-05', dayCount: 6 },
    { startDate: '2026-10-01', endDate: '2026-12-30', dayCount: 90 },
  ]);
});

test('uses on consecutive days make neither a past nor a longest streak', () => {
  expect(getStreak(['2027-01-05', '2027-01-06', '2027-01-07']).summary).toMatchObject({
    pastStreaks: [],
    longest: null,
  });
});

describe('a start date', () => {
  test('begins the streak without any use', () => {
    expect(getStreak([], { soberSince: '2026-12-29' }).summary.current.dayCount).toBe(10);
  });

  test('begins a streak that a later use ends', () => {
    const { summary } = getStreak(['2027-01-06'], { soberSince: '2026-12-29' });
    expect(summary).toMatchObject({ current: { dayCount: 2 }, longest: { dayCount: 8 } });
  });

  test('makes the time since the last use a gap, not the longest streak', () => {
    expect(getStreak(['2025-03-08'], { soberSince: '2027-01-01' })).toMatchObject({
      summary: { current: { dayCount: 7 }, longest: { dayCount: 7 }, pastStreaks: [] },
      gaps: [{ startDate: '2025-03-09', endDate: '2026-12-31', reason: 'beforeStart' }],
    });
  });

  test('on the day of a lapse keeps the streak before it', () => {
    const { summary } = getStreak(['2026-12-01', '2026-12-31'], { soberSince: '2026-12-31' });
    expect(summary).toMatchObject({ current: { dayCount: 8 }, longest: { dayCount: 30 } });
  });
});

describe('an earlier start date', () => {
  const settings = {
    soberSince: '2027-01-03',
    earlierSoberStarts: [{ startDate: '2026-10-01', endDate: '2026-12-30' }],
  };

  test.each([
    ['logged', ['2026-12-30']],
    ['not logged', []],
  ])('keeps its streak up to a lapse that was %s', (_description, useDates) => {
    expect(getStreak(useDates, settings).summary).toMatchObject({
      current: { dayCount: 5 },
      pastStreaks: [{ startDate: '2026-10-01', endDate: '2026-12-30', dayCount: 90 }],
    });
  });

  test('leaves a gap from its unlogged lapse to the next start date', () => {
    expect(getStreak([], settings).gaps).toEqual([
      { startDate: '2026-12-30', endDate: '2027-01-02', reason: 'beforeStart' },
    ]);
  });

  test('is overridden by a start date that was moved back before it', () => {
    expect(getStreak([], { ...settings, soberSince: '2026-09-01' }).summary).toMatchObject({
      current: { dayCount: 129 },
      pastStreaks: [],
    });
  });
});

describe('a gap that is marked as not logged', () => {
  const markedGaps = [buildUnloggedGap('2026-10-02', '2026-12-29')];

  test('is no streak', () => {
    expect(getStreak(['2026-10-01', '2026-12-30'], { markedGaps }).summary).toMatchObject({
      longest: { dayCount: 9 },
      pastStreaks: [],
    });
  });

  test('restarts the count on the day after it', () => {
    expect(getStreak(['2026-10-01'], { markedGaps }).summary.current).toMatchObject({
      startDate: '2026-12-30',
      dayCount: 9,
    });
  });

  test('ends a streak that began before it', () => {
    expect(getStreak(['2026-09-01'], { markedGaps }).summary.pastStreaks).toMatchObject([
      { startDate: '2026-09-01', endDate: '2026-10-02', dayCount: 31 },
    ]);
  });

  test('ends at a start date inside it', () => {
    const settings = { markedGaps, soberSince: '2026-12-01' };
    expect(getStreak(['2026-10-01', '2026-11-30'], settings).summary).toMatchObject({
      current: { dayCount: 38 },
      pastStreaks: [],
    });
  });
});

describe('the time after an imported history', () => {
  function buildImport(dates, { importedFrom = 'Journal', createdAt = NOW } = {}) {
    return buildUses('Alcohol', dates).map((record) => ({ ...record, importedFrom, createdAt }));
  }
  const getImportStreak = (experiences, settings = {}) =>
    getSoberStreak(buildHistory({ experiences, settings }));

  test('is a gap, not a streak of 1,222 days', () => {
    expect(getImportStreak(buildImport(['2023-09-04']))).toMatchObject({
      summary: { current: { dayCount: 0 }, longest: null },
      gaps: [{ startDate: '2023-09-05', endDate: '2027-01-07', reason: 'afterImport' }],
    });
  });

  test('is a streak once the user calls it sober', () => {
    const markedGaps = [{ startDate: '2023-09-05', endDate: '2027-01-01', status: 'sober' }];
    expect(getImportStreak(buildImport(['2023-09-04']), { markedGaps })).toMatchObject({
      summary: { current: { dayCount: 1222 } },
      gaps: [],
    });
  });

  test('is a gap up to the first entry that was logged after an earlier import', () => {
    const experiences = [
      ...buildImport(['2023-09-04'], { createdAt: '2026-10-01T12:00:00+02:00' }),
      ...buildUses('Alcohol', ['2026-10-03']),
    ];
    expect(getImportStreak(experiences).gaps).toEqual([
      { startDate: '2023-09-05', endDate: '2026-10-02', reason: 'afterImport' },
    ]);
  });

  test('is a gap up to the history of another app', () => {
    const experiences = [
      ...buildImport(['2023-09-04']),
      ...buildImport(['2027-01-01'], { importedFrom: 'Spreadsheet' }),
    ];
    expect(getImportStreak(experiences).gaps).toMatchObject([{ endDate: '2026-12-31' }]);
  });

  test('is a streak if the import came 29 days after the last entry', () => {
    const experiences = buildImport(['2026-10-01'], { createdAt: '2026-10-30T12:00:00+01:00' });
    expect(getImportStreak(experiences).summary.current.dayCount).toBe(99);
  });

  test('does not include a break inside that history', () => {
    expect(getImportStreak(buildImport(['2026-10-01', '2027-01-01'])).gaps).toEqual([]);
  });

  test('is a streak if the start date is the day of the last imported use', () => {
    const { summary } = getImportStreak(buildImport(['2023-09-04']), { soberSince: '2023-09-04' });
    expect(summary.current.dayCount).toBe(1222);
  });

  test('needs no answer if a start date lies in it', () => {
    const { gaps } = getImportStreak(buildImport(['2023-09-04']), { soberSince: '2026-01-01' });
    expect(gaps.map(({ reason }) => reason)).toEqual(['beforeStart']);
  });
});
