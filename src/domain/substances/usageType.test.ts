import { buildCustomSubstance, buildHistory, buildSnapshot } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { applyChange } from '../journal/snapshot';
import { listDatesEndingOn } from '../time/localDate';
import { getSubstanceKey } from './substance';
import { getUsageType, listFrequentSubstances, planUsageType } from './usageType';

test.each([
  ['lsd', 'occasional'],
  ['caffeine', 'everyday'],
  ['nicotine', 'everyday'],
  ['sertraline', 'medication'],
  ['quetiapine-extended-release', 'medication'],
  ['atomoxetine', 'medication'],
  ['methadone', 'occasional'],
  ['oxycodone-acetaminophen', 'occasional'],
  ['oxazepam', 'occasional'],
  ['zaleplon', 'occasional'],
  ['methylphenidate-extended-release', 'occasional'],
])('the default usage type of %s is %s', (id, expected) => {
  expect(getUsageType(buildSnapshot(), `reference:${id}`)).toBe(expected);
});

test('a custom substance is occasional by default', () => {
  const substance = buildCustomSubstance();
  const journal = buildSnapshot({ customSubstances: [substance] });
  expect(getUsageType(journal, getSubstanceKey(substance))).toBe('occasional');
});

test('the preference overrides the default', () => {
  const id = 'reference:methadone';
  const journal = buildSnapshot({
    substancePreferences: [{ id, color: 'red', customUnits: [], usageType: 'medication' }],
  });
  expect(getUsageType(journal, id)).toBe('medication');
});

test.each([
  ['methadone', 'medication', [], ['reference:methadone']],
  ['sertraline', 'everyday', ['reference:sertraline'], []],
  ['caffeine', 'occasional', ['reference:caffeine'], ['reference:caffeine']],
  ['cannabis', 'everyday', [], []],
])(
  'making %s %s changes the exclusions from %j to %j',
  (id, usageType, streakExcluded, expected) => {
    const journal = buildSnapshot({ settings: { streakExcluded } });
    const { settings } = applyChange(journal, planUsageType(journal, `reference:${id}`, usageType));
    expect(settings.streakExcluded).toEqual(expected);
  },
);

describe('listFrequentSubstances', () => {
  function listFrequent(substance, dates, substancePreferences = []) {
    return listFrequentSubstances(
      buildHistory({ experiences: buildUses(substance, dates), substancePreferences }),
    );
  }

  const EIGHT_DAYS = listDatesEndingOn('2027-01-02', 8);

  test('lists an occasional substance that was logged on 8 of the last 14 days', () => {
    expect(listFrequent('Kratom', EIGHT_DAYS)).toEqual([
      { substanceKey: 'reference:kratom', dayCount: 8 },
    ]);
  });

  test('omits one that was logged on 7 of them', () => {
    expect(listFrequent('Kratom', listDatesEndingOn('2027-01-01', 8))).toEqual([]);
  });

  test('omits an everyday substance', () => {
    expect(listFrequent('Caffeine', EIGHT_DAYS)).toEqual([]);
  });

  test('omits one that the user made occasional', () => {
    const preference = {
      id: 'reference:caffeine',
      color: 'red',
      customUnits: [],
      usageType: 'occasional',
    };
    expect(listFrequent('Caffeine', EIGHT_DAYS, [preference])).toEqual([]);
  });
});

test('a custom substance has the default type of its reference entry', () => {
  const substance = buildCustomSubstance({ name: 'Zoloft' });
  const journal = buildSnapshot({ customSubstances: [substance] });
  expect(getUsageType(journal, getSubstanceKey(substance))).toBe('medication');
});
