import { buildCustomSubstance, getReferenceSubstance } from '../../../test/builders';
import { groupBy } from '../../lib/arrays/groupBy';
import { SUBSTANCE_GROUPS } from '../schemas/customSubstance';
import { REFERENCE } from '../substances/reference';
import { getGroupsById, getSubstanceProfile } from './interactionProfile';
import { compareSeverity, findInteraction, isSerious } from './interactions';
import { getRulesFile } from './rules';

const { groups, rules, datasetRisks } = getRulesFile();

function listSubjectIds(value) {
  if (value instanceof Set) {
    return [...value];
  }
  return typeof value === 'object' ? Object.values(value).flatMap(listSubjectIds) : [];
}

function isSeriousPair(first, second) {
  const interaction = findInteraction(first, second);
  return interaction !== null && isSerious(interaction);
}

function listPairNames(substances, isListed) {
  return substances.flatMap((first, index) =>
    substances
      .slice(index + 1)
      .filter((second) => isListed(first, second))
      .map((second) => `${first.name} + ${second.name}`),
  );
}

test('every subject is a reference substance or a group', () => {
  const knownIds = new Set([
    ...REFERENCE.substances.map(({ id }) => id),
    ...getGroupsById().keys(),
  ]);
  const usedIds = [...listSubjectIds(getRulesFile()), ...groups.map(({ id }) => id)];
  expect(usedIds.filter((id) => !knownIds.has(id))).toEqual([]);
});

test('no group names a group that is defined after it', () => {
  const invalidGroups = groups.filter(({ members, except }, index) =>
    groups.slice(index).some(({ id }) => members.has(id) || except.has(id)),
  );
  expect(invalidGroups).toEqual([]);
});

test('the rules are ordered by descending severity', () => {
  expect(rules).toEqual([...rules].sort(compareSeverity));
});

test('every risk is one sentence of at most 95 characters', () => {
  const risks = [...rules, ...datasetRisks.serious, ...datasetRisks.uncertain];
  expect(risks.filter(({ risk }) => !/^[^.]{1,94}\.$/.test(risk))).toEqual([]);
});

test('every serious pair of the dataset has a specific risk', () => {
  const listedIds = new Set(
    REFERENCE.substances.flatMap(({ interactions }) => Object.values(interactions).flat()),
  );
  // Entries with equal groups and lists, which no list names, get the same notices from the dataset.
  const equivalentEntries = groupBy(REFERENCE.substances, (entry) =>
    JSON.stringify([entry.groups, entry.interactions, listedIds.has(entry.id) && entry.id]),
  );
  const substances = [
    ...[...equivalentEntries.values()].map(([entry]) => entry),
    ...SUBSTANCE_GROUPS.map((group) => buildCustomSubstance({ name: `Own ${group}`, group })),
  ];

  const unexplainedPairs = listPairNames(substances, (first, second) => {
    const interaction = findInteraction(first, second);
    return (
      interaction?.risk === 'Their effects together are hard to predict.' && isSerious(interaction)
    );
  });

  expect(unexplainedPairs).toEqual([]);
});

test.each(['Heroin', 'Alcohol', 'Pregabalin', 'GBL'])(
  '%s is serious with every other depressant',
  (name) => {
    const substance = getReferenceSubstance(name);
    const depressants = REFERENCE.substances.filter((entry) =>
      getSubstanceProfile(entry).subjectIds.includes('group:depressant'),
    );
    expect(depressants.filter((other) => !isSeriousPair(substance, other))).toEqual([substance]);
  },
);

test.each(['Caffeine', 'Nicotine'])('%s has no serious notice', (name) => {
  const substance = getReferenceSubstance(name);
  expect(REFERENCE.substances.filter((other) => isSeriousPair(substance, other))).toEqual([]);
});

test('naloxone has no notice that could delay its use', () => {
  const naloxone = getReferenceSubstance('Naloxone');
  expect(REFERENCE.substances.filter((other) => findInteraction(naloxone, other))).toEqual([]);
});
