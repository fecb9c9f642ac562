import { buildFormatter, buildHistory } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { getStreakText } from './streakText';

function getText(experiences, settings = {}, recentUse = null) {
  return getStreakText(buildHistory({ experiences, settings }), recentUse, buildFormatter());
}

const streakExcluded = ['reference:nicotine', 'reference:caffeine', 'reference:sertraline'];

test.each([
  ['2027-01-02', [], ['Last use Jan 2', 'Longest 32 days']],
  ['2027-01-02', streakExcluded, ['Not counting Nicotine and 2 more', 'Longest 32 days']],
])('after a use on %s and with the exclusions %j, the card reads %j', (date, keys, expected) => {
  const experiences = buildUses('Alcohol', ['2026-12-01', date]);
  expect(getText(experiences, { streakExcluded: keys }).footnotes).toEqual(expected);
});

test('at 1 day, the time since the last use replaces the longest streak', () => {
  const experiences = buildUses('Alcohol', ['2026-12-01', '2027-01-07']);
  const text = getText(
    experiences,
    { streakExcluded: ['reference:caffeine'] },
    'Last use 33 h ago',
  );
  expect(text.footnotes).toEqual(['Not counting Caffeine', 'Last use 33 h ago']);
});

test('has no count while the time after an old import is unanswered', () => {
  const [experience] = buildUses('Alcohol', ['2023-09-04']);
  expect(getText([{ ...experience, importedFrom: 'Journal' }])).toMatchObject({
    count: null,
    footnotes: ['No use logged since Sep 4, 2023'],
  });
});
