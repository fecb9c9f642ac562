import { expect } from '@playwright/test';
import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

const LONG_TITLE =
  'A long weekend at the coast with old friends, bad weather and no sleep at all...';
const LONG_NAME_SUBSTANCE = buildCustomSubstance({
  name: 'Herbal sleep mixture from the pharmacy on the corner, strong',
});

const OVERFULL_JOURNAL = {
  customSubstances: [LONG_NAME_SUBSTANCE],
  experiences: ['2027-01-08', '2027-01-02'].map((date) =>
    buildExperience({
      title: LONG_TITLE,
      notes: 'Rain again. '.repeat(834).slice(0, 10_000),
      isFavorite: true,
      rating: 4,
      ingestions: [18, 19, 20].flatMap((hour) =>
        ['Caffeine', 'Alcohol', 'Cannabis', LONG_NAME_SUBSTANCE].map((substance, index) => ({
          substance,
          time: `${date}T${hour}:${index}0:00+01:00`,
        })),
      ),
    }),
  ),
};

async function openEditor(app, journal) {
  await app.openJournal(journal);
  await app.getText('Active').click();
  await app.pressButton('Edit experience');
}

testScreen('journal', async (app) => {
  await app.openSample();
  return app.getText('Sober streak');
});

testScreen('journal-history', async (app) => {
  await app.openSample();
  await app.getText('January 2027').evaluate((title) => title.scrollIntoView());
  return app.getText('December 2026');
});

testScreen('journal-empty', async (app) => {
  await app.openJournal();
  return app.getText('No experiences yet');
});

testScreen('journal-sober-since', async (app) => {
  await app.openJournal({ settings: { soberSince: '2023-06-01' } });
  return app.getText('Sober streak');
});

testScreen('journal-overfull', async (app) => {
  await app.openJournal(OVERFULL_JOURNAL);
  return app.getText('January 2027');
});

testScreen('journal-search', async (app) => {
  await app.openSample();
  await app.pressButton('Search');
  await app.enterText('Title, substance or note', 'coffee');
  return app.getText(/^\d+ experiences and \d+ daily logs$/);
});

testScreen('journal-no-result', async (app) => {
  await app.openSample();
  await app.pressButton('Search');
  await app.enterText('Title, substance or note', 'skiing');
  return app.getText('No results');
});

testScreen('journal-favorites', async (app) => {
  await app.openSample();
  await app.pressButton('Show only favorites');
  return app.getText(/^\d+ favorites$/);
});

testScreen('journal-recovered-draft', async (app) => {
  await app.openJournal();
  await app.pressButton('New experience');
  await app.enterText('Title (optional)', 'Garden party');
  await app.reloadWithDraft('Garden party');
  return app.getText('Unsaved experience');
});

testScreen('editor-deleted', async (app) => {
  await openEditor(app, { experiences: [buildExperience()] });
  await app.openTab('Calendar');
  await app.pressButton(/^Evening/);
  await app.pressButton('Delete experience');
  await app.pressButton('Delete');
  await app.openTab('Journal');
  return app.getText(/^This experience has been deleted/);
});

test('editor: Save scrolls to an invalid field that is out of view', async ({ app }) => {
  await openEditor(app, { experiences: [buildExperience({ ingestions: Array(12).fill({}) })] });
  await app.enterText('Title (optional)', 'a'.repeat(81));
  await app.getText('Ingestions').scrollIntoViewIfNeeded();
  const errorMessage = app.getText('A title can have up to 80 characters');
  await expect(errorMessage).not.toBeInViewport();

  await app.pressButton('Save');

  await expect(errorMessage).toBeInViewport({ ratio: 1 });
});

testScreen('editor-new', async (app) => {
  await app.openJournal();
  await app.pressButton('New experience');
  return app.getText('Ingestions');
});

testScreen('editor-validation', async (app) => {
  await app.openJournal();
  await app.pressButton('New experience');
  await app.enterText('Title (optional)', `${LONG_TITLE}!`);
  await app.pressButton('Save');
  return app.getText('Add at least one ingestion');
});

testScreen('editor-overfull', async (app) => {
  await openEditor(app, OVERFULL_JOURNAL);
  return app.getText('Notes');
});

testScreen('editor-failed-save', async (app) => {
  await openEditor(app, { experiences: [buildExperience({ rating: 3 })] });
  await app.pressControl('radio', '4 of 5');
  await app.setStorageFault('write');
  await app.pressButton('Save');
  return app.page.getByRole('alert').first();
});

testScreen('editor-discard', async (app) => {
  await openEditor(app, { experiences: [buildExperience()] });
  await app.enterText('Notes', 'Quiet.');
  await app.pressButton('Cancel');
  return app.getText('Discard changes?');
});
