import { act, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { failWrites } from '../../../dev/services/fakeStorage';
import { buildDailyLog, buildExperience } from '../../../test/builders';
import { renderApp, restartApp } from '../../../test/renderApp';
import { readStoredJournal } from '../../../test/storeServices';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';
import { showToast } from '../../ui/feedback/toast';

async function openSettings(journal) {
  const services = await renderApp(journal);
  await openTab('Settings');
  return services;
}

async function readStoredSettings(services) {
  return (await readStoredJournal(services)).settings;
}

describe('preferences', () => {
  test.each([
    [/^Default units/, 'µg', { defaultUnit: 'µg' }],
    [/^Week start/, 'Saturday', { weekStart: 'saturday' }],
    ['My day starts at, Midnight', '6 PM', { dayStartHour: 18 }],
  ])('%s stores the option %s', async (rowName, optionName, expectedSettings) => {
    const services = await openSettings();
    await pressButton(rowName);
    await pressControl('radio', optionName);
    expect(await readStoredSettings(services)).toMatchObject(expectedSettings);
  });

  test('applies the selected appearance', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();
    await pressButton('Appearance, System');
    await pressControl('radio', 'Dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('excludes coffee from the streak before it is logged', async () => {
    const services = await openSettings();
    await pressButton('Streak exclusions, None');
    await enterText('Search substances', 'coffee');
    await pressControl('checkbox', 'Caffeine');
    expect((await readStoredSettings(services)).streakExcluded).toEqual(['reference:caffeine']);
  });

  test('sets the sober-since date', async () => {
    const { datePicker } = await openSettings();
    datePicker.queueDate('2026-12-01');
    await pressButton('Sober since, Not set');
    await pressButton('Set date');
    expect(await screen.findByRole('button', { name: 'Sober since, Dec 1, 2026' })).toBeVisible();
  });

  test('clears the sober-since date', async () => {
    const services = await openSettings({ settings: { soberSince: '2026-12-01' } });
    await pressButton(/^Sober since/);
    await pressButton('Clear date');
    expect((await readStoredSettings(services)).soberSince).toBeNull();
  });
});

describe('information', () => {
  test('shows the age of the last backup', async () => {
    await openSettings({ settings: { lastBackupAt: '2026-12-27T10:00:00+01:00' } });
    expect(screen.getByRole('button', { name: 'Back up and export, 12 days ago' })).toBeVisible();
  });

  test('counts a corrupt record', async () => {
    const services = await renderApp({ experiences: [buildExperience({ id: 'corrupt' })] });
    await services.storage.setMany({ 'experiences:corrupt': '{' });
    await restartApp(services);
    await openTab('Settings');
    expect(screen.getByRole('summary')).toHaveTextContent(/^Unreadable records ?1 ?Damaged/);
  });

  test('shows the bundled privacy policy', async () => {
    await openSettings();
    await pressButton('Privacy policy');
    expect(await screen.findByText('The app collects nothing')).toBeVisible();
  });
});

describe('Delete all data', () => {
  async function openDeletionForm(confirmation) {
    const services = await openSettings({ experiences: [buildExperience()] });
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', confirmation);
    return services;
  }

  function failOverwrite(method) {
    return method === 'removeMany' ? failWrites(method) : undefined;
  }

  test('does not count a daily log as an experience', async () => {
    await openSettings({ experiences: [buildDailyLog([{ substance: 'Sertraline' }])] });
    await pressButton('Delete all data');
    await screen.findByText('Ingestions');
    expect(screen.queryByText('Experiences')).toBeNull();
  });

  test('stays disabled until DELETE is typed in full', async () => {
    await openDeletionForm('DELET');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('reports that nothing changed when the deletion fails', async () => {
    const { storage } = await openDeletionForm('DELETE');
    storage.setInterceptor(failWrites);
    await pressButton('Delete everything');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Nothing has changed/);
  });

  test('reports that the journal is deleted when only the overwrite fails', async () => {
    const { storage } = await openDeletionForm('DELETE');
    storage.setInterceptor(failOverwrite);
    await pressButton('Delete everything');
    expect(await screen.findByText(/is deleted, but overwriting it failed/)).toBeOnTheScreen();
  });

  test('does not store the draft of an editor that is open in another tab', async () => {
    const { storage, lifecycle } = await openDeletionForm('DELETE');
    await openTab('Mood');
    await pressButton('Today');
    await enterText('Note', 'Unsaved note');
    await openTab('Settings');
    // Leaving the app makes the editor request a write of its draft.
    storage.setInterceptor((method) =>
      method === 'removeMany' ? lifecycle.emitState('background') : undefined,
    );
    await pressButton('Delete everything');
    await screen.findByText('I am an adult');
    expect(await storage.getAllKeys()).not.toContain('drafts');
  });

  test('dismisses a toast whose Undo could restore a record', async () => {
    const { storage } = await openDeletionForm('DELETE');
    storage.setInterceptor(failOverwrite);
    await act(() => showToast('Ingestion deleted', { label: 'Undo', onPress: jest.fn() }));
    await screen.findByText('Undo');
    await pressButton('Delete everything');
    await screen.findByText('I am an adult');
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
