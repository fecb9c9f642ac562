import { fireEvent, screen } from '@testing-library/react-native';
import { buildExperience, buildTimedNote } from '../../../../test/builders';
import { advanceTime, renderApp, restartApp } from '../../../../test/renderApp';
import { readStoredJournal } from '../../../../test/storeServices';
import { enterText, pressButton } from '../../../../test/userActions';

async function openDetail(notes = '') {
  const experience = buildExperience({
    title: 'Evening',
    notes,
    ingestions: [{ substance: 'Caffeine', dose: 95, time: '2027-01-08T08:00:00+01:00' }],
    timedNotes: [buildTimedNote({ time: '2027-01-08T08:45:00+01:00', text: 'Awake.' })],
  });
  const services = await renderApp({ experiences: [experience] });
  await pressButton(/^Evening/);
  return services;
}

async function openEditor(notes) {
  const services = await openDetail(notes);
  await pressButton('Write about it');
  return services;
}

test('saves a timed note that was inserted at the cursor', async () => {
  const services = await openEditor('Before.\nAfter.');
  await fireEvent(await screen.findByLabelText('Notes'), 'selectionChange', {
    nativeEvent: { selection: { start: 8, end: 8 } },
  });
  await pressButton('Show timeline');
  await pressButton(/^Insert T\+0:45/);
  await pressButton('Save');
  const { experiences } = await readStoredJournal(services);
  expect(experiences[0].notes).toBe('Before.\n\nT+0:45 (8:45 AM) Awake.\nAfter.');
});

test('a draft reopens in this editor after a killed process', async () => {
  const services = await openEditor();
  await enterText('Notes', 'Too much coffee.');
  await advanceTime(services, 1000);
  await restartApp(services);
  await pressButton('Open draft');
  await screen.findByRole('button', { name: 'Show timeline' });
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Too much coffee.');
});

test('10,001 characters can be kept as a draft', async () => {
  await openEditor();
  await enterText('Notes', 'x'.repeat(10_001));
  await pressButton('Save');
  await pressButton('Keep as draft');
  await pressButton('Continue draft');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('x'.repeat(10_001));
});

test('Save asks before a draft overwrites notes that were saved after it began', async () => {
  const services = await openEditor();
  await enterText('Notes', 'From the draft.');
  await advanceTime(services, 1000);
  await restartApp(services);
  await pressButton(/^Evening/);
  await pressButton('Edit experience');
  await enterText('Notes', 'From the form.');
  await pressButton('Save');
  await pressButton('Continue draft');
  await pressButton('Save');
  expect(await screen.findByText('Replace the saved notes?')).toBeVisible();
});

test('saves an experience as a text file', async () => {
  const { files } = await openDetail('Too much coffee.');
  await pressButton('More actions');
  await pressButton('Save as text file');
  await pressButton('Choose where to save');
  await screen.findByText('Text file saved');
  expect(files.savedFiles).toEqual([
    {
      name: 'journal-experience-2027-01-08.txt',
      mimeType: 'text/plain',
      content: expect.stringMatching(/^\uFEFFEvening\n.*\nToo much coffee\.\n$/s),
    },
  ]);
});
