import { act, screen } from '@testing-library/react-native';
import { buildExperience } from '../../../test/builders';
import { emitAppState } from '../../../test/nativeModules/appState';
import {
  choosePath,
  fileAccessModule,
  listFiles,
  readFile,
  writeFile,
} from '../../../test/nativeModules/files';
import { launchLockedApp, PIN, restartApp } from '../../../test/renderApp';
import { enterPin, openTab, pressButton } from '../../../test/userActions';
import { lifecycle } from '../lifecycle';
import { saveFile } from './saveFile';
import { deleteTemporaryFiles } from './temporaryFiles';

describe('an export from the app, with a PIN', () => {
  const CSV_PATH = 'Download/ingestions.csv';

  let services;
  let resolvePicker;

  /** Returns to the app last, so that the library's copy always precedes the lock. */
  async function confirmPickerAfter(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await act(async () => resolvePicker(CSV_PATH));
    await act(async () => emitAppState('active'));
  }

  beforeEach(async () => {
    choosePath.mockReturnValue(new Promise((resolve) => (resolvePicker = resolve)));
    const files = { saveFile, deleteTemporaryFiles };
    const experiences = [buildExperience({ ingestions: [{ substance: 'Caffeine' }] })];
    services = await launchLockedApp({ experiences }, { files, lifecycle });
    await enterPin(PIN);
    await openTab('Settings');
    await pressButton(/^Back up and export/);
    await pressButton(/^Export ingestions/);
    await pressButton('Export 1 ingestion');
    await act(async () => emitAppState('background'));
  });

  test('is saved after 59 seconds in the picker', async () => {
    await confirmPickerAfter(59_000);

    expect(readFile(CSV_PATH, 'utf8')).toContain('Caffeine');
  });

  test('never reaches the document after 60 seconds, even one that cannot be deleted', async () => {
    jest.spyOn(fileAccessModule, 'unlink').mockRejectedValueOnce(new Error('Failed to unlink'));

    await confirmPickerAfter(60_000);
    await enterPin(PIN);

    expect(readFile(CSV_PATH, 'utf8')).toBe('');
  });

  test('leaves no document after 60 seconds, and says so', async () => {
    await confirmPickerAfter(60_000);
    await enterPin(PIN);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Nothing was saved/);
    expect(listFiles('Download')).toEqual([]);
  });

  test('is reported at the next launch if the process ends in the picker', async () => {
    await restartApp(services);
    await enterPin(PIN);

    expect(await screen.findByText('Saving didn’t finish')).toBeVisible();
    expect(screen.getByText('journal-ingestions-2027-01-08.csv')).toBeVisible();
  });
});

describe('replacing a document', () => {
  const FILE = { name: 'backup.json', mimeType: 'application/json', content: '[1]' };

  test('replaces a shorter one', async () => {
    writeFile('Download/backup.json', '[]');

    await saveFile(FILE);

    expect(readFile('Download/backup.json', 'utf8')).toBe('[1]');
  });

  test('rejects for a longer one, and leaves no mixture of the two', async () => {
    writeFile('Download/backup.json', '[1,2]');

    await expect(saveFile(FILE)).rejects.toThrow('Please save again under a new name');
    expect(listFiles('Download')).toEqual([]);
  });
});
