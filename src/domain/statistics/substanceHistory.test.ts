import { buildHistory } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { getSubstanceHistory } from './substanceHistory';

function getHistory(journal, substanceKey = 'reference:alcohol') {
  return getSubstanceHistory(buildHistory(journal), substanceKey);
}

const experiences = [
  ...buildUses('Alcohol', ['2026-11-01', '2026-12-11', '2027-01-02', '2027-01-09']),
  ...buildUses('Caffeine', ['2026-11-20', '2027-01-07']),
];

test('counts the days since the last past use', () => {
  expect(getHistory({ experiences }).breaks.current.dayCount).toBe(6);
});

test('another substance does not end the longest break', () => {
  expect(getHistory({ experiences }).breaks.longest).toEqual({
    startDate: '2026-11-01',
    endDate: '2026-12-11',
    dayCount: 40,
  });
});

test('the streak settings do not change a break', () => {
  const settings = { streakExcluded: ['reference:alcohol'], soberSince: '2027-01-05' };
  expect(getHistory({ experiences, settings }).breaks.current.dayCount).toBe(6);
});

test('lists the experiences with the substance, newest first', () => {
  expect(getHistory({ experiences }).experiences.map(({ startDate }) => startDate)).toEqual([
    '2027-01-09',
    '2027-01-02',
    '2026-12-11',
    '2026-11-01',
  ]);
});

test('has no break while the only ingestion is upcoming', () => {
  expect(getHistory({ experiences: buildUses('Alcohol', ['2027-01-09']) }).breaks).toBeNull();
});
