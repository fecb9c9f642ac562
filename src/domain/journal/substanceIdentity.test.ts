import { buildCustomSubstance, buildExperience, buildSnapshot } from '../../../test/builders';
import { resolveSubstanceName } from './substanceIdentity';

const substance = buildCustomSubstance({ id: 'tea', name: 'Chamomile' });
const experiences = [buildExperience({ ingestions: [{ substance }] })];

test('prefers the current name to the logged name', () => {
  const journal = buildSnapshot({ experiences, customSubstances: [{ ...substance, name: 'Tea' }] });
  expect(resolveSubstanceName(journal, 'custom:tea')).toBe('Tea');
});

test('uses the logged name of a substance that is not in the catalog', () => {
  expect(resolveSubstanceName(buildSnapshot({ experiences }), 'custom:tea')).toBe('Chamomile');
});

test('names a substance that is neither in the catalog nor logged', () => {
  expect(resolveSubstanceName(buildSnapshot(), 'custom:tea')).toBe('Removed substance');
});
