import { buildCustomSubstance } from '../../../../test/builders';
import {
  buildCount,
  buildSubstanceLog,
  LOGGED_PILLS,
  PILL,
} from '../../../../test/ingestionBuilders';
import { getDefaultRoute, getDefaultUnit } from './defaults';

describe('getDefaultRoute', () => {
  test('returns the route last used for the substance', () => {
    const ingestions = [
      { route: 'insufflated', time: '2027-01-01T10:00:00+01:00' },
      { route: 'oral', time: '2027-01-02T10:00:00+01:00' },
    ];
    expect(getDefaultRoute(buildSubstanceLog('Ketamine', { ingestions }))).toBe('oral');
  });

  test.each([
    ['LSD', 'sublingual'],
    ['Ketamine', 'insufflated'],
    ['Poppers', 'inhaled'],
  ])('returns the only usual route of %s, %s', (name, expected) => {
    expect(getDefaultRoute(buildSubstanceLog(name))).toBe(expected);
  });

  test('returns oral for a substance without route data', () => {
    expect(getDefaultRoute(buildSubstanceLog(buildCustomSubstance()))).toBe('oral');
  });

  test('returns null for several usual routes and no history', () => {
    expect(getDefaultRoute(buildSubstanceLog('Cannabis'))).toBeNull();
  });
});

describe('getDefaultUnit', () => {
  test('returns the default unit of a medicine without bands', () => {
    expect(getDefaultUnit(buildSubstanceLog('Insulin glargine'), 'subcutaneous').unit).toBe(
      'units',
    );
  });

  test.each([
    ['LSD', 'sublingual'],
    ['LSD', 'oral'],
    ['Fentanyl', 'intravenous'],
    ['Fentanyl', null],
  ])('returns µg for %s with the route %s', (name, route) => {
    expect(getDefaultUnit(buildSubstanceLog(name), route).unit).toBe('µg');
  });

  test('returns the unit last used for the substance and route', () => {
    const log = buildSubstanceLog('Cannabis', { ingestions: [{ route: 'smoked', unit: 'g' }] });
    expect(getDefaultUnit(log, 'smoked').unit).toBe('g');
  });

  test('ignores the unit last used for another route', () => {
    const log = buildSubstanceLog('Cannabis', { ingestions: [{ route: 'smoked', unit: 'g' }] });
    expect(getDefaultUnit(log, 'oral').unit).toBe('mg');
  });

  test('ignores the unit of an unknown dose', () => {
    const log = buildSubstanceLog('LSD', { ingestions: [{ dose: null, unit: 'mg' }] });
    expect(getDefaultUnit(log, 'oral').unit).toBe('µg');
  });

  test('returns the default unit of a custom substance', () => {
    const log = buildSubstanceLog(buildCustomSubstance({ defaultUnit: 'drops' }));
    expect(getDefaultUnit(log, 'oral').unit).toBe('drops');
  });

  test('returns the setting for a substance without a unit of its own', () => {
    const log = buildSubstanceLog('Caffeine', { settings: { defaultUnit: 'mL' } });
    expect(getDefaultUnit({ ...log, substance: undefined }, 'oral').unit).toBe('mL');
  });

  test('returns the current definition of the custom unit last used', () => {
    const log = buildSubstanceLog('Caffeine', {
      ingestions: [LOGGED_PILLS],
      customUnits: [{ ...PILL, amountPerUnit: 25 }],
    });
    expect(getDefaultUnit(log, 'oral').customUnit).toEqual({ name: 'pill', amountPerUnit: 25 });
  });

  test('returns the custom unit last used after its name and strength changed', () => {
    const log = buildSubstanceLog('Caffeine', {
      ingestions: [LOGGED_PILLS],
      customUnits: [{ ...PILL, name: 'tablet', amountPerUnit: 25, formerNames: ['pill'] }],
    });
    expect(getDefaultUnit(log, 'oral').customUnit).toEqual({ name: 'tablet', amountPerUnit: 25 });
  });

  test('returns the counted unit of an imported dose', () => {
    const log = buildSubstanceLog('LSD', {
      ingestions: [{ ...buildCount(2, 'tabs'), unit: 'other' }],
    });
    expect(getDefaultUnit(log, 'oral').customUnit).toEqual({ name: 'tabs', amountPerUnit: null });
  });

  test('starts with the ingredient that the bands measure', () => {
    expect(getDefaultUnit(buildSubstanceLog('Cannabis'), 'oral')).toEqual({
      unit: 'mg',
      doseBasis: 'THC',
      customUnit: null,
    });
  });

  test('stays with the material after a dose of it', () => {
    const log = buildSubstanceLog('Psilocybin mushrooms', { ingestions: [{ dose: 200 }] });
    expect(getDefaultUnit(log, 'oral')).toEqual({ unit: 'mg', customUnit: null });
  });

  test('returns the standard unit if the custom unit last used is deleted', () => {
    const log = buildSubstanceLog('Caffeine', { ingestions: [LOGGED_PILLS] });
    expect(getDefaultUnit(log, 'oral')).toEqual({ unit: 'mg', customUnit: null });
  });
});
