import { applyChangedFields, hasEditConflict, isSameValue } from './changedFields';

test('applies only the fields that the edit changed', () => {
  const edit = { original: { mood: 3, tags: ['work'] }, edited: { mood: 4, tags: ['work'] } };
  expect(applyChangedFields({ mood: 3, tags: ['rain'] }, edit)).toEqual({
    mood: 4,
    tags: ['rain'],
  });
});

test('removes a field that the edit removed', () => {
  expect(applyChangedFields({ sleep: 3 }, { original: { sleep: 3 }, edited: {} })).toEqual({});
});

test.each([
  [{ unit: 'mg', doseBasis: undefined }, { unit: 'mg' }, true],
  [[{ dose: 1 }], [{ dose: 1 }], true],
  [['work'], ['work', 'rain'], false],
  [{ dose: null }, {}, false],
  [{}, { dose: null }, false],
])('compares %j and %j as %s', (first, second, expected) => {
  expect(isSameValue(first, second)).toBe(expected);
});

test.each([
  ['another value in the edited field', { mood: 5, note: '' }, true],
  ['the same value in the edited field', { mood: 4, note: '' }, false],
  ['a change of another field', { mood: 3, note: 'Calm.' }, false],
])('for %s, stored as %j, a conflict is %s', (_description, stored, expected) => {
  const edit = { original: { mood: 3, note: '' }, edited: { mood: 4, note: '' } };
  expect(hasEditConflict(stored, edit)).toBe(expected);
});
