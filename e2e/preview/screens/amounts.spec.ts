import { expect } from '@playwright/test';
import { addDays } from '../../../src/domain/time/localDate';
import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { buildCount, buildEthanol } from '../../../test/ingestionBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { testScreen } from '../testScreen';

const EARLIER_TIME = '2027-01-08T20:10:00+01:00';
const BEERS = {
  substance: 'Alcohol',
  ...buildCount(2, 'beer', 13),
  ...buildEthanol(26),
  time: EARLIER_TIME,
};
const ALCOHOL_PREFERENCE = {
  id: 'reference:alcohol',
  color: 'indigo',
  customUnits: [{ id: 'beer', name: 'beer', amountPerUnit: 13, unit: 'g', doseBasis: 'ethanol' }],
};
const MUSHROOMS = { substance: 'Psilocybin mushrooms', dose: 200, time: EARLIER_TIME };

function openExperience(app, ingestions) {
  return app.openJournal({
    experiences: [buildExperience({ ingestions })],
    substancePreferences: [ALCOHOL_PREFERENCE],
  });
}

async function openNextEntry(app, ingestion) {
  await openExperience(app, [ingestion]);
  await app.pressButton(/^Log .*last logged/);
  await expect(app.getControl('button', /^Add to/)).toBeInViewport({ ratio: 1 });
}

async function openHistory(app, name, experiences) {
  await app.openJournal({ experiences });
  await app.openTab('Stats');
  await app.pressControl('radio', 'All time');
  await app.pressButton(new RegExp(`^${name}, `));
}

testScreen('amount-of-material', async (app) => {
  await openNextEntry(app, MUSHROOMS);
  await app.enterText('Dose', '200');
  return app.getText(/They don’t apply to an amount of mushrooms/);
});

testScreen('amount-material-or-ingredient', async (app) => {
  await openNextEntry(app, MUSHROOMS);
  await app.pressButton('Unit, mg');
  return app.getText('Amount of mushrooms');
});

testScreen('amount-unit-strength', async (app) => {
  await openNextEntry(app, MUSHROOMS);
  await app.pressButton('Unit, mg');
  await app.pressButton(/^Add custom unit/);
  return app.getControl('radiogroup', 'Amount of psilocybin');
});

testScreen('amount-in-standard-drinks', async (app) => {
  await openNextEntry(app, BEERS);
  await app.enterText('Dose', '2');
  return app.getText(/1.9 US standard drinks$/);
});

testScreen('amount-totals', async (app) => {
  const cigarettes = { substance: 'Nicotine', route: 'smoked', ...buildCount(2, 'cigarette') };
  const psilocybin = { ...MUSHROOMS, dose: 5, doseBasis: 'psilocybin' };
  await openExperience(app, [BEERS, BEERS, cigarettes, cigarettes, MUSHROOMS, psilocybin]);
  await app.pressButton(/^Evening/);
  return app.getText('A US standard drink is 14 g of ethanol.');
});

testScreen('amount-history-counted', async (app) => {
  const experiences = [20, 15, 10, 5, 2].flatMap((count, index) =>
    buildUses('Nicotine', [addDays('2027-01-04', index)], buildCount(count, 'cigarette')),
  );
  await openHistory(app, 'Nicotine', experiences);
  return app.getText(/^52 cigarettes in total/);
});

testScreen('amount-merge', async (app) => {
  const substance = buildCustomSubstance({ name: 'Mushrooms' });
  await app.openJournal({
    customSubstances: [substance],
    experiences: [buildExperience({ ingestions: [{ substance, dose: 200 }] })],
  });
  await app.openTab('Settings');
  await app.pressButton(/^Custom substances/);
  await app.pressButton(/^Mushrooms, /);
  await app.pressButton('Merge into another substance');
  await app.enterText('Search substances', 'Psilocybin');
  await app.pressButton(/^Psilocybin mushrooms, /);
  return app.getText('Mushrooms as a whole');
});
