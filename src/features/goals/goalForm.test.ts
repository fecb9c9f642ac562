import { PUFFS } from '../../../test/goalBuilders';
import { createGoalFormSchema } from './goalForm';

function parseForm(overrides) {
  const values = {
    type: 'week',
    startDate: '2027-01-08',
    measure: PUFFS,
    unitName: '',
    value: '',
    ...overrides,
  };
  return createGoalFormSchema(values, '.').safeParse(values);
}

test('a goal to stop needs no limit', () => {
  expect(parseForm({ type: 'stop' }).data).toEqual({ kind: 'stop', startDate: '2027-01-08' });
});

test('a limit can count a new unit', () => {
  expect(parseForm({ measure: null, unitName: ' can ', value: '2,5' }).data).toEqual({
    kind: 'limit',
    interval: 'week',
    value: 2.5,
    measure: { kind: 'countedUnit', name: 'can' },
  });
});

test.each([
  [{ value: '' }, 'value', 'Enter your limit'],
  [{ value: '0' }, 'value', 'Enter a number above 0, or choose Stop'],
  [{ value: '100001' }, 'value', 'Enter 100,000 or less'],
  [{ value: '8', measure: { kind: 'useDays' } }, 'value', 'Enter a whole number of days, up to 7'],
  [
    { value: '1.5', measure: { kind: 'useDays' } },
    'value',
    'Enter a whole number of days, up to 7',
  ],
  [{ value: '5', measure: null }, 'unitName', 'Enter a name'],
])('refuses %j at the field %s with "%s"', (values, fieldName, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
