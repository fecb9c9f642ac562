import { screen } from '@testing-library/react-native';
import { buildExperience, buildMoodEntry } from './builders';
import { toFileBytes } from './fixtures/importFiles';
import { launchApp, renderApp } from './renderApp';
import { readStoredJournal } from './storeServices';
import { enterText, openTab, pressButton, pressControl } from './userActions';

function buildExperienceAt(title, time) {
  return buildExperience({ title, ingestions: [{ substance: 'Caffeine', dose: 100, time }] });
}

async function searchPicker(query) {
  await pressButton('Log an experience');
  await pressButton('Add ingestion');
  await enterText('Search substances', query);
}

async function addOralCaffeine(doseText) {
  await searchPicker('Caffeine');
  await pressButton(/^Caffeine/);
  await pressButton('Route, Oral');
  await pressControl('radio', 'Oral');
  await enterText('Dose', doseText);
  await pressButton('Add');
}

async function pickImportFile({ files }, content) {
  files.queueFile({ name: 'history.json', bytes: toFileBytes(content) });
  await openTab('Settings');
  await pressButton('Import history');
  await pressButton('Choose file');
}

describe('1. a fresh install', () => {
  test('keeps Continue disabled with one checkbox checked', async () => {
    await launchApp();
    await pressControl('checkbox', 'I am an adult');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('opens the empty Journal with both checkboxes checked', async () => {
    await launchApp();
    await pressControl('checkbox', 'I am an adult');
    await pressControl('checkbox', 'I understand');
    await pressButton('Continue');
    expect(await screen.findByText('No experiences yet')).toBeVisible();
  });
});

describe('2. a reference substance logged now', () => {
  beforeEach(async () => {
    await renderApp();
    await addOralCaffeine('10');
    await pressButton('Save');
  });

  test('has a curve and a now line on the detail', async () => {
    expect(
      await screen.findByRole('img', { name: /Caffeine: 1 curve\. Now line at 9:41 PM/ }),
    ).toBeVisible();
  });

  test('has an active badge in the list', async () => {
    await openTab('Journal');
    await screen.findByRole('button', { name: 'Substance library' });
    expect(screen.getByText('Active')).toBeVisible();
  });
});

test('3. a custom substance reads "no timeline data" and has no curve', async () => {
  await renderApp();
  await searchPicker('Chamomile');
  await pressButton(/Not in reference — add as custom/);
  await pressButton('Add substance');
  await pressButton('Add');
  await pressButton('Save');
  expect(await screen.findByText('no timeline data')).toBeVisible();
  expect(screen.queryByRole('img', { name: /Timeline chart/ })).toBeNull();
});

test('4. a dose of 0 is blocked with a message', async () => {
  await renderApp();
  await addOralCaffeine('0');
  expect(await screen.findByRole('alert')).toHaveTextContent('Dose must be greater than 0');
});

test('5. the streak reads 3 days after 3 calendar days', async () => {
  await renderApp({ experiences: [buildExperienceAt('Evening', '2027-01-05T23:00:00+01:00')] });
  expect(await screen.findByText('3 days')).toBeVisible();
});

test('6. an excluded substance leaves the start prompt', async () => {
  await renderApp({ experiences: [buildExperienceAt('Evening', '2027-01-05T08:00:00+01:00')] });
  await openTab('Settings');
  await pressButton(/^Streak exclusions/);
  await pressControl('checkbox', 'Caffeine');
  await openTab('Journal');
  expect(await screen.findByText('Log an experience to start tracking')).toBeVisible();
});

test('7. a second mood for today replaces the first after a prompt', async () => {
  const services = await renderApp({
    moodEntries: [buildMoodEntry({ date: '2027-01-08', mood: 2 })],
  });
  await openTab('Mood');
  await pressButton('Good');
  await pressButton('Save');
  await pressButton('Replace');
  expect((await readStoredJournal(services)).moodEntries).toMatchObject([
    { date: '2027-01-08', mood: 4 },
  ]);
});

describe('8. Calendar marks and lists an experience', () => {
  beforeEach(async () => {
    await renderApp({
      experiences: [
        buildExperienceAt('Film night', '2027-01-02T20:15:00+01:00'),
        buildExperienceAt('Concert', '2026-12-19T21:30:00+01:00'),
      ],
    });
    await openTab('Calendar');
  });

  test('in this month', async () => {
    await pressButton('Saturday, January 2, 2027, 1 experience');
    expect(screen.getByText('Film night')).toBeVisible();
  });

  test('in another month', async () => {
    await pressButton('Previous month');
    await pressButton('Saturday, December 19, 2026, 1 experience');
    expect(screen.getByText('Concert')).toBeVisible();
  });
});

describe('9. a file with 2 experiences, one a duplicate', () => {
  const CAFFEINE = { substance: 'Caffeine', route: 'oral', dose: 100, unit: 'mg' };

  beforeEach(async () => {
    const services = await renderApp({
      experiences: [buildExperienceAt('Stored', '2027-01-02T08:00:00+01:00')],
    });
    await pickImportFile(services, {
      version: 1,
      experiences: [
        { title: 'Duplicate', ingestions: [{ ...CAFFEINE, time: '2027-01-02T08:00:00+01:00' }] },
        { title: 'New', ingestions: [{ ...CAFFEINE, time: '2027-01-03T08:00:00+01:00' }] },
      ],
    });
  });

  test('previews 1 new and 1 skipped', async () => {
    expect(await screen.findByLabelText('Experiences, 1')).toBeVisible();
    expect(screen.getByLabelText('Duplicate experience, 1')).toBeVisible();
  });

  test('adds 1 to the Journal', async () => {
    await pressButton('Import 1 experience');
    await screen.findByText('Added 1 experience and 1 ingestion');
    await openTab('Journal');
    expect(screen.getByText('New')).toBeVisible();
    expect(screen.queryByText('Duplicate')).toBeNull();
  });
});

test('10. malformed JSON shows an error and changes nothing', async () => {
  const services = await renderApp({ experiences: [buildExperience()] });
  const journalBefore = await readStoredJournal(services);
  await pickImportFile(services, '{"version": 1, "experiences": [');
  expect(await screen.findByRole('alert')).toHaveTextContent(/file/);
  expect(await readStoredJournal(services)).toEqual(journalBefore);
});

test('11. deleting all data returns to the age gate with an empty journal', async () => {
  const services = await renderApp({
    experiences: [buildExperience()],
    moodEntries: [buildMoodEntry()],
  });
  await openTab('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  expect(await screen.findByRole('checkbox', { name: 'I am an adult' })).not.toBeChecked();
  expect(await readStoredJournal(services)).toMatchObject({ experiences: [], moodEntries: [] });
});

describe('12. without a network', () => {
  const requestNetwork = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeAll(() => {
    Object.assign(globalThis, {
      fetch: requestNetwork,
      XMLHttpRequest: requestNetwork,
      WebSocket: requestNetwork,
    });
  });

  test.each([
    ['Journal', 'Sober streak'],
    ['Mood', 'Last 14 days'],
    ['Calendar', 'January 2027'],
    ['Stats', 'Use by weekday'],
    ['Settings', 'Import history'],
  ])('the %s tab works', async (tabTitle, expectedText) => {
    await renderApp({ experiences: [buildExperience()], moodEntries: [buildMoodEntry()] });
    await openTab(tabTitle);
    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});
