import {
  buildExperience,
  buildFormatter,
  buildSnapshot,
  buildTimedNote,
} from '../../../../test/builders';
import { formatEvent, formatExperienceText, listTimelineEvents } from './timelineText';

const COFFEE = { substance: 'Caffeine', dose: 95, time: '2027-01-06T20:00:00+01:00' };

function listLines(ingestions, timedNotes = []) {
  const { experiences, catalog } = buildSnapshot({
    experiences: [buildExperience({ ingestions, timedNotes: timedNotes.map(buildTimedNote) })],
  });
  return listTimelineEvents(experiences[0]).map((event) =>
    formatEvent(event, catalog, buildFormatter()),
  );
}

test('orders doses and timed notes by time', () => {
  const laterDose = { ...COFFEE, dose: 60, time: '2027-01-06T22:05:00+01:00', note: 'With cake.' };
  const note = { time: '2027-01-06T20:45:00+01:00', text: 'Awake.', intensity: 2 };
  expect(listLines([laterDose, COFFEE], [note])).toEqual([
    'T+0:00 (8:00 PM) Caffeine, 95 mg, oral',
    'T+0:45 (8:45 PM) Intensity 2 of 5 – Awake.',
    'T+2:05 (10:05 PM) Caffeine, 60 mg, oral – With cake.',
  ]);
});

test.each([
  ['before the first dose', '2027-01-06T19:50:00+01:00', 'T−0:10 (7:50 PM) Calm.'],
  ['on the next day', '2027-01-07T22:05:00+01:00', 'T+26:05 (10:05 PM) Calm.'],
  ['in another zone', '2027-01-06T21:00:00-05:00', 'T+7:00 (9:00 PM UTC−5) Calm.'],
])('formats a note %s', (_, time, expectedLine) => {
  expect(listLines([COFFEE], [{ time, text: 'Calm.', intensity: null }])).toContain(expectedLine);
});

test('counts the minutes between the displayed times, without seconds', () => {
  const dose = { ...COFFEE, time: '2027-01-06T20:00:50+01:00' };
  const note = { time: '2027-01-06T20:45:10+01:00', text: 'Calm.', intensity: null };
  expect(listLines([dose], [note])).toContain('T+0:45 (8:45 PM) Calm.');
});

test('states an intensity of 0', () => {
  const note = { time: '2027-01-06T20:30:00+01:00', text: '', intensity: 0 };
  expect(listLines([COFFEE], [note])).toContain('T+0:30 (8:30 PM) Intensity 0 of 5');
});

describe('formatExperienceText', () => {
  const LSD = { substance: 'LSD', dose: 50, unit: 'µg', time: '2027-01-06T12:00:00+01:00' };

  function listFileLines(fields, notes) {
    const { experiences, catalog } = buildSnapshot({
      experiences: [buildExperience({ ingestions: [LSD], ...fields })],
    });
    return formatExperienceText(experiences[0], notes, catalog, buildFormatter()).split('\n');
  }

  test('has the title, date, rating, timeline and notes', () => {
    expect(listFileLines({ title: 'Forest walk', rating: 4 }, 'Cold.\nBright.')).toEqual([
      'Forest walk',
      'Wednesday, January 6, 2027',
      'Rated 4 of 5',
      '',
      'Timeline',
      'T+0:00 (12:00 PM) LSD, 50 µg, oral',
      '',
      'Notes',
      'Cold.',
      'Bright.',
    ]);
  });

  test('derives the title, and omits an absent rating and empty notes', () => {
    expect(listFileLines({ title: '', rating: null }, '')).toEqual([
      'LSD, Jan 6',
      'Wednesday, January 6, 2027',
      '',
      'Timeline',
      'T+0:00 (12:00 PM) LSD, 50 µg, oral',
    ]);
  });
});
