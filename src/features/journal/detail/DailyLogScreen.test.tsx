import { screen } from '@testing-library/react-native';
import { buildDailyLog, buildExperience } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { readStoredExperiences } from '../../../../test/storeServices';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';

function buildCoffee(clockTime) {
  return { dose: 95, time: `2027-01-05T${clockTime}:00+01:00` };
}

async function openLog(clockTimes, ...otherExperiences) {
  const services = await renderApp({
    experiences: [buildDailyLog(clockTimes.map(buildCoffee)), ...otherExperiences],
  });
  await pressButton(/^Daily log, Tuesday, January 5/);
  return services;
}

test('a group of equal doses expands into doses that can be edited', async () => {
  await openLog(['08:00', '11:00', '15:00']);
  await pressButton(/^Caffeine, 95 mg, 3 times/);
  await pressButton('Edit Caffeine, 95 mg, 11:00 AM');
  await enterText('Dose', '60');
  await pressButton('Save changes');
  expect(await screen.findByLabelText(/^Caffeine total, 250 mg/)).toBeOnTheScreen();
});

test('an ingestion that is added to a past log gets its date', async () => {
  const services = await openLog(['08:00']);
  await pressButton('Add dose');
  await enterText('Search substances', 'Sertraline');
  await pressButton(/^Sertraline/);
  await pressButton('Add to daily log');
  expect(await readStoredExperiences(services)).toMatchObject([
    { ingestions: [{ dose: 95 }, { time: expect.stringMatching(/^2027-01-05/) }] },
  ]);
});

test('deleting the last dose closes the log without a question', async () => {
  await openLog(['08:00']);
  await pressButton(/^Edit Caffeine/);
  await pressButton('Delete ingestion');
  expect(await screen.findByText('No experiences yet')).toBeOnTheScreen();
});

test('moves the selected dose to an experience', async () => {
  const services = await openLog(['08:00', '19:00'], buildExperience());
  await pressButton('Move ingestions');
  await pressControl('checkbox', 'Caffeine, 7:00 PM');
  await pressButton('Choose where');
  await pressButton(/^Evening/);
  expect(await readStoredExperiences(services)).toMatchObject([
    { title: 'Evening', ingestions: [{ dose: 100 }, buildCoffee('19:00')] },
    { kind: 'dailyLog', ingestions: [buildCoffee('08:00')] },
  ]);
});
