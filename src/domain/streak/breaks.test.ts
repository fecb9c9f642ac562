import { buildHistory } from '../../../test/builders';
import { buildStopGoal } from '../../../test/goalBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { listDatesEndingOn } from '../time/localDate';
import { getBreakSummary } from './breaks';

function getAlcoholBreaks(useDates, journal = {}) {
  const experiences = [...buildUses('Alcohol', useDates), ...buildUses('LSD', ['2026-11-20'])];
  return getBreakSummary(buildHistory({ experiences, ...journal }), 'reference:alcohol');
}

test('counts the days since the last past use', () => {
  expect(getAlcoholBreaks(['2027-01-02', '2027-01-09']).current.dayCount).toBe(6);
});

test('another substance does not end a break', () => {
  expect(getAlcoholBreaks(['2026-11-01', '2026-12-11']).longest.dayCount).toBe(40);
});

test.each(['2027-01-07', '2027-01-08'])('27 days of use up to %s have no longest break', (date) => {
  expect(getAlcoholBreaks(listDatesEndingOn(date, 27)).longest).toBeNull();
});

test('the time before the sober start date is no break', () => {
  const journal = { settings: { soberSince: '2027-01-01' } };
  expect(getAlcoholBreaks(['2026-11-20'], journal).longest.dayCount).toBe(7);
});

test('the time before a goal to stop is no break', () => {
  const goals = [buildStopGoal({ substanceKey: 'reference:alcohol', startDate: '2027-01-01' })];
  expect(getAlcoholBreaks(['2025-03-08'], { goals }).longest.dayCount).toBe(7);
});

test('has no break while the only ingestion is upcoming', () => {
  expect(getAlcoholBreaks(['2027-01-09'])).toBeNull();
});
