import { buildFormatter, NOW_MS } from '../../test/builders';

test.each([
  [false, '2027-01-08T00:05:00+01:00', '12:05 AM'],
  [false, '2027-01-08T12:00:00+01:00', '12:00 PM'],
  [true, '2027-01-08T00:05:00+01:00', '00:05'],
  [true, '2027-01-08T20:41:00Z', '21:41'],
])('with uses24HourClock %s, formats %s as %s', (uses24HourClock, time, expectedText) => {
  expect(buildFormatter({ uses24HourClock }).formatTime(Date.parse(time))).toBe(expectedText);
});

test.each([
  ['monthFirst', 'Mar 4, 2026'],
  ['dayFirst', '4 Mar 2026'],
  ['yearFirst', '2026 Mar 4'],
])('follows the date order %s', (dateOrder, expectedText) => {
  expect(buildFormatter({ dateOrder }).formatDate('2026-03-04', 'monthDayYear')).toBe(expectedText);
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', 'Wed, Jan 6'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s relative to 8 January 2027 as %s', (date, expectedText) => {
  expect(buildFormatter().formatRelativeDate(date, '2027-01-08')).toBe(expectedText);
});

test.each([
  ['2027-01-08T21:40:30+01:00', 'just now'],
  ['2027-01-08T19:36:00+01:00', '2 h 5 min ago'],
  ['2027-01-05T23:00:00+01:00', '3 days ago'],
])('formats the time since %s as "%s"', (time, expectedText) => {
  expect(buildFormatter().formatTimeAgo(time, NOW_MS)).toBe(expectedText);
});

test('writes a number with the decimal separator and no grouping', () => {
  expect(buildFormatter({ decimalSeparator: ',' }).formatNumber(1500.25)).toBe('1500,25');
});

test.each([
  [1, '1 day'],
  [1200, '1.200 days'],
])('formats a count of %d', (count, expectedText) => {
  expect(buildFormatter({ groupingSeparator: '.' }).formatCount(count, 'day')).toBe(expectedText);
});

test('pads each group of digits with zeros', () => {
  expect(buildFormatter().formatInteger(1_002_030)).toBe('1,002,030');
});

test.each([
  [0.1 + 0.2, '0.3'],
  [0.00000015, '0.00000015'],
  [100_000, '100000'],
])('writes %d as %s', (value, expectedText) => {
  expect(buildFormatter().formatNumber(value)).toBe(expectedText);
});

test.each([
  [false, '6 PM'],
  [true, '18:00'],
])('with uses24HourClock %s, formats hour 18 as %s', (uses24HourClock, expectedText) => {
  expect(buildFormatter({ uses24HourClock }).formatHour(18)).toBe(expectedText);
});

test.each([
  ['2027-01-04T21:00:00-05:00', 0],
  ['2027-01-05T01:00:00+01:00', 5],
])('counts 4 journal days since %s with a day start of %i', (time, dayStartHour) => {
  expect(buildFormatter({ dayStartHour }).formatTimeAgo(time, NOW_MS)).toBe('4 days ago');
});
