import { expect } from '@playwright/test';
import { buildExperience, buildMoodEntry } from '../../../test/builders';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

async function openCalendar(app, journal = {}) {
  await app.openJournal(journal);
  await app.openTab('Calendar');
}

async function openSampleCalendar(app) {
  await app.openSample();
  await app.openTab('Calendar');
}

/** Drags from a day in the middle of the grid. */
async function dragGrid({ page, getControl }, deltaX, deltaY) {
  const { x, y, width, height } = await getControl('button', /January 13, 2027/).boundingBox();
  const startX = x + width / 2;
  const startY = y + height / 2;
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + deltaX, startY + deltaY, { steps: 10 });
  await page.mouse.up();
}

test('a swipe to the left shows the next month', async ({ app }) => {
  await openCalendar(app);
  await dragGrid(app, -140, 0);
  await expect(app.getText('Monday, February 1')).toBeVisible();
});

test('a swipe to the right shows the previous month', async ({ app }) => {
  await openCalendar(app);
  await dragGrid(app, 140, 0);
  await expect(app.getText('Tuesday, December 1')).toBeVisible();
});

test('a mostly vertical drag keeps the month', async ({ app }) => {
  await openCalendar(app);
  await dragGrid(app, -80, 160);
  await app.pressButton(/January 5, 2027/);
  await expect(app.getText('Tuesday, January 5')).toBeVisible();
});

testScreen('calendar-empty', async (app) => {
  await openCalendar(app);
  return app.getControl('button', 'Add experience');
});

testScreen('calendar-month', async (app) => {
  await openSampleCalendar(app);
  await app.pressButton('Previous month');
  await app.pressButton(/^Saturday, December 12/);
  return app.getControl('button', 'Previous month');
});

testScreen('calendar-overfull', async (app) => {
  const substances = ['Caffeine', 'Alcohol', 'Nicotine', 'Cannabis', 'Melatonin'];
  await openCalendar(app, {
    moodEntries: [buildMoodEntry({ mood: 1, tags: ['work', 'tired'] })],
    experiences: [
      buildExperience({
        title: 'A long evening that began at the office and ended on the last train to the coast',
        ingestions: substances.map((substance) => ({ substance })),
      }),
    ],
  });
  return app.getControl('button', 'Previous month');
});

testScreen('calendar-future-day', async (app) => {
  await openCalendar(app);
  await app.pressButton('Next month');
  return app.getText('This day is in the future.');
});

testScreen('calendar-year-mood', async (app) => {
  await openSampleCalendar(app);
  await app.pressControl('radio', 'Year');
  await app.pressButton('Previous year');
  return app.getControl('button', 'Previous year');
});

testScreen('calendar-year-use', async (app) => {
  await openSampleCalendar(app);
  await app.pressControl('radio', 'Year');
  await app.pressControl('radio', 'Use');
  await app.pressButton('Previous year');
  return app.getControl('button', 'Previous year');
});

testScreen('calendar-year-empty', async (app) => {
  await openCalendar(app);
  await app.pressControl('radio', 'Year');
  return app.getControl('button', 'Previous year');
});
