import { cleanAliases, createSubstanceId } from './names';

test.each([
  ['Caffeine', 'caffeine'],
  ['2C-B', '2c-b'],
  ['1,4-Butanediol', '1-4-butanediol'],
  ['\u0391MT', 'amt'],
  ['\u0392k-2C-B', 'bk-2c-b'],
  ['Δ-8-Tetrahydrocannabinol', 'delta-8-tetrahydrocannabinol'],
  ['Morphine (extended-release)', 'morphine-extended-release'],
])('the ID of %s is %s', (name, expected) => {
  expect(createSubstanceId(name)).toBe(expected);
});

test('drops the remark after an alias', () => {
  expect(cleanAliases('Hydrocodone', ['Vicodin (with paracetamol)'])).toEqual(['Vicodin']);
});

test('drops an alias that repeats the name', () => {
  expect(cleanAliases('25I-NBOMe', ['25i-NBOMe', '25i'])).toEqual(['25i']);
});
