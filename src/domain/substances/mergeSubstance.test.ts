import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  getReferenceSubstance,
} from '../../../test/builders';
import { applyChange, toJournal } from '../journal/snapshot';
import { getTimeline } from '../timeline/timeline';
import { canKeepName, getDefaultChoices, planMerge } from './mergeSubstance';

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

describe('the dose basis', () => {
  const cannabis = getReferenceSubstance('Cannabis');

  function mergeIntoCannabis(doseBases) {
    const ingestions = [
      { substance: source, dose: 200, unit: 'mg' },
      { substance: source, dose: 1, unit: 'g' },
    ];
    const customUnits = [{ id: 'gummy', name: 'gummy', amountPerUnit: 5, unit: 'mg' }];
    const snapshot = buildSnapshot({
      customSubstances: [source],
      experiences: [buildExperience({ ingestions })],
      substancePreferences: [{ id: 'custom:coffee', color: 'teal', customUnits }],
    });
    return planMerge(snapshot, { source, target: cannabis, doseBases }).savedRecords;
  }

  test('of a merged dose is the material by default', () => {
    const { ingestions } = mergeIntoCannabis({}).experiences[0];
    expect(ingestions.map(({ doseBasis }) => doseBasis)).toEqual([undefined, undefined]);
  });

  test('that is chosen for mg does not apply to g', () => {
    const { ingestions } = mergeIntoCannabis({ mg: 'THC' }).experiences[0];
    expect(ingestions.map(({ doseBasis }) => doseBasis)).toEqual(['THC', undefined]);
  });

  test('that is chosen applies to the strength of a custom unit', () => {
    const [{ customUnits }] = mergeIntoCannabis({ mg: 'THC' }).substancePreferences;
    expect(customUnits).toMatchObject([{ amountPerUnit: 5, unit: 'mg', doseBasis: 'THC' }]);
  });
});

describe('the group and duration of the source', () => {
  const totalDuration = { min: 2, max: 4, unit: 'hours' };
  const blend = buildCustomSubstance({ name: 'Blend', group: 'depressant', totalDuration });

  function mergeBlend(mergeTarget, otherSubstances = []) {
    const snapshot = buildSnapshot({
      customSubstances: [blend, ...otherSubstances],
      experiences: [buildExperience({ ingestions: [{ substance: blend, route: 'oral' }] })],
    });
    return applyChange(snapshot, planMerge(snapshot, { source: blend, target: mergeTarget }));
  }

  test('go to a reference target that has none', () => {
    const { catalog } = mergeBlend(getReferenceSubstance('Serotonin'));
    expect(catalog.get('reference:serotonin')).toMatchObject({
      group: 'depressant',
      totalDuration,
    });
  });

  test('keep the timeline on a route without reference figures', () => {
    const { ingestions, catalog } = mergeBlend(getReferenceSubstance('Serotonin'));
    expect(getTimeline(ingestions[0], catalog)).toMatchObject({
      kind: 'bar',
      source: 'user',
      typicalEndMs: Date.parse('2027-01-09T00:41:00+01:00'),
    });
  });

  test('do not replace the timeline of the reference', () => {
    const { ingestions, catalog } = mergeBlend(target);
    expect(getTimeline(ingestions[0], catalog).kind).toBe('curve');
  });

  test('do not add a group to a reference target that has one', () => {
    expect(mergeBlend(target).catalog.get('reference:caffeine').group).toBeUndefined();
  });

  test('fill only the empty fields of a custom target', () => {
    const tea = buildCustomSubstance({ name: 'Tea', group: 'stimulant' });
    expect(mergeBlend(tea, [tea]).customSubstances).toEqual([{ ...tea, totalDuration }]);
  });
});

describe('a merge into the reference entry of the source', () => {
  const totalDuration = { min: 20, max: 30, unit: 'hours' };
  const zoloft = buildCustomSubstance({ id: 'zoloft', name: 'Zoloft', totalDuration });
  const zoloftPreference = { id: 'custom:zoloft', color: 'pink', customUnits: [] };
  const entryPreference = { id: 'reference:sertraline', color: 'teal', customUnits: [] };

  function mergeZoloft({ substances = [zoloft], ...journal } = {}) {
    const snapshot = buildSnapshot({
      customSubstances: [zoloft],
      experiences: [
        buildExperience({ ingestions: substances.map((substance) => ({ substance })) }),
      ],
      ...journal,
    });
    const merge = { source: zoloft, target: getReferenceSubstance('Sertraline') };
    return applyChange(
      snapshot,
      planMerge(snapshot, { ...merge, ...getDefaultChoices(snapshot, merge) }),
    );
  }

  test('keeps its name, color, units, duration and usage type', () => {
    const customUnits = [{ id: 'tablet', name: 'tablet', amountPerUnit: 50, unit: 'mg' }];
    const substancePreferences = [{ ...zoloftPreference, customUnits, usageType: 'everyday' }];
    expect(mergeZoloft({ substancePreferences }).substancePreferences).toEqual([
      {
        id: 'reference:sertraline',
        name: 'Zoloft',
        color: 'pink',
        customUnits,
        totalDuration,
        usageType: 'everyday',
      },
    ]);
  });

  test.each([
    [['custom:zoloft'], ['reference:sertraline']],
    [[], []],
    [['reference:sertraline'], []],
  ])('turns the streak exclusions %j into %j', (streakExcluded, expected) => {
    expect(mergeZoloft({ settings: { streakExcluded } }).settings.streakExcluded).toEqual(expected);
  });

  test('replaces the color of an entry without ingestions', () => {
    const substancePreferences = [zoloftPreference, entryPreference];
    expect(mergeZoloft({ substancePreferences }).substancePreferences[0].color).toBe('pink');
  });

  test('leaves the color of an entry with ingestions', () => {
    const substancePreferences = [zoloftPreference, entryPreference];
    const journal = mergeZoloft({ substancePreferences, substances: [zoloft, 'Sertraline'] });
    expect(journal.substancePreferences[0].color).toBe('teal');
  });
});

test.each([
  ['without', true, []],
  ['with', false, [buildExperience()]],
])(
  'for an excluded source and another entry %s ingestions, isStreakExcluded defaults to %s',
  (_case, expected, experiences) => {
    const settings = { streakExcluded: ['custom:coffee'] };
    const snapshot = buildSnapshot({ customSubstances: [source], experiences, settings });
    expect(getDefaultChoices(snapshot, { source, target })).toEqual({ isStreakExcluded: expected });
  },
);

test('immediate-release methylphenidate cannot keep the name Concerta', () => {
  const concerta = buildCustomSubstance({ name: 'Concerta' });
  const merge = { source: concerta, target: getReferenceSubstance('Methylphenidate') };
  expect(canKeepName(buildSnapshot({ customSubstances: [concerta] }), merge)).toBe(false);
});
