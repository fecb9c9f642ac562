import { layOutLabels, layOutLineLabel } from './labelLayout';

const METRICS = { width: 300, fontScale: 1 };

function listVisibleIndexes(positions, metrics = METRICS, reservedBox = null) {
  const labels = positions.map((x, index) => ({ text: `${index} PM`, x }));
  return layOutLabels(labels, metrics, reservedBox).map(({ text }) => parseInt(text, 10));
}

test('centers a label on its tick', () => {
  expect(layOutLabels([{ text: '8 PM', x: 100 }], METRICS, null)).toEqual([
    { text: '8 PM', left: 83, width: 34 },
  ]);
});

test('omits a label that overlaps the previous one', () => {
  expect(listVisibleIndexes([100, 120, 150])).toEqual([0, 2]);
});

test('leaves more space for large text', () => {
  expect(listVisibleIndexes([100, 150, 200], { width: 300, fontScale: 2 })).toEqual([0, 2]);
});

test('omits a label that would leave the card', () => {
  expect(listVisibleIndexes([0, 150, 300])).toEqual([1]);
});

test('omits a label under the now label', () => {
  expect(listVisibleIndexes([100, 200], METRICS, layOutLineLabel('Now', 110, METRICS))).toEqual([
    1,
  ]);
});

test.each([
  [0, -8],
  [300, 268],
])('keeps the now label of x = %d inside the card', (x, expectedLeft) => {
  expect(layOutLineLabel('Now', x, METRICS).left).toBe(expectedLeft);
});
