import { screen } from '@testing-library/react-native';
import { seedStorage } from '../../dev/seedStorage';
import { failReads, suspendCalls } from '../../dev/services/fakeStorage';
import { buildJournal, NOW } from '../../test/builders';
import { createTestServices, launchApp } from '../../test/renderApp';
import { readStoredJournal } from '../../test/storeServices';
import { pressButton, pressControl } from '../../test/userActions';

async function launchWithInterceptor(interceptor) {
  const services = createTestServices();
  await seedStorage(services.storage, buildJournal());
  services.storage.setInterceptor(interceptor);
  return launchApp(services);
}

describe('startup', () => {
  test('shows a loading screen until storage answers', async () => {
    await launchWithInterceptor(suspendCalls);
    expect(screen.getByLabelText('Opening your journal')).toBeVisible();
  });

  test('shows a retry screen after a failed read', async () => {
    await launchWithInterceptor(failReads);
    expect(await screen.findByText('Couldn’t open your journal')).toBeVisible();
  });

  test('opens the journal when the retry succeeds', async () => {
    const { storage } = await launchWithInterceptor(failReads);
    storage.setInterceptor(null);
    await pressButton('Try again');
    expect(await screen.findByRole('heading', { name: 'Journal' })).toBeVisible();
  });

  test('asks for an update when a newer version wrote the data', async () => {
    const services = createTestServices();
    await services.storage.setMany({ schemaVersion: '3' });
    await launchApp(services);
    expect(await screen.findByText('Update the app')).toBeVisible();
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
