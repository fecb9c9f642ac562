import { expect } from '@playwright/test';
import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { LOGGED_PILLS, PILL } from '../../../test/ingestionBuilders';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

const JOURNAL = {
  experiences: [
    buildExperience({
      title: 'Dinner at home',
      ingestions: [{ dose: 95, isEstimate: true, time: '2027-01-08T19:36:00+01:00' }],
    }),
    buildExperience({
      title: 'Film night',
      ingestions: [
        { dose: 60, time: '2027-01-02T20:15:00+01:00' },
        { ...LOGGED_PILLS, time: '2027-01-02T19:15:00+01:00' },
      ],
    }),
  ],
  substancePreferences: [{ id: 'reference:caffeine', color: 'orange', customUnits: [PILL] }],
};

/** A click during the opening animation is retried, and each retry scrolls the sheet. */
function waitForSheet(app, submitLabel) {
  return expect(app.getControl('button', submitLabel)).toBeInViewport({ ratio: 1 });
}

async function openRepeat(app, journal = JOURNAL) {
  await app.openJournal(journal);
  await app.pressButton(/^Log .*last logged/);
  await waitForSheet(app, /^Add to/);
}

async function openPicker(app, journal = JOURNAL) {
  await openRepeat(app, journal);
  await app.pressButton(/^Substance, /);
}

async function openSubstance(app, name, journal = JOURNAL) {
  await openPicker(app, journal);
  await app.enterText('Search substances', name);
  await app.pressButton(new RegExp(`^${name}, `));
}

function buildRunningJournal(names) {
  const ingestions = names.map((substance) => ({
    substance,
    dose: 1,
    time: '2027-01-08T21:00:00+01:00',
  }));
  return { experiences: [buildExperience({ ingestions })] };
}

testScreen('ingestion-empty', async (app) => {
  await openRepeat(app);
  return app.getText(/Already logged/);
});

testScreen('ingestion-repeat', async (app) => {
  await openRepeat(app);
  await app.pressButton('60 mg');
  return app.getControl('textbox', 'Dose');
});

testScreen('ingestion-back-dated', async (app) => {
  await openRepeat(app);
  await app.pressButton('1.5 pills (30 mg)');
  await app.pressButton('Time, Now');
  await app.pressControl('radio', '30 min ago');
  return app.getControl('switch', 'Estimate');
});

testScreen('ingestion-validation', async (app) => {
  await openSubstance(app, 'Cannabis');
  await app.enterText('Dose', '0');
  await app.pressButton(/^Add to/);
  return app.getText('Dose must be greater than 0');
});

testScreen('ingestion-failed-save', async (app) => {
  await openRepeat(app);
  await app.setStorageFault('write');
  await app.pressButton(/^Add to/);
  return app.page.getByRole('alert');
});

testScreen('ingestion-combination', async (app) => {
  await openSubstance(app, 'Alcohol', buildRunningJournal(['Alprazolam', 'Cannabis']));
  await app.pressButton(/^Beer/);
  await app.pressButton('Increase count');
  return app.getText('Dangerous with Alprazolam, taken 41 min ago');
});

testScreen('ingestion-several-notices', async (app) => {
  await openSubstance(app, 'Heroin', buildRunningJournal(['Alprazolam', 'Alcohol', 'Cocaine']));
  return app.getText(/^More notices below/);
});

testScreen('ingestion-overfull', async (app) => {
  const substance = buildCustomSubstance({
    name: 'Valerian root and lemon balm extract with hops, slow release',
  });
  const customUnit = { name: 'heaped measuring spoon', amountPerUnit: 1250.5, count: 12.25 };
  const experience = buildExperience({
    title: 'A long weekend at the lake house with everyone from the old neighborhood, day 2',
    ingestions: [{ substance, route: 'intramuscular', dose: 15318.625, customUnit }],
  });
  await openRepeat(app, { customSubstances: [substance], experiences: [experience] });
  await app.pressButton(/^12.25 ×/);
  return app.getControl('textbox', 'Dose');
});

testScreen('ingestion-target', async (app) => {
  await openRepeat(app);
  await app.pressButton(/^Save to, /);
  return app.getText('Save to');
});

testScreen('ingestion-edit', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton(/^Film night/);
  await app.pressButton(/^Edit Caffeine, 60 mg/);
  return app.getControl('button', 'Delete ingestion');
});

testScreen('ingestion-picker', async (app) => {
  await openPicker(app, { ...JOURNAL, customSubstances: [buildCustomSubstance()] });
  return app.getText('Add custom substance');
});

testScreen('ingestion-picker-all', async (app) => {
  await openPicker(app);
  await app.pressButton('Show all, A to Z');
  await expect(app.getText('Reference, A to Z')).toBeInViewport();
  return app.getText('Reference, A to Z');
});

testScreen('ingestion-picker-alias', async (app) => {
  await openPicker(app);
  await app.enterText('Search substances', 'moll');
  return app.getText('MDMA');
});

testScreen('ingestion-picker-suggestion', async (app) => {
  await openPicker(app);
  await app.enterText('Search substances', 'zanax');
  return app.getText(/Similar name/);
});

testScreen('ingestion-picker-no-match', async (app) => {
  await openPicker(app);
  await app.enterText('Search substances', 'Chamomile');
  return app.getText('No match');
});

testScreen('ingestion-custom-substance', async (app) => {
  await openPicker(app);
  await app.enterText('Search substances', 'Chamomile');
  await app.pressButton('Not in reference — add as custom');
  return app.getText('Default unit');
});

testScreen('ingestion-reference', async (app) => {
  await openRepeat(app);
  await app.pressButton('Reference for Caffeine');
  return app.getText('Reference');
});

testScreen('ingestion-units', async (app) => {
  await openRepeat(app);
  await app.pressButton('Unit, mg');
  return app.getText('Count in');
});

testScreen('ingestion-edit-unit', async (app) => {
  await openRepeat(app);
  await app.pressButton('Unit, mg');
  await app.pressButton('Edit pill');
  return app.getText('Edit unit');
});

testScreen('ingestion-drink', async (app) => {
  await openSubstance(app, 'Alcohol');
  await app.pressButton(/^Other/);
  await app.pressButton('Edit pint');
  return app.getText('18.7 g ethanol in one');
});

testScreen('ingestion-drinks', async (app) => {
  await openSubstance(app, 'Alcohol');
  await app.pressButton(/^Other/);
  return app.getText('Glasses and bottles');
});

testScreen('ingestion-first-count', async (app) => {
  await openSubstance(app, 'Nicotine');
  await app.pressControl('radio', 'cigarettes');
  return app.getText('Unknown strength');
});

for (const [name, otherNames] of [
  ['Alcohol', ['Alprazolam']],
  ['Heroin', ['Alprazolam', 'Alcohol', 'Cocaine', 'Ketamine']],
  ['Methamphetamine', ['Cocaine', 'Tranylcypromine', 'Tramadol']],
]) {
  test(`ingestion: a small phone shows the dose of ${name} after ${otherNames}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openSubstance(app, name, buildRunningJournal(otherNames));
    await expect(app.getControl('textbox', 'Dose')).toBeInViewport({ ratio: 1 });
  });
}

test('ingestion: saving scrolls to the invalid field on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openRepeat(app);
  await app.enterText('Dose', '0');
  await app.pressControl('textbox', 'Note');
  await expect(app.getControl('textbox', 'Dose')).not.toBeInViewport();

  await app.pressButton(/^Add to/);

  await expect(app.getText('Dose must be greater than 0')).toBeInViewport({ ratio: 1 });
});

test('ingestion: a tap above the open sheet closes it', async ({ app, page }) => {
  await openRepeat(app);
  // Hovering waits until the sheet has stopped moving.
  await app.getControl('button', 'Cancel').hover();
  await page.mouse.click(200, 4);
  await expect(app.getControl('textbox', 'Dose')).toBeHidden();
});
