import { buildFormatter } from '../../test/builders';
import { MINUTE_MS } from '../domain/time/durations';
import { formatCursorTime, formatElapsedTime, formatTimeRange } from './timeLabels';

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
  expect(formatElapsedTime(elapsedMinutes * MINUTE_MS)).toBe(expectedText);
});

test('names the day of a cursor after midnight', () => {
  const originMs = Date.parse('2027-01-08T21:30+01:00');
  const timeMs = Date.parse('2027-01-09T00:30+01:00');
  expect(formatCursorTime(timeMs, originMs, buildFormatter())).toBe('Sat 12:30 AM · 3 h in');
});
