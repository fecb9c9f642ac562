import { buildExperience, buildSnapshot, NOW } from '../../../test/builders';
import { getStreakSummary } from './streak';

function getSummary({ useTimes, now = NOW, ...journal }) {
  const experiences = useTimes.map((time) =>
    buildExperience({ ingestions: [{ substance: 'Caffeine', time }] }),
  );
  return getStreakSummary(buildSnapshot({ experiences, ...journal }), Date.parse(now));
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

test.each([
  ['Europe/Berlin', 0],
  ['America/New_York', 1],
])('dates the use in the current zone, %s', (timeZone, expectedDayCount) => {
  expect(getSummary({ useTimes: ['2027-01-08T01:00:00+01:00'], timeZone }).current.dayCount).toBe(
    expectedDayCount,
  );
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
    lastUseMs: null,
  });
});

test('a use after the "sober since" date restarts the streak', () => {
  const summary = getSummary({
    useTimes: ['2027-01-06T12:00:00+01:00'],
    settings: { soberSince: '2026-12-29' },
  });
  expect(summary).toMatchObject({ current: { dayCount: 2 }, longest: { dayCount: 8 } });
});
