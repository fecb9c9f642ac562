import { buildCustomSubstance, getReferenceSubstance } from '../../../test/builders';
import ordinaryPairs from '../../../test/fixtures/combinations/ordinaryPairs.json';
import seriousPairs from '../../../test/fixtures/combinations/seriousPairs.json';
import { SUBSTANCE_GROUPS } from '../schemas/customSubstance';
import { REFERENCE } from '../substances/reference';
import { findInteraction } from './interactions';

const SERIOUS_SEVERITIES = ['dangerous', 'unsafe'];

/** `name` is a reference name or alias, or the group of a new custom substance. */
function getSubstance(name) {
  if (SUBSTANCE_GROUPS.includes(name)) {
    return buildCustomSubstance({ group: name });
  }
  return (
    REFERENCE.substances.find((entry) => entry.name === name) ??
    REFERENCE.substances.find(({ aliases }) => aliases.includes(name))
  );
}

function findPairInteraction(first, second) {
  return findInteraction(getSubstance(first), getSubstance(second));
}

describe('the model-labelled pairs, written independently of the rules', () => {
  test.each(seriousPairs)('$first with $second is serious: $risk', ({ first, second }) => {
    expect(SERIOUS_SEVERITIES).toContain(findPairInteraction(first, second)?.severity);
  });

  test.each(ordinaryPairs)('$first with $second is not serious', ({ first, second }) => {
    expect(SERIOUS_SEVERITIES).not.toContain(findPairInteraction(first, second)?.severity);
  });
});

describe('the lists of the dataset', () => {
  test.each([
    ['a name', 'Cocaine', 'Tramadol'],
    ['a family', 'PCP', '2C-T-7'],
    ['the second substance', 'Lithium', 'Cannabis'],
    ['a class page', 'opioid', 'benzodiazepine'],
    ['the parent of a variant', 'ΑMT', 'Peyote'],
    ['the group of a custom substance', 'LSD', 'lithium'],
  ])('match by %s', (_description, first, second) => {
    expect(findPairInteraction(first, second)).toMatchObject({
      severity: 'dangerous',
      source: 'dataset',
    });
  });

  test('raise the severity of a rule, and keep its risk', () => {
    expect(findPairInteraction('Cocaine', 'Heroin')).toMatchObject({
      severity: 'dangerous',
      risk: 'The stimulant can hide an opioid overdose until it wears off.',
    });
  });

  test('lose an entry that the rules file ignores', () => {
    expect(findPairInteraction('Tyrosine', 'Amphetamine')).toBeNull();
  });

  test.each([
    ['Baclofen', 'Adderall', 'uncertain'],
    ['Diazepam', 'Methylphenidate', 'uncertain'],
    ['Memantine', 'Lisdexamfetamine', 'uncertain'],
    ['Concerta', 'Methylphenidate', 'uncertain'],
    ['Baclofen', 'Cocaine', 'dangerous'],
  ])('make %s with %s %s', (first, second, expectedSeverity) => {
    expect(findPairInteraction(first, second).severity).toBe(expectedSeverity);
  });
});

test('a medicine with its extended-release form is not credited to the dataset', () => {
  expect(findPairInteraction('Alprazolam', 'Alprazolam (extended-release)')).toMatchObject({
    severity: 'unsafe',
    source: 'model',
  });
});

test('xylazine with an opioid is dangerous', () => {
  expect(findPairInteraction('Xylazine', 'Fentanyl').severity).toBe('dangerous');
});

test('two forms of buprenorphine are not said to cause withdrawal', () => {
  expect(findPairInteraction('Suboxone', 'Buprenorphine').risk).toBe(
    'Both are opioids, and together they can slow or stop breathing.',
  );
});

describe('the source', () => {
  test.each([
    ['Poppers', 'Sildenafil'],
    ['Sildenafil', 'Poppers'],
  ])('of %s with %s is a drug label', (first, second) => {
    expect(findPairInteraction(first, second).source).toBe('label');
  });

  test('is model-curated for a pair of the same rule that no label names', () => {
    expect(findPairInteraction('Poppers', 'Vardenafil').source).toBe('model');
  });
});

describe('a condition', () => {
  test('keeps a boxed warning about heavy drinking uncertain', () => {
    expect(findPairInteraction('Metformin', 'Alcohol')).toMatchObject({
      severity: 'uncertain',
      conditions: ['Mainly with heavy drinking.'],
    });
  });

  test('excepts topical forms where the route is unknown', () => {
    expect(findPairInteraction('Ketoconazole', 'Alprazolam').conditions).toEqual([
      'Creams, gels, shampoos and drops rarely do this.',
    ]);
  });
});

describe('a combination product', () => {
  test.each([
    ['Percocet', 'Tylenol', 'unsafe', 'Acetaminophen'],
    ['Percocet', 'Vicodin', 'unsafe', 'Acetaminophen'],
    ['Acetaminophen + Aspirin + Caffeine', 'Caffeine', 'uncertain', 'Caffeine'],
  ])('%s with %s is %s and names the shared %s', (first, second, severity, name) => {
    expect(findPairInteraction(first, second)).toMatchObject({
      severity,
      sharedIngredientNames: [name],
    });
  });

  test('is no stimulant through its caffeine', () => {
    expect(findPairInteraction('Acetaminophen + Aspirin + Caffeine', 'Bupropion')).toBeNull();
  });
});

describe('a custom substance', () => {
  const tramadol = getReferenceSubstance('Tramadol');

  test('gets no notice without a group or a reference entry', () => {
    expect(findInteraction(buildCustomSubstance(), tramadol)).toBeNull();
  });

  test('gets the notices of the entry whose brand is its name', () => {
    const zoloft = buildCustomSubstance({ name: 'Zoloft' });
    expect(findInteraction(zoloft, tramadol).severity).toBe('unsafe');
  });

  test('keeps its group beside its reference entry', () => {
    const substance = buildCustomSubstance({ name: 'Ibuprofen', group: 'maoi' });
    expect(findInteraction(substance, tramadol).severity).toBe('dangerous');
  });
});

test('a reference substance takes part through the group that the user gave it', () => {
  const valerian = { ...getReferenceSubstance('Valerian'), group: 'depressant' };
  expect(findInteraction(valerian, getReferenceSubstance('Alcohol')).severity).toBe('dangerous');
});

test('a substance gets no notice with itself', () => {
  expect(findPairInteraction('Heroin', 'Heroin')).toBeNull();
});
