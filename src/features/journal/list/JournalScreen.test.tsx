import { act, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../../dev/services/fakeClock';
import { buildDailyLog, buildExperience } from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { buildUses } from '../../../../test/statisticsBuilders';
import { readStoredJournal } from '../../../../test/storeServices';
import { enterText, openTab, pressButton } from '../../../../test/userActions';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/durations';
import { listDatesEndingOn } from '../../../domain/time/localDate';

const EXPERIENCES = [
  buildExperience({
    title: 'Film night',
    isFavorite: true,
    ingestions: [{ substance: 'Cannabis', time: '2027-01-02T20:15:00+01:00' }],
  }),
  buildExperience({
    title: 'Early train',
    ingestions: [{ substance: 'Caffeine', time: '2026-12-14T07:00:00+01:00' }],
  }),
];

test('lists experiences in month sections, newest first', async () => {
  await renderApp({ experiences: EXPERIENCES });
  const texts = await screen.findAllByText(/^(January 2027|Film night|December 2026|Early train)$/);
  expect(texts.map(({ children }) => children[0])).toEqual([
    'January 2027',
    'Film night',
    'December 2026',
    'Early train',
  ]);
});

test('search narrows the list to the matches', async () => {
  await renderApp({ experiences: EXPERIENCES });
  await pressButton('Search');
  await enterText('Title, substance or note', 'weed');
  expect(screen.getByText('Film night')).toBeVisible();
  expect(screen.queryByText('Early train')).toBeNull();
});

test('search without a match shows the no-result state', async () => {
  await renderApp({ experiences: EXPERIENCES });
  await pressButton('Search');
  await enterText('Title, substance or note', 'skiing');
  expect(screen.getByText('No results')).toBeVisible();
});

test('Back closes the search', async () => {
  const services = await renderApp({ experiences: EXPERIENCES });
  await pressButton('Search');
  await act(() => services.backButton.emitPress());
  expect(screen.queryByLabelText('Title, substance or note')).toBeNull();
});

test('Back in another tab leaves the search open', async () => {
  const services = await renderApp({ experiences: EXPERIENCES });
  await pressButton('Search');
  await openTab('Mood');
  await act(() => services.backButton.emitPress());
  await openTab('Journal');
  expect(screen.getByLabelText('Title, substance or note')).toBeVisible();
});

test('the favorites filter hides other experiences', async () => {
  await renderApp({ experiences: EXPERIENCES });
  await pressButton('Show only favorites');
  expect(screen.getByText('Film night')).toBeVisible();
  expect(screen.queryByText('Early train')).toBeNull();
});

test('use at 23:50 reads "1 day" and the elapsed time at 00:10', async () => {
  await renderApp(
    { experiences: [buildExperience({ ingestions: [{ time: '2027-01-08T23:50:00+01:00' }] })] },
    { clock: createFakeClock('2027-01-09T00:10:00+01:00', 'Europe/Berlin') },
  );
  expect(await screen.findByText('1 day')).toBeVisible();
  expect(screen.getByText('Last use 20 min ago')).toBeVisible();
});

test('a start date begins the streak without an experience', async () => {
  const { datePicker } = await renderApp();
  datePicker.queueDate('2026-12-29');
  await pressButton(/Set a start date/);
  expect(await screen.findByText('10 days')).toBeVisible();
});

test('the phase of a running experience follows the clock', async () => {
  const services = await renderApp({ experiences: [buildExperience()] });
  await screen.findByText('Caffeine 100 mg · Onset');
  await advanceTime(services, 8 * MINUTE_MS);
  expect(screen.getByText('Caffeine 100 mg · Come-up')).toBeVisible();
});

test('the streak is refreshed on return to the foreground', async () => {
  const { clock, lifecycle } = await renderApp({ experiences: [buildExperience()] });
  await screen.findByText('0 days');
  clock.advanceTime(2 * DAY_MS);
  await act(() => lifecycle.emitState('foreground'));
  expect(screen.getByText('2 days')).toBeVisible();
});

test('a tap on the substance, on its earlier amount and on Add stores a repeat dose', async () => {
  const services = await renderApp({
    experiences: [buildDailyLog([{ dose: 60, time: '2027-01-08T19:41:00+01:00' }])],
  });
  await pressButton(/^Log Caffeine/);
  await pressButton('60 mg');
  await pressButton('Add to daily log');
  const { experiences } = await readStoredJournal(services);
  expect(experiences[0].ingestions.map(({ dose }) => dose)).toEqual([60, 60]);
});

test('a substance that is logged on most days can be made a medication from its prompt', async () => {
  await renderApp({ experiences: buildUses('Methadone', listDatesEndingOn('2027-01-08', 8)) });
  await pressButton('As medication');
  await pressButton(/^Log Methadone/);
  expect(await screen.findByRole('button', { name: 'Add to daily log' })).toBeOnTheScreen();
});

test('accepting the offered day start stores it', async () => {
  const log = buildDailyLog([{ substance: 'Mirtazapine', time: '2027-01-08T00:20:00+01:00' }]);
  const services = await renderApp({ experiences: [log] });
  await pressButton('At 5 AM');
  expect((await readStoredJournal(services)).settings.dayStartHour).toBe(5);
});

test('not counting a coffee restores the sober streak', async () => {
  await renderApp({ experiences: [...buildUses('Alcohol', ['2027-01-02']), buildDailyLog()] });
  await pressButton('Don’t count it');
  expect(await screen.findByText('6 days')).toBeVisible();
});
