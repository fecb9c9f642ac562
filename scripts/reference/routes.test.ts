import { convertRoutes } from './routes';

function convertOnset(onset) {
  const total = { min: 1, max: 2, units: 'hours' };
  return convertRoutes([{ name: 'oral', duration: { onset, total } }], [])[0].onset;
}

function convertDose(dose) {
  return convertRoutes([{ name: 'oral', dose: { units: 'mg', ...dose } }], [])[0];
}

test.each([
  ['seconds', { min: 0.05, max: 0.1, unit: 'minutes' }],
  ['minutes', { min: 3, max: 6, unit: 'minutes' }],
  ['Hours', { min: 3, max: 6, unit: 'hours' }],
  ['hour', { min: 3, max: 6, unit: 'hours' }],
  ['days', { min: 72, max: 144, unit: 'hours' }],
])('converts a duration of 3-6 %s', (units, expected) => {
  expect(convertOnset({ min: 3, max: 6, units })).toEqual(expected);
});

test('rejects an unknown duration unit', () => {
  expect(() => convertOnset({ min: 1, max: 2, units: 'weeks' })).toThrow(
    'Unknown duration unit "weeks"',
  );
});

test('drops a half-known duration', () => {
  expect(convertOnset({ min: 2, max: null, units: 'hours' })).toBeNull();
});

test('replaces a Greek mu with the micro sign', () => {
  expect(convertDose({ units: '\u03bcg', threshold: 5 }).doseUnit).toBe('\u00b5g');
});

test.each([
  ['strong', { common: { min: 5, max: 10 }, strong: { min: 10, max: 20 } }, 20],
  ['common', { common: { min: 5, max: 10 } }, 10],
  ['open-ended', { common: { min: 5, max: 10 }, strong: { min: 10, max: null } }, null],
  ['heavy', { strong: { min: 10, max: 20 }, heavy: 20 }, null],
])('sets lastBandMax when the last band is %s', (_description, dose, expected) => {
  expect(convertDose(dose).lastBandMax).toBe(expected);
});

test('drops a route without figures', () => {
  expect(convertRoutes([{ name: 'oral', dose: { units: 'mg' } }], [])).toEqual([]);
});

test('removes a corrected figure from the named route only', () => {
  const dose = { units: 'mg', threshold: 5, heavy: 50 };

  const routes = convertRoutes(
    [
      { name: 'oral', dose },
      { name: 'smoked', dose },
    ],
    [{ removeFigures: { route: 'oral', fields: ['heavy'] } }],
  );

  expect(routes).toMatchObject([
    { threshold: 5, heavy: null },
    { threshold: 5, heavy: 50 },
  ]);
});
