import { buildCustomSubstance } from '../../../../test/builders';
import { buildSubstanceLog, PILL } from '../../../../test/ingestionBuilders';
import { toDoseUnit } from '../../../domain/dose/doseUnit';
import { createDrinkUnit } from '../../../domain/dose/ethanol';
import { listCountedUnits, listTileDrinks } from './countedUnits';

function listNames(units) {
  return units.map(({ name }) => name);
}

test.each([
  ['Nicotine', null, ['cigarette', 'puff', 'pouch', 'piece of gum', 'patch']],
  ['Sertraline', 'oral', ['tablet', 'capsule']],
  ['Cocaine', 'insufflated', ['line', 'bump']],
  ['Fentanyl', 'transdermal', ['patch']],
  ['Psilocybin mushrooms', 'oral', []],
  ['GHB', 'oral', []],
])('%s with the route %s is counted in %j', (name, route, expectedNames) => {
  expect(listNames(listCountedUnits(buildSubstanceLog(name), route))).toEqual(expectedNames);
});

test('offers a tablet for a custom substance', () => {
  const log = buildSubstanceLog(buildCustomSubstance());
  expect(listNames(listCountedUnits(log, 'oral'))).toContain('tablet');
});

test('assumes no strength for a usual unit', () => {
  expect(listCountedUnits(buildSubstanceLog('Caffeine'), 'oral')[0].amountPerUnit).toBeNull();
});

test.each([[{ name: 'Tablets' }], [{ name: 'pill', formerNames: ['tablet'] }]])(
  'the custom unit %j replaces the usual tablet',
  (fields) => {
    const log = buildSubstanceLog('Sertraline', { customUnits: [{ ...PILL, ...fields }] });
    expect(listNames(listCountedUnits(log, 'oral'))).toEqual([fields.name, 'capsule']);
  },
);

test('a cigarette that was given a strength is still smoked', () => {
  const log = buildSubstanceLog('Nicotine', { customUnits: [{ ...PILL, name: 'cigarette' }] });
  expect(listCountedUnits(log, null)[0]).toMatchObject({ amountPerUnit: 20, routes: ['smoked'] });
});

test.each([
  ['US', 'beer', 14],
  ['US', 'wine', 14],
  ['US', 'shot', 14],
  ['GB', 'shot', 7.89],
  ['DE', 'beer', 19.7],
  ['FR', 'beer', 13],
])('in %s, a %s has %d g of ethanol', (countryCode, name, expectedGrams) => {
  const drinks = listCountedUnits(buildSubstanceLog('Alcohol', { countryCode }), 'oral');
  expect(drinks.find((drink) => drink.name === name).amountPerUnit).toBe(expectedGrams);
});

describe('listTileDrinks', () => {
  const GRAMS = { unit: 'g', doseBasis: 'ethanol', customUnit: null };
  const PINT = createDrinkUnit('pint', { volume: 16, volumeUnit: 'oz', percentByVolume: 5 });

  function listTileNames(options, selectedUnit = GRAMS) {
    return listNames(listTileDrinks(buildSubstanceLog('Alcohol', options), selectedUnit));
  }

  test('starts with a beer, a wine and a shot', () => {
    expect(listTileNames({})).toEqual(['beer', 'wine', 'shot']);
  });

  test('includes the selected drink', () => {
    expect(listTileNames({}, toDoseUnit(PINT))).toEqual(['beer', 'pint', 'wine']);
  });

  test('includes a drink that was logged before', () => {
    const ingestions = [{ customUnit: { name: 'pint', amountPerUnit: 18.7, count: 1 } }];
    expect(listTileNames({ ingestions })).toEqual(['beer', 'pint', 'wine']);
  });

  test('keeps an edited drink in its position', () => {
    const wine = createDrinkUnit('wine', { volume: 8, volumeUnit: 'oz', percentByVolume: 14 });
    expect(listTileNames({ customUnits: [{ id: 'wine', ...wine }] })).toEqual([
      'beer',
      'wine',
      'shot',
    ]);
  });
});
