import { countInLayer, listChartLayers } from './chartLayers';

function buildCounts(length) {
  return Array.from({ length }, (_, index) => ({
    substanceKey: `custom:${index}`,
    name: `S${index}`,
    count: 2,
  }));
}

function listLayers(substanceCount) {
  return listChartLayers(buildCounts(substanceCount), () => '#5B5BD6', '#858B88');
}

test.each([
  [6, ['S0', 'S1', 'S2', 'S3', 'S4', 'S5']],
  [30, ['S0', 'S1', 'S2', 'S3', 'S4', '25 others']],
])('%i substances have the layers %j', (substanceCount, expectedNames) => {
  expect(listLayers(substanceCount).map(({ name }) => name)).toEqual(expectedNames);
});

test('the last layer adds up the other substances', () => {
  expect(countInLayer(buildCounts(30), listLayers(30).at(-1))).toBe(50);
});

test('a repeated color is drawn lighter', () => {
  expect(listLayers(2).map(({ color }) => color)).toEqual(['#5B5BD6ff', '#5B5BD680']);
});
