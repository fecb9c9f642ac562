import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  getReferenceSubstance,
} from '../../../test/builders';
import { applyChange, toJournal } from '../journal/snapshot';
import { planMerge } from './mergeSubstance';

const source = buildCustomSubstance({ id: 'coffee', name: 'Coffee' });
const target = getReferenceSubstance('Caffeine');

function mergeJournal(journal) {
  const snapshot = buildSnapshot({ customSubstances: [source], ...journal });
  return toJournal(applyChange(snapshot, planMerge(snapshot, { source, target })));
}

/** Each argument maps the names of custom units to their amounts in mg, as does the result. */
function mergeCustomUnits(sourceAmounts, targetAmounts) {
  const buildPreference = (id, amounts) => ({
    id,
    color: 'teal',
    customUnits: Object.entries(amounts).map(([name, amountPerUnit]) => ({
      id: `${id}-${name}`,
      name,
      amountPerUnit,
      unit: 'mg',
    })),
  });
  const [{ customUnits }] = mergeJournal({
    substancePreferences: [
      buildPreference('custom:coffee', sourceAmounts),
      buildPreference('reference:caffeine', targetAmounts),
    ],
  }).substancePreferences;
  return Object.fromEntries(customUnits.map(({ name, amountPerUnit }) => [name, amountPerUnit]));
}

test('changes only the substance of the ingestions of the source', () => {
  const experience = buildExperience({ ingestions: [{ substance: source }, { substance: 'LSD' }] });
  const [coffeeIngestion, otherIngestion] = experience.ingestions;

  expect(mergeJournal({ experiences: [experience] }).experiences[0].ingestions).toEqual([
    {
      ...coffeeIngestion,
      substanceRef: { kind: 'reference', id: 'caffeine' },
    },
    otherIngestion,
  ]);
});

test('deletes the source', () => {
  expect(mergeJournal({}).customSubstances).toEqual([]);
});

test('removes the streak exclusion of the source', () => {
  const settings = { streakExcluded: ['custom:coffee', 'reference:nicotine'] };
  expect(mergeJournal({ settings }).settings.streakExcluded).toEqual(['reference:nicotine']);
});

test('moves the preference to a target that has none', () => {
  const substancePreferences = [{ id: 'custom:coffee', color: 'brown', customUnits: [] }];
  expect(mergeJournal({ substancePreferences }).substancePreferences).toEqual([
    { id: 'reference:caffeine', color: 'brown', customUnits: [] },
  ]);
});

describe('a custom unit of the source', () => {
  test('is added to those of the target', () => {
    expect(mergeCustomUnits({ cup: 95 }, { pill: 200 })).toEqual({ pill: 200, cup: 95 });
  });

  test('is skipped if the target has an identical one', () => {
    expect(mergeCustomUnits({ Cup: 95 }, { cup: 95 })).toEqual({ cup: 95 });
  });

  test('is numbered if the target uses its name for another amount', () => {
    expect(mergeCustomUnits({ cup: 60 }, { cup: 95 })).toEqual({ cup: 95, 'cup 2': 60 });
  });
});
