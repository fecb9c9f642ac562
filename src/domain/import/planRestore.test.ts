import {
  buildCustomSubstance,
  buildExperience,
  buildJournal,
  buildMoodEntry,
  buildSnapshot,
} from '../../../test/builders';
import { hasChanges } from './importPlan';
import { planRestore } from './planRestore';

/** Both arguments are those of `buildJournal`. */
function createPlan(backup, storedJournal = {}) {
  const plan = planRestore(buildJournal(backup), buildSnapshot(storedJournal), () => 'new-id');
  return { ...plan, ...plan.change.savedRecords };
}

test('has no changes for a backup of the stored journal', () => {
  const journal = {
    experiences: [buildExperience()],
    moodEntries: [buildMoodEntry()],
    customSubstances: [buildCustomSubstance()],
    substancePreferences: [{ id: 'reference:caffeine', color: 'red', customUnits: [] }],
  };
  expect(hasChanges(createPlan(journal, journal))).toBe(false);
});

describe('experiences', () => {
  test('skips one that was edited after the backup', () => {
    const experience = buildExperience();
    const storedJournal = { experiences: [{ ...experience, title: 'Edited' }] };
    expect(createPlan({ experiences: [experience] }, storedJournal)).toMatchObject({
      experiences: [],
      skipped: [{ reason: 'existingExperience', count: 1 }],
    });
  });

  test('restores one that repeats a stored dose under another ID', () => {
    const plan = createPlan(
      { experiences: [buildExperience()] },
      { experiences: [buildExperience()] },
    );
    expect(plan.experiences).toHaveLength(1);
  });

  test('restores one whose time is after the device’s current time', () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2031-01-01T12:00:00Z' }] })];
    expect(createPlan({ experiences }).experiences).toEqual(experiences);
  });
});

describe('mood entries', () => {
  test('skips one whose date has a mood', () => {
    const plan = createPlan(
      { moodEntries: [buildMoodEntry()] },
      { moodEntries: [buildMoodEntry()] },
    );
    expect(plan.moodEntries).toEqual([]);
  });

  test('restores one of two that share a date', () => {
    const moodEntries = [buildMoodEntry({ mood: 1 }), buildMoodEntry({ mood: 5 })];
    expect(createPlan({ moodEntries }).moodEntries).toMatchObject([{ mood: 1 }]);
  });

  test('gives a new ID to one whose ID now belongs to another date', () => {
    const entry = buildMoodEntry({ date: '2027-01-01' });
    const storedJournal = { moodEntries: [{ ...entry, date: '2027-01-02' }] };
    expect(createPlan({ moodEntries: [entry] }, storedJournal).moodEntries).toMatchObject([
      { id: 'new-id', date: '2027-01-01' },
    ]);
  });
});

describe('a custom substance whose name is stored under another ID', () => {
  const substance = buildCustomSubstance({ id: 'old', name: 'Chamomile' });
  const plan = createPlan(
    {
      customSubstances: [substance],
      experiences: [buildExperience({ ingestions: [{ substance }] })],
      substancePreferences: [{ id: 'custom:old', color: 'red', customUnits: [] }],
      settings: { streakExcluded: ['custom:old'], substanceFilter: 'custom:old' },
    },
    { customSubstances: [buildCustomSubstance({ id: 'stored', name: 'CHAMOMILE' })] },
  );

  test('is not added again', () => {
    expect(plan.customSubstances).toEqual([]);
  });

  test('passes its ingestions to the stored substance', () => {
    expect(plan.experiences[0].ingestions[0].substanceRef).toEqual({
      kind: 'custom',
      id: 'stored',
    });
  });

  test('passes its preference to the stored substance', () => {
    expect(plan.substancePreferences).toMatchObject([{ id: 'custom:stored', color: 'red' }]);
  });

  test('passes the substance filter to the stored substance', () => {
    expect(plan.change.settings.substanceFilter).toBe('custom:stored');
  });

  test('passes its streak exclusion to the stored substance', () => {
    expect(plan.change.settings.streakExcluded).toEqual(['custom:stored']);
  });
});

describe('a custom unit of the backup', () => {
  const id = 'reference:alcohol';
  const storedUnit = { id: 'stored', name: 'rose', amountPerUnit: 12, unit: 'g' };

  function restoreUnit(unit) {
    return createPlan(
      { substancePreferences: [{ id, color: 'red', customUnits: [unit] }] },
      { substancePreferences: [{ id, color: 'blue', customUnits: [storedUnit] }] },
    ).substancePreferences;
  }

  test('named “rosé” is added beside a stored “rose”', () => {
    const unit = { ...storedUnit, id: 'restored', name: 'rosé' };
    expect(restoreUnit(unit)).toEqual([{ id, color: 'blue', customUnits: [storedUnit, unit] }]);
  });

  test('is numbered if a stored unit has its name for another amount', () => {
    const [{ customUnits }] = restoreUnit({ ...storedUnit, id: 'restored', amountPerUnit: 20 });
    expect(customUnits).toMatchObject([storedUnit, { name: 'rose 2', amountPerUnit: 20 }]);
  });

  test('is skipped if it was edited after the backup', () => {
    expect(restoreUnit({ ...storedUnit, name: 'wine', amountPerUnit: 20 })).toEqual([]);
  });
});

describe('settings', () => {
  const backup = { settings: { appearance: 'dark', ageConfirmed: false } };

  test('are restored on an empty journal', () => {
    expect(createPlan(backup).change.settings.appearance).toBe('dark');
  });

  test('stay as they are when the journal has a record', () => {
    expect(createPlan(backup, { moodEntries: [buildMoodEntry()] }).change.settings).toBeUndefined();
  });

  test('never reopen the age gate', () => {
    expect(createPlan(backup).change.settings.ageConfirmed).toBe(true);
  });

  test('keep a stored sober-since date', () => {
    const plan = createPlan(backup, { settings: { soberSince: '2026-05-01' } });
    expect(plan.change.settings.soberSince).toBe('2026-05-01');
  });
});
