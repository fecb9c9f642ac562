import { screen } from '@testing-library/react-native';
import { buildDailyLog, buildFormatter, buildHistory } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { buildUses } from '../../../../test/statisticsBuilders';
import { readStoredJournal } from '../../../../test/storeServices';
import { pressButton } from '../../../../test/userActions';
import { listDayStartPrompts, listExclusionPrompts } from './settingPrompts';

const buildTabletLog = (time) => buildDailyLog([{ substance: 'Mirtazapine', time }]);

test.each([
  ['2027-01-08T04:59:00+01:00', 0, 1],
  ['2027-01-08T05:00:00+01:00', 0, 0],
  ['2027-01-06T00:20:00+01:00', 0, 0],
  ['2027-01-08T04:00:00+01:00', 3, 0],
])(
  'an entry at %s with the day start %i gives %i day start prompts',
  (time, dayStartHour, count) => {
    const history = buildHistory({
      experiences: [buildTabletLog(time)],
      settings: { dayStartHour },
    });
    expect(listDayStartPrompts(history, buildFormatter())).toHaveLength(count);
  },
);

test('accepting the offered day start stores it', async () => {
  const services = await renderApp({ experiences: [buildTabletLog('2027-01-08T00:20:00+01:00')] });
  await pressButton('At 5 AM');
  expect((await readStoredJournal(services)).settings.dayStartHour).toBe(5);
});

test('not counting a coffee restores the sober streak', async () => {
  await renderApp({ experiences: [...buildUses('Alcohol', ['2027-01-02']), buildDailyLog()] });
  await pressButton('Don’t count it');
  expect(await screen.findByText('6 days')).toBeVisible();
});

test.each([
  ['Theanine', 'reference:theanine', ['Count Theanine as use?']],
  ['Alcohol', 'reference:alcohol', []],
])('%s (%s) as an everyday substance gives the prompts %j', (substance, id, expectedTitles) => {
  const history = buildHistory({
    experiences: [buildDailyLog([{ substance }])],
    substancePreferences: [{ id, color: 'red', customUnits: [], usageType: 'everyday' }],
  });
  const prompts = listExclusionPrompts(history, buildFormatter());
  expect(prompts.map(({ title }) => title)).toEqual(expectedTitles);
});
