import { screen } from '@testing-library/react-native';
import { failWrites } from '../../../dev/services/fakeStorage';
import { buildMoodEntry } from '../../../test/builders';
import { FIXTURE_PASSPHRASE, readBackupFixture } from '../../../test/fixtures/backupFiles';
import { buildJournalFile, toFileBytes } from '../../../test/fixtures/importFiles';
import { renderApp } from '../../../test/renderApp';
import {
  readStoredExperiences,
  readStoredIngestions,
  readStoredJournal,
} from '../../../test/storeServices';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

const JOURNAL_FILE = buildJournalFile([
  { ingestions: [{}, { substanceName: 'Chamomile' }, { consumerName: 'Sam' }] },
]);
const DAYLIO_FILE = 'full_date,mood,activities\n2026-12-02,sleepy,\n2026-12-01,good,\n';

async function chooseFile(content, journal = {}) {
  const services = await renderApp(journal);
  if (content !== null) {
    services.files.queueFile({ name: 'export.json', bytes: toFileBytes(content) });
  }
  await openTab('Settings');
  await pressButton('Import history');
  await pressButton('Choose file');
  return services;
}

test('shows no error when the picker is canceled', async () => {
  await chooseFile(null);
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('the preview', () => {
  test('shows the file name and its dates', async () => {
    await chooseFile(JOURNAL_FILE);
    expect(await screen.findByText('export.json Jun 2026')).toBeVisible();
  });

  test('counts the new records', async () => {
    await chooseFile(JOURNAL_FILE);
    expect(await screen.findByLabelText('Ingestions, 2')).toBeVisible();
  });

  test('counts the skipped records by reason', async () => {
    await chooseFile(JOURNAL_FILE);
    expect(await screen.findByLabelText('Dose taken by someone else, 1')).toBeVisible();
  });

  test('names an unknown substance', async () => {
    await chooseFile(JOURNAL_FILE);
    expect(await screen.findByText('Chamomile')).toBeVisible();
  });

  test('shows an empty state when nothing is new', async () => {
    const file = { version: 1, moods: [{ date: '2027-01-08', mood: 5 }] };
    await chooseFile(file, { moodEntries: [buildMoodEntry({ date: '2027-01-08' })] });
    expect(await screen.findByText('Nothing new to add')).toBeVisible();
  });
});

describe('confirming', () => {
  test('reports the counts in a toast', async () => {
    await chooseFile(JOURNAL_FILE);
    await pressButton('Import 1 experience');
    expect(await screen.findByText('Added 1 experience and 2 ingestions')).toBeOnTheScreen();
  });

  test('can be retried after a failed write', async () => {
    const services = await chooseFile(JOURNAL_FILE);
    services.storage.setInterceptor(failWrites);
    await pressButton('Import 1 experience');
    await screen.findAllByText(/Nothing was imported/);
    services.storage.setInterceptor(null);
    await pressButton('Import 1 experience');
    expect(await readStoredExperiences(services)).toHaveLength(1);
  });
});

describe('an unknown mood label', () => {
  test('is imported with the chosen level', async () => {
    const services = await chooseFile(DAYLIO_FILE);
    await pressControl('radio', 'Low');
    await pressButton('Continue');
    await pressButton('Import 2 mood entries');
    const { moodEntries } = await readStoredJournal(services);
    expect(moodEntries[0]).toMatchObject({ date: '2026-12-02', mood: 2 });
  });

  test('does not lose its chosen level without confirmation', async () => {
    await chooseFile(DAYLIO_FILE);
    await pressControl('radio', 'Low');
    await pressButton('Continue');
    await screen.findByText('Will be added');
    await openTab('Settings');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('closes the screen without confirmation once it is imported', async () => {
    await chooseFile(DAYLIO_FILE);
    await pressControl('radio', 'Low');
    await pressButton('Continue');
    await pressButton('Import 2 mood entries');
    expect(await screen.findByRole('button', { name: 'Import history' })).toBeVisible();
  });
});

describe('a spreadsheet', () => {
  async function readImportedIngestions(services) {
    await screen.findByText(/^Added/);
    return readStoredIngestions(services);
  }

  test('is imported with the field that the user gives a column', async () => {
    const services = await chooseFile('2026-03-25,Caffeine,Exam\n');
    await pressButton('Column 3, Note');
    await pressControl('radio', 'Leave out');
    await pressButton('Continue');
    await pressButton('Import 1 experience');
    expect(await readImportedIngestions(services)).toMatchObject([{ note: '' }]);
  });

  test('is imported with an answer that was changed from the preview', async () => {
    const services = await chooseFile('Date,Substance\n1/2/2026,Caffeine\n');
    await pressControl('radio', 'Friday, January 2, 2026');
    await pressButton('Continue');
    await pressButton('Dates, Month first');
    await pressControl('radio', 'Sunday, February 1, 2026');
    await pressButton('Continue');
    await pressButton('Import 1 experience');
    expect(await readImportedIngestions(services)).toMatchObject([
      { time: '2026-02-01T12:00:00+01:00' },
    ]);
  });

  test('is imported with a match that was changed in the preview', async () => {
    const services = await chooseFile('Date,Substance\n2026-03-25,Adderall\n');
    await pressButton('Adderall, Imported as Amphetamine');
    await pressButton('Keep as a custom substance');
    await screen.findByRole('button', { name: /^Adderall, New custom/ });
    await pressButton('Import 1 experience');
    expect(await readImportedIngestions(services)).toMatchObject([
      { substanceRef: { kind: 'custom' } },
    ]);
  });
});

describe('an encrypted backup', () => {
  async function unlockBackup(passphrase, journal) {
    const services = await chooseFile(readBackupFixture('low-work-factor.json'), journal);
    await enterText('Passphrase', passphrase);
    await pressButton('Unlock backup');
    return services;
  }

  test('is restored with its passphrase', async () => {
    const services = await unlockBackup(FIXTURE_PASSPHRASE);
    await pressButton('Restore 1 experience');
    expect(await readStoredJournal(services)).toMatchObject({
      experiences: [{ title: 'Late shift' }],
      settings: { weekStart: 'monday' },
    });
  });

  test('is restored with the version that the user chooses in a conflict', async () => {
    const services = await unlockBackup(FIXTURE_PASSPHRASE, { settings: { weekStart: 'sunday' } });
    await pressButton(/^Conflicts/);
    await pressControl('radio', 'The backup’s');
    await pressButton('Continue');
    await pressButton('Restore these changes');
    expect((await readStoredJournal(services)).settings.weekStart).toBe('monday');
  });

  test('keeps a wrong passphrase in the field, with the reason', async () => {
    await unlockBackup('not the right one');
    expect(await screen.findByText(/^Wrong passphrase/)).toBeVisible();
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue('not the right one');
  });
});

test('the empty Journal offers restoring', async () => {
  await renderApp();
  await pressButton('Restore a backup');
  expect(await screen.findByText('Choose a backup')).toBeVisible();
});
