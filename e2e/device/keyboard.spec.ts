// Each test types into a form and submits it with the keyboard open.
import assert from 'node:assert';
import { expect } from 'detox';
import {
  enterText,
  findByLabel,
  findByText,
  findInput,
  launchScenario,
  openTab,
  pickSubstance,
  scrollAndTapText,
  scrollToInput,
  tapLabel,
  tapText,
} from './deviceActions';

/**
 * On Android, Detox counts a view under the keyboard as visible. The tap shows that the button is
 * above the keyboard, and the frames show that the field starts above the button.
 */
async function typeAndSubmit(fieldLabel, text, buttonText) {
  await enterText(fieldLabel, text);
  const input = await findInput(fieldLabel);
  const button = await findByText(buttonText);
  await expect(input).toBeFocused();
  const { frame: inputFrame } = await input.getAttributes();
  const { frame: buttonFrame } = await button.getAttributes();
  assert(inputFrame.y < buttonFrame.y, `Field "${fieldLabel}" starts below button "${buttonText}"`);
  await button.tap();
}

async function openReference(name) {
  await tapLabel('Substance library');
  await enterText('Name, brand or street name', name);
  await tapLabel(new RegExp(`${name}, .*`));
}

describe('with one experience and one mood entry', () => {
  beforeEach(() => launchScenario('oneExperienceAndMood'));

  test('the dose of an ingestion can be submitted', async () => {
    await tapLabel(/Log Caffeine.*/);
    await typeAndSubmit('Dose', '80', 'Add to daily log');
    await expect(await findByText('Undo')).toBeVisible();
  });

  test('the note of an ingestion can be submitted', async () => {
    await tapLabel(/Log Caffeine.*/);
    await scrollToInput('Note');
    await typeAndSubmit('Note', 'Espresso', 'Add to daily log');
    await expect(await findByText('Undo')).toBeVisible();
  });

  test('a custom unit can be submitted', async () => {
    await tapLabel(/Log Caffeine.*/);
    await tapLabel('Unit, mg');
    await tapText('Add custom unit');
    await enterText('Name', 'mug');
    await typeAndSubmit('Amount in one', '120', 'Save unit');
    await expect(await findByLabel(/Unit, mug.*/)).toBeVisible();
  });

  test('the experience editor can be submitted', async () => {
    await tapText('Film night');
    await tapLabel('Edit experience');
    await scrollToInput('Notes');
    await typeAndSubmit('Notes', 'Could not sleep.', 'Save');
    await expect(await findByText('Write about it')).toExist();
  });

  test('a timed note can be submitted', async () => {
    await tapText('Film night');
    await tapLabel('Add note');
    await typeAndSubmit('Note', 'Restless.', 'Save note');
    await expect(await findByLabel(/Note at .*/)).toExist();
  });

  test('the writing editor can be submitted', async () => {
    await tapText('Film night');
    await scrollAndTapText('Write about it');
    await typeAndSubmit('Notes', 'Could not sleep.', 'Save');
    await expect(await findByText('Write about it')).toExist();
  });

  test('a mood entry can be submitted', async () => {
    await openTab('Mood');
    await tapText('Good');
    await scrollToInput('Note');
    await typeAndSubmit('Note', 'A long walk.', 'Save');
    await expect(await findByText('Replace entry?')).toBeVisible();
  });

  test('a pin can be submitted', async () => {
    await tapText('Pin an entry');
    await tapText('New pin or set');
    await tapLabel(/Add Caffeine.*/);
    await typeAndSubmit('Name (optional)', 'Coffee', 'Save pin');
    await expect(await findByText('On Journal')).toBeVisible();
  });

  test('a goal can be submitted', async () => {
    await tapText('Sober streak');
    await scrollAndTapText('Goals');
    await tapText('Choose a substance');
    await pickSubstance('Alcohol');
    await tapText('Daily limit');
    await typeAndSubmit('Your limit per day', '2', 'Save goal');
    await expect(await findByText('Goal saved')).toBeVisible();
  });

  test('a custom substance can be submitted', async () => {
    await openTab('Settings');
    await scrollAndTapText('Custom substances');
    await tapText('Add custom substance');
    await enterText('Name', 'Chamomile');
    await (await findInput('Name')).tapReturnKey();
    await scrollToInput('Shortest');
    await enterText('Shortest', '1');
    await typeAndSubmit('Longest', '2', 'Save');
    await expect(await findByText('1 substance')).toBeVisible();
  });

  test('an own name can be submitted', async () => {
    await openReference('Metformin');
    await scrollAndTapText('Name');
    await typeAndSubmit('Name', 'Lunch tablet', 'Save');
    await expect(await findByLabel('Name, Lunch tablet')).toExist();
  });

  test('an own duration can be submitted', async () => {
    await openReference('Metformin');
    await scrollAndTapText('Add your own duration');
    await enterText('Shortest', '8');
    await typeAndSubmit('Longest', '12', 'Save');
    await expect(await findByText('Duration saved')).toExist();
  });

  test('a backup’s passphrase can be submitted', async () => {
    await openTab('Settings');
    await scrollAndTapText('Back up and export');
    await tapText('Create backup');
    await enterText('Passphrase', 'correct horse battery');
    await typeAndSubmit('Repeat passphrase', 'correct horse battery', 'Save backup');
    await expect(await findByText('Backed up just now')).toBeVisible();
  });

  test('the confirmation of a deletion can be submitted', async () => {
    await openTab('Settings');
    await scrollAndTapText('Delete all data');
    await typeAndSubmit('Type DELETE to confirm', 'DELETE', 'Delete everything');
    await expect(await findByText('I am an adult')).toBeVisible();
  });
});

test('the passphrase of a restore can be submitted', async () => {
  await launchScenario('encryptedFile');
  await openTab('Settings');
  await scrollAndTapText('Import history');
  await tapText('Choose file');
  await typeAndSubmit('Passphrase', 'café lantern river', 'Unlock backup');
  await expect(await findByText('Will be added')).toBeVisible();
});

test('the spelling of a name for the PDF can be submitted', async () => {
  await launchScenario('unprintableName');
  await openTab('Stats');
  await tapLabel('Summary as a PDF');
  await tapText('Save unencrypted PDF');
  await typeAndSubmit('葛根湯', 'Kakkonto', 'Save with these changes');
  await expect(await findByText('Summary saved')).toBeVisible();
});
