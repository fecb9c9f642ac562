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

test('lists the experiences with the substance, newest first', () => {
  expect(getHistory({ experiences }).entries.map(({ startDate }) => startDate)).toEqual([
    '2027-01-09',
    '2027-01-02',
    '2026-12-11',
    '2026-11-01',
  ]);
});
