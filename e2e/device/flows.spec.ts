import { by, device, element, expect } from 'detox';
import {
  enterText,
  findByLabel,
  findByText,
  launchScenario,
  openTab,
  pickSubstance,
  relaunchApp,
  scrollAndTapText,
  tapLabel,
  tapText,
} from './deviceActions';

describe('a quick entry of an everyday substance', () => {
  beforeEach(async () => {
    await launchScenario('emptyJournal');
    await tapText('Log a single dose');
    await pickSubstance('Caffeine');
    await enterText('Dose', '80');
    await tapText('Add to daily log');
    await findByText('Undo');
  });

  test('is in the daily log after a relaunch', async () => {
    await relaunchApp();
    await expect(await findByLabel(/Daily log, Friday, January 8.*80 mg.*/)).toBeVisible();
  });

  test('has a curve in the daily log', async () => {
    await tapLabel(/Daily log, .*/);
    await expect(await findByLabel(/Timeline chart.*Caffeine: 1 curve.*/)).toBeVisible();
  });
});

describe('a pin', () => {
  beforeEach(() => launchScenario('twoPins'));

  test('logs with one tap', async () => {
    await tapText('Vape');
    await expect(await findByLabel('Log Vape, 5 puffs, Logged 9:41 PM')).toBeVisible();
  });

  test('can be undone', async () => {
    await tapText('Vape');
    await tapText('Undo');
    await expect(await findByLabel('Log Vape, 5 puffs, Not logged today')).toBeVisible();
  });

  test('asks before it logs a medication again', async () => {
    await tapText('Morning');
    await findByText('Undo');
    await tapText('Morning');
    await expect(await findByText('Already logged today')).toBeVisible();
  });

  test('opens the sheet on a long press', async () => {
    await (await findByText('Vape')).longPress();
    await expect(await findByText('Add to daily log')).toBeVisible();
  });
});

test('a drink is logged by its glass and counted in standard drinks', async () => {
  await launchScenario('emptyJournal');
  await tapText('Log a single dose');
  await tapText('Alcohol');
  await tapText('Beer');
  await tapText('Save as new experience');
  await findByText('Undo');
  await openTab('Stats');
  await expect(await findByText('1 drink on 1 day')).toExist();
});

test('a weekly limit is shown on Journal', async () => {
  await launchScenario('emptyJournal');
  await tapText('Set a goal');
  await tapText('Choose a substance');
  await pickSubstance('Alcohol');
  await tapText('Weekly limit');
  await enterText('Your limit per week', '3');
  await tapText('Save goal');
  await findByText('Goal saved');
  await openTab('Journal');
  await expect(await findByText('Your limit is 3')).toBeVisible();
});

test('the combination check names a dangerous pair', async () => {
  await launchScenario('emptyJournal');
  await tapLabel('Substance library');
  await tapText('Check a combination');
  for (const name of ['Tramadol', 'Alcohol']) {
    await tapText('Add a substance');
    await pickSubstance(name);
  }
  await expect(await findByText('Dangerous: Alcohol + Tramadol')).toBeVisible();
});

describe('the helper screen', () => {
  beforeEach(async () => {
    await launchScenario('runningCombination');
    await scrollAndTapText('Show to a helper');
  });

  test('opens on the serious notice', async () => {
    await expect(await findByText('Dangerous: Alcohol + Alprazolam')).toBeVisible();
  });

  test('hides the tab bar', async () => {
    await findByText('What I took');
    await expect(element(by.id('JournalTab'))).not.toBeVisible();
  });
});

describe('writing about an experience', () => {
  beforeEach(async () => {
    await launchScenario('oneExperienceAndMood');
    await tapText('Film night');
    await scrollAndTapText('Write about it');
  });

  test('saves an inserted timeline in the notes', async () => {
    await tapText('Insert all');
    await tapText('Save');
    await findByText('Write about it');
    await expect(await findByText(/T\+0:00.*Caffeine.*/s)).toExist();
  });

  test('keeps a draft when the app is killed in the background', async () => {
    await enterText('Notes', 'Could not sleep.');
    await device.sendToHome();
    await relaunchApp();
    await expect(await findByText('Unsaved writing')).toBeVisible();
  });
});

test('a summary is made as a PDF', async () => {
  await launchScenario('runningCombination');
  await openTab('Stats');
  await tapLabel('Summary as a PDF');
  await tapText('Save unencrypted PDF');
  await expect(await findByText('Summary saved')).toBeVisible();
});
