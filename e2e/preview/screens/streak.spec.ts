import { buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';
import { testScreen } from '../testScreen';

const OLD_IMPORT = buildUses('Alcohol', ['2023-08-12', '2023-09-04']).map((experience) => ({
  ...experience,
  importedFrom: 'Journal',
}));

testScreen('streak-import-question', async (app) => {
  await app.openJournal({ experiences: OLD_IMPORT });
  return app.getText('Sober, or not logged?');
});

testScreen('streak-details', async (app) => {
  await app.openSample();
  await app.pressButton(/^Sober streak/);
  return app.getText('Current streak');
});

testScreen('streak-gaps', async (app) => {
  await app.openJournal({
    experiences: [...OLD_IMPORT, ...buildUses('Alcohol', ['2026-06-01', '2026-11-20'])],
    settings: {
      soberSince: '2026-12-23',
      markedGaps: [buildUnloggedGap('2026-06-02', '2026-11-19')],
    },
  });
  await app.pressButton(/^Sober streak/);
  return app.getText('Streaks');
});

testScreen('streak-mark-gap', async (app) => {
  await app.openJournal({ experiences: buildUses('Alcohol', ['2026-10-01', '2026-12-30']) });
  await app.pressButton(/^Sober streak/);
  await app.pressButton(/90 days$/);
  return app.getControl('button', 'Mark as not logged');
});

testScreen('streak-restart', async (app) => {
  await app.openJournal({ settings: { soberSince: '2026-12-01' } });
  await app.pressButton(/^Sober streak/);
  await app.pressButton(/^Sober since/);
  await app.pressButton('Change date');
  await app.page.getByLabel('2026-12-30').click();
  return app.getControl('button', 'The old date was wrong');
});
