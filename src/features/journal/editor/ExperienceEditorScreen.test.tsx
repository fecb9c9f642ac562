import { fireEvent, screen } from '@testing-library/react-native';
import { failWrites } from '../../../../dev/services/fakeStorage';
import { buildExperience } from '../../../../test/builders';
import { advanceTime, renderApp, restartApp } from '../../../../test/renderApp';
import { readStoredExperiences } from '../../../../test/storeServices';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';

const DRAFT_WRITE_TIMEOUT_MS = 1000;

async function openEditor(ingestions = [{ substance: 'Caffeine' }]) {
  const services = await renderApp({
    experiences: [buildExperience({ title: 'Evening', ingestions })],
  });
  await pressButton(/^Evening/);
  await pressButton('Edit experience');
  return services;
}

async function startNewExperience(title) {
  const services = await renderApp();
  await pressButton('New experience');
  await enterText('Title (optional)', title);
  await advanceTime(services, DRAFT_WRITE_TIMEOUT_MS);
  return services;
}

test('saves the title, notes and rating', async () => {
  const services = await openEditor();
  await enterText('Title (optional)', ' Late shift ');
  await enterText('Notes', 'Quiet.');
  await pressControl('radio', '4 of 5');
  await pressButton('Save');
  expect(await readStoredExperiences(services)).toMatchObject([
    { title: 'Late shift', notes: 'Quiet.', rating: 4 },
  ]);
});

test('an empty title becomes the first substance and the date', async () => {
  await openEditor();
  await enterText('Title (optional)', '');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Caffeine, Jan 8' })).toBeVisible();
});

test('does not save without an ingestion', async () => {
  await startNewExperience('Garden party');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one ingestion');
});

test('rejects a title of 81 characters', async () => {
  await startNewExperience('a'.repeat(81));
  expect(screen.getByRole('alert')).toHaveTextContent('A title can have up to 80 characters');
});

test('a failed save shows an error and keeps the form', async () => {
  const { storage } = await openEditor();
  await enterText('Notes', 'Quiet.');
  storage.setInterceptor(failWrites);
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiet.');
});

test('a double tap saves once', async () => {
  const services = await openEditor();
  const setMany = jest.spyOn(services.storage, 'setMany');
  services.storage.setInterceptor(() => new Promise((resolve) => setTimeout(resolve, 100)));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(services, 1000);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('removes one of several ingestions', async () => {
  const services = await openEditor([{ substance: 'Caffeine' }, { substance: 'Alcohol' }]);
  await pressButton(/^Remove Caffeine/);
  await pressButton('Save');
  expect(await readStoredExperiences(services)).toMatchObject([
    { ingestions: [{ substanceName: 'Alcohol' }] },
  ]);
});

test('lists only the latest 25 ingestions at first', async () => {
  await openEditor(Array.from({ length: 26 }, () => ({})));
  expect(screen.getAllByLabelText(/^Remove Caffeine/)).toHaveLength(25);
});

test('shows a combination notice for its ingestions', async () => {
  await openEditor([{ substance: 'Alcohol' }, { substance: 'GHB' }]);
  expect(screen.getByText(/Alcohol \+ GHB/)).toBeVisible();
});

test('removing the last ingestion deletes the experience after confirmation', async () => {
  const services = await openEditor();
  await pressButton(/^Remove Caffeine/);
  await pressButton('Delete experience');
  await screen.findByText('No experiences yet');
  expect(await readStoredExperiences(services)).toEqual([]);
});

test('Cancel keeps the form when the user keeps editing', async () => {
  await startNewExperience('Garden party');
  await pressButton('Cancel');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Garden party')).toBeVisible();
});

test('an unsaved experience is offered on the next launch', async () => {
  await restartApp(await startNewExperience('Garden party'));
  await pressButton('Open draft');
  expect(screen.getByDisplayValue('Garden party')).toBeVisible();
});

test('a discarded experience is not offered on the next launch', async () => {
  const services = await startNewExperience('Garden party');
  await pressButton('Cancel');
  await pressButton('Discard');
  await restartApp(services);
  await screen.findByText('No experiences yet');
  expect(screen.queryByText('Unsaved experience')).toBeNull();
});
