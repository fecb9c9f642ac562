import { buildChartModel } from '../../../test/chartBuilders';
import { listBarSeries, listCurveSeries, needsLanePerSubstance } from './lanes';

test('splits a substance whose routes have a curve and a bar', () => {
  const { series } = buildChartModel({ ingestions: [{ route: 'oral' }, { route: 'smoked' }] });
  expect([...listCurveSeries(series), ...listBarSeries(series)]).toMatchObject([
    { name: 'Caffeine', timelines: [{ kind: 'curve' }] },
    { name: 'Caffeine', timelines: [{ kind: 'bar' }] },
  ]);
});

test.each([
  [['Caffeine', 'Alcohol', 'Alcohol', 'Alcohol'], false],
  [['Caffeine', 'Alcohol', 'Alcohol', 'Alcohol', 'Alcohol'], true],
  [['Alcohol', 'Alcohol', 'Alcohol', 'Alcohol', 'Alcohol'], false],
])('for the curves of %j, needsLanePerSubstance is %s', (substances, expectedResult) => {
  const model = buildChartModel({
    ingestions: substances.map((substance) => ({ substance })),
  });
  expect(needsLanePerSubstance(model)).toBe(expectedResult);
});

test('gives a very short curve a lane of its own', () => {
  const ingestions = [{ substance: 'Caffeine' }, { substance: 'Nitrous', route: 'inhaled' }];
  expect(needsLanePerSubstance(buildChartModel({ ingestions }))).toBe(true);
});
