import {
  buildCustomSubstance,
  buildDailyLog,
  buildExperience,
  buildSnapshot,
  buildTimedNote,
  NOW_MS,
} from '../../../test/builders';
import { buildChartModel } from '../../../test/chartBuilders';
import { createDayChartModel, getChartZone } from './chartModel';

const START_TIME = '2027-01-08T12:00:00+01:00';
const SMOKED_HEROIN = { substance: 'Heroin', route: 'smoked', time: START_TIME };

test('extends the axis to the longest total, past the end of the curve', () => {
  expect(buildChartModel({ ingestions: [SMOKED_HEROIN] }).range).toEqual({
    startMs: Date.parse(START_TIME),
    endMs: Date.parse('2027-01-08T17:00:00+01:00'),
  });
});

test('has no series for a substance without a timeline', () => {
  const substance = buildCustomSubstance();
  const model = buildChartModel({
    ingestions: [{ substance }, { substance: 'Caffeine' }],
    customSubstances: [substance],
  });
  expect(model.series.map(({ name }) => name)).toEqual(['Caffeine']);
});

test('extends the axis to a note 1 hour after the effects', () => {
  const time = '2027-01-08T18:00:00+01:00';
  const timedNotes = [buildTimedNote({ time })];
  const model = buildChartModel({ ingestions: [SMOKED_HEROIN], timedNotes });
  expect(model.range.endMs).toBe(Date.parse(time));
});

test('omits a note that is far from the effects', () => {
  const timedNotes = [buildTimedNote({ time: '2027-01-09T12:00:00+01:00' })];
  expect(buildChartModel({ ingestions: [SMOKED_HEROIN], timedNotes }).noteTimesMs).toEqual([]);
});

test('extends the axis to a felt intensity at any distance', () => {
  const time = '2027-01-09T12:00:00+01:00';
  const timedNotes = [buildTimedNote({ time, intensity: 0 })];
  const model = buildChartModel({ ingestions: [SMOKED_HEROIN], timedNotes });
  expect(model.range.endMs).toBe(Date.parse(time));
});

test('sorts the intensity points by time', () => {
  const timedNotes = [
    buildTimedNote({ time: '2027-01-08T14:00:00+01:00', intensity: 1 }),
    buildTimedNote({ time: '2027-01-08T13:00:00+01:00', intensity: 4 }),
  ];
  const model = buildChartModel({ ingestions: [SMOKED_HEROIN], timedNotes });
  expect(model.intensityPoints.map(({ intensity }) => intensity)).toEqual([4, 1]);
});

test('a daily log’s axis ends 6 hours after its day, although a patch lasts longer', () => {
  const { experiences, catalog } = buildSnapshot({
    experiences: [buildDailyLog([{ substance: 'Fentanyl', route: 'transdermal' }])],
  });
  expect(createDayChartModel(experiences[0], 0, catalog).range.endMs).toBe(
    Date.parse('2027-01-09T06:00:00+01:00'),
  );
});

test.each([
  ['running', '2027-01-08T15:00:00-05:00', 'Europe/Berlin'],
  ['upcoming', '2027-01-08T18:00:00-05:00', 'Europe/Berlin'],
  ['finished', '2027-01-01T21:00:00-05:00', '-05:00'],
])(
  'the chart of a New York experience that is %s (%s) uses the zone %s',
  (_status, time, expectedZone) => {
    const { experiences, catalog } = buildSnapshot({
      experiences: [buildExperience({ ingestions: [{ time }] })],
    });
    const deviceTime = { nowMs: NOW_MS, timeZone: 'Europe/Berlin' };
    expect(getChartZone(experiences[0], catalog, deviceTime)).toBe(expectedZone);
  },
);
