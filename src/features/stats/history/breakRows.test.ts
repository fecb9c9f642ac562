import { buildFormatter, buildHistory, NOW } from '../../../../test/builders';
import { buildUses } from '../../../../test/statisticsBuilders';
import { listDatesEndingOn } from '../../../domain/time/localDate';
import { listBreakRows } from './breakRows';

function listRowTexts(substanceKey, experiences) {
  return listBreakRows(buildHistory({ experiences }), substanceKey, buildFormatter()).map(
    ({ label, value }) => `${label}: ${value}`,
  );
}

test('gives the current and the longest break', () => {
  const experiences = buildUses('Alcohol', ['2026-12-01', '2027-01-02']);
  expect(listRowTexts('reference:alcohol', experiences)).toEqual([
    'Current break: 6 days',
    'Longest break: 32 days',
  ]);
});

test('a substance that is taken daily has no break', () => {
  const experiences = buildUses('Nicotine', listDatesEndingOn('2027-01-07', 27));
  expect(listRowTexts('reference:nicotine', experiences)).toEqual([]);
});

test('the time after an unanswered old import is no break', () => {
  const [experience] = buildUses('Alcohol', ['2023-09-04']);
  const experiences = [{ ...experience, importedFrom: 'Journal', createdAt: NOW }];
  expect(listRowTexts('reference:alcohol', experiences)).toEqual([]);
});

test('a medication has no break', () => {
  const experiences = buildUses('Sertraline', ['2027-01-01', '2027-01-04']);
  expect(listRowTexts('reference:sertraline', experiences)).toEqual([]);
});
