import { buildCustomSubstance, buildSnapshot, getReferenceSubstance } from '../../../test/builders';
import { buildDoseSnapshot } from '../../../test/combinationBuilders';
import { listInteractions, searchInteractions } from './listInteractions';

const tablet = buildCustomSubstance({ name: 'Morning tablet', group: 'ssri' });
const journal = buildSnapshot({ customSubstances: [tablet] });

function listItems(name) {
  return listInteractions(getReferenceSubstance(name), journal);
}

function listNames(name) {
  return listItems(name).map((item) => item.name);
}

test('lists a group that a rule names', () => {
  expect(listNames('Poppers')).toContain('PDE5 inhibitors');
});

test('lists a substance whose own list has the entry', () => {
  expect(listNames('Lithium')).toContain('Cannabis');
});

test('lists lithium once, although it is also a group', () => {
  expect(listNames('LSD').filter((name) => name === 'Lithium')).toHaveLength(1);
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
  expect(listItems('Fentanyl')[0].substance).toBe(tablet);
});

test('starts a severity with logged substances', () => {
  const diazepamJournal = buildDoseSnapshot([{ substance: 'Diazepam' }]);
  const items = listInteractions(getReferenceSubstance('Tramadol'), diazepamJournal);
  expect(items[0].name).toBe('Diazepam');
});

test('lists what the rules name before the members of groups', () => {
  expect(listNames('Sildenafil').slice(0, 5)).toEqual([
    'Nitrates',
    'Poppers',
    'Riociguat',
    'Vericiguat',
    'Isosorbide dinitrate',
  ]);
});

test('lists the interactions of a custom substance', () => {
  expect(listInteractions(tablet, journal).map(({ name }) => name)).toContain('Ayahuasca');
});

test.each([
  ['a substance by its alias', 'viagra', ['Sildenafil']],
  ['a group by its name', 'ghb/gbl', ['GHB/GBL']],
  ['nothing that has no notice', 'naloxone', []],
])('searchInteractions finds %s', (_description, query, expected) => {
  const items = listItems('Poppers');
  expect(searchInteractions(items, journal.catalog, query).map(({ name }) => name)).toEqual(
    expected,
  );
});
