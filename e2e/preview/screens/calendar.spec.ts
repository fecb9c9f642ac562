import { expect } from '@playwright/test';
import { buildCustomSubstance, buildExperience, buildMoodEntry } from '../../../test/builders';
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
  const tea = buildCustomSubstance({
    name: 'Homemade chamomile, valerian root and lemon balm evening tea',
  });
  const substances = [
    tea,
    'Caffeine',
    'Alcohol',
    'Nicotine',
    'Cannabis',
    'Melatonin',
    'Ketamine',
    'MDMA',
    'LSD',
  ];
  await openCalendar(app, {
    customSubstances: [tea],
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

testScreen('calendar-continued-and-hidden', async (app) => {
  const buildDrinks = (title, times) =>
    buildExperience({ title, ingestions: times.map((time) => ({ substance: 'Alcohol', time })) });
  await openCalendar(app, {
    experiences: [
      buildDrinks('Night out', ['2027-01-02T21:00:00+01:00', '2027-01-03T00:30:00+01:00']),
      buildDrinks('Birthday', ['2027-01-09T19:00:00+01:00']),
      buildExperience({ ingestions: [{ time: '2027-01-03T10:00:00+01:00' }] }),
    ],
    settings: { streakExcluded: ['reference:caffeine'] },
  });
  await app.pressButton(/^Sunday, January 3,/);
  return app.getControl('button', 'Show 1 entry hidden by the filter');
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

testScreen('calendar-year-selector', async (app) => {
  await openSampleCalendar(app);
  await app.pressControl('radio', 'Year');
  await app.pressButton('2027, choose a year');
  return app.getControl('radio', '2026');
});

testScreen('calendar-year-empty', async (app) => {
  await openCalendar(app);
  await app.pressControl('radio', 'Year');
  return app.getControl('button', 'Previous year');
});
