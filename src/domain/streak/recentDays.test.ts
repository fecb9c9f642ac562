import { buildHistory } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { listRecentDayStatuses } from './recentDays';

function listStatuses(useDates, settings = {}) {
  return listRecentDayStatuses(
    buildHistory({ experiences: buildUses('Alcohol', useDates), settings }),
  );
}

test('does not count the days before the first use as sober', () => {
  expect(listStatuses(['2027-01-05', '2027-01-07'])).toEqual([
    ...Array(26).fill('unknown'),
    'use',
    'sober',
    'use',
    'sober',
  ]);
});

test('counts all 30 days as sober after an older use', () => {
  expect(listStatuses(['2026-12-09'])).toEqual(Array(30).fill('sober'));
});

test('the start date is a sober day', () => {
  expect(listStatuses([], { soberSince: '2027-01-08' }).slice(-2)).toEqual(['unknown', 'sober']);
});
