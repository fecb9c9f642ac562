import { buildDailyLog, buildFormatter, buildHistory } from '../../../../test/builders';
import { listDayStartPrompts, listExclusionPrompts } from './settingPrompts';

test.each([
  ['2027-01-08T04:59:00+01:00', 0, 1],
  ['2027-01-08T05:00:00+01:00', 0, 0],
  ['2027-01-06T00:20:00+01:00', 0, 0],
  ['2027-01-08T04:00:00+01:00', 3, 0],
])(
  'an entry at %s with the day start %i gives %i day start prompts',
  (time, dayStartHour, count) => {
    const history = buildHistory({
      experiences: [buildDailyLog([{ substance: 'Mirtazapine', time }])],
      settings: { dayStartHour },
    });
    expect(listDayStartPrompts(history, buildFormatter())).toHaveLength(count);
  },
);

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
