import { buildChartModel } from '../../../test/chartModel';
import { summarizePhases } from './phase';

function getSummaryAt(time, ingestionTimes) {
  const toInstant = (clockTime) => `2027-01-08T${clockTime}:00+01:00`;
  const { series } = buildChartModel({
    ingestions: ingestionTimes.map((item) => ({ substance: 'MDMA', time: toInstant(item) })),
  });
  return summarizePhases(series[0].timelines, Date.parse(toInstant(time)));
}

test('lists the phase of the latest ingestion first', () => {
  expect(getSummaryAt('14:10', ['12:00', '14:00'])).toBe('Onset · Peak');
});

test('counts ingestions that share a phase', () => {
  expect(getSummaryAt('14:10', ['12:00', '12:30'])).toBe('Peak ×2');
});

test('omits ended and upcoming ingestions beside a running one', () => {
  expect(getSummaryAt('14:10', ['01:00', '12:00', '20:00'])).toBe('Peak');
});

test('reads "Ended" between an ended and an upcoming ingestion', () => {
  expect(getSummaryAt('14:10', ['01:00', '20:00'])).toBe('Ended');
});

test('reads "Upcoming" before the first ingestion', () => {
  expect(getSummaryAt('14:10', ['20:00'])).toBe('Upcoming');
});
