import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { buildExperience, buildMoodEntry } from '../builders';
import { buildPin } from '../pinBuilders';
import { advanceTime, renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

describe('after a mood is saved, the hidden Calendar', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Calendar');
    await openTab('Mood');
    await pressButton('Good');
    await pressButton('Save');
    await screen.findByText('Mood saved');
  });

  test('has not computed its month again', () => {
    expect(
      screen.getByLabelText('Friday, January 8, 2027, today', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('shows the mood once it is opened', async () => {
    await openTab('Calendar');
    expect(screen.getByLabelText('Friday, January 8, 2027, today, Good mood')).toBeVisible();
  });
});

describe('an unchanged list row', () => {
  const ROW_DATE = '2026-03-14';
  const experiences = [buildExperience({ ingestions: [{ time: `${ROW_DATE}T20:00:00+01:00` }] })];
  let formatSpy;

  // A row formats its date each time that it renders. The list formats only the month.
  const hasRowRendered = () =>
    formatSpy.mock.contexts.some(
      (date, index) =>
        date.isSame(ROW_DATE) && formatSpy.mock.results[index].value !== 'March 2026',
    );

  beforeEach(() => {
    formatSpy = jest.spyOn(dayjs.prototype, 'format');
  });

  afterEach(() => formatSpy.mockRestore());

  test.each([
    ['Journal', { experiences }],
    ['Mood', { moodEntries: [buildMoodEntry({ date: ROW_DATE })] }],
  ])('of %s does not render again on the minute tick', async (tabTitle, journal) => {
    const services = await renderApp(journal);
    await openTab(tabTitle);
    expect(hasRowRendered()).toBe(true);

    formatSpy.mockClear();
    await advanceTime(services, MINUTE_MS);
    expect(hasRowRendered()).toBe(false);
  });

  test('of Journal does not render again after a save', async () => {
    await renderApp({ experiences, pins: [buildPin({ name: 'Coffee', doses: [{ dose: 95 }] })] });
    expect(hasRowRendered()).toBe(true);

    formatSpy.mockClear();
    await pressButton(/^Log Coffee/);
    await screen.findByText('Coffee logged');
    expect(hasRowRendered()).toBe(false);
  });
});
