import { buildFormatter } from '../../../test/builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { listClockTicks, listElapsedTicks, selectTickIntervalMs } from './axisTicks';

function listClockLabels(start, end, intervalMs, timeZone = 'Europe/Berlin') {
  const range = { startMs: Date.parse(start), endMs: Date.parse(end) };
  return listClockTicks(range, intervalMs, buildFormatter({ timeZone })).map(({ label }) => label);
}

function listElapsedLabels(range, intervalMs) {
  return listElapsedTicks(range, intervalMs, 0).map(({ label }) => label);
}

test.each([
  ['5 minutes', 5 * MINUTE_MS, MINUTE_MS],
  ['13 hours', 13 * HOUR_MS, 3 * HOUR_MS],
  ['3 days', 3 * DAY_MS, 12 * HOUR_MS],
  ['40 days', 40 * DAY_MS, 7 * DAY_MS],
])('divides %s into at most 6 round intervals', (_name, endMs, expectedIntervalMs) => {
  expect(selectTickIntervalMs({ startMs: 0, endMs }, 6)).toBe(expectedIntervalMs);
});

test('puts ticks on full local hours in a half-hour zone', () => {
  expect(
    listClockLabels('2027-01-08T19:10+05:30', '2027-01-08T22:10+05:30', HOUR_MS, 'Asia/Kolkata'),
  ).toEqual(['8 PM', '9 PM', '10 PM']);
});

test('repeats the hour that repeats when daylight saving ends', () => {
  expect(listClockLabels('2026-10-25T01:30+02:00', '2026-10-25T03:30+01:00', HOUR_MS)).toEqual([
    '2 AM',
    '2 AM',
    '3 AM',
  ]);
});

test('skips the hour that daylight saving skips', () => {
  expect(listClockLabels('2027-03-28T00:30+01:00', '2027-03-28T04:30+02:00', HOUR_MS)).toEqual([
    '1 AM',
    '3 AM',
    '4 AM',
  ]);
});

test('keeps longer intervals on round hours across daylight saving', () => {
  expect(listClockLabels('2026-10-24T20:00+02:00', '2026-10-25T07:00+01:00', 3 * HOUR_MS)).toEqual([
    '9 PM',
    '12 AM',
    '3 AM',
    '6 AM',
  ]);
});

test('names the days of a range that is longer than a day', () => {
  expect(listClockLabels('2027-01-07T09:00+01:00', '2027-01-09T09:00+01:00', 12 * HOUR_MS)).toEqual(
    ['12 PM', 'Fri', '12 PM', 'Sat'],
  );
});

test('names the dates of a range that is longer than a week', () => {
  expect(listClockLabels('2027-01-01T09:00+01:00', '2027-01-12T09:00+01:00', 5 * DAY_MS)).toEqual([
    'Jan 6',
    'Jan 11',
  ]);
});

test('counts elapsed time in hours across days', () => {
  expect(listElapsedLabels({ startMs: 0, endMs: 3 * DAY_MS }, DAY_MS)).toEqual([
    '0',
    '24 h',
    '48 h',
    '72 h',
  ]);
});

test('has no elapsed tick before the origin', () => {
  const range = { startMs: -4 * MINUTE_MS, endMs: 5 * MINUTE_MS };
  expect(listElapsedLabels(range, 2 * MINUTE_MS)).toEqual(['0', '2 min', '4 min']);
});
