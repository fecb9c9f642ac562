import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { buildUses } from '../../../test/statisticsBuilders';
import { openTab, pressButton, pressControl } from '../../../test/userActions';

describe('the question after an old import', () => {
  const [experience] = buildUses('Alcohol', ['2023-09-04']);
  const experiences = [{ ...experience, importedFrom: 'Journal' }];

  test('gives the streak once the user answers Sober', async () => {
    await renderApp({ experiences });
    await pressButton('Sober');
    expect(await screen.findByText('1,222 days')).toBeVisible();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ experiences });
    await pressButton('Dismiss');
    await restartApp(services);
    await screen.findByText('Unknown');
    expect(screen.queryByText('Sober, or not logged?')).toBeNull();
  });
});

test('a streak that is marked as not logged returns when it is counted as sober', async () => {
  await renderApp({ experiences: buildUses('Alcohol', ['2026-10-01', '2026-12-30']) });
  await pressButton(/^Sober streak/);
  await pressButton(/90 days/);
  await pressButton('Mark as not logged');
  await screen.findByLabelText(/^Longest streak: 9 days/);
  await pressButton(/Marked as not logged/);
  await pressButton('Count as sober');
  expect(await screen.findByLabelText(/^Longest streak: 90 days/)).toBeVisible();
});

test('a new start date keeps the earlier streak up to the last use that the user gives', async () => {
  const { datePicker } = await renderApp({ settings: { soberSince: '2026-10-01' } });
  datePicker.queueDate('2027-01-05');
  datePicker.queueDate('2026-12-30');
  await pressButton(/^Sober streak/);
  await pressButton(/^Sober since/);
  await pressButton('Change date');
  await pressButton(/^Last use/);
  await pressButton('Keep the earlier streak');
  expect(await screen.findByLabelText(/^Longest streak: 90 days/)).toBeVisible();
});

test('Settings shows a hidden card again', async () => {
  await renderApp({ settings: { soberSince: '2026-12-29', isStreakHidden: true } });
  await screen.findByText('No experiences yet');
  expect(screen.queryByText('10 days')).toBeNull();
  await openTab('Settings');
  await pressButton('Sober streak, Hidden');
  await pressControl('switch', 'Show on Journal');
  await openTab('Journal');
  expect(await screen.findByText('10 days')).toBeVisible();
});
