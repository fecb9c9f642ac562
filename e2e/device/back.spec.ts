import { by, device, element, expect } from 'detox';
import {
  describeOn,
  enterText,
  findByText,
  findInput,
  launchScenario,
  tapLabel,
  tapText,
} from './deviceActions';

/** Closes the keyboard again, since it would take the first Back. */
async function editTitle() {
  await tapText('Film night');
  await tapLabel('Edit experience');
  await enterText('Title (optional)', 'Cinema');
  await (await findInput('Title (optional)')).tapReturnKey();
}

beforeEach(() => launchScenario('oneExperienceAndMood'));

describeOn('android')('Back', () => {
  test('returns from a screen', async () => {
    await tapText('Film night');
    await findByText('Write about it');
    await device.pressBack();
    await expect(await findByText('Sober streak')).toBeVisible();
  });

  test('closes a sheet, and not the screen under it', async () => {
    await tapText('Film night');
    await tapLabel('More actions');
    await findByText('Save as text file');
    await device.pressBack();
    await expect(element(by.text('Save as text file'))).not.toExist();
    await expect(element(by.text('Write about it'))).toBeVisible();
  });

  test('returns from a sheet’s inner page to its form', async () => {
    await tapLabel(/Log Caffeine.*/);
    await tapLabel('Unit, mg');
    await findByText('Add custom unit');
    await device.pressBack();
    await expect(await findInput('Dose')).toBeVisible();
  });

  test('asks before it discards a sheet’s changes', async () => {
    await tapLabel(/Log Caffeine.*/);
    await tapText('100 mg');
    await device.pressBack();
    await expect(await findByText('Discard changes?')).toBeVisible();
  });

  test('asks before it discards a screen’s changes', async () => {
    await editTitle();
    await device.pressBack();
    await expect(await findByText('Discard changes?')).toBeVisible();
  });
});

describeOn('ios')('a swipe from the left edge', () => {
  function swipeBack() {
    return element(by.type('RNSScreenStackView')).swipe('right', 'fast', 0.9, 0.01, 0.5);
  }

  test('returns from a screen', async () => {
    await tapText('Film night');
    await findByText('Write about it');
    await swipeBack();
    await expect(await findByText('Sober streak')).toBeVisible();
  });

  test('asks before it discards a screen’s changes', async () => {
    await editTitle();
    await swipeBack();
    await expect(await findByText('Discard changes?')).toBeVisible();
  });
});
