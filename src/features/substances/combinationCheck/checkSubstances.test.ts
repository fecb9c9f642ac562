import { buildCustomSubstance, getReferenceSubstance } from '../../../../test/builders';
import { checkSubstances } from './checkSubstances';

function checkNames(...names) {
  return checkSubstances(names.map(getReferenceSubstance));
}

test('lists the notices of all pairs, most severe first', () => {
  expect(checkNames('Metformin', 'Alcohol', 'Diazepam').notices).toMatchObject([
    { name: 'Alcohol', otherName: 'Diazepam', interaction: { severity: 'dangerous' } },
    { name: 'Metformin', otherName: 'Alcohol', interaction: { severity: 'uncertain' } },
  ]);
});

test('names the pairs without a notice', () => {
  expect(checkNames('Metformin', 'Alcohol', 'Diazepam').unlistedPairs).toEqual([
    ['Metformin', 'Diazepam'],
  ]);
});

test('gives the washout of each side', () => {
  expect(checkNames('Fluoxetine', 'Phenelzine').notices[0].washouts).toMatchObject([
    { substanceName: 'Fluoxetine', days: 35 },
    { substanceName: 'Phenelzine', days: 14 },
  ]);
});

test('reports a custom substance without a group as not checked', () => {
  expect(checkSubstances([buildCustomSubstance(), getReferenceSubstance('Alcohol')])).toEqual({
    notices: [],
    unlistedPairs: [],
    uncheckedNames: ['Chamomile'],
  });
});
