import { by, element, expect } from 'detox';
import {
  enterText,
  findByLabel,
  findByText,
  launchScenario,
  openTab,
  scrollAndTapText,
  tapLabel,
  tapText,
} from './deviceActions';

async function passGate() {
  await tapText('I am an adult');
  await tapText('I understand');
  await tapText('Continue');
}

async function searchPicker(query) {
  await tapText('Log an experience');
  await tapText('Add ingestion');
  await enterText('Search substances', query);
}

async function addOralCaffeine(doseText) {
  await searchPicker('Caffeine');
  await tapLabel('Caffeine, Stimulant');
  await enterText('Dose', doseText);
  await tapText('Add');
}

async function pickImportFile() {
  await openTab('Settings');
  await scrollAndTapText('Import history');
  await tapText('Choose file');
}

describe('1. a fresh install', () => {
  beforeEach(() => launchScenario('freshInstall'));

  test('ignores Continue with one checkbox checked', async () => {
    await tapText('I am an adult');
    await tapText('Continue');
    await expect(element(by.text('I understand'))).toBeVisible();
  });

  test('opens the empty Journal with both checkboxes checked', async () => {
    await passGate();
    await expect(await findByText('No experiences yet')).toBeVisible();
  });
});

describe('2. a reference substance logged now', () => {
  beforeEach(async () => {
    await launchScenario('emptyJournal');
    await addOralCaffeine('10');
    await tapText('Save');
  });

  test('has a curve and a now line on the detail', async () => {
    await expect(await findByLabel(/.*Caffeine: 1 curve\. Now line at 9:41 PM.*/)).toBeVisible();
  });

  test('has an active badge in the list', async () => {
    await findByText('Write about it');
    await openTab('Journal');
    await expect(await findByText('Active')).toBeVisible();
  });
});

test('3. a custom substance reads "no timeline data" and has no curve', async () => {
  await launchScenario('emptyJournal');
  await searchPicker('Chamomile');
  await tapText('Not in reference — add as custom');
  await tapText('Add substance');
  await tapText('Add');
  await tapText('Save');
  await expect(await findByText('no timeline data')).toBeVisible();
  await expect(element(by.label(/Timeline chart.*/))).not.toExist();
});

test('4. a dose of 0 is blocked with a message', async () => {
  await launchScenario('emptyJournal');
  await addOralCaffeine('0');
  await expect(await findByText('Dose must be greater than 0')).toBeVisible();
});

test('5. the streak reads 3 days after 3 calendar days', async () => {
  await launchScenario('oneExperienceAndMood');
  await expect(await findByText('3 days')).toBeVisible();
});

test('6. an excluded substance leaves the start prompt', async () => {
  await launchScenario('oneExperienceAndMood');
  await openTab('Settings');
  await tapText('Streak exclusions');
  await tapText('Caffeine');
  await openTab('Journal');
  await expect(await findByText('Log an experience to start tracking')).toBeVisible();
});

test('7. a second mood for today replaces the first after a prompt', async () => {
  await launchScenario('oneExperienceAndMood');
  await openTab('Mood');
  await tapText('Good');
  await tapText('Save');
  await tapText('Replace');
  await expect(await findByLabel('Good mood, Friday, January 8, 2027')).toExist();
  await expect(element(by.label('Low mood, Friday, January 8, 2027'))).not.toExist();
});

describe('8. Calendar marks and lists an experience', () => {
  beforeEach(async () => {
    await launchScenario('twoMonths');
    await openTab('Calendar');
  });

  test('in this month', async () => {
    await tapLabel('Tuesday, January 5, 2027, 1 experience');
    await expect(await findByText('Film night')).toBeVisible();
  });

  test('in another month', async () => {
    await tapLabel('Previous month');
    await tapLabel('Saturday, December 19, 2026, 1 experience');
    await expect(await findByText('Concert')).toBeVisible();
  });
});

describe('9. a file with 2 experiences, one a duplicate', () => {
  beforeEach(async () => {
    await launchScenario('fileWithDuplicate');
    await pickImportFile();
  });

  test('previews 1 new and 1 skipped', async () => {
    await expect(await findByLabel('Experiences, 1')).toBeVisible();
    await expect(element(by.label('Duplicate experience, 1'))).toBeVisible();
  });

  test('adds 1 to the Journal', async () => {
    await tapText('Import 1 experience');
    await findByText('Added 1 experience and 1 ingestion');
    await openTab('Journal');
    await expect(await findByText('Concert')).toExist();
    await expect(element(by.text('Duplicate'))).not.toExist();
  });
});

describe('10. malformed JSON', () => {
  beforeEach(async () => {
    await launchScenario('malformedFile');
    await pickImportFile();
  });

  test('shows an error', async () => {
    await expect(await findByLabel(/.*isn’t valid JSON.*/)).toBeVisible();
  });

  test('leaves the experience count unchanged', async () => {
    await openTab('Stats');
    await expect(await findByLabel(/Use: .* 1 experience\..*/)).toExist();
  });
});

describe('11. deleting all data', () => {
  beforeEach(async () => {
    await launchScenario('oneExperienceAndMood');
    await openTab('Settings');
    await scrollAndTapText('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    await tapText('Delete everything');
  });

  test('returns to the age gate', async () => {
    await expect(await findByText('I am an adult')).toBeVisible();
  });

  test.each([
    ['Journal', 'No experiences yet'],
    ['Mood', 'No mood entries'],
  ])('empties the %s list', async (tabTitle, expectedText) => {
    await passGate();
    await openTab(tabTitle);
    await expect(await findByText(expectedText)).toBeVisible();
  });
});

describe('12. without a network', () => {
  test.each([
    ['Journal', 'Sober streak'],
    ['Mood', 'Last 14 days'],
    ['Calendar', 'January 2027'],
    ['Stats', 'By substance'],
    ['Settings', 'App lock'],
  ])('the %s tab works', async (tabTitle, expectedText) => {
    await launchScenario('offline');
    await openTab(tabTitle);
    await expect(await findByText(expectedText)).toBeVisible();
  });
});
