import { screen } from '@testing-library/react-native';
import { buildStopGoal } from '../../../test/goalBuilders';
import { renderApp } from '../../../test/renderApp';
import { readStoredJournal } from '../../../test/storeServices';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

test('a new goal to stop alcohol states the danger', async () => {
  await renderApp();
  await pressButton('Set a goal');
  await pressButton('Choose a substance');
  await pressButton(/^Alcohol/);
  expect(await screen.findByText(/^Stopping suddenly/)).toBeVisible();
});

test('editing a goal to stop alcohol does not state the danger again', async () => {
  await renderApp({ goals: [buildStopGoal({ substanceKey: 'reference:alcohol' })] });
  await pressButton(/^Alcohol goal/);
  await pressButton('Edit goal');
  await screen.findByRole('button', { name: 'End goal' });
  expect(screen.queryByText(/^Stopping suddenly/)).toBeNull();
});

test('a limit in a new unit adds that unit to the substance', async () => {
  const services = await renderApp({ goals: [buildStopGoal()] });
  await pressButton(/^Nicotine goal/);
  await pressButton('Edit goal');
  await pressControl('radio', 'Daily limit');
  await pressControl('radio', 'a new unit');
  await enterText('Unit name', 'cigarette');
  await enterText('Your limit per day', '5');
  await pressButton('Save goal');
  await screen.findByText(/^Your limit is 5/);
  expect((await readStoredJournal(services)).substancePreferences).toMatchObject([
    { customUnits: [{ name: 'cigarette', amountPerUnit: null }] },
  ]);
});

test('Undo resumes a goal that was ended', async () => {
  await renderApp({ goals: [buildStopGoal()] });
  await pressButton(/^Nicotine goal/);
  await pressButton('Edit goal');
  await pressButton('End goal');
  await screen.findByRole('button', { name: 'Set a goal' });
  await pressButton('Undo');
  expect(await screen.findByText('16 days without')).toBeVisible();
});
