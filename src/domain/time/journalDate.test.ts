import { getJournalDate, getToday } from './journalDate';

test.each([
  ['2027-01-08T21:00:00-05:00', '2027-01-08'],
  ['2027-01-09T00:00:00+14:00', '2027-01-09'],
  ['2027-01-08T23:59:59.999Z', '2027-01-08'],
])('dates %s by its own offset, as %s', (time, expectedDate) => {
  expect(getJournalDate(time, 0)).toBe(expectedDate);
});

test.each([
  [5, '2027-01-01T04:59:00+01:00', '2026-12-31'],
  [5, '2027-01-01T05:00:00+01:00', '2027-01-01'],
  [18, '2027-01-09T17:59:00+01:00', '2027-01-08'],
  [18, '2027-01-09T18:00:00+01:00', '2027-01-09'],
])('with a day start of %i, dates %s as %s', (dayStartHour, time, expectedDate) => {
  expect(getJournalDate(time, dayStartHour)).toBe(expectedDate);
});

test.each([
  ['2027-03-28T01:59:00+01:00', '2027-03-27'],
  ['2027-03-28T03:00:00+02:00', '2027-03-28'],
])('when daylight saving skips a day start of 02:00, today at %s is %s', (now, expectedDate) => {
  expect(getToday({ nowMs: Date.parse(now), timeZone: 'Europe/Berlin' }, 2)).toBe(expectedDate);
});
