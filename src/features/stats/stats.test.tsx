import { screen } from '@testing-library/react-native';
import { buildDailyLog, buildExperience, buildMoodEntry } from '../../../test/builders';
import { buildLimitGoal } from '../../../test/goalBuilders';
import { buildEthanol } from '../../../test/ingestionBuilders';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import { buildMoods, buildUses } from '../../../test/statisticsBuilders';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';
import { MINUTE_MS } from '../../domain/time/durations';
import { listDatesEndingOn } from '../../domain/time/localDate';

const JOURNAL = {
  experiences: [
    ...buildUses('Alcohol', ['2026-11-01', '2027-01-02'], buildEthanol(28)),
    ...buildUses('Caffeine', ['2027-01-04', '2027-01-05']),
  ],
  moodEntries: buildMoods({ '2027-01-02': 5, '2027-01-03': 2 }),
};

async function openStats(journal) {
  const services = await renderApp(journal);
  await openTab('Stats');
  return services;
}

describe('Stats', () => {
  test('shows "Not enough data yet" for an empty journal', async () => {
    await openStats({});
    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
  });

  test('has its six figures on the screen itself', async () => {
    await openStats({ ...JOURNAL, settings: { weekStart: 'saturday' } });
    for (const label of [
      'Use: 3 of 30 days. 3 experiences. Before: 0 days.',
      'Caffeine: 2 ingestions',
      /^Saturday: 1 day, Sunday: 0 days, Monday: 1 day/,
      'Mood: 3.5 on average. 5.0 on 1 use day, 2.0 on 1 other day. Too few entries to compare yet.',
      'Sober streak: 3 days. Longest 62 days.',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows the moods of a journal without experiences', async () => {
    await openStats({ moodEntries: JOURNAL.moodEntries });
    expect(screen.getByText('Average 3.5 from 2 entries.')).toBeOnTheScreen();
  });

  test('shows the streak of a journal with only a "sober since" date', async () => {
    await openStats({ settings: { soberSince: '2026-12-29' } });
    expect(screen.getByLabelText(/^Sober streak: 10 days/)).toBeOnTheScreen();
  });

  test('a sober month reads 0 of 30, beside the period before', async () => {
    await openStats({ experiences: buildUses('Alcohol', ['2026-11-01', '2026-11-20']) });
    expect(
      screen.getByLabelText('Use: 0 of 30 days. 0 experiences. Before: 1 day.'),
    ).toBeOnTheScreen();
  });

  test('starts without the streak exclusions', async () => {
    await openStats({ ...JOURNAL, settings: { streakExcluded: ['reference:caffeine'] } });
    expect(screen.getByLabelText(/^Use: 1 of 30/)).toBeOnTheScreen();
  });

  test('applies the filter that was chosen in Calendar before a restart', async () => {
    const services = await renderApp(JOURNAL);
    await openTab('Calendar');
    await pressButton('Filter: All but exclusions');
    await pressControl('radio', 'Caffeine');
    await restartApp(services);
    await openTab('Stats');
    expect(screen.getByLabelText(/^Use: 2 of 30/)).toBeOnTheScreen();
  });

  test('the filter’s search leaves the matching substances', async () => {
    await openStats(JOURNAL);
    await pressButton('Filter: All but exclusions');
    await enterText('Search substances', 'CAFF');
    expect(screen.getByRole('radio')).toHaveAccessibleName('Caffeine');
  });

  test('shows the substances past the first five on request', async () => {
    const names = ['Alcohol', 'Caffeine', 'Cannabis', 'Ketamine', 'MDMA', 'Nicotine'];
    await openStats({ experiences: names.flatMap((name) => buildUses(name, ['2026-12-02'])) });
    await pressButton('Show 1 more substance');
    expect(screen.getAllByRole('button', { name: /, was 100 mg$/ })).toHaveLength(6);
  });

  test('counts an upcoming ingestion once its time has passed', async () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2027-01-08T21:42:00+01:00' }] })];
    const services = await openStats({ experiences });
    await advanceTime(services, 2 * MINUTE_MS);
    expect(screen.getByText('1 experience.')).toBeOnTheScreen();
  });
});

describe('details', () => {
  test('the use chart steps through its bars', async () => {
    await openStats(JOURNAL);
    await pressButton(/^Use: /);
    await pressButton('Previous day');
    expect(screen.getByText('Jan 8, so far')).toBeOnTheScreen();
  });

  test('the mood after use is given as text', async () => {
    await openStats(JOURNAL);
    await pressButton(/^Mood: /);
    const name = /1 day after: 2.0 from 1 entry. 2 days after: no entries/;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('a scale can be chosen once it has data', async () => {
    await openStats({ ...JOURNAL, moodEntries: [buildMoodEntry({ sleep: 2 })] });
    await pressButton(/^Mood: /);
    await pressControl('radio', 'Sleep');
    expect(screen.getByText('Average 2.0 from 1 entry.')).toBeOnTheScreen();
  });
});

describe('substance history', () => {
  async function openAlcoholHistory(journal) {
    await openStats(journal);
    await pressButton(/^Alcohol, /);
  }

  test('opens on the chosen period', async () => {
    await openStats(JOURNAL);
    await pressControl('radio', '90 days');
    await pressButton(/^Alcohol, /);
    expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
  });

  test('gives the amount, the limit and the mood of each week as text', async () => {
    const limit = buildLimitGoal({
      substanceKey: 'reference:alcohol',
      interval: 'week',
      value: 10,
      measure: { kind: 'standardDrink', standard: 'us' },
    });
    await openAlcoholHistory({ ...JOURNAL, goals: [limit] });
    const name = /2027: 2 drinks, limit 10 drinks a week, mood 5.0\./;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('lists the dose changes of an excluded medication', async () => {
    const experiences = [
      ...buildUses('Sertraline', listDatesEndingOn('2027-01-01', 5), { dose: 50 }),
      ...buildUses('Sertraline', listDatesEndingOn('2027-01-06', 5), { dose: 100 }),
    ];
    await openStats({ experiences, settings: { streakExcluded: ['reference:sertraline'] } });
    await pressButton(/^Sertraline, /);
    expect(screen.getByText('50 mg to 100 mg')).toBeOnTheScreen();
  });

  test('a row shows the doses of that substance alone', async () => {
    await openStats({ experiences: [buildDailyLog([{}, {}, { substance: 'Nicotine' }])] });
    await pressButton(/^Caffeine, /);
    expect(await screen.findByRole('button', { name: /^Daily log/ })).toHaveAccessibleName(
      'Daily log, Friday, January 8, 2027, 200 mg, 9:41 PM, 2 doses',
    );
  });

  describe('with doses in several units', () => {
    const ingestions = [
      { substance: 'Alcohol', ...buildEthanol(28) },
      { substance: 'Alcohol', dose: 330, unit: 'mL' },
      { substance: 'Alcohol', dose: null },
    ];
    const experiences = [buildExperience({ ingestions })];

    test('defines the standard drink, and says what the total leaves out', async () => {
      await openAlcoholHistory({ experiences });
      expect(screen.getByText('At least 2 drinks in total')).toBeOnTheScreen();
      expect(
        screen.getByText(
          /A US standard drink is 14 g of ethanol. Not included: 2 doses of unknown size or in another unit.$/,
        ),
      ).toBeOnTheScreen();
    });

    test('reads the history in the chosen unit', async () => {
      await openAlcoholHistory({ experiences });
      await pressButton('Unit');
      await pressControl('radio', 'mL');
      expect(screen.getByText('At least 330 mL in total')).toBeOnTheScreen();
    });
  });

  test('opens the substance reference', async () => {
    await openAlcoholHistory(JOURNAL);
    await pressButton('Reference');
    expect(screen.getByRole('button', { name: /^Your history/ })).toBeOnTheScreen();
  });
});
