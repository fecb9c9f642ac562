import { getFirstWeekday } from './firstWeekday';

test.each([
  ['US', 0],
  ['ZW', 0],
  ['DE', 1],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
])('the week in region %s starts on weekday %i', (countryCode, expected) => {
  expect(getFirstWeekday('region', countryCode)).toBe(expected);
});

test('the week starts on Monday when the device has no region', () => {
  expect(getFirstWeekday('region', '')).toBe(1);
});

test.each([
  ['sunday', 0],
  ['monday', 1],
  ['saturday', 6],
])('the setting %s overrides the region', (weekStart, expected) => {
  expect(getFirstWeekday(weekStart, 'MV')).toBe(expected);
});
