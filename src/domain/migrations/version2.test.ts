import { buildCustomSubstance, buildDraft, buildExperience } from '../../../test/builders';
import { migrateValue } from './migrateValue';

describe('two ingestions with one ID', () => {
  const experience = buildExperience({
    ingestions: [{ id: 'a' }, { id: 'b' }, { id: 'a', dose: 5 }],
  });

  test('both stay, with distinct IDs', () => {
    expect(migrateValue('experiences', experience, 1).ingestions).toMatchObject([
      { id: 'a', dose: 100 },
      { id: 'b', dose: 100 },
      { id: 'a-2', dose: 5 },
    ]);
  });

  test('are not migrated in a version 2 record', () => {
    expect(migrateValue('experiences', experience, 2)).toBe(experience);
  });
});

describe('the dose basis that version 1 implied', () => {
  test.each([
    ['Cannabis', 'mg', 'THC'],
    ['Cannabis', 'g', undefined],
    ['Psilocybin mushrooms', 'mg', 'psilocybin'],
    ['Psilocybin mushrooms', 'g', undefined],
    ['Alcohol', 'g', 'ethanol'],
    ['Alcohol', 'mL', undefined],
    ['Caffeine', 'mg', undefined],
  ])('of %s in %s is %s', (substance, unit, expectedBasis) => {
    const experience = buildExperience({ ingestions: [{ substance, unit }] });
    expect(migrateValue('experiences', experience, 1).ingestions[0].doseBasis).toBe(expectedBasis);
  });

  test('does not apply to a custom substance with the ID of a reference entry', () => {
    const substance = buildCustomSubstance({ id: 'cannabis' });
    const experience = buildExperience({ ingestions: [{ substance }] });
    expect(migrateValue('experiences', experience, 1)).toBe(experience);
  });

  test('is added to a draft', () => {
    const draft = buildDraft(buildExperience({ ingestions: [{ substance: 'Cannabis' }] }));
    expect(migrateValue('drafts', draft, 1).ingestions[0].doseBasis).toBe('THC');
  });

  test('is added to a custom unit', () => {
    const gummy = { id: 'a', name: 'gummy', amountPerUnit: 5, unit: 'mg' };
    const joint = { id: 'b', name: 'joint', amountPerUnit: 0.3, unit: 'g' };
    const preference = { id: 'reference:cannabis', color: 'green', customUnits: [gummy, joint] };
    expect(migrateValue('substancePreferences', preference, 1).customUnits).toEqual([
      { ...gummy, doseBasis: 'THC' },
      joint,
    ]);
  });
});

test('an experience that needs no change is not rewritten', () => {
  const experience = buildExperience();
  expect(migrateValue('experiences', experience, 1)).toBe(experience);
});

test.each([undefined, null, 'text', { ingestions: 7 }])(
  'the corrupt value %j stays as it is',
  (json) => {
    expect(migrateValue('experiences', json, 1)).toBe(json);
  },
);
