import { buildCustomSubstance, buildMoodEntry } from '../../../../test/builders';
import { buildLimitGoal } from '../../../../test/goalBuilders';
import { buildCount } from '../../../../test/ingestionBuilders';
import { readSummaryText } from '../../../../test/readPdf';
import { buildUses } from '../../../../test/statisticsBuilders';
import { buildSummary } from '../../../../test/summaryBuilders';
import { findUnprintableText } from './spelling';

const KAKKONTO = buildCustomSubstance({ name: '葛根湯' });
const JOURNAL = {
  customSubstances: [KAKKONTO],
  experiences: buildUses(KAKKONTO, ['2026-12-01'], buildCount(2, '包')),
};

test('reports a name and a unit in a script that the font lacks', async () => {
  expect(findUnprintableText(await buildSummary(JOURNAL)).terms).toEqual([
    { text: '葛根湯', placeholder: '[substance 1]' },
    { text: '包', placeholder: '[unit 1]' },
  ]);
});

test('does not report a substance that was not chosen', async () => {
  expect(
    findUnprintableText(await buildSummary(JOURNAL, { omittedKeys: [`custom:${KAKKONTO.id}`] })),
  ).toBeNull();
});

test('reports an own name that is replaced by the generic one', async () => {
  const summary = await buildSummary({
    experiences: buildUses('Sertraline', ['2026-12-01']),
    substancePreferences: [{ id: 'reference:sertraline', name: 'ゾロフト', customUnits: [] }],
  });
  expect(findUnprintableText(summary)).toEqual({
    terms: [],
    genericNames: ['Sertraline'],
    noteCount: 0,
  });
});

test('counts the notes that will have gaps', async () => {
  const moodEntries = [
    buildMoodEntry({ note: 'Calm 😀' }),
    buildMoodEntry({ date: '2027-01-07', note: 'Спокойно' }),
  ];
  expect(
    findUnprintableText(await buildSummary({ moodEntries }, { includesNotes: true })).noteCount,
  ).toBe(1);
});

test('prints and explains a placeholder for a term without a spelling', async () => {
  expect(await readSummaryText(JOURNAL)).toMatch(
    /Square brackets stand in.*\[substance 1\].*2 × \[unit 1\] in total/,
  );
});

test('prints the user’s spellings', async () => {
  const spellings = { 葛根湯: 'Kakkonto', 包: 'Beutel' };
  expect(await readSummaryText(JOURNAL, { spellings })).toMatch(/Kakkonto.*2 × Beutel in total/);
});

test('prints the spelling of the unit in the highest week', async () => {
  const experiences = buildUses('Kratom', ['2026-12-01', '2026-12-20'], buildCount(2, '包'));
  expect(await readSummaryText({ experiences }, { spellings: { 包: 'Beutel' } })).toContain(
    'highest week: 2 × Beutel',
  );
});

test('prints the spelling of a limit’s unit', async () => {
  const goals = [buildLimitGoal({ value: 5, measure: { kind: 'countedUnit', name: '本' } })];
  expect(await readSummaryText({ goals }, { spellings: { 本: 'cigarette' } })).toContain(
    'Limit of 5 cigarettes a day',
  );
});
