import { screen } from '@testing-library/react-native';
import { buildExperience } from '../../../test/builders';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import { buildMoods, buildUses } from '../../../test/statisticsBuilders';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';
import { MINUTE_MS } from '../../domain/time/durations';

const JOURNAL = {
  experiences: [
    ...buildUses('Alcohol', ['2026-11-01', '2027-01-02'], { dose: 14, unit: 'g' }),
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

  test('shows the moods of a journal without experiences', async () => {
    await openStats({ moodEntries: JOURNAL.moodEntries });
    expect(screen.getByText('The average is 3.5 from 2 entries.')).toBeOnTheScreen();
  });

  test('shows the streak of a journal with only a "sober since" date', async () => {
    await openStats({ settings: { soberSince: '2026-12-29' } });
    expect(
      screen.getByLabelText('Current streak: 10 days. Dec 29, 2026 – today'),
    ).toBeOnTheScreen();
  });

  test('a longer period includes older experiences', async () => {
    await openStats(JOURNAL);
    await pressControl('radio', '90 days');
    expect(screen.getByLabelText('Experiences: 4')).toBeOnTheScreen();
  });

  test('an empty period offers all time', async () => {
    await openStats({ experiences: buildUses('Alcohol', ['2026-11-01']) });
    await pressButton('Show all time');
    expect(screen.getByLabelText('Days with use: 1 of 69')).toBeOnTheScreen();
  });

  test('starts without the streak exclusions', async () => {
    await openStats({ ...JOURNAL, settings: { streakExcluded: ['reference:caffeine'] } });
    expect(screen.getByLabelText(/^Days with use: 1 of 30/)).toBeOnTheScreen();
  });

  test('applies the filter that was chosen in Calendar before a restart', async () => {
    const services = await renderApp(JOURNAL);
    await openTab('Calendar');
    await pressButton('Filter: All but exclusions');
    await pressControl('radio', 'Caffeine');
    await restartApp(services);
    await openTab('Stats');
    expect(screen.getByLabelText(/^Days with use: 2 of 30/)).toBeOnTheScreen();
  });

  test('the filter’s search leaves the matching substances', async () => {
    await openStats(JOURNAL);
    await pressButton('Filter: All but exclusions');
    await enterText('Search substances', 'CAFF');
    expect(screen.getByRole('radio')).toHaveAccessibleName('Caffeine');
  });

  test('gives the mood after use as text', async () => {
    await openStats(JOURNAL);
    const name = /1 day after: 2.0 from 1 entry. 2 days after: no entries/;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('starts the weekdays with the chosen week start', async () => {
    await openStats({ ...JOURNAL, settings: { weekStart: 'saturday' } });
    expect(screen.getByRole('img', { name: /^Saturday: 1 day, Sunday: 0/ })).toBeOnTheScreen();
  });

  test('steps through the bars of the use chart', async () => {
    await openStats(JOURNAL);
    await pressControl('radio', '90 days');
    await pressButton('Previous week');
    expect(screen.getByText('Caffeine: 2')).toBeOnTheScreen();
  });

  test('shows the substances past the first five on request', async () => {
    const names = ['Alcohol', 'Caffeine', 'Cannabis', 'Ketamine', 'MDMA', 'Nicotine'];
    await openStats({ experiences: names.flatMap((name) => buildUses(name, ['2027-01-02'])) });
    await pressButton('Show 1 more substance');
    expect(screen.getAllByRole('button', { name: /, 1 ingestion$/ })).toHaveLength(6);
  });

  test('counts an upcoming ingestion once its time has passed', async () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2027-01-08T21:42:00+01:00' }] })];
    const services = await openStats({ experiences });
    await advanceTime(services, 2 * MINUTE_MS);
    expect(screen.getByLabelText('Experience: 1')).toBeOnTheScreen();
  });
});

describe('substance history', () => {
  async function openAlcoholHistory(journal) {
    await openStats(journal);
    await pressButton(/^Alcohol, /);
  }

  test('shows the days since the last use', async () => {
    await openAlcoholHistory(JOURNAL);
    expect(screen.getByLabelText(/^Since last use: 6 days/)).toBeOnTheScreen();
  });

  test('lists the experiences with the substance', async () => {
    await openAlcoholHistory(JOURNAL);
    expect(await screen.findAllByRole('button', { name: /^Evening, / })).toHaveLength(2);
  });

  describe('with doses in several units', () => {
    const ingestions = [
      { substance: 'Alcohol', dose: 28, unit: 'g', doseBasis: 'ethanol' },
      { substance: 'Alcohol', dose: 330, unit: 'mL' },
      { substance: 'Alcohol', dose: null },
    ];
    const experiences = [buildExperience({ ingestions })];

    test('defines the standard drink, and says what the total leaves out', async () => {
      await openAlcoholHistory({ experiences });
      expect(screen.getByText('2 US standard drinks in total')).toBeOnTheScreen();
      expect(
        screen.getByText(
          'A US standard drink is 14 g of ethanol. Not included: 2 doses of unknown size or in another unit.',
        ),
      ).toBeOnTheScreen();
    });

    test('reads the history in the chosen unit', async () => {
      await openAlcoholHistory({ experiences });
      await pressControl('radio', 'mL');
      expect(screen.getByText('330 mL in total')).toBeOnTheScreen();
    });
  });

  test('opens the substance reference', async () => {
    await openAlcoholHistory(JOURNAL);
    await pressButton('Substance reference');
    expect(screen.getByText(/^Community reference/)).toBeOnTheScreen();
  });
});
