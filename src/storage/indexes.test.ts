import { seedStorage } from '../../dev/seedStorage';
import { createFakeStorage } from '../../dev/services/fakeStorage';
import { buildExperience, buildJournal } from '../../test/builders';
import { openRepository } from './repository';

async function createStorage() {
  const storage = createFakeStorage();
  const experiences = [buildExperience({ id: 'e1' }), buildExperience({ id: 'e2' })];
  await seedStorage(storage, buildJournal({ experiences }));
  return storage;
}

async function readExperienceIds(storage) {
  const { journal, unreadableKeys } = (await openRepository(storage)).storedData;
  return { ids: journal.experiences.map(({ id }) => id), unreadableKeys };
}

test.each([
  ['one changed character of an ID', '["e1","x2"]'],
  ['an ID changed into another', '["e1","e1"]'],
  ['two IDs joined', '["e1,e2"]'],
])('an index with %s loses no record', async (_description, index) => {
  const storage = await createStorage();
  await storage.setMany({ 'index:experiences': index });
  await openRepository(storage);
  expect(await readExperienceIds(storage)).toEqual({ ids: ['e1', 'e2'], unreadableKeys: [] });
});

describe('a listed record that is absent', () => {
  async function launchWithoutRecord() {
    const storage = await createStorage();
    await storage.removeMany(['experiences:e1']);
    await openRepository(storage);
    return storage;
  }

  test('stays counted as unreadable', async () => {
    expect(await readExperienceIds(await launchWithoutRecord())).toEqual({
      ids: ['e2'],
      unreadableKeys: ['experiences:e1'],
    });
  });

  test('does not make a later uncommitted record count as saved', async () => {
    const storage = await launchWithoutRecord();
    await storage.setMany({ 'experiences:e3': JSON.stringify(buildExperience({ id: 'e3' })) });
    expect((await readExperienceIds(storage)).ids).toEqual(['e2']);
  });
});
