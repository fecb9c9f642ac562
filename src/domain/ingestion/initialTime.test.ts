import { buildExperience, buildSnapshot, NOW_MS, TIME_ZONE } from '../../../test/builders';
import { getInitialTime } from './initialTime';

function getInitialTimeFor(ingestions, date, settings) {
  const experience = buildExperience({ ingestions });
  return getInitialTime(
    buildSnapshot({ settings }),
    { experience, date },
    { nowMs: NOW_MS, timeZone: TIME_ZONE },
  );
}

function buildDateTime(time) {
  return { kind: 'dateTime', time };
}

test('opens at "Now" for today', () => {
  expect(getInitialTimeFor([], '2027-01-08')).toEqual({ kind: 'now' });
});

test('opens on a past day at the current time of day', () => {
  expect(getInitialTimeFor([], '2027-01-02')).toEqual({
    kind: 'date',
    time: '2027-01-02T21:41:00+01:00',
  });
});

test('opens within a past journal day that starts at 22:00', () => {
  expect(getInitialTimeFor([], '2027-01-02', { dayStartHour: 22 }).time).toBe(
    '2027-01-03T21:41:00+01:00',
  );
});

test('opens at the last ingestion of a draft for yesterday', () => {
  const time = '2027-01-07T23:00:00+01:00';
  expect(getInitialTimeFor([{ time }], '2027-01-07')).toEqual(buildDateTime(time));
});

test('opens at the last ingestion of an experience that ended earlier today', () => {
  const time = '2027-01-08T08:00:00+01:00';
  expect(getInitialTimeFor([{ time }])).toEqual(buildDateTime(time));
});

test('opens at "Now" 2 hours after a dose whose effects lasted minutes', () => {
  const dose = { substance: 'DMT', route: 'smoked', time: '2027-01-08T19:41:00+01:00' };
  expect(getInitialTimeFor([dose])).toEqual({ kind: 'now' });
});

test('opens at "Now" while a patch from two days ago is active', () => {
  const patch = { substance: 'Fentanyl', route: 'transdermal', time: '2027-01-06T21:00:00+01:00' };
  expect(getInitialTimeFor([patch])).toEqual({ kind: 'now' });
});

test('opens at the last ingestion of an experience from last week', () => {
  const ingestions = [{ time: '2027-01-01T22:00:00+01:00' }, { time: '2027-01-01T20:00:00+01:00' }];
  expect(getInitialTimeFor(ingestions)).toEqual(buildDateTime('2027-01-01T22:00:00+01:00'));
});

test('opens at the last ingestion of an experience that ended today in another zone', () => {
  const time = '2027-01-08T08:00:00+09:00';
  expect(getInitialTimeFor([{ time }])).toEqual(buildDateTime(time));
});

test('opens at "Now" in a running experience from another zone', () => {
  expect(getInitialTimeFor([{ time: '2027-01-08T20:00:00+00:00' }])).toEqual({ kind: 'now' });
});
