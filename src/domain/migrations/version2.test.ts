import { buildExperience } from '../../../test/builders';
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
