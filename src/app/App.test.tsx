import { act, screen, waitFor } from '@testing-library/react-native';
import { seedStorage } from '../../dev/seedStorage';
import { failReads, suspendCalls } from '../../dev/services/fakeStorage';
import { buildJournal, NOW } from '../../test/builders';
import { buildJournalFile, toFileBytes } from '../../test/fixtures/importFiles';
import { createTestServices, launchApp, renderApp } from '../../test/renderApp';
import { readStoredExperiences, readStoredJournal } from '../../test/storeServices';
import { enterText, openTab, pressButton, pressControl } from '../../test/userActions';

async function launchWithInterceptor(interceptor) {
  const services = createTestServices();
  await seedStorage(services.storage, buildJournal());
  services.storage.setInterceptor(interceptor);
  return launchApp(services);
}

async function remountApp(services) {
  await screen.unmount();
  await launchApp(services);
}

describe('startup', () => {
  test('shows a loading screen until storage answers', async () => {
    await launchWithInterceptor(suspendCalls);
    expect(screen.getByLabelText('Opening your journal')).toBeVisible();
  });

  test('shows a retry screen after a failed read', async () => {
    await launchWithInterceptor(failReads);
    expect(await screen.findByText(/storage didn’t answer/)).toBeVisible();
  });

  test('opens the journal when the retry succeeds', async () => {
    const { storage } = await launchWithInterceptor(failReads);
    storage.setInterceptor(null);
    await pressButton('Try again');
    expect(await screen.findByRole('heading', { name: 'Journal' })).toBeVisible();
  });

  test('logs any other error, and does not blame storage for it', async () => {
    const error = new TypeError('Injected programming error');
    const services = createTestServices({ errorLog: { recordError: jest.fn() } });
    jest.spyOn(services.locale, 'getSettings').mockImplementation(() => {
      throw error;
    });
    await launchApp(services);
    expect(await screen.findByText(/^Something went wrong in the app/)).toBeVisible();
    expect(services.errorLog.recordError).toHaveBeenCalledWith(error);
  });

  test('asks for an update when a newer version wrote the data', async () => {
    const services = createTestServices();
    await services.storage.setMany({ schemaVersion: '3' });
    await launchApp(services);
    expect(await screen.findByText('Update the app')).toBeVisible();
  });
});

describe('mounting App again, as Android does when it recreates the activity', () => {
  test('loses nothing of an import in progress', async () => {
    const services = await renderApp();
    const file = buildJournalFile([{ title: 'Imported' }]);
    services.files.queueFile({ name: 'export.json', bytes: toFileBytes(file) });
    await openTab('Settings');
    await pressButton('Import history');
    await pressButton('Choose file');
    let resumeCommit;
    const commitDelay = new Promise((resolve) => (resumeCommit = resolve));
    const delaySecondCall = jest
      .fn()
      .mockReturnValueOnce(undefined)
      .mockReturnValueOnce(commitDelay);
    services.storage.setInterceptor(delaySecondCall);
    await pressButton('Import 1 experience');
    await waitFor(() => expect(delaySecondCall).toHaveBeenCalledTimes(2));

    await remountApp(services);
    await screen.findByRole('heading', { name: 'Journal' });
    await act(async () => resumeCommit());

    expect(await readStoredExperiences(services)).toMatchObject([{ title: 'Imported' }]);
  });

  test('offers the draft of a form that was open', async () => {
    const services = await renderApp();
    await openTab('Mood');
    await pressButton('Today');
    await enterText('Note', 'Unsaved note');
    await act(() => services.lifecycle.emitState('background'));
    await remountApp(services);
    expect(await screen.findByRole('button', { name: 'Open draft' })).toBeVisible();
  });
});

describe('age gate', () => {
  test('stays open with a message after Decline', async () => {
    await launchApp();
    await pressButton('Decline');
    expect(screen.getByText(/opens only for adults/)).toBeVisible();
  });

  test('stores the confirmation and its time', async () => {
    const services = await launchApp();
    await pressControl('checkbox', 'I am an adult');
    await pressControl('checkbox', 'I understand');
    await pressButton('Continue');
    const { settings } = await readStoredJournal(services);
    expect(settings).toMatchObject({ ageConfirmed: true, disclaimerAcceptedAt: NOW });
  });
});
