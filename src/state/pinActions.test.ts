import { buildIngestion } from '../../test/builders';
import { buildPin } from '../../test/pinBuilders';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { sortPins } from '../domain/pins/pins';
import { deletePin, movePin, pinDose, savePin } from './pinActions';

const PINS = ['Morning', 'Vape', 'Coffee'].map((name, position) =>
  buildPin({ id: name, name, position }),
);

/** Returns the names of the stored pins, in order, after `runActions`. */
async function listNamesAfter(runActions) {
  const { store, services } = await openTestStore({ pins: PINS });
  await runActions(store);
  return sortPins((await readStoredJournal(services)).pins).map(({ name }) => name);
}

test('adds a pin after the others', async () => {
  const names = await listNamesAfter((store) => pinDose(store, buildIngestion({ dose: 40 })));
  expect(names).toEqual(['Morning', 'Vape', 'Coffee', '']);
});

test('does not pin a dose twice', async () => {
  expect(await listNamesAfter((store) => pinDose(store, buildIngestion()))).toHaveLength(3);
});

test.each([
  ['Vape', -1, ['Vape', 'Morning', 'Coffee']],
  ['Vape', 1, ['Morning', 'Coffee', 'Vape']],
  ['Morning', -1, ['Morning', 'Vape', 'Coffee']],
])('moving %s by %i gives %j', async (pinId, offset, expectedNames) => {
  expect(await listNamesAfter((store) => movePin(store, pinId, offset))).toEqual(expectedNames);
});

test('keeps the position of a renamed pin', async () => {
  const original = { id: 'Morning', name: 'Morning', doses: PINS[0].doses };
  const save = { original, edited: { ...original, name: 'Early' } };
  expect(await listNamesAfter((store) => savePin(store, save))).toEqual([
    'Early',
    'Vape',
    'Coffee',
  ]);
});

test('restores a removed pin to its position on Undo', async () => {
  const names = await listNamesAfter(async (store) => {
    const undoDeletion = await deletePin(store, 'Vape');
    await undoDeletion();
  });
  expect(names).toEqual(['Morning', 'Vape', 'Coffee']);
});

test('gives a substance that is pinned before it is logged its color and its brand name', async () => {
  const { store } = await openTestStore();
  const doses = [{ substance: 'Sertraline', substanceName: 'Zoloft' }, { substance: 'Caffeine' }];
  await savePin(store, { edited: buildPin({ doses }) });
  expect(store.getState().journal.substancePreferences).toMatchObject([
    { id: 'reference:sertraline', color: 'indigo', name: 'Zoloft' },
    { id: 'reference:caffeine', color: 'orange' },
  ]);
});
