import { screen } from '@testing-library/react-native';
import { buildDailyLog, buildExperience, buildMoodEntry } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressControl } from '../../../test/userActions';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

const DECEMBER_JOURNAL = {
  moodEntries: [buildMoodEntry({ date: '2026-12-19', mood: 4, note: 'Loud and warm.' })],
  experiences: [
    buildExperience({
      title: 'Winter concert',
      notes: 'Front row.',
      ingestions: [{ time: '2026-12-19T21:30:00+01:00' }],
    }),
  ],
};

async function openCalendar(journal = {}) {
  const services = await renderApp(journal);
  await openTab('Calendar');
  return services;
}

async function selectConcertDay() {
  await openCalendar(DECEMBER_JOURNAL);
  await pressButton('Previous month');
  await pressButton('Saturday, December 19, 2026, Good mood, 1 experience');
}

const findSelectedDay = (name) => screen.findByRole('button', { name, selected: true });

test('a day’s mood opens from its list', async () => {
  await selectConcertDay();
  await pressButton(/^Good mood/);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Loud and warm.');
});

test('a day’s experience opens inside the Calendar tab', async () => {
  await selectConcertDay();
  await pressButton(/^Winter concert/);
  await screen.findByText('Front row.');
  expect(screen.getByRole('button', { name: 'Calendar tab' })).toBeSelected();
});

test('Today returns to the current month and selects today', async () => {
  await selectConcertDay();
  await pressButton('Today');
  expect(await findSelectedDay('Friday, January 8, 2027, today')).toBeOnTheScreen();
});

test('a selected today follows the clock past midnight', async () => {
  const services = await openCalendar();
  await pressButton('Friday, January 8, 2027, today');
  services.clock.advanceTime(3 * HOUR_MS);
  await advanceTime(services, MINUTE_MS);
  expect(await findSelectedDay('Saturday, January 9, 2027, today')).toBeOnTheScreen();
});

test('the week starts on the weekday in the settings', async () => {
  await openCalendar({ settings: { weekStart: 'monday' } });
  const [firstColumnHeader] = await screen.findAllByLabelText(/^\w{3,}day$/);
  expect(firstColumnHeader).toHaveAccessibleName('Monday');
});

test('a mood can be added for a selected past day', async () => {
  await openCalendar();
  await pressButton('Sunday, January 3, 2027');
  await pressButton('Add mood');
  await pressControl('radio', 'Great');
  await pressButton('Save');
  expect(await findSelectedDay('Sunday, January 3, 2027, Great mood')).toBeOnTheScreen();
});

test('a day names the dose of an experience that began the evening before', async () => {
  const ingestions = [
    { substance: 'Caffeine', time: '2027-01-02T21:00:00+01:00' },
    { substance: 'Alcohol', time: '2027-01-03T00:30:00+01:00' },
  ];
  await openCalendar({ experiences: [buildExperience({ ingestions })] });
  await pressButton('Sunday, January 3, 2027, 1 experience');
  expect(screen.getByText('On this day: Alcohol at 12:30 AM')).toBeOnTheScreen();
});

test('a day offers the entries that the filter hides', async () => {
  await openCalendar({
    experiences: [buildExperience({ title: 'Espresso' })],
    settings: { streakExcluded: ['reference:caffeine'] },
  });
  await pressButton('Show 1 entry hidden by the filter');
  expect(screen.getByRole('button', { name: /^Espresso, Friday/ })).toBeOnTheScreen();
});

test('a future day offers nothing to add', async () => {
  await openCalendar();
  await pressButton('Saturday, January 9, 2027');
  expect(screen.queryByRole('button', { name: /^Add / })).not.toBeOnTheScreen();
});

test('the year view opens a month of any year with data', async () => {
  await openCalendar({ moodEntries: [buildMoodEntry({ date: '2012-02-29', mood: 2 })] });
  await pressControl('radio', 'Year');
  await pressButton('2027, choose a year');
  await pressControl('radio', '2012');
  await pressButton('February 2012, 1 day with Low mood');
  expect(await screen.findByLabelText('Wednesday, February 29, 2012, Low mood')).toBeOnTheScreen();
});

test('the year view of use does not know the days before the first ingestion', async () => {
  await openCalendar(DECEMBER_JOURNAL);
  await pressControl('radio', 'Year');
  await pressButton('Previous year');
  await pressControl('radio', 'Use');
  expect(
    await screen.findByLabelText('December 2026, 1 day with 1 substance, 18 days unknown'),
  ).toBeOnTheScreen();
});

test('lists the daily log of a day although the default filter excludes its medication', async () => {
  await renderApp({
    experiences: [buildDailyLog([{ substance: 'Sertraline' }])],
    settings: { streakExcluded: ['reference:sertraline'] },
  });
  await openTab('Calendar');
  expect(
    screen.getByRole('button', { name: /^Daily log, .*Sertraline 100 mg$/ }),
  ).toBeOnTheScreen();
});
