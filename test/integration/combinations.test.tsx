import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time/durations';
import { buildDoseExperiences } from '../combinationBuilders';
import { advanceTime, renderApp } from '../renderApp';
import { readStoredExperiences } from '../storeServices';
import { enterText, pressButton } from '../userActions';

function renderDoses(...doses) {
  return renderApp({ experiences: buildDoseExperiences(doses) });
}

test('a pair of regular medicines is shown in full once, then collapsed', async () => {
  const services = await renderDoses(
    { substance: 'Lithium', daysAgo: 1.5 },
    { substance: 'Lisinopril', daysAgo: 1.5 },
  );
  await pressButton(/^Log Lisinopril/);
  await screen.findByText('Unsafe with Lithium, taken 36 h ago');
  await pressButton('Add to daily log');
  await advanceTime(services, DAY_MS);

  await pressButton(/^Log Lisinopril/);

  expect(await screen.findByText('1 notice for your regular medicines')).toBeOnTheScreen();
  expect(screen.queryByText(/^Unsafe with Lithium/)).toBeNull();
});

test('the row of uncertain notices expands', async () => {
  await renderDoses({ substance: 'Metformin' }, { substance: 'Alcohol', daysAgo: 5 });
  await pressButton(/^Log Alcohol/);

  await pressButton('1 uncertain combination');

  expect(screen.getByText('Uncertain with Metformin, taken just now')).toBeOnTheScreen();
});

test('Journal opens the helper summary on the morning after two depressants', async () => {
  await renderDoses(
    { substance: 'Alcohol', daysAgo: 0.6 },
    { substance: 'Alprazolam', daysAgo: 0.5, note: 'From a friend' },
  );

  await pressButton('Show to a helper');

  expect(await screen.findByText('Dangerous: Alcohol + Alprazolam')).toBeVisible();
  expect(screen.getByText('“From a friend”')).toBeVisible();
});

test('Journal has one entry to the helper summary for two running experiences', async () => {
  await renderDoses({ substance: 'Alcohol' }, { substance: 'Caffeine' });
  expect(await screen.findAllByRole('button', { name: 'Show to a helper' })).toHaveLength(1);
});

test('the library checks a combination without logging it', async () => {
  const services = await renderApp();
  await pressButton('Substance library');
  await pressButton('Check a combination');

  for (const name of ['Poppers', 'Sildenafil']) {
    await pressButton('Add a substance');
    await enterText('Search substances', name);
    await pressButton(new RegExp(`^${name},`));
  }

  expect(await screen.findByText('Dangerous: Poppers + Sildenafil')).toBeVisible();
  expect(await readStoredExperiences(services)).toEqual([]);
});
