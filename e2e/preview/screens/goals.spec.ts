import { buildCustomSubstance } from '../../../test/builders';
import { buildLimitGoal, buildStopGoal } from '../../../test/goalBuilders';
import { buildCount } from '../../../test/ingestionBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { testScreen } from '../testScreen';

const blend = buildCustomSubstance({ id: 'blend', name: 'Evening blend from the farmers’ market' });

const JOURNAL = {
  customSubstances: [blend],
  experiences: [
    ...buildUses('Alcohol', ['2026-10-12', '2026-11-22', '2026-12-23']),
    ...[70, 50, 35, 55, 65].flatMap((count, index) =>
      buildUses('Nicotine', [`2027-01-0${index + 4}`], buildCount(count, 'puff')),
    ),
    ...buildUses('Nicotine', ['2027-01-08'], { dose: null }),
  ],
  substancePreferences: [
    { id: 'reference:alcohol', color: 'indigo', customUnits: [] },
    { id: 'reference:nicotine', color: 'pink', customUnits: [] },
  ],
  goals: [
    buildStopGoal({ substanceKey: 'reference:alcohol', startDate: '2026-10-01' }),
    buildStopGoal({ substanceKey: 'custom:blend', startDate: '2027-02-01' }),
    buildLimitGoal({ value: 80, startDate: '2026-11-01', endDate: '2026-12-23' }),
    buildLimitGoal(),
  ],
  settings: { streakExcluded: ['reference:nicotine', 'custom:blend'] },
};

async function openGoals(app) {
  await app.openJournal();
  await app.pressButton('Set a goal');
}

testScreen('goals-tiles', async (app) => {
  await app.openJournal(JOURNAL);
  return app.getControl('button', /^Alcohol goal/);
});

testScreen('goals-empty', async (app) => {
  await openGoals(app);
  return app.getText('No goals');
});

testScreen('goals-editor-stop', async (app) => {
  await openGoals(app);
  await app.pressButton('Choose a substance');
  await app.enterText('Search substances', 'booze');
  await app.pressButton(/^Alcohol/);
  return app.page.getByText(/^Stopping suddenly/);
});

testScreen('goals-editor-limit', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton(/^Nicotine goal/);
  await app.pressButton('Edit goal');
  await app.pressControl('radio', 'Weekly limit');
  await app.pressButton('Save goal');
  return app.getText('Enter your limit');
});

for (const [stateName, tileName] of [
  ['goals-card-stop', /^Alcohol goal/],
  ['goals-card-daily', /^Nicotine goal/],
]) {
  testScreen(stateName, async (app) => {
    await app.openJournal(JOURNAL);
    await app.pressButton(tileName);
    return app.getControl('button', 'Edit goal');
  });
}
