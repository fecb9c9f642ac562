import { createFakeStorage } from '../../dev/services/fakeStorage';
import { buildExperience, buildMoodEntry, buildTimedNote } from '../../test/builders';
import { dumpStorage } from '../../test/storeServices';
import { openRepository } from './repository';

async function openEmptyRepository() {
  const storage = createFakeStorage();
  const { repository } = await openRepository(storage);
  return { storage, repository };
}

function buildExperiences(count) {
  return Array.from({ length: count }, () => buildExperience());
}

test('writes a new record before its index', async () => {
  const { storage, repository } = await openEmptyRepository();
  const setMany = jest.spyOn(storage, 'setMany');
  await repository.writeChange({ savedRecords: { experiences: [buildExperience({ id: 'e1' })] } });
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['experiences:e1'],
    ['index:experiences'],
  ]);
});

test('writes only the record when it replaces one', async () => {
  const { storage, repository } = await openEmptyRepository();
  const change = { savedRecords: { experiences: [buildExperience({ id: 'e1' })] } };
  await repository.writeChange(change);
  const setMany = jest.spyOn(storage, 'setMany');
  await repository.writeChange(change);
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([['experiences:e1']]);
});

test('writes at most 500 keys a call', async () => {
  const { storage, repository } = await openEmptyRepository();
  const setMany = jest.spyOn(storage, 'setMany');
  await repository.writeChange({ savedRecords: { experiences: buildExperiences(1200) } });
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).length)).toEqual([
    500, 500, 200, 1,
  ]);
});

test('removes the value of a deleted record', async () => {
  const { storage, repository } = await openEmptyRepository();
  await repository.writeChange({ savedRecords: { experiences: [buildExperience({ id: 'e1' })] } });
  await repository.writeChange({ deletedIds: { experiences: ['e1'] } });
  expect(await storage.getAllKeys()).not.toContain('experiences:e1');
});

test.each([
  [
    'an invalid record',
    { moodEntries: [buildMoodEntry({ id: 'm1', mood: 6 })] },
    'Record moodEntries:m1 is invalid',
  ],
  [
    'a record over 1 MB',
    {
      experiences: [
        buildExperience(),
        buildExperience({
          timedNotes: Array(101).fill(buildTimedNote({ text: 'a'.repeat(10_000) })),
        }),
      ],
    },
    'larger than the limit of 1 MB',
  ],
  [
    'more than 40,000 records',
    { experiences: buildExperiences(40_001) },
    'up to 40,000 experiences',
  ],
])('rejects %s without writing', async (_description, savedRecords, expectedMessage) => {
  const { storage, repository } = await openEmptyRepository();
  const dumpBefore = await dumpStorage(storage);
  await expect(repository.writeChange({ savedRecords })).rejects.toThrow(expectedMessage);
  expect(await dumpStorage(storage)).toEqual(dumpBefore);
});
