import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { buildExperience, buildMoodEntry } from '../builders';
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

describe('the minute tick', () => {
  const ROW_DATE = '2026-03-14';
  const ingestions = [{ time: `${ROW_DATE}T20:00:00+01:00` }];

  afterEach(() => jest.mocked(dayjs.prototype.format).mockRestore());

  test.each([
    ['Journal', { experiences: [buildExperience({ ingestions })] }],
    ['Mood', { moodEntries: [buildMoodEntry({ date: ROW_DATE })] }],
  ])('does not render a row of the %s list again', async (tabTitle, journal) => {
    // A row formats its date each time that it renders.
    const formatSpy = jest.spyOn(dayjs.prototype, 'format');
    const hasRowRendered = () => formatSpy.mock.contexts.some((date) => date.isSame(ROW_DATE));
    const services = await renderApp(journal);
    await openTab(tabTitle);
    expect(hasRowRendered()).toBe(true);

    formatSpy.mockClear();
    await advanceTime(services, MINUTE_MS);
    expect(hasRowRendered()).toBe(false);
  });
});
