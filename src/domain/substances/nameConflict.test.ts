import { buildCustomSubstance } from '../../../test/builders';
import { createCatalog } from './catalog';
import { describeNameConflict, describeOwnNameConflict } from './nameConflict';

const catalog = createCatalog(
  [buildCustomSubstance({ name: 'Chamomile' })],
  [{ id: 'reference:methylphenidate', name: 'Focus pill', color: 'red', customUnits: [] }],
);

test.each([
  ['Ritalin', null],
  ['Methylphenidate', null],
  ['focus pill', null],
  ['Concerta', 'This name belongs to another entry: Methylphenidate (extended-release)'],
  ['caffeine', 'This name belongs to another entry: Caffeine'],
  ['chamomile', 'You already have a substance named “Chamomile”'],
])('the conflict of "%s" as an own name of methylphenidate is %j', (name, expected) => {
  const substance = catalog.get('reference:methylphenidate');
  expect(describeOwnNameConflict(catalog, substance, name)).toBe(expected);
});

test.each([
  ['Focus pill', 'You already have a substance named “Focus pill”'],
  ['Methylphenidate', '“Methylphenidate” is already in the reference'],
])('a custom substance cannot be named %s beside a renamed entry', (name, expected) => {
  expect(describeNameConflict(catalog, { name })).toBe(expected);
});
