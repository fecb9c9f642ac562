import completeDump from '../../test/fixtures/storage/version-1-complete.json';
import smallDump from '../../test/fixtures/storage/version-1.json';
import versionTwoDump from '../../test/fixtures/storage/version-2.json';
import { createStorageFromDump } from '../../test/storeServices';
import { isCorrectPin } from '../domain/appLock/pin';
import { openRepository } from './repository';

// A dump is what users' phones hold. Never change one: add a migration instead.
// `toMatchObject` accepts an added field, and fails on a lost or changed value.
describe.each([
  ['small dump of version 1', smallDump],
  ['complete dump of version 1', completeDump],
  ['dump of version 2', versionTwoDump],
])('the %s', (_name, dump) => {
  const collectionNames = Object.keys(dump).flatMap((key) => /^index:(.+)/.exec(key)?.[1] ?? []);

  async function readDump() {
    return (await openRepository(await createStorageFromDump(dump))).storedData;
  }

  test.each(collectionNames)('opens with every value of its %s', async (name) => {
    const records = JSON.parse(dump[`index:${name}`]).map((id) =>
      JSON.parse(dump[`${name}:${id}`]),
    );
    expect((await readDump()).journal[name]).toMatchObject(records);
  });

  test('opens with every setting', async () => {
    const { referenceVersion, ...settings } = JSON.parse(dump.settings);
    expect((await readDump()).journal.settings).toMatchObject(settings);
  });

  test('opens with every value of its drafts', async () => {
    expect((await readDump()).drafts).toMatchObject(JSON.parse(dump.drafts));
  });

  test('has no unreadable key', async () => {
    expect((await readDump()).unreadableKeys).toEqual([]);
  });

  test('keeps its lock timeout and failed attempts', async () => {
    expect((await readDump()).appLock).toMatchObject(JSON.parse(dump.appLock));
  });

  test('accepts its PIN', async () => {
    expect(isCorrectPin('135790', (await readDump()).appLock)).toBe(true);
  });
});
