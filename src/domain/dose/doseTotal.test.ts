import { buildFormatter } from '../../../test/builders';
import { buildCount, buildDoses, buildEthanol } from '../../../test/ingestionBuilders';
import { formatDoseTotal } from '../../locale/doseLabels';
import { sumDoses } from './doseTotal';

function getTotal(substance, doses, countryCode = 'US') {
  const { ingestions, journal } = buildDoses(substance, doses);
  const total = sumDoses(ingestions, journal);
  return { text: formatDoseTotal(total, buildFormatter({ countryCode })), band: total.band };
}

test('gives the sum of three oral doses a band', () => {
  expect(getTotal('MDMA', [{ dose: 70 }, { dose: 70 }, { dose: 70 }])).toEqual({
    text: '210 mg',
    band: 'heavy',
  });
});

test('converts between g and mg', () => {
  const doses = [{ dose: 2500 }, { dose: 2, unit: 'g' }];
  expect(getTotal('GHB', doses)).toEqual({ text: '4.5 g', band: 'heavy' });
});

test('converts between µg and mg', () => {
  expect(getTotal('LSD', [{ dose: 50, unit: 'µg' }, { dose: 0.1 }]).text).toBe('150 µg');
});

test('does not add a material to its ingredient', () => {
  const doses = [{ dose: 20, doseBasis: 'psilocybin' }, { dose: 200 }];
  expect(getTotal('Psilocybin mushrooms', doses)).toEqual({
    text: '20 mg psilocybin + 200 mg of mushrooms',
    band: null,
  });
});

test('adds up the masses of a material, without a band', () => {
  const doses = [{ dose: 200 }, { dose: 1, unit: 'g' }];
  expect(getTotal('Cannabis', doses)).toEqual({ text: '1.2 g', band: null });
});

test('lists other units side by side', () => {
  expect(getTotal('Caffeine', [{ dose: 80 }, { dose: 250, unit: 'mL' }])).toEqual({
    text: '80 mg + 250 mL',
    band: null,
  });
});

test('shows an unknown part and no band', () => {
  expect(getTotal('Caffeine', [{ dose: 100 }, { dose: null }])).toEqual({
    text: '100 mg + 1 unknown',
    band: null,
  });
});

test('counts the doses when all are unknown', () => {
  expect(getTotal('Caffeine', [{ dose: null }, { dose: null }]).text).toBe('2 unknown doses');
});

test('marks the total as an estimate when a part is one', () => {
  expect(getTotal('Caffeine', [{ dose: 95, isEstimate: true }, { dose: 60 }]).text).toBe('~155 mg');
});

test('does not mark an exact unit beside an estimated one', () => {
  const doses = [
    { dose: 22.5, doseBasis: 'THC' },
    { dose: 0.5, unit: 'g', isEstimate: true },
  ];
  expect(getTotal('Cannabis', doses).text).toBe('22.5 mg THC + ~0.5 g of cannabis');
});

test('has no band when the routes differ', () => {
  expect(getTotal('Caffeine', [{ route: 'oral' }, { route: 'insufflated' }]).band).toBeNull();
});

test('shows a single dose as it was typed', () => {
  expect(getTotal('Caffeine', [{ dose: 1125.5 }]).text).toBe('1125.5 mg');
});

describe('counted units', () => {
  test.each([
    ['52 cigarettes', [20, 15, 10, 5, 2].map((count) => buildCount(count, 'cigarette'))],
    ['3 Tabs', [buildCount(1, 'Tab'), buildCount(2, 'tabs')]],
    ['2 cigarettes + 9 puffs', [buildCount(2, 'cigarette'), buildCount(9, 'puff')]],
    ['3 pouches (16 mg)', [buildCount(1, 'pouch', 4), buildCount(2, 'pouch', 6)]],
    ['4 mg + 2 pouches', [buildCount(1, 'pouch', 4), buildCount(2, 'pouch')]],
    ['6 mg', [buildCount(1, 'pouch', 4), { dose: 2 }]],
    ['9 puffs + 1 unknown', [buildCount(9, 'puff'), buildCount(null, 'puff')]],
  ])('add up to "%s"', (expectedText, doses) => {
    expect(getTotal('Nicotine', doses).text).toBe(expectedText);
  });
});

describe('alcohol', () => {
  test.each([
    ['US', '2 US standard drinks (28 g ethanol)'],
    ['GB', '3.5 UK units (28 g ethanol)'],
    ['DE', '2.8 standard drinks (28 g ethanol)'],
  ])('in the region %s reads "%s"', (countryCode, expectedText) => {
    expect(getTotal('Alcohol', [buildEthanol(14), buildEthanol(14)], countryCode).text).toBe(
      expectedText,
    );
  });

  test('does not read the volume of a drink as ethanol', () => {
    expect(getTotal('Alcohol', [buildEthanol(14), { dose: 330, unit: 'mL' }]).text).toBe(
      '1 US standard drink (14 g ethanol) + 330 mL of drink',
    );
  });
});
