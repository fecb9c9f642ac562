import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  createTestId,
  NOW,
} from '../../../test/builders';
import { createSubstanceMatcher } from './substanceMatcher';

function createMatcher(customSubstances = [], experiences = []) {
  return createSubstanceMatcher(
    buildSnapshot({ customSubstances, experiences }),
    createTestId,
    NOW,
  );
}

test.each([
  ['CAFFEINE', 'caffeine'],
  ['Psilocybin  Mushrooms', 'psilocybin-mushrooms'],
  ['marijuana', 'cannabis'],
  ['\u0391MT', 'amt'],
  ['\u0392k-2C-B', 'bk-2c-b'],
  ['2C\u2011B', '2c-b'],
  ['LSD\u200B', 'lsd'],
])('matches %s to the reference substance %s', (name, id) => {
  expect(createMatcher().matchName(name, 'mg').ref).toEqual({ kind: 'reference', id });
});

test('does not match an alias of several substances', () => {
  expect(createMatcher().matchName('speed', 'mg').ref.kind).toBe('custom');
});

test('does not match a substring', () => {
  expect(createMatcher().matchName('bromazolam', 'mg').ref.kind).toBe('custom');
});

test('prefers the name of a custom substance to an alias', () => {
  const matcher = createMatcher([buildCustomSubstance({ id: 'mine', name: 'Marijuana' })]);
  expect(matcher.matchName('marijuana', 'g').ref).toEqual({ kind: 'custom', id: 'mine' });
});

test('creates one custom substance for spellings that differ in case', () => {
  const matcher = createMatcher();
  matcher.matchName('Chamomile', 'g');
  matcher.matchName('chamomile', 'mL');
  expect(matcher.createdSubstances).toMatchObject([{ name: 'Chamomile', defaultUnit: 'g' }]);
});

test('matches a custom substance whose name differs only in accents', () => {
  const matcher = createMatcher([buildCustomSubstance({ id: 'mine', name: 'Maté' })]);
  expect(matcher.matchName('Mate', 'g').ref).toEqual({ kind: 'custom', id: 'mine' });
});

test('matches a renamed custom substance by the name that it was logged under', () => {
  const substance = buildCustomSubstance({ id: 'mine', name: 'Mag' });
  const matcher = createMatcher(
    [{ ...substance, name: 'Magnesium' }],
    [buildExperience({ ingestions: [{ substance }] })],
  );
  expect(matcher.matchName('Mag', 'mg').ref).toEqual({ kind: 'custom', id: 'mine' });
});
