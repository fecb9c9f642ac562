import { buildExperience, buildTimedNote } from '../../../../test/builders';
import { buildCount } from '../../../../test/ingestionBuilders';
import { toDatedIngestions } from '../../../domain/journal/datedRecords';
import { listDetailRows } from './detailRows';

/** Returns the IDs in each row. */
function listRowIds(ingestions, timedNotes = []) {
  const rows = listDetailRows(toDatedIngestions(buildExperience({ ingestions }), 0), timedNotes, 0);
  return rows.map((row) => row.note?.id ?? row.ingestions.map(({ record }) => record.id).join(' '));
}

test('sorts notes among the ingestions by instant', () => {
  const ingestions = [
    { id: 'first', time: '2027-01-08T19:00:00+01:00' },
    { id: 'second', time: '2027-01-08T21:00:00+01:00' },
  ];
  const timedNotes = [buildTimedNote({ id: 'note', time: '2027-01-08T14:00:00-05:00' })];
  expect(listRowIds(ingestions, timedNotes)).toEqual(['first', 'note', 'second']);
});

test('puts an ingestion before a note with the same time', () => {
  expect(listRowIds([{ id: 'dose' }], [buildTimedNote({ id: 'note' })])).toEqual(['dose', 'note']);
});

test('groups three equal doses although another lies between them', () => {
  const ingestions = [{ id: 'a' }, { id: 'other', dose: 60 }, { id: 'b' }, { id: 'c' }];
  expect(listRowIds(ingestions)).toEqual(['a b c', 'other']);
});

test.each([
  ['substance', { substance: 'MDMA' }],
  ['route', { route: 'insufflated' }],
  ['unit', { unit: 'µg' }],
  ['count', buildCount(2, 'cup', 50)],
  ['day', { time: '2027-01-09T00:10:00+01:00' }],
  ['note', { note: 'Decaf?' }],
])('does not group a dose with another %s', (_field, fields) => {
  const ingestions = [{ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'other', ...fields }];
  expect(listRowIds(ingestions)).toEqual(['a b c', 'other']);
});
