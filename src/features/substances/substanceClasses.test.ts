import { buildCustomSubstance, getReferenceSubstance } from '../../../test/builders';
import { createCatalog } from '../../domain/substances/catalog';
import { hasClassName, listClassNames } from './substanceClasses';

test('lists the largest classes first', () => {
  expect(listClassNames(createCatalog([])).slice(0, 3)).toEqual([
    'Psychedelic',
    'Stimulant',
    'Depressant',
  ]);
});

test('lists Custom first when there is a custom substance', () => {
  expect(listClassNames(createCatalog([buildCustomSubstance()]))[0]).toBe('Custom');
});

test.each(['Entactogen', 'Stimulant'])('finds MDMA under %s', (className) => {
  expect(hasClassName(getReferenceSubstance('MDMA'), className)).toBe(true);
});
