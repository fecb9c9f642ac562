import { TIME_ZONE } from '../../../test/builders';
import { resolveTimeMs, selectDate, selectMinutesAgo, selectTimeOfDay } from './timeSelection';

const NOW_MS = Date.parse('2027-01-09T00:20:00+01:00');
const SAVE_TIME_MS = Date.parse('2027-01-09T00:45:00+01:00');

test('resolves "Now" to the time of saving', () => {
  expect(resolveTimeMs(selectMinutesAgo(0, NOW_MS), SAVE_TIME_MS)).toBe(SAVE_TIME_MS);
});

test('counts a shortcut from the time it was selected', () => {
  expect(resolveTimeMs(selectMinutesAgo(30, NOW_MS), SAVE_TIME_MS)).toBe(
    Date.parse('2027-01-08T23:50:00+01:00'),
  );
});

test('reads 23:50 picked at 00:20 as yesterday', () => {
  const selection = selectTimeOfDay({ kind: 'now' }, { hour: 23, minute: 50 }, NOW_MS, TIME_ZONE);
  expect(selection.timeMs).toBe(Date.parse('2027-01-08T23:50:00+01:00'));
});

test('infers the day again when the time of day is corrected', () => {
  const first = selectTimeOfDay({ kind: 'now' }, { hour: 23, minute: 50 }, NOW_MS, TIME_ZONE);
  const second = selectTimeOfDay(first, { hour: 0, minute: 5 }, NOW_MS, TIME_ZONE);
  expect(second.timeMs).toBe(Date.parse('2027-01-09T00:05:00+01:00'));
});

test('keeps the time of day when a date is picked', () => {
  const selection = selectDate({ kind: 'now' }, '2026-07-01', NOW_MS, TIME_ZONE);
  expect(selection.timeMs).toBe(Date.parse('2026-07-01T00:20:00+02:00'));
});

test('keeps a picked date when a later time of day is picked', () => {
  const today = selectDate({ kind: 'now' }, '2027-01-09', NOW_MS, TIME_ZONE);
  const selection = selectTimeOfDay(today, { hour: 23, minute: 50 }, NOW_MS, TIME_ZONE);
  expect(selection.timeMs).toBe(Date.parse('2027-01-09T23:50:00+01:00'));
});
