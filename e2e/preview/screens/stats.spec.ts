import { REFERENCE } from '../../../src/domain/substances/reference';
import { addDays } from '../../../src/domain/time/localDate';
import { buildCustomSubstance, buildExperience, buildMoodEntry } from '../../../test/builders';
import { buildMoods, buildUses } from '../../../test/statisticsBuilders';
import { testScreen } from '../testScreen';

const LONG_NAME = 'Evening blend of chamomile, valerian, lemon balm and linden!';

/** 17 years, 30 substances and 10 tags. */
function buildLongJournal() {
  const customSubstance = buildCustomSubstance({ name: LONG_NAME });
  const substances = [customSubstance, ...REFERENCE.substances.slice(0, 29)];
  const listDates = (length, stepDays) =>
    Array.from({ length }, (_, index) => addDays('2027-01-05', -index * stepDays));
  return {
    customSubstances: [customSubstance],
    experiences: substances.flatMap((substance, index) =>
      buildUses(substance, listDates(Math.ceil(400 / (index + 1)), 7 + 16 * index)),
    ),
    moodEntries: listDates(1200, 2).map((date, index) =>
      buildMoodEntry({
        date,
        mood: (index % 5) + 1,
        tags: [`a very long evening no ${index % 10}`],
      }),
    ),
  };
}

/** Without `journal`, opens the sample year. */
async function openStats(app, period, journal) {
  await (journal === undefined ? app.openSample() : app.openJournal(journal));
  await app.openTab('Stats');
  await app.pressControl('radio', period);
}

async function selectFilter(app, label) {
  await app.pressButton(/^Filter/);
  await app.pressControl('radio', label);
}

function getCard(app, title) {
  return app.getControl('heading', title).locator('../../..');
}

testScreen('stats', async (app) => {
  await openStats(app, '90 days');
  return app.getText('Days with use');
});

testScreen('stats-filter', async (app) => {
  await openStats(app, '30 days');
  await app.pressButton(/^Filter/);
  return app.getText('One substance');
});

testScreen('stats-filter-no-result', async (app) => {
  await openStats(app, '30 days', { experiences: [buildExperience()] });
  await app.pressButton(/^Filter/);
  await app.enterText('Search substances', 'alcohol');
  return app.getText('No matches');
});

testScreen('stats-mood-after-use', async (app) => {
  await openStats(app, '1 year');
  await selectFilter(app, 'Alcohol');
  return app.getControl('img', /^Day of use/);
});

testScreen('stats-by-day', async (app) => {
  await openStats(app, '30 days');
  return getCard(app, 'Use over time');
});

testScreen('stats-selected-week', async (app) => {
  await openStats(app, '90 days');
  await selectFilter(app, 'All substances');
  await app.getControl('img', /ingestions/).click();
  return getCard(app, 'Use over time').filter({ hasText: /Caffeine: \d+/ });
});

testScreen('stats-mood-distribution', async (app) => {
  await openStats(app, '1 year');
  return getCard(app, 'Mood distribution');
});

testScreen('stats-streaks', async (app) => {
  await openStats(app, '1 year');
  return getCard(app, 'Past streaks');
});

testScreen('stats-overfull', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  return getCard(app, 'Use over time');
});

testScreen('stats-overfull-filter', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  await selectFilter(app, LONG_NAME);
  return app.getText('Days with use');
});

testScreen('stats-empty', async (app) => {
  await openStats(app, '30 days', {});
  return app.getText('Not enough data yet');
});

testScreen('stats-without-use', async (app) => {
  await openStats(app, '30 days', {
    moodEntries: buildMoods({ '2027-01-05': 3, '2027-01-06': 4, '2027-01-07': 4 }),
    settings: { soberSince: '2026-09-14' },
  });
  return app.getText('Not enough data yet');
});

testScreen('stats-empty-period', async (app) => {
  await openStats(app, '30 days', {
    experiences: buildUses('Alcohol', ['2026-09-05', '2026-10-31']),
  });
  return app.getText('Not enough data yet');
});

testScreen('stats-first-day', async (app) => {
  await openStats(app, 'All time', {
    experiences: [buildExperience()],
    moodEntries: [buildMoodEntry()],
  });
  return app.getText('Days with use');
});

testScreen('stats-without-moods', async (app) => {
  await openStats(app, 'All time', { experiences: [buildExperience()] });
  return app.getText('No moods in this period');
});

testScreen('substance-history', async (app) => {
  await openStats(app, '1 year');
  await app.pressButton(/^Alcohol, /);
  return app.getText('Longest break');
});

testScreen('substance-history-mixed-units', async (app) => {
  await openStats(app, 'All time', {
    experiences: [
      ...buildUses('Cannabis', ['2026-10-03', '2026-11-14', '2026-11-13'], {
        dose: 7.5,
        doseBasis: 'THC',
      }),
      ...buildUses('Cannabis', ['2026-10-24', '2027-01-05'], {
        dose: 0.25,
        unit: 'g',
        isEstimate: true,
      }),
      ...buildUses('Cannabis', ['2026-12-05', '2027-01-07'], { dose: null }),
    ],
  });
  await app.pressButton(/^Cannabis, /);
  await app.pressButton('Previous week');
  return getCard(app, 'Amounts over time');
});

testScreen('substance-history-empty-period', async (app) => {
  await openStats(app, 'All time', { experiences: buildUses('Alcohol', ['2026-10-31']) });
  await app.pressButton(/^Alcohol, /);
  await app.pressControl('radio', '30 days');
  return app.getText('Not logged in this period.');
});

testScreen('substance-history-overfull', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  await app.pressButton(/^Evening blend/);
  return app.getText('Longest break');
});
