import { countInBucket, listChartLayers } from './chartLayers';

function buildSubstances(length) {
  return Array.from({ length }, (_, index) => ({
    substanceKey: `custom:${index}`,
    name: `S${index}`,
    amountsOverTime: { buckets: [{ value: { ingestionCount: 2 } }] },
  }));
}

function listLayers(substanceCount) {
  return listChartLayers(buildSubstances(substanceCount), () => '#5B5BD6', '#858B88');
}

test.each([
  [6, ['S0', 'S1', 'S2', 'S3', 'S4', 'S5']],
  [30, ['S0', 'S1', 'S2', 'S3', 'S4', '25 others']],
])('%i substances have the layers %j', (substanceCount, expectedNames) => {
  expect(listLayers(substanceCount).map(({ name }) => name)).toEqual(expectedNames);
});

test('the last layer adds up the other substances', () => {
  expect(countInBucket(listLayers(30).at(-1).substances, 0)).toBe(50);
});

test('a repeated color is drawn lighter', () => {
  expect(listLayers(2).map(({ color }) => color)).toEqual(['#5B5BD6ff', '#5B5BD680']);
});
