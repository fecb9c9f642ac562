import { buildExperience } from '../../../test/builders';
import { testScreen } from '../testScreen';

function buildDrinks(title, times) {
  const ingestions = times.map((time) => ({ substance: 'Alcohol', dose: 330, unit: 'mL', time }));
  return buildExperience({ title, ingestions });
}

const JOURNAL = {
  experiences: [
    buildDrinks('Flight home', ['2027-01-08T19:30:00+00:00']),
    buildDrinks('After the shift', ['2027-01-06T01:00:00+01:00']),
    buildDrinks('New York', ['2027-01-01T23:00:00-05:00', '2027-01-02T01:00:00-05:00']),
    buildDrinks('Summer party', ['2026-07-04T20:00:00+02:00']),
  ],
  settings: { dayStartHour: 5 },
};

testScreen('days-start-chooser', async (app) => {
  await app.openJournal(JOURNAL);
  await app.openTab('Settings');
  await app.pressButton('My day starts at, 5 AM');
  return app.getControl('radio', '5 AM');
});

testScreen('days-journal', async (app) => {
  await app.openJournal(JOURNAL);
  return app.getText(/ PM UTC−5$/);
});

testScreen('days-other-zone-detail', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton(/^New York/);
  return app.getText('The chart is in UTC−5, as logged.');
});

testScreen('days-other-zone-time-field', async (app) => {
  await app.openJournal(JOURNAL);
  await app.pressButton(/^New York/);
  await app.pressButton(/^Edit Alcohol/);
  return app.getText('UTC−5 · 2 h after the first dose');
});
