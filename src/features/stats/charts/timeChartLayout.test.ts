import {
  createLevelAxis,
  createValueAxis,
  getDateX,
  layOutBar,
  selectAxisLabels,
} from './timeChartLayout';

function buildStack(...values) {
  return values.map((value) => ({ value, color: 'gray' }));
}

test('an axis of counts has no fractional tick', () => {
  expect(createValueAxis([buildStack(1)], 100).ticks).toEqual([0, 1]);
});

test('an axis of fractional amounts has fractional ticks', () => {
  expect(createValueAxis([buildStack(0.25)], 100).ticks).toEqual([0, 0.1, 0.2]);
});

test('the axis reaches a limit that is above every bar', () => {
  expect(createValueAxis([buildStack(5)], 100, [10]).getY(5)).toBe(50);
});

test('an axis without a value has 0 at the bottom', () => {
  expect(createValueAxis([buildStack(0)], 100).getY(0)).toBe(100);
});

test.each([
  [
    [2.4, null, 2.6],
    [2, 3, 4],
  ],
  [[1], [1, 2, 3]],
  [[3], [2, 3, 4]],
  [[5], [3, 4, 5]],
  [
    [1.9, 4.1],
    [1, 2, 3, 4, 5],
  ],
])('the averages %j have the levels %j on their axis', (averages, expectedTicks) => {
  expect(createLevelAxis(averages, 100, 0).ticks).toEqual(expectedTicks);
});

test('November 16 is in the middle of its month', () => {
  const buckets = [
    { startDate: '2026-10-01', endDate: '2026-10-31' },
    { startDate: '2026-11-01', endDate: '2026-11-30' },
  ];
  expect(getDateX('2026-11-16', buckets, 20)).toBe(30);
});

test('stacks the segments that have a value from the bottom up', () => {
  const stacks = [buildStack(2, 0, 1)];
  expect(layOutBar(stacks[0], 0, createValueAxis(stacks, 90), 20).segments).toMatchObject([
    { y: expect.closeTo(30), height: expect.closeTo(59) },
    { y: expect.closeTo(0), height: expect.closeTo(29) },
  ]);
});

test('a very small value stays visible', () => {
  const stacks = [buildStack(1), buildStack(5000)];
  expect(layOutBar(stacks[0], 0, createValueAxis(stacks, 100), 20).segments[0].height).toBe(3);
});

test('skips axis labels evenly, and keeps the last one', () => {
  expect(selectAxisLabels(['Sep', 'Oct', 'Nov', 'Dec'], 20, 35)).toEqual([
    { text: 'Oct', x: 30 },
    { text: 'Dec', x: 70 },
  ]);
});
