import {
  buildCustomSubstance,
  buildDailyLog,
  buildExperience,
  buildMoodEntry,
} from '../../../test/builders';
import { previewRestore } from '../../../test/fixtures/backupFiles';
import { buildLimitGoal, buildStopGoal } from '../../../test/goalBuilders';
import { listDifferences } from '../../../test/mergeActions';
import { buildPin } from '../../../test/pinBuilders';
import { hasChanges } from '../import/importPlan';

test('has no changes for a backup of the stored journal', async () => {
  const journal = {
    experiences: [buildExperience()],
    moodEntries: [buildMoodEntry()],
    customSubstances: [buildCustomSubstance()],
    substancePreferences: [{ id: 'reference:caffeine', color: 'red', customUnits: [] }],
  };
  expect(hasChanges(await previewRestore(journal, journal))).toBe(false);
});

describe('experiences', () => {
  test('counts a stored daily log by its ingestions', async () => {
    const journal = { experiences: [buildExperience(), buildDailyLog([{}, {}])] };
    expect((await previewRestore(journal, journal)).skipped).toMatchObject([
      { reason: 'existingExperience', count: 1 },
      { reason: 'existingIngestion', count: 2 },
    ]);
  });

  test('restores one that repeats a stored dose under another ID', async () => {
    const plan = await previewRestore(
      { experiences: [buildExperience()] },
      { experiences: [buildExperience()] },
    );
    expect(plan.experiences).toHaveLength(1);
  });

  test('restores one whose time is after the device’s current time', async () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2031-01-01T12:00:00Z' }] })];
    expect((await previewRestore({ experiences })).experiences).toEqual(experiences);
  });
});

describe('mood entries', () => {
  test('skips one whose date has a mood', async () => {
    const plan = await previewRestore(
      { moodEntries: [buildMoodEntry()] },
      { moodEntries: [buildMoodEntry()] },
    );
    expect(plan.moodEntries).toEqual([]);
  });

  test('keeps two stored ones that share a date', async () => {
    const moodEntries = [buildMoodEntry({ mood: 1 }), buildMoodEntry({ mood: 5 })];
    expect((await previewRestore({}, { moodEntries })).journal.moodEntries).toHaveLength(2);
  });

  test('restores one of two that share a date', async () => {
    const moodEntries = [buildMoodEntry({ mood: 1 }), buildMoodEntry({ mood: 5 })];
    expect((await previewRestore({ moodEntries })).moodEntries).toHaveLength(1);
  });
});

describe('two goals for one substance', () => {
  const olderGoal = buildLimitGoal();
  const newerGoal = buildStopGoal({ startDate: '2027-01-05' });

  test('end the restored one where a newer goal of the journal was set', async () => {
    const { goals } = await previewRestore({ goals: [olderGoal] }, { goals: [newerGoal] });
    expect(goals).toEqual([{ ...olderGoal, endDate: '2027-01-05' }]);
  });

  test('are a stated change if the stored one has to end', async () => {
    const plan = await previewRestore({ goals: [newerGoal] }, { goals: [olderGoal] });
    expect(listDifferences(plan)).toEqual(['changes: goal goal']);
  });
});

test('does not double a pin that the user has made again', async () => {
  expect((await previewRestore({ pins: [buildPin()] }, { pins: [buildPin()] })).pins).toEqual([]);
});

describe('a custom substance whose name is stored under another ID', () => {
  const substance = buildCustomSubstance({ id: 'old', name: 'Chamomile' });
  let plan;

  beforeAll(async () => {
    plan = await previewRestore(
      {
        customSubstances: [substance],
        goals: [buildStopGoal({ substanceKey: 'custom:old' })],
        pins: [buildPin({ doses: [{ substance }] })],
        experiences: [buildExperience({ ingestions: [{ substance }] })],
        substancePreferences: [{ id: 'custom:old', color: 'red', customUnits: [] }],
        settings: { streakExcluded: ['custom:old'], substanceFilter: 'custom:old' },
      },
      { customSubstances: [buildCustomSubstance({ id: 'stored', name: 'CHAMOMILE' })] },
    );
  });

  test('is not added again', () => {
    expect(plan.customSubstances).toEqual([]);
  });

  test('passes its ingestions to the stored substance', () => {
    expect(plan.experiences[0].ingestions[0].substanceRef).toEqual({
      kind: 'custom',
      id: 'stored',
    });
  });

  test('passes its goal to the stored substance', () => {
    expect(plan.goals).toMatchObject([{ substanceKey: 'custom:stored' }]);
  });

  test('passes its pin to the stored substance', () => {
    expect(plan.pins[0].doses[0].substanceRef.id).toBe('stored');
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

  async function restoreUnit(unit) {
    return (
      await previewRestore(
        { substancePreferences: [{ id, color: 'red', customUnits: [unit] }] },
        { substancePreferences: [{ id, color: 'blue', customUnits: [storedUnit] }] },
      )
    ).substancePreferences;
  }

  test('named “rosé” is added beside a stored “rose”', async () => {
    const unit = { ...storedUnit, id: 'restored', name: 'rosé' };
    expect(await restoreUnit(unit)).toEqual([
      { id, color: 'blue', customUnits: [storedUnit, unit] },
    ]);
  });

  test('is numbered if a stored unit has its name for another amount', async () => {
    const [{ customUnits }] = await restoreUnit({
      ...storedUnit,
      id: 'restored',
      amountPerUnit: 20,
    });
    expect(customUnits).toMatchObject([storedUnit, { name: 'rose 2', amountPerUnit: 20 }]);
  });

  test('is skipped if it was edited after the backup', async () => {
    expect(await restoreUnit({ ...storedUnit, name: 'wine', amountPerUnit: 20 })).toEqual([]);
  });
});

describe('settings', () => {
  const backup = { settings: { appearance: 'dark', ageConfirmed: false } };

  test('are restored on an empty journal', async () => {
    expect((await previewRestore(backup)).change.settings.appearance).toBe('dark');
  });

  test('never reopen the age gate', async () => {
    expect((await previewRestore(backup)).change.settings.ageConfirmed).toBe(true);
  });

  test('keep the later time of the last backup', async () => {
    const lastBackupAt = '2026-12-01T10:00:00+01:00';
    const olderBackup = { settings: { lastBackupAt: '2026-11-01T10:00:00+01:00' } };
    const { journal } = await previewRestore(olderBackup, { settings: { lastBackupAt } });
    expect(journal.settings.lastBackupAt).toBe(lastBackupAt);
  });
});
