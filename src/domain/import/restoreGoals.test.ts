import { buildCustomSubstance, buildJournal, buildSnapshot, NOW } from '../../../test/builders';
import { buildLimitGoal, buildStopGoal } from '../../../test/goalBuilders';
import { planRestore } from './planRestore';

function listSavedGoals(backup, storedJournal) {
  const plan = planRestore(buildJournal(backup), buildSnapshot(storedJournal), () => 'new-id');
  return plan.change.savedRecords.goals;
}

const goal = buildLimitGoal();
const endedGoal = { ...goal, endDate: '2027-01-08', updatedAt: NOW };

test('takes the end of a goal from a newer backup', () => {
  expect(listSavedGoals({ goals: [endedGoal] }, { goals: [goal] })).toEqual([endedGoal]);
});

test('an older backup does not resume an ended goal', () => {
  expect(listSavedGoals({ goals: [goal] }, { goals: [endedGoal] })).toEqual([]);
});

test('a restored goal ends where a newer goal of the journal was set', () => {
  const storedJournal = { goals: [buildStopGoal({ startDate: '2027-01-05' })] };
  expect(listSavedGoals({ goals: [goal] }, storedJournal)).toMatchObject([
    { id: goal.id, endDate: '2027-01-05' },
  ]);
});

test('a goal goes to the stored custom substance with the same name', () => {
  const backup = {
    customSubstances: [buildCustomSubstance({ id: 'old' })],
    goals: [buildStopGoal({ substanceKey: 'custom:old' })],
  };
  const storedJournal = { customSubstances: [buildCustomSubstance({ id: 'new' })] };
  expect(listSavedGoals(backup, storedJournal)).toMatchObject([{ substanceKey: 'custom:new' }]);
});
