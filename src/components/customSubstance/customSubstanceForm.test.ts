import { buildCustomSubstance, buildFormatter } from '../../../test/builders';
import { createCatalog } from '../../domain/substances/catalog';
import {
  createCustomSubstanceFormSchema,
  toCustomSubstanceFormValues,
} from './customSubstanceForm';

const catalog = createCatalog([
  buildCustomSubstance({ id: 'chamomile', name: 'Chamomile' }),
  buildCustomSubstance({ id: 'predates-reference', name: 'Kratom' }),
]);

function parseForm({ id, name = 'Skullcap', min = '', max = '' }) {
  return createCustomSubstanceFormSchema(catalog, '.', id).safeParse({
    name,
    defaultUnit: 'mg',
    group: null,
    totalDuration: { min, max, unit: 'hours' },
  });
}

describe('the name', () => {
  test('is trimmed', () => {
    expect(parseForm({ name: ' Skullcap ' }).data.name).toBe('Skullcap');
  });

  test.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(61), 'A name can have up to 60 characters'],
    [' CHAMOMILE ', 'You already have a substance named “Chamomile”'],
    ['caffeine', '“Caffeine” is already in the reference'],
    ['amt', '“ΑMT” is already in the reference'],
  ])('%j is rejected', (name, message) => {
    expect(parseForm({ name }).error.issues).toMatchObject([{ path: ['name'], message }]);
  });

  test('can change its own case', () => {
    expect(parseForm({ id: 'chamomile', name: 'chamomile' }).success).toBe(true);
  });

  test('can be kept after the reference has added it', () => {
    expect(parseForm({ id: 'predates-reference', name: 'Kratom' }).success).toBe(true);
  });
});

describe('the duration', () => {
  test.each([
    ['', ' ', null],
    ['1,5', '4', { min: 1.5, max: 4, unit: 'hours' }],
    ['4', '', { min: 4, max: 4, unit: 'hours' }],
    ['', '6', { min: 6, max: 6, unit: 'hours' }],
  ])('from %j to %j is %j', (min, max, expected) => {
    expect(parseForm({ min, max }).data.totalDuration).toEqual(expected);
  });

  test.each([
    ['0', '4', 'A duration must be greater than 0'],
    ['2', '4h', 'Enter a plain number, without letters or a unit'],
    ['6', '4', 'The shortest duration can’t be above the longest'],
    ['1', '2161', 'A duration can be up to 90 days'],
  ])('from %j to %j is rejected', (min, max, message) => {
    expect(parseForm({ min, max }).error.issues).toMatchObject([
      { path: ['totalDuration'], message },
    ]);
  });

  test('opens with the decimal separator of the device', () => {
    const substance = buildCustomSubstance({ totalDuration: { min: 1.5, max: 4, unit: 'hours' } });
    const values = toCustomSubstanceFormValues(
      substance,
      buildFormatter({ decimalSeparator: ',' }),
    );
    expect(values.totalDuration).toEqual({ min: '1,5', max: '4', unit: 'hours' });
  });
});
