import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  getReferenceSubstance,
} from '../../../test/builders';
import { listInteractions, searchInteractions } from './listInteractions';

const sertraline = buildCustomSubstance({ name: 'Sertraline', group: 'ssri' });
const journal = buildSnapshot({ customSubstances: [sertraline] });

function listItems(name) {
  return listInteractions(getReferenceSubstance(name), journal);
}

function listNames(name) {
  return listItems(name).map((item) => item.name);
}

test.each([
  ['LSD', 'Lithium'],
  ['MDMA', 'SSRIs'],
])('lists for %s the label %s, which has no entry', (name, label) => {
  expect(listItems(name)).toContainEqual(expect.objectContaining({ name: label, substance: null }));
});

test('lists a substance whose own list has the entry', () => {
  expect(listNames('Tramadol')).toContain('LSD');
});

test('lists a substance that only the class rule covers', () => {
  expect(listNames('GHB')).toContain('GBL');
});

test('does not list the substance itself', () => {
  expect(listNames('Alcohol')).not.toContain('Alcohol');
});

test('sorts by descending severity', () => {
  const severities = listItems('MDMA').map(({ interaction }) => interaction.severity);

  const severityOrder = severities.filter((severity, index) => severity !== severities[index - 1]);

  expect(severityOrder).toEqual(['dangerous', 'unsafe', 'uncertain']);
});

test('starts a severity with custom substances', () => {
  expect(listItems('Fentanyl')[0].substance).toBe(sertraline);
});

test('starts a severity with logged substances', () => {
  const experiences = [buildExperience({ ingestions: [{ substance: 'Diazepam' }] })];
  const items = listInteractions(getReferenceSubstance('Tramadol'), buildSnapshot({ experiences }));
  expect(items[0].name).toBe('Diazepam');
});

test('lists groups and named substances before the members of groups', () => {
  expect(listNames('LSD').slice(0, 7)).toEqual([
    'Lithium',
    'Lithium',
    'Deliriants',
    'Ritonavir',
    'Tramadol',
    'Tricyclic antidepressants',
    'Acetaminophen + Dextromethorphan + Promethazine',
  ]);
});

test('lists the interactions of a custom substance', () => {
  expect(listInteractions(sertraline, journal).map(({ name }) => name)).toContain('Ayahuasca');
});

test('lists nothing for naloxone', () => {
  expect(listItems('Naloxone')).toEqual([]);
});

test.each([
  ['a substance by its alias', 'ativan', ['Lorazepam']],
  ['a group by its name', 'serotonergic med', ['Serotonergic medicines']],
  ['nothing that has no notice', 'narcan', []],
])('searchInteractions finds %s', (_description, query, expected) => {
  const items = searchInteractions(listItems('Tramadol'), journal.catalog, query);
  expect(items.map(({ name }) => name)).toEqual(expected);
});
