import { getReferenceSubstance } from '../../../test/builders';
import { buildDoseSnapshot } from '../../../test/combinationBuilders';
import { listInteractions } from '../../domain/combinations/listInteractions';
import { summarizeInteractions } from './interactionSummary';

function listRows(name, doses = []) {
  return summarizeInteractions(
    listInteractions(getReferenceSubstance(name), buildDoseSnapshot(doses)),
  ).rows;
}

test('names the groups and substances that share a risk in one row', () => {
  expect(listRows('Poppers')[0]).toEqual({
    severity: 'dangerous',
    title: 'Dangerous: PDE5 inhibitors, Nitrates and more',
    risk: 'Blood pressure can fall far enough to cause fainting, a heart attack or a stroke.',
    sourceText: 'Source: our model-curated rule',
  });
});

test('starts a severity with what is in the journal', () => {
  expect(
    listRows('Alcohol', [{ substance: 'Sertraline' }]).find(
      ({ severity }) => severity === 'uncertain',
    ).title,
  ).toBe('Uncertain: Sertraline (in your journal)');
});

test('names the group beside its member in the journal', () => {
  expect(listRows('Alprazolam', [{ substance: 'Codeine' }])[0].title).toBe(
    'Dangerous: Codeine (in your journal), Opioids',
  );
});

test('prefers the risk with a well-known substance', () => {
  expect(listRows('Alcohol').map(({ title }) => title)).toContain('Unsafe: Cocaine');
});

test('a benzodiazepine shows its risk with opioids', () => {
  expect(listRows('Bromazolam').map(({ title }) => title)).toContain('Dangerous: Opioids');
});
