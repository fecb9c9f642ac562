import { buildCount, buildDoses, buildEthanol } from '../../../test/ingestionBuilders';
import { measureSchema } from '../schemas/measure';
import { measureDoses, resolveMeasure } from './measures';

const CIGARETTES = { kind: 'countedUnit', name: 'cigarette' };
const RENAMED_UNIT = {
  id: 'unit',
  name: 'cigarette',
  formerNames: ['cig'],
  amountPerUnit: 1,
  unit: 'mg',
};

function measureNicotine(doses, measure, preference) {
  const { ingestions, journal } = buildDoses('Nicotine', doses, preference);
  return measureDoses(ingestions, measureSchema.parse(measure), journal);
}

describe('3 cigarettes of 1 mg, 2 of unknown strength, 4 mg and an unknown dose', () => {
  const doses = [
    buildCount(3, 'cigarette', 1),
    buildCount(2, 'cigarette'),
    { dose: 4 },
    { dose: null },
  ];

  test.each([
    [CIGARETTES, 5, 2],
    [{ kind: 'baseUnit', unit: 'µg' }, 7000, 2],
    [{ kind: 'baseUnit', unit: 'mL' }, 0, 4],
    [{ kind: 'doseCount' }, 4, 0],
  ])('in %j are %d, without %d doses', (measure, value, unmeasuredCount) => {
    expect(measureNicotine(doses, measure)).toMatchObject({ value, unmeasuredCount });
  });
});

test('56 g of ethanol are 7 UK units', () => {
  const { ingestions, journal } = buildDoses('Alcohol', [buildEthanol(40), buildEthanol(16)]);
  expect(measureDoses(ingestions, { kind: 'standardDrink', standard: 'uk' }, journal).value).toBe(
    7,
  );
});

test('no ingestions measure 0', () => {
  expect(measureNicotine([], CIGARETTES)).toMatchObject({ value: 0, unmeasuredCount: 0 });
});

describe('after a rename', () => {
  const preference = { customUnits: [RENAMED_UNIT] };

  test('earlier doses count under the new name', () => {
    const doses = [buildCount(2, 'cig'), buildCount(3, 'cig', 1), buildCount(4, 'cigarette', 1)];
    expect(measureNicotine(doses, CIGARETTES, preference).value).toBe(9);
  });

  test('an earlier dose of another strength keeps its own name', () => {
    expect(measureNicotine([buildCount(2, 'cig', 5)], CIGARETTES, preference).unmeasuredCount).toBe(
      1,
    );
  });

  test('a stored measure takes the new name', () => {
    expect(resolveMeasure({ kind: 'countedUnit', name: 'cig' }, [RENAMED_UNIT])).toEqual(
      CIGARETTES,
    );
  });
});
