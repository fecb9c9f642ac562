import { listStreaks } from '../../../domain/streak/streak';
import { listRecentDayStatuses } from './recentDays';

test('does not count the days before the first use as sober', () => {
  const streaks = listStreaks(['2027-01-05', '2027-01-07'], '2027-01-08');
  expect(listRecentDayStatuses(streaks, '2027-01-08')).toEqual([
    ...Array(26).fill('untracked'),
    'use',
    'sober',
    'use',
    'sober',
  ]);
});

test('counts all 30 days as sober after an older use', () => {
  const streaks = listStreaks(['2026-12-09'], '2027-01-08');
  expect(listRecentDayStatuses(streaks, '2027-01-08')).toEqual(Array(30).fill('sober'));
});
