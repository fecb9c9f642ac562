import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  NOW_MS,
} from '../../../../test/builders';
import { getPickerList, listReferenceItems } from './pickerList';

const JOURNAL = buildSnapshot({
  experiences: [buildExperience({ ingestions: [{ substance: 'Caffeine' }] })],
  customSubstances: [buildCustomSubstance({ name: 'Chamomile' })],
});

test('opens on widely known substances in an empty journal', () => {
  const { items } = getPickerList(buildSnapshot(), '', NOW_MS);
  expect(items.map(({ substance }) => substance.name)).toEqual([
    'Alcohol',
    'Caffeine',
    'Nicotine',
    'Cannabis',
    'Cocaine',
    'MDMA',
    'LSD',
    'Psilocybin mushrooms',
    'Ketamine',
    'Amphetamine',
  ]);
});

test('lists recent and custom substances before the remaining widely known ones', () => {
  const { items } = getPickerList(JOURNAL, '', NOW_MS);
  expect(items.slice(0, 5).map((item) => [item.sectionTitle, item.substance.name])).toEqual([
    ['Recent', 'Caffeine'],
    ['Custom', 'Chamomile'],
    ['Widely known', 'Alcohol'],
    ['Widely known', 'Nicotine'],
    ['Widely known', 'Cannabis'],
  ]);
});

test.each([
  ['', false],
  ['caffeine', false],
  ['caff', true],
])('for the query "%s", canAddAsCustom is %s', (query, expectedValue) => {
  expect(getPickerList(JOURNAL, query, NOW_MS).canAddAsCustom).toBe(expectedValue);
});

test.each([
  ['vyv', 'Vyvanse'],
  ['lisdex', 'Lisdexamfetamine'],
  ['xan', 'Alprazolam'],
  ['molly', 'MDMA'],
])('lists the best match for "%s" as %s', (query, expectedName) => {
  expect(getPickerList(JOURNAL, query, NOW_MS).items[0].name).toBe(expectedName);
});

test('leaves out an entry that a custom substance shadows', () => {
  const journal = buildSnapshot({ customSubstances: [buildCustomSubstance({ name: 'Zoloft' })] });
  expect(listReferenceItems(journal).map(({ name }) => name)).not.toContain('Sertraline');
});
