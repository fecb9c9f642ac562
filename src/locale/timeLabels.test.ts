import { buildFormatter, NOW_MS } from '../../test/builders';
import { MINUTE_MS } from '../domain/time/durations';
import { getJournalDate } from '../domain/time/journalDate';
import {
  describeTimePosition,
  formatCursorTime,
  formatElapsedTime,
  formatEntryDateTime,
  formatEntryTime,
  formatTimeRange,
} from './timeLabels';

test.each([
  ['2027-01-08T22:10', '2027-01-08T23:10', '10:10–11:10 PM'],
  ['2027-01-08T11:00', '2027-01-08T13:00', '11:00 AM – 1:00 PM'],
  ['2027-01-08T23:30', '2027-01-09T00:30', '11:30 PM – Sat 12:30 AM'],
  ['2027-01-09T02:00', '2027-01-09T08:00', 'Sat 2:00–8:00 AM'],
  ['2027-01-15T09:00', '2027-01-22T09:00', 'Jan 15 9:00 AM – Jan 22 9:00 AM'],
  ['2027-01-08T22:10', '2027-01-08T22:10', '10:10 PM'],
])('formats %s to %s, seen from January 8, as "%s"', (start, end, expectedText) => {
  const range = { startMs: Date.parse(`${start}+01:00`), endMs: Date.parse(`${end}+01:00`) };
  expect(formatTimeRange(range, '2027-01-08', buildFormatter())).toBe(expectedText);
});

test.each([
  [89, '1 h 29 min in'],
  [0.5, 'at the start'],
  [-10, '10 min before'],
])('formats %d elapsed minutes as "%s"', (elapsedMinutes, expectedText) => {
  expect(formatElapsedTime(elapsedMinutes * MINUTE_MS, 0)).toBe(expectedText);
});

test('an elapsed time is the difference between the displayed minutes', () => {
  const originMs = Date.parse('2027-01-08T21:00:40Z');
  expect(formatElapsedTime(Date.parse('2027-01-09T00:30:05Z'), originMs)).toBe('3 h 30 min in');
});

test('names the day of a cursor after midnight', () => {
  const originMs = Date.parse('2027-01-08T21:30+01:00');
  const timeMs = Date.parse('2027-01-09T00:30+01:00');
  expect(formatCursorTime(timeMs, originMs, buildFormatter())).toBe('Sat 12:30 AM · 3 h in');
});

test('keeps both times of a range on a 24-hour clock', () => {
  const range = {
    startMs: Date.parse('2027-01-08T18:30+01:00'),
    endMs: Date.parse('2027-01-08T21:00+01:00'),
  };
  expect(formatTimeRange(range, '2027-01-08', buildFormatter({ uses24HourClock: true }))).toBe(
    '18:30 – 21:00',
  );
});

describe('the time of an entry, on a phone in Berlin', () => {
  test.each([
    ['2027-01-01T21:00:00-05:00', '9:00 PM UTC−5'],
    ['2027-01-01T21:00:00+05:45', '9:00 PM UTC+5:45'],
    ['2027-01-01T21:00:00Z', '9:00 PM UTC'],
    ['2026-07-01T21:00:00+01:00', '9:00 PM UTC+1'],
  ])('labels the other offset of %s: %s', (time, expectedText) => {
    expect(formatEntryTime(time, buildFormatter())).toBe(expectedText);
  });

  test('has no label for summer time at home', () => {
    expect(formatEntryTime('2026-07-01T21:00:00+02:00', buildFormatter())).toBe('9:00 PM');
  });

  test.each([
    [5, '2027-01-09T02:00', '2027-01-08T23:00', 'Today · 11:00 PM'],
    [5, '2027-01-09T02:00', '2027-01-09T01:00', 'Today · Sat 1:00 AM'],
    [5, '2027-01-09T10:00', '2027-01-09T01:00', 'Yesterday · Sat 1:00 AM'],
    [18, '2027-01-09T11:00', '2027-01-09T10:00', 'Today · Sat 10:00 AM'],
    [18, '2027-01-09T19:00', '2027-01-09T10:00', 'Yesterday · Sat 10:00 AM'],
    [18, '2027-01-09T19:00', '2027-01-09T18:30', 'Today · 6:30 PM'],
  ])('with a day start of %i, at %s, reads %s as "%s"', (dayStartHour, now, time, expectedText) => {
    const today = getJournalDate(`${now}:00+01:00`, dayStartHour);
    expect(formatEntryDateTime(`${time}:00+01:00`, today, buildFormatter({ dayStartHour }))).toBe(
      expectedText,
    );
  });
});

test.each([
  ['2027-01-03T01:00:00+01:00', '2027-01-02T23:00:42+01:00', '2 h after the first dose'],
  ['2027-01-02T23:00:00+01:00', '2027-01-02T23:00:42+01:00', 'same time as the first dose'],
  ['2027-01-02T01:00:00+01:00', '2027-01-02T23:00:00+01:00', '22 h before the next logged dose'],
  ['2027-01-07T22:00:00+01:00', undefined, '23 h 41 min ago'],
  ['2027-01-08T22:00:00+01:00', undefined, '19 min from now'],
])('positions %s with a first dose at %s as "%s"', (time, firstDoseTime, expectedText) => {
  expect(describeTimePosition(time, firstDoseTime, NOW_MS, buildFormatter())).toBe(expectedText);
});
