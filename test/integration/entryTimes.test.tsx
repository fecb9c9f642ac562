import { screen } from '@testing-library/react-native';
import { buildExperience } from '../builders';
import { renderApp } from '../renderApp';
import { readStoredExperiences, readStoredIngestions, readStoredJournal } from '../storeServices';
import { enterText, openTab, pressButton } from '../userActions';

async function openExperience(ingestion) {
  const services = await renderApp({ experiences: [buildExperience({ ingestions: [ingestion] })] });
  await pressButton(/^Evening/);
  return services;
}

async function pickTime(services, hour, minute) {
  services.datePicker.queueTime({ hour, minute });
  await pressButton(/^Time, /);
}

test('a dose edited from 00:30 today to 23:45 is stored for yesterday', async () => {
  const services = await openExperience({ time: '2027-01-08T00:30:00+01:00' });
  await pressButton(/^Edit Caffeine/);
  await pickTime(services, 23, 45);
  await pressButton('Save changes');
  expect((await readStoredIngestions(services))[0].time).toBe('2027-01-07T23:45:00+01:00');
});

test('a dose at 01:00 after a past 23:00 keeps its combination notice', async () => {
  const services = await openExperience({
    substance: 'Alcohol',
    time: '2027-01-02T23:00:00+01:00',
  });
  await pressButton('Add ingestion');
  await enterText('Search substances', 'Alprazolam');
  await pressButton(/^Alprazolam,/);
  await pickTime(services, 1, 0);
  expect(screen.getByText('2 h after the first dose')).toBeOnTheScreen();
  expect(screen.getByText(/^Dangerous/)).toBeOnTheScreen();
});

test('a note at 01:00 after 23:00 in New York is stored for the next day there', async () => {
  const services = await openExperience({ time: '2027-01-01T23:00:00-05:00' });
  await pressButton('Add note');
  await enterText('Note', 'Tired.');
  await pickTime(services, 1, 0);
  await pressButton('Save note');
  expect((await readStoredExperiences(services))[0].timedNotes[0].time).toBe(
    '2027-01-02T01:00:00-05:00',
  );
});

test('today’s mood at 21:41 is stored for the previous date with a day start of 22:00', async () => {
  const services = await renderApp({ settings: { dayStartHour: 22 } });
  await openTab('Mood');
  await pressButton('Good');
  await pressButton('Save');
  expect((await readStoredJournal(services)).moodEntries).toMatchObject([{ date: '2027-01-07' }]);
});
