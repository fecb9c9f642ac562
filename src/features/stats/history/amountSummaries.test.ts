import { buildFormatter } from '../../../../test/builders';
import { buildEthanol } from '../../../../test/ingestionBuilders';
import { buildDoseHistory, buildStatistics, buildUses } from '../../../../test/statisticsBuilders';
import { listDatesEndingOn } from '../../../domain/time/localDate';
import { describeAmounts, listSummaryParts } from './amountSummaries';

const formatter = buildFormatter();

const EARLIER_DRINKS = buildUses(
  'Alcohol',
  ['2026-11-07', '2026-11-21', '2026-11-28', '2026-12-05'],
  buildEthanol(84),
);
const RECENT_DRINKS = buildUses(
  'Alcohol',
  ['2026-12-19', '2026-12-26', '2027-01-02'],
  buildEthanol(56),
);

function getSubstance(experiences) {
  return buildStatistics({ experiences }).substances[0];
}

function buildTablets(dose, endDate, dayCount) {
  return buildUses('Sertraline', listDatesEndingOn(endDate, dayCount), { dose });
}

test.each([
  ['regular use', [...EARLIER_DRINKS, ...RECENT_DRINKS], '4 drinks a week, was 6'],
  ['use that has stopped', EARLIER_DRINKS, 'None logged, was 6 drinks a week'],
  [
    'regular use with an unknown dose',
    [...RECENT_DRINKS, ...buildUses('Alcohol', ['2026-12-31'], { dose: null })],
    '4+ drinks a week',
  ],
  [
    'rare use',
    buildDoseHistory('MDMA', { '2026-11-10': 120, '2026-12-31': 80 }),
    '80 mg on 1 day, was 120 mg',
  ],
  [
    'rare use after a period that is partly unknown',
    buildDoseHistory('MDMA', { '2026-12-01': 120, '2026-12-31': 80 }),
    '80 mg on 1 day',
  ],
  ['a fixed dose', buildTablets(137.5, '2027-01-08', 12), '137.5 mg a day, 12 days logged'],
  [
    'a dose that has ended',
    buildTablets(50, '2026-12-25', 12),
    '50 mg a day until Dec 25, 2026, 12 days logged',
  ],
  [
    'a changed dose',
    [...buildTablets(50, '2026-12-29', 20), ...buildTablets(100, '2027-01-08', 10)],
    '100 mg a day, was 50 mg',
  ],
])('summarizes %s for a row', (_, experiences, expectedText) => {
  expect(listSummaryParts(getSubstance(experiences), formatter).join(' ')).toBe(expectedText);
});

test('a history gives the average, the total and the period before', () => {
  expect(describeAmounts(getSubstance([...EARLIER_DRINKS, ...RECENT_DRINKS]), formatter)).toEqual({
    title: '4 drinks a week',
    description: '12 drinks in total, on 3 of 30 days.\nBefore: 6 drinks a week.',
  });
});

test('a history says how much of the period before is known', () => {
  const substance = getSubstance(buildDoseHistory('MDMA', { '2026-12-01': 120 }));
  expect(describeAmounts(substance, formatter)).toEqual({
    title: 'None logged',
    description: '0 of 30 days.\nBefore: 120 mg over 9 days.',
  });
});

test('a history of a changed dose says when the earlier one applied', () => {
  const experiences = [
    ...buildTablets(50, '2027-01-01', 23),
    ...buildTablets(100, '2027-01-08', 7),
  ];
  expect(describeAmounts(getSubstance(experiences), formatter).description).toMatch(
    /^Was 50 mg before Jan\s2\.\nLogged on 30 of 30 days\.$/,
  );
});
