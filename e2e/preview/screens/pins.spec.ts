import { expect } from '@playwright/test';
import { buildDailyLog, buildExperience } from '../../../test/builders';
import { buildLimitGoal, buildStopGoal } from '../../../test/goalBuilders';
import { buildCount, buildEthanol } from '../../../test/ingestionBuilders';
import { buildPin, FIVE_PUFFS, LEVOTHYROXINE, SERTRALINE } from '../../../test/pinBuilders';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

const COFFEE = { dose: 95 };
const EXPERIENCES = [
  buildDailyLog(
    [SERTRALINE, LEVOTHYROXINE, COFFEE, COFFEE, ...Array(9).fill(FIVE_PUFFS)].map((dose) => ({
      ...dose,
      time: '2027-01-08T07:30:00+01:00',
    })),
  ),
  buildExperience({
    ingestions: [{ substance: 'Alcohol', ...buildEthanol(28), time: '2027-01-02T20:15:00+01:00' }],
  }),
];
const PINS = [
  buildPin({ name: 'Morning', position: 0, doses: [SERTRALINE, LEVOTHYROXINE] }),
  buildPin({ name: 'Vape', position: 1, doses: [FIVE_PUFFS] }),
  buildPin({ name: 'Coffee', position: 2, doses: [COFFEE] }),
];
const JOURNAL = {
  experiences: EXPERIENCES,
  pins: PINS,
  substancePreferences: [
    { id: 'reference:sertraline', color: 'blue', customUnits: [] },
    { id: 'reference:nicotine', color: 'pink', customUnits: [] },
    { id: 'reference:caffeine', color: 'orange', customUnits: [] },
  ],
};

testScreen('pins-journal', async (app) => {
  await app.openJournal(JOURNAL);
  return app.getText('9 times today');
});

testScreen('pins-overfull', async (app) => {
  const pin = buildPin({
    name: 'Afternoon tea with honey',
    position: 3,
    doses: [buildCount(12.25, 'heaped measuring spoon', 1250.5)],
  });
  await app.openJournal({ ...JOURNAL, pins: [...PINS, pin] });
  return app.getText('Not logged today');
});

testScreen('pins-repeated-medication', async (app) => {
  await app.openJournal({ ...JOURNAL, pins: [buildPin({ doses: [SERTRALINE] })] });
  await app.pressButton(/^Log Sertraline/);
  return app.getText('Already logged today');
});

testScreen('pins-set-with-notice', async (app) => {
  const doses = [
    SERTRALINE,
    { substance: 'Lithium', dose: 400 },
    { substance: 'Lisinopril', dose: 10 },
  ];
  await app.openJournal({ ...JOURNAL, pins: [buildPin({ name: 'Evening', doses })] });
  await app.pressButton(/^Log Evening/);
  return app.getControl('button', 'Log 2 entries');
});

testScreen('pins-none', async (app) => {
  await app.openJournal({ ...JOURNAL, pins: [] });
  await app.pressButton('Pin an entry');
  return app.getText('Nothing pinned yet');
});

testScreen('pins-list', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton('Edit pins');
  return app.getText('On Journal');
});

testScreen('pins-edit', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton('Edit pins');
  await app.pressButton(/^Edit Morning/);
  return app.getText('Edit pin');
});

test('pins: a double tap on both ends of a tile saves once', async ({ app, page }) => {
  await app.openJournal(JOURNAL);
  const { x, y, width } = await app.getControl('button', /^Log Vape/).boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await page.mouse.click(x + width - 20, y + 20);
  await app.pressButton('Undo');
  await expect(app.getText('9 times today')).toBeVisible();
});

test('pins: passing a limit does not move them on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const goals = [
    buildLimitGoal({ value: 45 }),
    buildStopGoal({ substanceKey: 'reference:alcohol' }),
  ];
  const settings = { streakExcluded: ['reference:nicotine'] };
  await app.openJournal({ ...JOURNAL, goals, settings });
  const tile = app.getControl('button', /^Log Vape/);
  const initialBox = await tile.boundingBox();

  await tile.click();
  await app.getText('Above your limit of 45').waitFor();

  expect(await tile.boundingBox()).toEqual(initialBox);
});
