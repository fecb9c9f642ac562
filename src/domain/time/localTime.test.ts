import fc from 'fast-check';
import { HOUR_MS } from './durations';
import {
  findLatestOccurrenceMs,
  getLocalDate,
  getTimeOfDay,
  toInstantMs,
  toIsoInstant,
} from './localTime';

const BERLIN = 'Europe/Berlin';

test.each([
  ['Europe/Berlin', '2027-01-09'],
  ['America/Los_Angeles', '2027-01-08'],
])('dates 23:30 UTC in %s as %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-08T23:30:00Z'), timeZone)).toBe(expectedDate);
});

test('reads midnight as hour 0', () => {
  expect(getTimeOfDay(Date.parse('2027-01-08T00:00:00Z'), 'UTC')).toEqual({ hour: 0, minute: 0 });
});

test.each([
  ['Europe/Berlin', '2027-07-01T14:00:00+02:00'],
  ['Asia/Kathmandu', '2027-07-01T17:45:00+05:45'],
  ['America/St_Johns', '2027-07-01T09:30:00-02:30'],
])('stores an instant with the offset of %s', (timeZone, expectedText) => {
  expect(toIsoInstant(Date.parse('2027-07-01T12:00:00Z'), timeZone)).toBe(expectedText);
});

test('counts 3 hours from 01:30 to 03:30 on the night that daylight saving ends', () => {
  const startMs = toInstantMs('2026-10-25', { hour: 1, minute: 30 }, BERLIN);
  const endMs = toInstantMs('2026-10-25', { hour: 3, minute: 30 }, BERLIN);
  expect(endMs - startMs).toBe(3 * HOUR_MS);
});

test('resolves a repeated local time to its first occurrence', () => {
  expect(toInstantMs('2026-10-25', { hour: 2, minute: 30 }, BERLIN)).toBe(
    Date.parse('2026-10-25T02:30:00+02:00'),
  );
});

test('moves a skipped local time forward', () => {
  expect(toInstantMs('2027-03-28', { hour: 2, minute: 30 }, BERLIN)).toBe(
    Date.parse('2027-03-28T03:30:00+02:00'),
  );
});

test('resolves 23:50 picked at 00:20 to yesterday', () => {
  const nowMs = Date.parse('2027-01-09T00:20:00+01:00');
  expect(findLatestOccurrenceMs({ hour: 23, minute: 50 }, nowMs, BERLIN)).toBe(
    Date.parse('2027-01-08T23:50:00+01:00'),
  );
});

test('resolves a picked time in the repeated hour to its latest past occurrence', () => {
  const nowMs = Date.parse('2026-10-25T03:00:00+01:00');
  expect(findLatestOccurrenceMs({ hour: 2, minute: 30 }, nowMs, BERLIN)).toBe(
    Date.parse('2026-10-25T02:30:00+01:00'),
  );
});

test.each(['Europe/Berlin', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'agrees with Intl on any instant in %s',
  (timeZone) => {
    const timeMsArbitrary = fc.integer({
      min: Date.parse('2005-01-01'),
      max: Date.parse('2030-01-01'),
    });
    fc.assert(
      fc.property(timeMsArbitrary, (timeMs) => {
        const expectedText = new Date(timeMs)
          .toLocaleString('sv-SE', { timeZone })
          .replace(' ', 'T');
        expect(toIsoInstant(timeMs, timeZone).slice(0, 19)).toBe(expectedText);
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);
