import {
  buildCustomSubstance,
  buildFormatter,
  buildTimedNote,
  NOW_MS,
} from '../../../test/builders';
import { buildChartModel } from '../../../test/chartBuilders';
import { describeChart } from './describeChart';

function getDescription(experience) {
  return describeChart(buildChartModel(experience), NOW_MS, buildFormatter());
}

test('names the axis, the curves and the now line', () => {
  const ingestions = [{ substance: 'MDMA', time: '2027-01-08T20:00:00+01:00' }];
  expect(getDescription({ ingestions })).toBe(
    'Timeline chart, 8:00 PM – Sat 2:00 AM. MDMA: 1 curve. Now line at 9:41 PM, 1 h 41 min in.',
  );
});

test('names a bar of the reference as a total duration', () => {
  const ingestions = [{ substance: 'Fentanyl', route: 'transdermal' }];
  expect(getDescription({ ingestions })).toContain('Fentanyl: 1 bar, total duration.');
});

test('names a bar of a custom substance as the user’s own', () => {
  const substance = buildCustomSubstance({ totalDuration: { min: 1, max: 2, unit: 'hours' } });
  expect(getDescription({ ingestions: [{ substance }], customSubstances: [substance] })).toContain(
    'Chamomile: 1 bar, your own duration.',
  );
});

test('lists the notes and felt intensities', () => {
  const timedNotes = [buildTimedNote({ intensity: 2 }), buildTimedNote()];
  expect(getDescription({ timedNotes })).toContain('2 notes. Felt intensity: 2.');
});

test.each([
  ['2027-01-01T12:00:00+01:00', 'Now is after its end.'],
  ['2027-01-08T23:00:00+01:00', 'Now is before its start.'],
])('for an ingestion at %s says "%s"', (time, expectedSentence) => {
  expect(getDescription({ ingestions: [{ time }] })).toContain(expectedSentence);
});
