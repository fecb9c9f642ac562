import { fireEvent, screen } from '@testing-library/react-native';
import { failWrites } from '../../../dev/services/fakeStorage';
import { buildExperience, buildMoodEntry } from '../../../test/builders';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

const TODAY_ENTRY = buildMoodEntry({ date: '2027-01-08', mood: 2, note: 'Slept badly.' });
const EARLIER_ENTRY = buildMoodEntry({ date: '2027-01-05', mood: 5, tags: ['friends'] });

async function openMoodTab(moodEntries = [], experiences = []) {
  const services = await renderApp({ moodEntries, experiences });
  await openTab('Mood');
  return services;
}

async function findRowLabels() {
  const rows = await screen.findAllByRole('button', { name: /^\w+ mood, / });
  return rows.map(({ props }) => props.accessibilityLabel);
}

async function pickDate(services, date) {
  services.datePicker.queueDate(date);
  await pressButton(/^Date, /);
}

test('a face and Save record today’s mood', async () => {
  await openMoodTab();
  await screen.findByText('No mood entries');
  await pressButton('Good');
  await pressButton('Save');
  expect(await findRowLabels()).toEqual(['Good mood, Friday, January 8, 2027']);
});

test('a saved scale can be cleared', async () => {
  await openMoodTab([buildMoodEntry({ mood: 4, sleep: 2, craving: 4 })]);
  await pressButton('Today');
  await pressButton('Clear sleep');
  await pressButton('Save');
  expect(await findRowLabels()).toEqual(['Good mood, Friday, January 8, 2027, Strong craving']);
});

test('a search lists only the matching entries', async () => {
  await openMoodTab([TODAY_ENTRY, EARLIER_ENTRY]);
  await pressButton('Search');
  await enterText('Note or tag', 'friend');
  expect(await findRowLabels()).toEqual(['Great mood, Tuesday, January 5, 2027, friends']);
});

test('the saved face opens today’s entry', async () => {
  await openMoodTab([TODAY_ENTRY]);
  await pressButton('Low');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Slept badly.');
});

test('an earlier tag can be chosen again', async () => {
  await openMoodTab([EARLIER_ENTRY]);
  await pressButton('Good');
  await pressControl('checkbox', 'friends');
  await pressButton('Save');
  expect(await findRowLabels()).toContain('Good mood, Friday, January 8, 2027, friends');
});

test('the return key adds the typed tag as a selected chip', async () => {
  await openMoodTab();
  await pressButton('Good');
  await pressButton('New tag');
  await enterText('New tag', 'rain');
  await fireEvent(screen.getByLabelText('New tag'), 'submitEditing');
  expect(await screen.findByRole('checkbox', { name: 'rain' })).toBeChecked();
});

test('Save includes a tag that was typed but not added', async () => {
  await openMoodTab();
  await pressButton('Good');
  await pressButton('New tag');
  await enterText('New tag', 'rain');
  await pressButton('Save');
  expect(await findRowLabels()).toEqual(['Good mood, Friday, January 8, 2027, rain']);
});

test('another face keeps the day’s sleep, tags and note', async () => {
  await openMoodTab([{ ...TODAY_ENTRY, sleep: 2, tags: ['work'] }]);
  await pressButton('Good');
  await pressButton('Save');
  await pressButton('Replace');
  expect(await findRowLabels()).toEqual([
    'Good mood, Friday, January 8, 2027, Poor sleep, work, Slept badly.',
  ]);
});

test('a saved entry with a new date can be added as a second entry', async () => {
  const services = await openMoodTab([buildMoodEntry({ mood: 4, craving: 2 })]);
  await pressButton('Good');
  await pickDate(services, '2027-01-07');
  await pressButton('Save');
  await pressButton('Add as a new entry');
  expect(await findRowLabels()).toEqual([
    'Good mood, Friday, January 8, 2027, Slight craving',
    'Good mood, Thursday, January 7, 2027, Slight craving',
  ]);
});

test('Add another day records the latest day without an entry', async () => {
  await openMoodTab([TODAY_ENTRY, buildMoodEntry({ date: '2027-01-07' }), EARLIER_ENTRY]);
  await pressButton('Add another day');
  await pressControl('radio', 'Good');
  await pressButton('Save');
  expect(await findRowLabels()).toContain('Good mood, Wednesday, January 6, 2027');
});

test('Save asks before it overwrites an edit from another tab', async () => {
  await openMoodTab([TODAY_ENTRY]);
  await pressButton('Today');
  await openTab('Calendar');
  await pressButton(/^Low mood/);
  await enterText('Note', 'Better by evening.');
  await pressButton('Save');
  await openTab('Mood');
  await enterText('Note', 'Still tired.');
  await pressButton('Save');
  await screen.findByText('Replace entry?');
  expect(screen.getByText('Better by evening.')).toBeOnTheScreen();
});

test('moving an entry to a date that has one replaces it after confirmation', async () => {
  const services = await openMoodTab([TODAY_ENTRY, EARLIER_ENTRY]);
  await pressButton(/^Low mood/);
  await pickDate(services, '2027-01-05');
  await pressButton('Save');
  await pressButton('Move the saved entry');
  await pressButton('Replace');
  expect(await findRowLabels()).toEqual(['Low mood, Tuesday, January 5, 2027, Slept badly.']);
});

test('a future date is rejected', async () => {
  const services = await openMoodTab();
  await pressButton('Good');
  await pickDate(services, '2027-01-09');
  await pressButton('Save');
  expect(await screen.findByText('The date can’t be in the future')).toBeOnTheScreen();
});

test('an entry that a time zone change left in the future stays editable', async () => {
  await openMoodTab([buildMoodEntry({ date: '2027-01-09', mood: 2 })]);
  await pressButton(/^Low mood/);
  await pressControl('radio', 'Good');
  await pressButton('Save');
  expect(await findRowLabels()).toEqual(['Good mood, Saturday, January 9, 2027']);
});

test('an entry is deleted after confirmation', async () => {
  await openMoodTab([TODAY_ENTRY]);
  await pressButton(/^Low mood/);
  await pressButton('Delete entry');
  await pressButton('Delete');
  expect(await screen.findByText('No mood entries')).toBeOnTheScreen();
});

test('a failed save keeps the form for another attempt', async () => {
  const { storage } = await openMoodTab();
  await pressButton('Good');
  await enterText('Note', 'Long walk.');
  storage.setInterceptor(failWrites);
  await pressButton('Save');
  await screen.findAllByText(/^Couldn’t save/);
  storage.setInterceptor(null);
  await pressButton('Save');
  expect(await findRowLabels()).toEqual(['Good mood, Friday, January 8, 2027, Long walk.']);
});

test('an unsaved edit survives a killed process', async () => {
  const services = await openMoodTab([TODAY_ENTRY]);
  await pressButton('Today');
  await enterText('Note', 'Better by evening.');
  await advanceTime(services, 1000);
  await restartApp(services);
  await openTab('Mood');
  await pressButton('Today');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Better by evening.');
});

test('a recovered new entry keeps its levels and its typed tag', async () => {
  const services = await openMoodTab();
  await pressButton('Good');
  await pressControl('radio', 'No craving');
  await pressButton('New tag');
  await enterText('New tag', 'rain');
  await advanceTime(services, 1000);
  await restartApp(services);
  await pressButton('Open draft');
  await pressButton('Save');
  await openTab('Mood');
  expect(await findRowLabels()).toEqual(['Good mood, Friday, January 8, 2027, No craving, rain']);
});

test('the trend names the mood and use of the last 14 days', async () => {
  await openMoodTab([TODAY_ENTRY], [buildExperience()]);
  const name = /^Mood trend\. Dec 26: no entry\..* Jan 8: Low, day with use\.$/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});
