import { buildExperience, buildSnapshot, NOW_MS } from '../../../test/builders';
import { listRecentSubstances } from './recentSubstances';

function listRecentNames(ingestions) {
  const journal = buildSnapshot({ experiences: [buildExperience({ ingestions })] });
  return listRecentSubstances(journal, NOW_MS).map(({ name }) => name);
}

test('lists each substance once, the latest first', () => {
  const names = listRecentNames([
    { substance: 'Caffeine', time: '2027-01-01T08:00:00+01:00' },
    { substance: 'Alcohol', time: '2027-01-02T20:00:00+01:00' },
    { substance: 'Caffeine', time: '2027-01-03T08:00:00+01:00' },
  ]);
  expect(names).toEqual(['Caffeine', 'Alcohol']);
});

test.each([
  ['an upcoming ingestion', '2027-01-08T23:00:00+01:00'],
  ['an ingestion more than 90 days old', '2026-10-01T08:00:00+02:00'],
])('omits %s', (_description, time) => {
  expect(listRecentNames([{ time }])).toEqual([]);
});
