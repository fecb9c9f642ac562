import { buildSnapshot } from '../../../test/builders';
import { buildJournalFile, previewImport } from '../../../test/fixtures/importFiles';

function previewColor(color, snapshot) {
  const substanceCompanions = [{ substanceName: 'Caffeine', color }];
  return previewImport({ ...buildJournalFile([{}]), substanceCompanions }, { snapshot });
}

test.each([
  ['BROWN', 'brown'],
  ['MINT', 'teal'],
  ['ORANGE_RED', 'red'],
  ['BLUE_VIOLET', 'purple'],
])('imports the color %s as %s', async (name, color) => {
  const { substancePreferences } = await previewColor(name);
  expect(substancePreferences).toMatchObject([{ id: 'reference:caffeine', color }]);
});

test('keeps the color of a substance that the journal already holds', async () => {
  const substancePreferences = [{ id: 'reference:caffeine', color: 'blue', customUnits: [] }];
  const plan = await previewColor('RED', buildSnapshot({ substancePreferences }));
  expect(plan.substancePreferences).toEqual([]);
});

test('counts a color that has no name', async () => {
  const { skipped } = await previewColor('CUSTOM_FF123456');
  expect(skipped).toMatchObject([{ reason: 'substanceColor', count: 1 }]);
});
