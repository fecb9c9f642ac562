import { listDatesEndingOn } from '../../../src/domain/time/localDate';
import { buildExperience, buildMoodEntry } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { testScreen } from '../testScreen';

const TODAY_ENTRY = buildMoodEntry({
  mood: 2,
  sleep: 2,
  craving: 4,
  tags: ['work', 'tired'],
  note: 'Slept badly, and the afternoon dragged.',
});

const OVERFULL_ENTRY = buildMoodEntry({
  sleep: 1,
  craving: 3,
  tags: [
    'dinner with the in-laws',
    'W'.repeat(24),
    ...'work run rain tired music friends reading travel'.split(' '),
  ],
  note: 'A long day, in full. '.repeat(500).slice(0, 10_000),
});

async function openMoodTab(app, moodEntries = []) {
  await app.openJournal({ moodEntries });
  await app.openTab('Mood');
}

testScreen('mood-empty', async (app) => {
  await openMoodTab(app);
  return app.getText('No mood entries');
});

testScreen('mood-list', async (app) => {
  await app.openSample();
  await app.openTab('Mood');
  return app.getText('Last 14 days');
});

testScreen('mood-list-overfull', async (app) => {
  await openMoodTab(app, [OVERFULL_ENTRY]);
  return app.getControl('button', /^Okay mood/);
});

testScreen('mood-list-daily-use', async (app) => {
  await app.openJournal({
    moodEntries: [TODAY_ENTRY],
    experiences: [
      ...buildUses('Caffeine', listDatesEndingOn('2027-01-08', 14)),
      buildExperience({
        ingestions: ['Alcohol', 'Nicotine', 'Melatonin'].map((substance) => ({ substance })),
      }),
    ],
  });
  await app.openTab('Mood');
  return app.getText('Last 14 days');
});

testScreen('mood-search', async (app) => {
  await app.openSample();
  await app.openTab('Mood');
  await app.pressButton('Search');
  await app.enterText('Note or tag', 'slept');
  return app.getText(/^\d+ entries$/);
});

testScreen('mood-search-no-results', async (app) => {
  await openMoodTab(app, [TODAY_ENTRY]);
  await app.pressButton('Search');
  await app.enterText('Note or tag', 'holiday');
  return app.getText('No results');
});

testScreen('mood-entry-new', async (app) => {
  await app.openSample();
  await app.openTab('Mood');
  await app.pressButton('Good');
  await app.pressControl('radio', 'Good sleep');
  await app.page.getByRole('checkbox').first().click();
  return app.getControl('button', /^Date/);
});

testScreen('mood-entry-overfull', async (app) => {
  await openMoodTab(app, [OVERFULL_ENTRY]);
  await app.pressButton('Today');
  return app.getControl('button', 'Delete entry');
});

testScreen('mood-entry-validation', async (app) => {
  await openMoodTab(app);
  await app.pressButton('Today');
  await app.pressButton('New tag');
  await app.enterText('New tag', 'a very long walk along the river');
  await app.pressButton('Save');
  return app.getText('Choose a mood');
});

testScreen('mood-entry-edit', async (app) => {
  await openMoodTab(app, [TODAY_ENTRY]);
  await app.pressButton('Low');
  return app.getText('Edit mood entry');
});

testScreen('mood-entry-other-face', async (app) => {
  await openMoodTab(app, [TODAY_ENTRY]);
  await app.pressButton('Good');
  return app.getText('New mood entry');
});

testScreen('mood-entry-move-or-add', async (app) => {
  await openMoodTab(app, [TODAY_ENTRY]);
  await app.pressButton('Low');
  await app.pressButton(/^Date/);
  await app.pressControl('radio', '2027-01-07');
  await app.pressButton('Save');
  return app.getText('Move or add?');
});

testScreen('mood-entry-replace', async (app) => {
  await openMoodTab(app, [TODAY_ENTRY]);
  await app.pressButton('Good');
  await app.enterText('Note', 'Better after a walk.');
  await app.pressButton('Save');
  return app.getText('Replace entry?');
});
