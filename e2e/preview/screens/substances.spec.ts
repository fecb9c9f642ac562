import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { testScreen } from '../testScreen';

const LONG_NAME = 'Evening blend of valerian, passionflower and lemon balm leaf';

const coffee = buildCustomSubstance({ name: 'Coffee', defaultUnit: 'mL', group: 'stimulant' });
const sertraline = buildCustomSubstance({
  name: 'Sertraline',
  group: 'ssri',
  totalDuration: { min: 22, max: 36, unit: 'hours' },
});

const JOURNAL = {
  customSubstances: [coffee, sertraline, buildCustomSubstance({ name: LONG_NAME })],
  experiences: [
    buildExperience({
      title: 'Long evening',
      ingestions: [
        { substance: 'Caffeine', time: '2027-01-08T19:41:00+01:00' },
        { substance: 'Tramadol', time: '2027-01-08T20:00:00+01:00' },
        { substance: sertraline, time: '2027-01-08T20:30:00+01:00' },
      ],
    }),
    buildExperience({
      ingestions: [
        { substance: 'Alcohol', dose: 14, unit: 'g', time: '2027-01-07T23:00:00+01:00' },
      ],
    }),
    buildExperience({
      title: 'Last year',
      ingestions: [
        { substance: coffee, time: '2026-12-01T09:00:00+01:00' },
        {
          substanceRef: { kind: 'reference', id: 'examplamine' },
          substanceName: 'Examplamine',
          time: '2026-12-01T10:00:00+01:00',
        },
      ],
    }),
  ],
  settings: { streakExcluded: [`custom:${coffee.id}`] },
};

const zoloft = { ...sertraline, name: 'Zoloft' };

const BRAND_JOURNAL = {
  customSubstances: [zoloft],
  experiences: [
    buildExperience({ ingestions: [{ substance: zoloft, time: '2026-12-20T08:00:00+01:00' }] }),
  ],
  settings: { streakExcluded: [`custom:${zoloft.id}`] },
};

async function openLibrary(app, query = '') {
  await app.openJournal(JOURNAL);
  await app.pressButton('Substance library');
  await app.pressControl('textbox', 'Name, brand or street name');
  await app.enterText('Name, brand or street name', query);
}

function pressRow(app, name) {
  return app.page
    .getByRole('button')
    .and(app.page.locator(`[aria-label^="${name},"]`))
    .last()
    .click();
}

async function openReference(app, name) {
  await openLibrary(app, name);
  await pressRow(app, name);
}

async function openCustomSubstances(app, journal = JOURNAL) {
  await app.openJournal(journal);
  await app.openTab('Settings');
  await app.pressButton(/^Custom substances/);
}

async function openEditor(app, name) {
  await openCustomSubstances(app);
  await pressRow(app, name);
}

async function openMergeSheet(app, query) {
  await openEditor(app, 'Coffee');
  await app.pressButton('Merge into another substance');
  await app.enterText('Search substances', query);
}

testScreen('library', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton('Substance library');
  return app.getControl('heading', 'Library');
});

testScreen('library-search', async (app) => {
  await openLibrary(app, 'speed');
  return app.getText('Amphetamine');
});

testScreen('library-suggestions', async (app) => {
  await openLibrary(app, 'adderall 20');
  return app.getControl('button', 'Add as custom');
});

testScreen('library-no-result', async (app) => {
  await openLibrary(app, 'Chamomile');
  return app.getText('Not in reference');
});

testScreen('library-class', async (app) => {
  await openLibrary(app);
  await pressRow(app, 'Medicines');
  return app.getText('Widely known');
});

testScreen('library-alphabetical', async (app) => {
  await openLibrary(app);
  await app.pressButton('All substances, A to Z');
  await app.pressControl('radio', 'C');
  return app.getControl('heading', 'C');
});

for (const [stateName, name] of [
  ['reference', 'Alcohol'],
  ['reference-fitted-curve', 'Caffeine'],
  ['reference-five-routes', 'Methamphetamine'],
  ['reference-dose-basis', 'Cannabis'],
  ['reference-missing-band', '25I-NBOH'],
  ['reference-missing-phases', 'Fentanyl'],
  ['reference-variant', 'Methylphenidate (extended-release)'],
  ['reference-medicine', 'Fluoxetine'],
  ['reference-product', 'Codeine + Acetaminophen'],
  ['reference-name-only', 'Rilmazafone'],
  ['reference-two-sources', 'Zolpidem'],
  ['reference-long-name', LONG_NAME],
]) {
  testScreen(stateName, async (app) => {
    await openReference(app, name);
    return app.getControl('heading', name);
  });
}

testScreen('reference-custom', async (app) => {
  await openLibrary(app, 'Sertraline');
  await app.pressButton('Sertraline, Custom, SSRI');
  return app.getText('In the reference');
});

testScreen('reference-color', async (app) => {
  await openReference(app, 'Tramadol');
  await app.pressControl('radio', 'Teal');
  return app.getText(/^Data from/);
});

testScreen('own-name', async (app) => {
  await openReference(app, 'Methylphenidate');
  await app.pressButton('Name, Methylphenidate');
  await app.enterText('Name', 'Concerta');
  await app.pressButton('Save');
  return app.getText(/^This name belongs to another entry/);
});

testScreen('own-duration', async (app) => {
  await openReference(app, 'Methylphenidate (extended-release)');
  await app.pressButton('Add your own duration');
  return app.getControl('textbox', 'Shortest');
});

testScreen('merge-offer', async (app) => {
  await app.openJournal(BRAND_JOURNAL);
  return app.getControl('button', 'Review');
});

testScreen('merge-offer-confirmation', async (app) => {
  await app.openJournal(BRAND_JOURNAL);
  await app.pressButton('Review');
  return app.getText('Confirm merge');
});

testScreen('reference-removed', async (app) => {
  await app.openJournal(JOURNAL);
  await pressRow(app, 'Last year');
  await app.pressControl('link', /^Examplamine/);
  return app.getText('No longer listed');
});

testScreen('combinations-list', async (app) => {
  await openReference(app, 'Tramadol');
  await app.pressButton('All combinations');
  return app.getText('With Tramadol');
});

testScreen('combinations-no-result', async (app) => {
  await openReference(app, 'Tramadol');
  await app.pressButton('All combinations');
  await app.enterText('Search combinations', 'Metformin');
  return app.getText('Not in this list');
});

testScreen('combinations-notices', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton(/^Long evening/);
  return app.getText(/^Combination notices are incomplete/);
});

testScreen('combinations-unlisted', async (app) => {
  await app.openJournal(JOURNAL);
  await pressRow(app, 'Last year');
  return app.getText(/^This combination isn’t listed/);
});

testScreen('custom-substances', async (app) => {
  await openCustomSubstances(app);
  return app.getText('3 substances');
});

testScreen('custom-substances-empty', async (app) => {
  await openCustomSubstances(app, {});
  return app.getText('No custom substances');
});

testScreen('custom-substance-editor', async (app) => {
  await openEditor(app, 'Sertraline');
  return app.getControl('textbox', 'Name');
});

testScreen('custom-substance-invalid', async (app) => {
  await openEditor(app, 'Sertraline');
  await app.enterText('Name', 'caffeine');
  await app.enterText('Shortest', '48');
  await app.pressButton('Save');
  return app.getText('“Caffeine” is already in the reference');
});

testScreen('custom-substance-group', async (app) => {
  await openEditor(app, 'Sertraline');
  await app.pressButton('Group, SSRI');
  return app.getControl('radio', 'SSRI');
});

testScreen('custom-substance-unused', async (app) => {
  await openEditor(app, LONG_NAME);
  return app.getControl('button', 'Delete substance');
});

testScreen('merge-target', async (app) => {
  await openMergeSheet(app, 'caf');
  return app.getText('Merge into');
});

testScreen('merge-failed', async (app) => {
  await openMergeSheet(app, 'Caffeine');
  await pressRow(app, 'Caffeine');
  await app.setStorageFault('write');
  await app.pressButton('Merge');
  return app.page.getByRole('alert').last();
});
