import { buildExperience, buildFormatter, buildSnapshot } from '../../../../test/builders';
import { formatExperienceText } from './experienceText';

const LSD = { substance: 'LSD', dose: 50, unit: 'µg', time: '2027-01-06T12:00:00+01:00' };

function listLines(fields, notes) {
  const { experiences, catalog } = buildSnapshot({
    experiences: [buildExperience({ ingestions: [LSD], ...fields })],
  });
  return formatExperienceText(experiences[0], notes, catalog, buildFormatter()).split('\n');
}

test('has the title, date, rating, timeline and notes', () => {
  expect(listLines({ title: 'Forest walk', rating: 4 }, 'Cold.\nBright.')).toEqual([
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
  expect(listLines({ title: '', rating: null }, '')).toEqual([
    'LSD, Jan 6',
    'Wednesday, January 6, 2027',
    '',
    'Timeline',
    'T+0:00 (12:00 PM) LSD, 50 µg, oral',
  ]);
});
