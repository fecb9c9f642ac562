import { buildCustomSubstance, buildSnapshot, getReferenceSubstance } from '../../test/builders';
import { buildLimitGoal, buildStopGoal, PUFFS } from '../../test/goalBuilders';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { findLimitOnDate, listGoals } from '../domain/goals/goals';
import { listBasisChoices } from '../domain/substances/mergeBases';
import { endGoal, saveGoal } from './goalActions';
import { deleteCustomSubstance, mergeCustomSubstance } from './substanceActions';

const substanceKey = 'reference:nicotine';
const LIMIT_OF_40 = { kind: 'limit', interval: 'day', value: 40, measure: PUFFS };

async function getJournalAfterSave(goal, save) {
  const { store } = await openTestStore({ goals: [goal] });
  await saveGoal(store, { substanceKey, ...save });
  return store.getState().journal;
}

function listGoalDates(journal) {
  return listGoals(journal, substanceKey).map(({ startDate, endDate }) => [startDate, endDate]);
}

test('a goal gives a substance that was never logged its color', async () => {
  const { store, services } = await openTestStore();
  await saveGoal(store, { substanceKey, terms: LIMIT_OF_40 });
  expect(await readStoredJournal(services)).toMatchObject({
    goals: [{ value: 40, startDate: '2027-01-08' }],
    substancePreferences: [{ id: substanceKey, color: 'indigo' }],
  });
});

test.each([
  ['2026-12-22', undefined],
  ['2027-01-07', 60],
  ['2027-01-08', 40],
])('after a change of the limit, the limit on %s is %s', async (date, expectedValue) => {
  const journal = await getJournalAfterSave(buildLimitGoal(), { terms: LIMIT_OF_40 });
  expect(findLimitOnDate(journal, substanceKey, date)?.value).toBe(expectedValue);
});

test('a limit that is changed on its first day leaves no history', async () => {
  const goal = buildLimitGoal({ startDate: '2027-01-08' });
  expect((await getJournalAfterSave(goal, { terms: LIMIT_OF_40 })).goals).toHaveLength(1);
});

test('a limit applies until a stop that starts later', async () => {
  const terms = { kind: 'stop', startDate: '2027-02-01' };
  expect(listGoalDates(await getJournalAfterSave(buildLimitGoal(), { terms }))).toEqual([
    ['2026-12-23', '2027-02-01'],
    ['2027-02-01', null],
  ]);
});

test('a new stop date after a lapse keeps the earlier goal', async () => {
  const save = { terms: { kind: 'stop', startDate: '2027-01-05' }, lapseDate: '2027-01-03' };
  expect(listGoalDates(await getJournalAfterSave(buildStopGoal(), save))).toEqual([
    ['2026-12-23', '2027-01-03'],
    ['2027-01-05', null],
  ]);
});

test('a corrected stop date leaves no earlier goal', async () => {
  const terms = { kind: 'stop', startDate: '2027-01-05' };
  expect(listGoalDates(await getJournalAfterSave(buildStopGoal(), { terms }))).toEqual([
    ['2027-01-05', null],
  ]);
});

test('ending a goal keeps it up to today', async () => {
  const { store } = await openTestStore({ goals: [buildLimitGoal()] });
  await endGoal(store, substanceKey);
  expect(listGoalDates(store.getState().journal)).toEqual([['2026-12-23', '2027-01-08']]);
});

describe('the goal of a custom substance', () => {
  const source = buildCustomSubstance({ id: 'edible', name: 'Edible' });
  const target = getReferenceSubstance('Cannabis');
  const goal = buildLimitGoal({
    substanceKey: 'custom:edible',
    measure: { kind: 'baseUnit', unit: 'mg' },
  });

  test('makes a merge ask what its unit measures, also without a dose', () => {
    const journal = buildSnapshot({ customSubstances: [source], goals: [goal] });
    expect(listBasisChoices(journal, { source, target })).toMatchObject([{ unit: 'mg' }]);
  });

  test('follows a merge, with the basis of the merged doses', async () => {
    const { store } = await openTestStore({ customSubstances: [source], goals: [goal] });
    await mergeCustomSubstance(store, { source, target, doseBases: { mg: 'THC' } });
    expect(store.getState().journal.goals).toMatchObject([
      { substanceKey: 'reference:cannabis', measure: { unit: 'mg', doseBasis: 'THC' } },
    ]);
  });

  test('ends an older goal of the target of a merge', async () => {
    const olderGoal = buildStopGoal({
      substanceKey: 'reference:cannabis',
      startDate: '2026-11-01',
    });
    const { store } = await openTestStore({ customSubstances: [source], goals: [goal, olderGoal] });
    await mergeCustomSubstance(store, { source, target });
    expect(listGoals(store.getState().journal, 'reference:cannabis')).toMatchObject([
      { kind: 'stop', endDate: '2026-12-23' },
      { kind: 'limit', endDate: null },
    ]);
  });

  test('is deleted with the substance', async () => {
    const { store, services } = await openTestStore({ customSubstances: [source], goals: [goal] });
    await deleteCustomSubstance(store, source);
    expect((await readStoredJournal(services)).goals).toEqual([]);
  });
});

test('a goal that is replaced on its first day stays deleted after an unrelated merge', async () => {
  const source = buildCustomSubstance();
  const { store } = await openTestStore({
    customSubstances: [source],
    goals: [buildLimitGoal({ startDate: '2027-01-08' })],
  });
  await mergeCustomSubstance(store, { source, target: getReferenceSubstance('Caffeine') });
  await saveGoal(store, { substanceKey, terms: LIMIT_OF_40 });
  expect(store.getState().journal.goals).toMatchObject([{ value: 40 }]);
});
