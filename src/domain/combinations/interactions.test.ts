import { buildCustomSubstance, getReferenceSubstance } from '../../../test/builders';
import { SUBSTANCE_GROUPS } from '../schemas/customSubstance';
import { REFERENCE } from '../substances/reference';
import { describeInteraction, findInteraction } from './interactions';

/** Each argument is a reference name, or the group of a new custom substance. */
function findPairInteraction(...names) {
  const [first, second] = names.map((name) =>
    SUBSTANCE_GROUPS.includes(name)
      ? buildCustomSubstance({ group: name })
      : getReferenceSubstance(name),
  );
  return findInteraction(first, second);
}

describe('the lists of the dataset', () => {
  test.each([
    ['a name', 'Alcohol', 'GHB', 'GHB'],
    ['an alias', 'MDMA', 'Dextromethorphan', 'Dextromethorphan'],
    ['a family', 'PCP', '2C-T-7', '2C-T-x'],
    ['a corrected class', 'MDMA', 'Ayahuasca', 'MAOIs'],
    ['a corrected group', 'Heroin', 'Etizolam', 'Benzodiazepines'],
    ['the parent of a variant', 'ΑMT', 'Peyote', 'Mescaline'],
    ['the group of a custom substance', 'LSD', 'lithium', 'Lithium'],
  ])('match by %s', (_description, first, second, listedAs) => {
    expect(findPairInteraction(first, second)).toEqual({
      source: 'dataset',
      severity: 'dangerous',
      listedBy: first,
      listedAs,
    });
  });

  test('apply when only the second substance has the entry', () => {
    expect(findPairInteraction('Tramadol', 'LSD')).toMatchObject({
      severity: 'unsafe',
      listedBy: 'LSD',
    });
  });

  test('give the higher severity when the two directions disagree', () => {
    expect(findPairInteraction('Tramadol', 'Alcohol').severity).toBe('dangerous');
  });

  test('are quoted under the name of the parent for a variant', () => {
    expect(findPairInteraction('Nutmeg', 'Heroin').listedBy).toBe('Myristicin');
  });

  test.each([
    ['opioid', 'benzodiazepine', 'Opioids'],
    ['ssri', 'maoi', 'MAOIs'],
    ['Ayahuasca', 'ssri', 'MAOIs'],
    ['Psilocin', 'lithium', 'Psychedelics'],
  ])('cover %s with %s through the class page of %s', (first, second, listedBy) => {
    expect(findPairInteraction(first, second)).toMatchObject({ severity: 'dangerous', listedBy });
  });

  test('do not make alcohol with nicotine dangerous', () => {
    expect(findPairInteraction('Alcohol', 'Nicotine').severity).toBe('uncertain');
  });
});

describe('the class rule', () => {
  test.each([
    ['Heroin', 'Fentanyl', 'opioid'],
    ['opioid', 'opioid', 'opioid'],
    ['GHB', 'GBL', 'sedative'],
    ['Heroin', 'Pregabalin', 'sedative'],
    ['Alcohol', 'Diphenhydramine', 'sedative'],
    ['Heroin', 'antipsychotic', 'sedative'],
    ['Alcohol', 'tricyclic', 'sedative'],
    ['Ayahuasca', 'snri', 'serotonergic'],
    ['Dextromethorphan', 'snri', 'serotonergic'],
    ['Tramadol', 'lithium', 'serotonergic'],
    ['Tramadol', 'ssri', 'serotonergic'],
  ])('covers %s with %s, which the lists omit', (first, second, sharedGroup) => {
    expect(findPairInteraction(first, second)).toMatchObject({
      source: 'class',
      severity: 'unsafe',
      groups: [sharedGroup, sharedGroup],
    });
  });

  test.each([
    ['stimulant', 'maoi'],
    ['maoi', 'stimulant'],
  ])('covers %s with %s as a stimulant with an MAOI', (first, second) => {
    expect(findPairInteraction(first, second)).toMatchObject({
      source: 'class',
      severity: 'unsafe',
      groups: ['maoi', 'stimulant'],
    });
  });

  test.each([
    ['Ketamine', 'Pregabalin'],
    ['Inhalants', 'GHB'],
    ['Ibogaine', 'Methadone'],
    ['opioid', 'dissociative'],
  ])('covers %s with %s as a dissociative with a depressant', (first, second) => {
    expect(findPairInteraction(first, second)).toMatchObject({
      source: 'class',
      severity: 'unsafe',
      groups: ['dissociative', 'depressant'],
    });
  });

  test('replaces a milder entry of the lists', () => {
    expect(findPairInteraction('Pregabalin', 'Oxycodone')).toMatchObject({
      source: 'class',
      severity: 'unsafe',
    });
  });
});

test('a custom substance without a group gets no notice', () => {
  expect(findInteraction(buildCustomSubstance(), getReferenceSubstance('Alcohol'))).toBeNull();
});

describe('over all records of the bundled file and all custom groups', () => {
  const substances = [
    ...REFERENCE.substances,
    ...SUBSTANCE_GROUPS.map((group) => buildCustomSubstance({ name: group, group })),
  ];

  function findPairNames(candidates, predicate) {
    return candidates.flatMap((first, index) =>
      candidates
        .slice(index + 1)
        .filter((second) => predicate(first, second))
        .map((second) => `${first.name} + ${second.name}`),
    );
  }

  test('severity does not depend on argument order', () => {
    const asymmetricPairs = findPairNames(
      substances,
      (first, second) =>
        findInteraction(first, second)?.severity !== findInteraction(second, first)?.severity,
    );
    expect(asymmetricPairs).toEqual([]);
  });

  test('any two opioids or depressants are at least unsafe', () => {
    const depressants = substances.filter(
      ({ classNames = [], group }) =>
        classNames.some((className) => ['Opioid', 'Depressant'].includes(className)) ||
        ['opioid', 'depressant', 'benzodiazepine', 'gabapentinoid'].includes(group),
    );

    const missedPairs = findPairNames(
      depressants,
      (first, second) =>
        !['dangerous', 'unsafe'].includes(findInteraction(first, second)?.severity),
    );

    expect(depressants.length).toBeGreaterThan(70);
    expect(missedPairs).toEqual([]);
  });

  test('naloxone gets no notice', () => {
    const naloxone = getReferenceSubstance('Naloxone');
    expect(substances.filter((other) => findInteraction(naloxone, other))).toEqual([]);
  });

  test('no substance gets a notice with itself', () => {
    expect(substances.filter((substance) => findInteraction(substance, { ...substance }))).toEqual(
      [],
    );
  });
});

describe('describeInteraction', () => {
  test.each([
    [['Alcohol', 'GHB'], 'Listed by PsychonautWiki.'],
    [['MDMA', 'Ayahuasca'], 'Listed by PsychonautWiki under MAOIs.'],
    [['opioid', 'benzodiazepine'], 'Listed by PsychonautWiki under Opioids and Benzodiazepines.'],
  ])('credits the dataset for %j', (names, expected) => {
    expect(describeInteraction(findPairInteraction(...names), names)).toBe(expected);
  });

  test('states the class rule as a fact about the class', () => {
    const names = ['Heroin', 'Fentanyl'];
    expect(describeInteraction(findPairInteraction(...names), names)).toBe(
      'Both are opioids. Their effects add up, and can slow or stop breathing.',
    );
  });
});
