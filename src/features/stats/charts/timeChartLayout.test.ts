import { createValueAxis, layOutSegments, selectAxisLabels } from './timeChartLayout';

function buildStack(...values) {
  return values.map((value) => ({ value, color: 'gray' }));
}

test('an axis of counts has no fractional tick', () => {
  expect(createValueAxis([buildStack(1)], 100).ticks).toEqual([0, 1]);
});

test('an axis of fractional amounts has fractional ticks', () => {
  expect(createValueAxis([buildStack(0.25)], 100).ticks).toEqual([0, 0.1, 0.2, 0.3]);
});

test('stacks the segments that have a value from the bottom up', () => {
  const stacks = [buildStack(2, 0, 1)];
  expect(layOutSegments(stacks, createValueAxis(stacks, 90), 20)).toMatchObject([
    { y: expect.closeTo(30), height: expect.closeTo(59) },
    { y: expect.closeTo(0), height: expect.closeTo(29) },
  ]);
});

test('a very small value stays visible', () => {
  const stacks = [buildStack(1), buildStack(5000)];
  expect(layOutSegments(stacks, createValueAxis(stacks, 100), 20)[0].height).toBe(1.5);
});

test('skips axis labels evenly, and keeps the last one', () => {
  expect(selectAxisLabels(['Sep', 'Oct', 'Nov', 'Dec'], 20, 35)).toEqual([
    { text: 'Oct', x: 30 },
    { text: 'Dec', x: 70 },
  ]);
});
