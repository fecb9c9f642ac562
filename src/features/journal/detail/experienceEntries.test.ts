import { buildExperience, buildTimedNote } from '../../../../test/builders';
import { toDatedExperience } from '../../../domain/journal/datedRecords';
import { listExperienceEntries } from './experienceEntries';

function listEntryIds(experience) {
  return listExperienceEntries(toDatedExperience(buildExperience(experience), 0)).map(
    ({ id }) => id,
  );
}

test('sorts notes among the ingestions by instant', () => {
  const ingestions = [
    { id: 'first', time: '2027-01-08T19:00:00+01:00' },
    { id: 'second', time: '2027-01-08T21:00:00+01:00' },
  ];
  const timedNotes = [buildTimedNote({ id: 'note', time: '2027-01-08T14:00:00-05:00' })];
  expect(listEntryIds({ ingestions, timedNotes })).toEqual(['first', 'note', 'second']);
});

test('puts an ingestion before a note with the same time', () => {
  const timedNotes = [buildTimedNote({ id: 'note' })];
  expect(listEntryIds({ ingestions: [{ id: 'dose' }], timedNotes })).toEqual(['dose', 'note']);
});
