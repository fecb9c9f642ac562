import { NOW, TIME_ZONE } from '../../../test/builders';
import { selectDate, selectMinutesAgo, selectTimeOfDay, toStoredTime } from './timeSelection';

const AFTER_MIDNIGHT = '2027-01-09T00:20:00+01:00';

function buildContext({ now = NOW, dayStartHour = 0 } = {}) {
  return { nowMs: Date.parse(now), timeZone: TIME_ZONE, dayStartHour };
}

function pickTime(selection, clockTime, { doseTimes = [], ...context } = {}) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return selectTimeOfDay(selection, { hour, minute }, doseTimes, buildContext(context));
}

function editTime(time, clockTime, options) {
  return pickTime({ kind: 'dateTime', time }, clockTime, options).time;
}

describe('a shortcut', () => {
  const saveContext = buildContext({ now: '2027-01-08T22:00:00+01:00' });

  test('resolves "Now" to the time of saving', () => {
    const selection = selectMinutesAgo(0, buildContext());
    expect(toStoredTime(selection, saveContext)).toBe('2027-01-08T22:00:00+01:00');
  });

  test('counts from the time it was selected', () => {
    const selection = selectMinutesAgo(30, buildContext());
    expect(toStoredTime(selection, saveContext)).toBe('2027-01-08T21:11:00+01:00');
  });
});

describe('a time picked for an entry at "Now"', () => {
  test('reads 23:50 at 00:20 as yesterday', () => {
    const selection = pickTime({ kind: 'now' }, '23:50', { now: AFTER_MIDNIGHT });
    expect(selection.time).toBe('2027-01-08T23:50:00+01:00');
  });

  test('reads 22:00 at 09:00 as last night', () => {
    const selection = pickTime({ kind: 'now' }, '22:00', { now: '2027-01-09T09:00:00+01:00' });
    expect(selection.time).toBe('2027-01-08T22:00:00+01:00');
  });

  test('infers the day again when it is corrected', () => {
    const selection = pickTime({ kind: 'now' }, '23:50', { now: AFTER_MIDNIGHT });
    expect(pickTime(selection, '00:05', { now: AFTER_MIDNIGHT }).time).toBe(
      '2027-01-09T00:05:00+01:00',
    );
  });
});

describe('an edited time', () => {
  test.each([
    ['2027-01-08T00:30:00+01:00', '23:45', '2027-01-07T23:45:00+01:00'],
    ['2027-01-02T23:45:00+01:00', '00:30', '2027-01-03T00:30:00+01:00'],
    ['2027-01-02T20:00:00+01:00', '03:00', '2027-01-03T03:00:00+01:00'],
  ])('crosses midnight within 7 hours: %s to %s', (time, clockTime, expectedTime) => {
    expect(editTime(time, clockTime)).toBe(expectedTime);
  });

  test('keeps its date when the adjacent day is 7 hours and 1 minute away', () => {
    expect(editTime('2027-01-02T20:00:00+01:00', '03:01')).toBe('2027-01-02T03:01:00+01:00');
  });

  test('is not inferred to be in the future', () => {
    expect(editTime('2027-01-08T21:00:00+01:00', '01:00')).toBe('2027-01-08T01:00:00+01:00');
  });

  test('moves to the day on which it follows the previous dose', () => {
    const doseTimes = ['2027-01-01T09:00:00+01:00', '2027-01-02T23:00:00+01:00'];
    expect(editTime('2027-01-03T10:00:00+01:00', '23:30', { doseTimes })).toBe(
      '2027-01-02T23:30:00+01:00',
    );
  });

  test('stays near its old time, although the dose of the day before has the picked time', () => {
    const doseTimes = ['2027-01-02T09:00:00+01:00'];
    expect(editTime('2027-01-03T08:00:00+01:00', '09:00', { doseTimes })).toBe(
      '2027-01-03T09:00:00+01:00',
    );
  });

  test('is not moved by a later dose', () => {
    const doseTimes = ['2027-01-03T20:00:00+01:00'];
    expect(editTime('2027-01-02T08:00:00+01:00', '20:00', { doseTimes })).toBe(
      '2027-01-02T20:00:00+01:00',
    );
  });

  test('stays in the second occurrence of the hour that daylight saving repeats', () => {
    expect(editTime('2026-10-25T02:30:00+01:00', '02:40')).toBe('2026-10-25T02:40:00+01:00');
  });

  test('is the clock time of the zone in which the entry was logged', () => {
    expect(editTime('2027-01-01T21:00:00-05:00', '22:15')).toBe('2027-01-01T22:15:00-05:00');
  });

  test('keeps its journal date with a day start of 18:00', () => {
    expect(editTime('2027-01-02T19:00:00+01:00', '09:00', { dayStartHour: 18 })).toBe(
      '2027-01-03T09:00:00+01:00',
    );
  });
});

describe('a picked date', () => {
  function pickDate(selection, date, context) {
    return selectDate(selection, date, buildContext(context));
  }

  test('keeps the time of day, and takes the offset of summer time at home', () => {
    expect(pickDate({ kind: 'now' }, '2026-07-01').time).toBe('2026-07-01T21:41:00+02:00');
  });

  test('keeps the offset of an entry from another zone', () => {
    const selection = { kind: 'dateTime', time: '2027-01-01T21:00:00-05:00' };
    expect(pickDate(selection, '2027-01-02').time).toBe('2027-01-02T21:00:00-05:00');
  });

  test('is the journal date, so 00:20 follows it with a day start of 05:00', () => {
    const context = { now: AFTER_MIDNIGHT, dayStartHour: 5 };
    expect(pickDate({ kind: 'now' }, '2027-01-02', context).time).toBe('2027-01-03T00:20:00+01:00');
  });

  test('stays when a time is picked next', () => {
    const selection = pickDate({ kind: 'now' }, '2027-01-02');
    expect(pickTime(selection, '01:00').time).toBe('2027-01-02T01:00:00+01:00');
  });

  test('allows a later time of today', () => {
    const selection = pickDate({ kind: 'now' }, '2027-01-08');
    expect(pickTime(selection, '23:50').time).toBe('2027-01-08T23:50:00+01:00');
  });

  test('continues past midnight after a dose at 23:00 on that date', () => {
    const selection = pickDate({ kind: 'now' }, '2027-01-02');
    const doseTimes = ['2027-01-02T23:00:00+01:00'];
    expect(pickTime(selection, '01:00', { doseTimes }).time).toBe('2027-01-03T01:00:00+01:00');
  });

  test('stays although the dose of the day before has the picked time', () => {
    const selection = pickDate({ kind: 'now' }, '2027-01-03');
    const doseTimes = ['2027-01-02T20:00:00+01:00'];
    expect(pickTime(selection, '20:00', { doseTimes }).time).toBe('2027-01-03T20:00:00+01:00');
  });
});
