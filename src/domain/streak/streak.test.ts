import { buildExperience, buildHistory, NOW } from '../../../test/builders';
import { getStreakSummary, listPastStreaks, listStreaks } from './streak';

function getSummary({ useTimes, ...journal }) {
  const experiences = useTimes.map((time) =>
    buildExperience({ ingestions: [{ substance: 'Caffeine', time }] }),
  );
  return getStreakSummary(buildHistory({ experiences, ...journal }));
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
  const useTimes = [
    '2027-01-02T01:00:00+09:00',
    '2027-01-01T20:00:00-10:00',
    '2027-01-02T20:00:00-10:00',
  ];
  expect(getSummary({ useTimes }).streaks).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-02', dayCount: 1 },
    { startDate: '2027-01-02', endDate: '2027-01-08', dayCount: 6 },
  ]);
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
  expect(getSummary({ useTimes }).longest).toEqual({
    startDate: '2027-01-05',
    endDate: '2027-01-08',
    dayCount: 3,
  });
});

test('starts from the "sober since" date without any use', () => {
  expect(getSummary({ useTimes: [], settings: { soberSince: '2026-12-29' } })).toMatchObject({
    current: { dayCount: 10 },
    lastUseTime: null,
  });
});

test('a use after the "sober since" date restarts the streak', () => {
  const summary = getSummary({
    useTimes: ['2027-01-06T12:00:00+01:00'],
    settings: { soberSince: '2026-12-29' },
  });
  expect(summary).toMatchObject({ current: { dayCount: 2 }, longest: { dayCount: 8 } });
});

test('lists the ended streaks with their dates, newest first', () => {
  const streaks = listStreaks(['2026-10-01', '2026-12-30', '2027-01-05'], '2027-01-08');
  expect(listPastStreaks(streaks)).toEqual([
    { startDate: '2026-12-30', endDate: '2027-01-05', dayCount: 6 },
    { startDate: '2026-10-01', endDate: '2026-12-30', dayCount: 90 },
  ]);
});

test('uses on consecutive days make no past streak', () => {
  expect(listPastStreaks(listStreaks(['2027-01-04', '2027-01-05'], '2027-01-08'))).toEqual([]);
});
