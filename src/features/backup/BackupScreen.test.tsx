import { screen } from '@testing-library/react-native';
import { createFakeFiles } from '../../../dev/services/fakeFiles';
import { createFakeLocale, GERMAN_SETTINGS } from '../../../dev/services/fakeLocale';
import { buildExperience, buildMoodEntry } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

const JOURNAL = {
  experiences: [
    buildExperience({ title: 'Late shift', ingestions: [{ dose: 62.5 }] }),
    buildExperience({
      ingestions: [{ substance: 'Melatonin', time: '2026-03-14T22:00:00+01:00' }],
    }),
  ],
  moodEntries: [buildMoodEntry({ date: '2027-01-08' }), buildMoodEntry({ date: '2026-03-14' })],
};

async function openFromBackup(buttonName, serviceOverrides) {
  const services = await renderApp(JOURNAL, serviceOverrides);
  await openTab('Settings');
  await pressButton(/^Back up and export/);
  await pressButton(buttonName);
  return services;
}

describe('backup', () => {
  async function submitPassphrases(passphrase, repeatedPassphrase) {
    const services = await openFromBackup('Create backup');
    await enterText('Passphrase', passphrase);
    await enterText('Repeat passphrase', repeatedPassphrase);
    await pressButton('Save backup');
    return services;
  }

  async function saveUnencrypted(serviceOverrides) {
    const services = await openFromBackup('Create backup', serviceOverrides);
    await pressControl('switch', 'Encrypt backup');
    await pressButton('Save unencrypted backup');
    return services;
  }

  test('is encrypted by default', async () => {
    const { files } = await submitPassphrases('twelve chars', 'twelve chars');
    await screen.findByText('Backup saved');
    expect(JSON.parse(files.savedFiles[0].content)).toHaveProperty('encryptedJournal');
  });

  test('rejects a passphrase of 11 characters', async () => {
    await submitPassphrases('eleven char', 'eleven char');
    expect(await screen.findByText('Use at least 12 characters')).toBeVisible();
  });

  test('rejects passphrases that differ', async () => {
    await submitPassphrases('twelve chars', 'twelve charz');
    expect(await screen.findByText('The passphrases don’t match')).toBeVisible();
  });

  test('is plain JSON when encryption is switched off', async () => {
    const { files } = await saveUnencrypted();
    await screen.findByText('Backup saved');
    expect(files.savedFiles).toMatchObject([
      { name: 'journal-backup-2027-01-08.json', content: expect.stringContaining('Late shift') },
    ]);
  });

  test('shows its time once it is saved', async () => {
    await saveUnencrypted();
    expect(await screen.findByText('Backed up just now')).toBeVisible();
  });

  test('shows an error when the file cannot be written', async () => {
    const saveFile = () => Promise.reject(new Error('Disk full'));
    await saveUnencrypted({ files: { ...createFakeFiles(), saveFile } });
    const [notice] = await screen.findAllByRole('alert');
    expect(notice).toHaveTextContent(/^Couldn’t save/);
  });
});

describe('CSV export', () => {
  async function exportText(services, countText) {
    await pressButton(`Export ${countText}`);
    await screen.findByText(`Exported ${countText}`);
    return services.files.savedFiles[0].content;
  }

  test('leaves titles out by default', async () => {
    const services = await openFromBackup(/^Export ingestions/);
    expect(await exportText(services, '2 ingestions')).not.toContain('Late shift');
  });

  test('includes titles on request', async () => {
    const services = await openFromBackup(/^Export ingestions/);
    await pressControl('switch', 'Titles and notes');
    expect(await exportText(services, '2 ingestions')).toContain('Late shift');
  });

  test('leaves out a substance that is not chosen', async () => {
    const services = await openFromBackup(/^Export ingestions/);
    await pressButton('Substances, All');
    await pressControl('checkbox', 'Melatonin');
    await pressButton('Done');
    expect(await exportText(services, '1 ingestion')).not.toContain('Melatonin');
  });

  test('counts a substance’s ingestions in the chosen dates', async () => {
    await openFromBackup(/^Export ingestions/);
    await pressControl('radio', '30 days');
    await pressButton('Substances, All');
    expect(await screen.findByRole('checkbox', { name: 'Melatonin' })).toHaveTextContent(
      /None in these dates/,
    );
  });

  test('ends on the picked date', async () => {
    const services = await openFromBackup(/^Export ingestions/);
    services.datePicker.queueDate('2026-03-14');
    await pressButton('To, Jan 8, 2027');
    expect(await exportText(services, '1 ingestion')).not.toContain('Caffeine');
  });

  test('follows the phone’s decimal comma', async () => {
    const locale = createFakeLocale(GERMAN_SETTINGS);
    const services = await openFromBackup(/^Export ingestions/, { locale });
    expect(await exportText(services, '2 ingestions')).toContain('"Caffeine";"62,5"');
  });

  test('writes only the moods of the chosen period', async () => {
    const services = await openFromBackup(/^Export moods/);
    await pressControl('radio', '30 days');
    expect(await exportText(services, '1 mood entry')).not.toContain('2026-03-14');
  });
});
