import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  getReferenceSubstance,
} from '../../../test/builders';
import { listBasisChoices } from './mergeBases';

function listChoices(sourceName, ingestion, targetName) {
  const source = buildCustomSubstance({ name: sourceName });
  const journal = buildSnapshot({
    customSubstances: [source],
    experiences: [buildExperience({ ingestions: [{ substance: source, ...ingestion }] })],
  });
  return listBasisChoices(journal, { source, target: getReferenceSubstance(targetName) });
}

test('offers the ingredient that the bands of the target measure', () => {
  expect(listChoices('Mushrooms', { unit: 'mg' }, 'Psilocybin mushrooms')).toEqual([
    {
      unit: 'mg',
      materialBasis: undefined,
      ingredientBasis: 'psilocybin',
      defaultBasis: undefined,
    },
  ]);
});

test('offers the source as the material where the bands measure the target itself', () => {
  expect(listChoices('Tobacco', { unit: 'g' }, 'Nicotine')).toEqual([
    { unit: 'g', materialBasis: 'Tobacco', ingredientBasis: undefined, defaultBasis: 'Tobacco' },
  ]);
});

test.each([
  ['Hash', 'mg', 'Cannabis', undefined],
  ['THC', 'mg', 'Cannabis', 'THC'],
  ['Coffee', 'mg', 'Caffeine', undefined],
  ['Coffee', 'g', 'Caffeine', 'Coffee'],
  ['molly', 'g', 'MDMA', undefined],
])(
  'the default basis of %s in %s, merged into %s, is %s',
  (sourceName, unit, targetName, expected) => {
    expect(listChoices(sourceName, { unit }, targetName)[0].defaultBasis).toBe(expected);
  },
);

test.each([
  ['a weight in g of a plant', { unit: 'g' }, 'Cannabis'],
  ['a volume beside bands in mg', { unit: 'mL' }, 'Caffeine'],
  ['an unknown dose', { dose: null }, 'Cannabis'],
  ['a dose that has a basis', { doseBasis: 'THC' }, 'Cannabis'],
  ['a target without bands', { unit: 'mg' }, 'Serotonin'],
])('has no choice for %s', (_description, ingestion, targetName) => {
  expect(listChoices('Blend', ingestion, targetName)).toEqual([]);
});

test('asks nothing about a brand of the target', () => {
  expect(listChoices('Vyvanse', { unit: 'mg' }, 'Lisdexamfetamine')).toEqual([]);
});
