import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { buildDoseExperiences } from '../../../test/combinationBuilders';
import { buildEthanol } from '../../../test/ingestionBuilders';
import { testScreen } from '../testScreen';

const pressedPill = buildCustomSubstance({
  name: 'Pressed blue pill from the festival, sold as oxycodone',
  group: 'opioid',
});

function listDailyDoses(substance, dose, lastDaysAgo) {
  return [0, 1, 2].map((index) => ({ substance, dose, daysAgo: lastDaysAgo + index }));
}

function buildBeers(count, time) {
  const customUnit = { name: 'beer', amountPerUnit: 14, count };
  return { substance: 'Alcohol', ...buildEthanol(14 * count), customUnit, time };
}

const EVENING = buildExperience({
  ingestions: [
    {
      substance: 'Alprazolam',
      dose: 1,
      time: '2027-01-08T19:30:00+01:00',
      note: 'From a friend, not a pharmacy',
    },
    buildBeers(2, '2027-01-08T20:10:00+01:00'),
    buildBeers(3, '2027-01-08T21:05:00+01:00'),
  ],
});

async function openCheck(app, ...names) {
  await app.openJournal({ experiences: [EVENING] });
  await app.pressButton('Substance library');
  await app.pressButton('Check a combination');
  for (const name of names) {
    await app.pressButton('Add a substance');
    await app.enterText('Search substances', name);
    await app.pressButton(new RegExp(`^${name}(,|$)`));
  }
}

testScreen('combination-check-empty', async (app) => {
  await openCheck(app);
  return app.getText('Add two substances');
});

testScreen('combination-check-notices', async (app) => {
  await openCheck(app, 'Fluoxetine', 'Tramadol', 'Alcohol', 'Metformin');
  return app.getText('Dangerous: Alcohol + Tramadol');
});

testScreen('combination-check-unlisted', async (app) => {
  await openCheck(app, 'Metformin', 'Ketamine');
  return app.getText('Not listed does not mean safe');
});

testScreen('combination-reference', async (app) => {
  await app.openJournal({ experiences: buildDoseExperiences([{ substance: 'Sertraline' }]) });
  await app.pressButton('Substance library');
  await app.page.getByRole('textbox').last().fill('Alcohol');
  await app.pressButton(/^Alcohol,/);
  return app.getText('Unsafe: Cocaine');
});

testScreen('combination-regular-medicines', async (app) => {
  await app.openJournal({
    experiences: buildDoseExperiences([
      ...listDailyDoses('Lithium', 600, 1),
      ...listDailyDoses('Lisinopril', 10, 0.5),
      { substance: 'Caffeine', daysAgo: 0.05 },
    ]),
    settings: { seenCombinations: ['reference:lisinopril reference:lithium unsafe'] },
  });
  await app.pressButton(/^Log Lithium/);
  await app.pressButton('1 uncertain combination');
  return app.getText(/^Combination notices are incomplete/);
});

testScreen('helper-summary', async (app) => {
  const medication = buildDoseExperiences(listDailyDoses('Sertraline', 50, 1.5));
  await app.openJournal({ experiences: [EVENING, ...medication] });
  await app.pressButton('Show to a helper');
  return app.getText('Dangerous: Alcohol + Alprazolam');
});

testScreen('helper-summary-overfull', async (app) => {
  await app.openJournal({
    customSubstances: [pressedPill],
    experiences: [
      buildExperience({
        ingestions: [
          ...EVENING.ingestions,
          { substance: pressedPill, dose: null, route: 'insufflated' },
          { substance: 'Kratom', dose: 12500.5, isEstimate: true },
          ...Array(9).fill({ substance: 'Nicotine', dose: 1, route: 'smoked' }),
        ],
      }),
    ],
  });
  await app.pressButton('Show to a helper');
  return app.getControl('button', 'Show 5 earlier doses');
});

testScreen('helper-summary-earlier', async (app) => {
  const doses = [...listDailyDoses('Lisinopril', 10, 1.5), { substance: 'Phenelzine', daysAgo: 9 }];
  await app.openJournal({ experiences: buildDoseExperiences(doses) });
  await app.pressButton('Show to a helper');
  return app.getText('Taken earlier');
});
