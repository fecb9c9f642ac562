import { REFERENCE } from '../../../src/domain/substances/reference';
import { addDays, listDatesEndingOn } from '../../../src/domain/time/localDate';
import {
  buildCustomSubstance,
  buildDailyLog,
  buildExperience,
  buildMoodEntry,
} from '../../../test/builders';
import { buildLimitGoal } from '../../../test/goalBuilders';
import { buildEthanol } from '../../../test/ingestionBuilders';
import { buildMoods, buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';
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
        mood: 2 + Math.round(Math.sin(index / 200)) + (index % 3),
        craving: 1 + Math.floor(index / 300) + (index % 2),
        tags: [`a very long evening no ${index % 10}`],
      }),
    ),
  };
}

/** Half a year of falling amounts and rising moods, with a limit that was lowered once. */
function buildLimitJournal() {
  const dates = listDatesEndingOn('2027-01-07', 200);
  const limit = {
    substanceKey: 'reference:alcohol',
    interval: 'week',
    measure: { kind: 'standardDrink', standard: 'us' },
  };
  return {
    experiences: dates.flatMap((date, index) =>
      index % 3 === 2 ? buildUses('Alcohol', [date], buildEthanol(238 - index)) : [],
    ),
    moodEntries: dates.map((date, index) =>
      buildMoodEntry({ date, mood: 1 + Math.floor((index + 13 * (index % 5)) / 70) }),
    ),
    goals: [
      buildLimitGoal({ ...limit, value: 14, startDate: '2026-10-20', endDate: '2026-12-01' }),
      buildLimitGoal({ ...limit, value: 10, startDate: '2026-12-01' }),
    ],
  };
}

/** Only an excluded medication, in daily logs. Its dose doubles on November 12. */
function buildMedicationJournal() {
  const dates = listDatesEndingOn('2027-01-08', 120).filter((_, index) => index % 17 !== 5);
  return {
    experiences: dates.map((date) => {
      const dose = date < '2026-11-12' ? 50 : 100;
      return buildDailyLog([{ substance: 'Sertraline', dose, time: `${date}T08:00:00+01:00` }]);
    }),
    moodEntries: dates.map((date, index) =>
      buildMoodEntry({ date, mood: (date < '2026-12-02' ? 2 : 3) + (index % 2) }),
    ),
    settings: { streakExcluded: ['reference:sertraline'] },
  };
}

const FIRST_DAY_JOURNAL = { experiences: [buildExperience()], moodEntries: [buildMoodEntry()] };
const SOBER_MONTH_JOURNAL = {
  experiences: buildUses('Alcohol', ['2026-09-05', '2026-11-14', '2026-11-21'], buildEthanol(56)),
};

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
  return app.getControl('button', /^Use: /);
});

testScreen('stats-30-days', async (app) => {
  await openStats(app, '30 days');
  return app.getControl('button', /^Use: /);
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

testScreen('stats-counts', async (app) => {
  await openStats(app, '30 days');
  return getCard(app, 'Ingestions by substance');
});

testScreen('stats-overfull', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  return app.getControl('button', /^Evening blend/);
});

testScreen('stats-overfull-filter', async (app) => {
  await openStats(app, '30 days', buildLongJournal());
  await selectFilter(app, LONG_NAME);
  return app.getControl('button', /^Filter: Evening/);
});

testScreen('stats-empty', async (app) => {
  await openStats(app, '30 days', {});
  return app.getText('Not enough data yet');
});

testScreen('stats-without-use', async (app) => {
  await openStats(app, '30 days', {
    moodEntries: buildMoods({ '2027-01-02': 2, '2027-01-05': 3, '2027-01-06': 4, '2027-01-07': 4 }),
    settings: { soberSince: '2026-09-14' },
  });
  return app.getText('Mood over time');
});

testScreen('stats-only-medication', async (app) => {
  await openStats(app, '90 days', buildMedicationJournal());
  return app.getControl('button', 'Sertraline, 100 mg a day, was 50 mg');
});

testScreen('stats-sober-month', async (app) => {
  await openStats(app, '30 days', SOBER_MONTH_JOURNAL);
  return app.getControl('button', /^Use: 0 of 30 days/);
});

testScreen('stats-unlogged-period', async (app) => {
  await openStats(app, '30 days', {
    experiences: buildUses('Alcohol', ['2026-09-05']),
    settings: { markedGaps: [buildUnloggedGap('2026-09-06', '2027-01-02')] },
  });
  return app.getText('Not logged: 24 days.');
});

testScreen('stats-first-day', async (app) => {
  await openStats(app, '30 days', FIRST_DAY_JOURNAL);
  return app.getControl('button', /^Use: 1 of 1 day/);
});

testScreen('stats-use', async (app) => {
  await openStats(app, '90 days');
  await app.pressButton(/^Use: /);
  return getCard(app, 'Days with use per week');
});

testScreen('stats-use-selected-day', async (app) => {
  await openStats(app, '30 days');
  await app.pressButton(/^Use: /);
  await selectFilter(app, 'All substances');
  await app.getControl('img', /Nicotine/).click();
  return getCard(app, /^Ingestions per/).filter({ hasText: /Caffeine \d+/ });
});

testScreen('stats-use-with-gap', async (app) => {
  await openStats(app, '1 year', {
    ...SOBER_MONTH_JOURNAL,
    settings: { markedGaps: [buildUnloggedGap('2026-09-06', '2026-11-13')] },
  });
  await app.pressButton(/^Use: /);
  return getCard(app, 'Days with use per week');
});

testScreen('stats-use-empty-period', async (app) => {
  await openStats(app, '30 days', SOBER_MONTH_JOURNAL);
  await app.pressButton(/^Use: /);
  return getCard(app, /^Ingestions per/);
});

testScreen('stats-use-overfull', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  await app.pressButton(/^Use: /);
  return getCard(app, /^Ingestions per/);
});

testScreen('stats-mood', async (app) => {
  await openStats(app, '30 days');
  await app.pressButton(/^Mood: /);
  return getCard(app, 'Mood over time');
});

testScreen('stats-sleep-after-use', async (app) => {
  await openStats(app, '1 year');
  await selectFilter(app, 'Alcohol');
  await app.pressButton(/^Mood: /);
  await app.pressControl('radio', 'Sleep');
  return app.getControl('img', /^Day of use/);
});

testScreen('stats-mood-distribution', async (app) => {
  await openStats(app, '1 year');
  await app.pressButton(/^Mood: /);
  return getCard(app, 'Days by mood');
});

testScreen('stats-mood-empty', async (app) => {
  await openStats(app, '30 days', SOBER_MONTH_JOURNAL);
  await app.pressButton(/^Mood: /);
  return app.getText('No entries in this period');
});

testScreen('stats-craving-overfull', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  await app.pressButton(/^Mood: /);
  await app.pressControl('radio', 'Craving');
  return getCard(app, 'Craving over time');
});

testScreen('substance-history', async (app) => {
  await openStats(app, '90 days', buildLimitJournal());
  await app.pressButton(/^Alcohol, /);
  return app.getText('Limit');
});

testScreen('substance-history-doses', async (app) => {
  await openStats(app, '1 year');
  await app.pressButton(/^Alcohol, /);
  return app.getControl('button', /^Dinner at home, /);
});

testScreen('substance-history-dose-change', async (app) => {
  await openStats(app, '90 days', buildMedicationJournal());
  await app.pressButton(/^Sertraline, /);
  return app.getText(/^Weekly mood/);
});

testScreen('substance-history-first-day', async (app) => {
  await openStats(app, '30 days', FIRST_DAY_JOURNAL);
  await app.pressButton(/^Caffeine, /);
  return app.getText('100 mg in total');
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
  return getCard(app, 'At least 22.5 mg THC in total');
});

testScreen('substance-history-empty-period', async (app) => {
  await openStats(app, '30 days', SOBER_MONTH_JOURNAL);
  await app.pressButton(/^Alcohol, /);
  return app.getText('None logged');
});

testScreen('substance-history-overfull', async (app) => {
  await openStats(app, 'All time', buildLongJournal());
  await app.pressButton(/^Evening blend/);
  return app.getText(/^Yearly mood/);
});
