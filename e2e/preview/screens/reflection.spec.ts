import { buildExperience, buildTimedNote } from '../../../test/builders';
import { testScreen } from '../testScreen';

const BEER = {
  substance: 'Alcohol',
  dose: 28,
  unit: 'g',
  doseBasis: 'ethanol',
  customUnit: { name: 'beer', amountPerUnit: 14, count: 2 },
};

const CONCERT = {
  title: 'Concert',
  rating: 4,
  ingestions: [
    { substance: 'Caffeine', dose: 95, time: '2027-01-07T19:30:00+01:00', note: 'On the train.' },
    { ...BEER, time: '2027-01-07T21:00:00+01:00' },
  ],
  timedNotes: [
    { time: '2027-01-07T20:15:00+01:00', text: 'Restless in the queue.', intensity: 2 },
    { time: '2027-01-07T22:40:00+01:00', text: 'Warm and talkative. Lost Sam for an hour.' },
    { time: '2027-01-08T00:20:00+01:00', text: 'Headache on the way home.', intensity: 1 },
  ].map(buildTimedNote),
};

const NOTES =
  'I had not eaten since noon, and I think that is why the first hour felt so fast.\n\nThe best part was before the bar opened.';

async function openDetail(app, notes = '') {
  await app.openJournal({ experiences: [buildExperience({ ...CONCERT, notes })] });
  await app.pressButton(/^Concert/);
}

async function openEditor(app, notes) {
  await openDetail(app, notes);
  await app.pressButton('Write about it');
}

testScreen('reflection-empty', async (app) => {
  await openEditor(app);
  return app.getControl('button', 'Insert all');
});

testScreen('reflection-inserted-timeline', async (app) => {
  await openEditor(app, NOTES);
  await app.pressButton('Show timeline');
  await app.pressButton('Insert all');
  return app.getControl('button', 'Show timeline');
});

testScreen('reflection-leave', async (app) => {
  await openEditor(app);
  await app.enterText('Notes', NOTES);
  await app.pressControl('link', 'Go back');
  return app.getText('Not saved yet');
});

testScreen('reflection-too-long', async (app) => {
  await openEditor(app);
  await app.enterText('Notes', `${NOTES} `.repeat(84));
  return app.getText(/^Too long: /);
});

testScreen('reflection-text-file', async (app) => {
  await openDetail(app, NOTES);
  await app.pressButton('More actions');
  await app.pressButton('Save as text file');
  return app.getControl('button', 'Choose where to save');
});
